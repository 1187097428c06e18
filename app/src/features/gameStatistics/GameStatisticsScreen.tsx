import { buildGameReport } from '@hockey/core/reports/buildGameReport';
import { analyzeGame } from '@hockey/core/statistics/analyzeGame';
import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import { describeGameStatus, formatPeriodScores } from '@hockey/core/statistics/describeGame';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GameTab, ScreenProps } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useLiveSync } from '../../state/SyncProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { TabBar } from '../../ui/TabBar';
import { Text } from '../../ui/Text';
import { BANNER_STYLE, GRID_FONT_SCALE, SPACING } from '../../ui/theme';
import { DuplicateEventNotice } from '../events/DuplicateEventNotice';
import { Scoreboard } from '../games/Scoreboard';
import { useGameDetail } from '../games/useGameDetail';
import { EmailButton } from '../reports/EmailButton';
import { GameSheet, type GameSheetPage } from './GameSheet';
import { GameTotalsTab } from './GameTotalsTab';
import { ScoreSheetTab } from './ScoreSheetTab';
import { SingleTab } from './SingleTab';

const TABS: GameTab[] = ['single', 'game', 'sheet'];

export function GameStatisticsScreen({
  route,
  navigation,
}: ScreenProps<'GameStatistics'>): ReactNode {
  const { tab = 'single', filter = 'all' } = route.params;
  const { t } = useTranslation(['games', 'common']);
  const translator = useReportTranslator();
  const [sheetPage, setSheetPage] = useState<GameSheetPage | null>(null);
  const isReadOnly = useIsTeamReadOnly(route.params.teamId);
  const query = useGameDetail(route.params);
  useLiveSync(query.data?.result === null);
  if (!query.data) return <QueryFallbackScreen query={query} isScoreboard />;
  const detail = query.data;
  const analysis = analyzeGame(detail);
  const boxScore = computeBoxScore(detail, analysis);
  const hasOnlyScore = boxScore.ending === 'score_only' && detail.events.length === 0;
  const buildReport = hasOnlyScore ? null : () => buildGameReport(tab, detail, translator);

  const header = (
    <Header
      isScoreboard
      subtitle={detail.tournament.name}
      trailing={
        <>
          {buildReport && <EmailButton buildReport={buildReport} />}
          {!(isReadOnly && hasOnlyScore) && (
            <IconButton
              label={t('common:more')}
              icon={Ellipsis}
              color="onScoreboard"
              onPress={() => setSheetPage('menu')}
            />
          )}
        </>
      }
    >
      <Scoreboard detail={detail} translator={translator}>
        <Text
          variant="caption"
          color="onScoreboardMuted"
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {translator.formatDate(detail.game.startsAt, 'weekday')}
        </Text>
        <Text
          variant="label"
          color={boxScore.status === 'live' ? 'live' : 'onScoreboard'}
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {describeGameStatus(boxScore, translator)}
        </Text>
        <Text
          variant="caption"
          color="onScoreboardMuted"
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {formatPeriodScores(boxScore)}
        </Text>
      </Scoreboard>
      {hasOnlyScore ? (
        <View style={styles.headerSpacer} />
      ) : (
        <TabBar
          label={t('menu.title')}
          options={TABS.map((value) => ({ value, label: translator.t(`game.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      )}
    </Header>
  );
  const tabContents = {
    single: (
      <SingleTab
        detail={detail}
        boxScore={boxScore}
        onShowIncomplete={() => navigation.setParams({ tab: 'sheet', filter: 'incomplete' })}
      />
    ),
    game: <GameTotalsTab detail={detail} boxScore={boxScore} />,
    sheet: (
      <ScoreSheetTab
        detail={detail}
        analysis={analysis}
        isReadOnly={isReadOnly}
        filter={filter}
        onFilterChange={(value) => navigation.setParams({ filter: value })}
      />
    ),
  };

  return (
    <Screen header={header}>
      <DuplicateEventNotice detail={detail} style={BANNER_STYLE} />
      {hasOnlyScore ? (
        <ScrollContent>
          <EmptyState icon={Flag} title={t('scoreOnly.title')} message={t('scoreOnly.message')}>
            {!isReadOnly && (
              <Button
                label={t('scoreOnly.edit')}
                tone="primaryTint"
                onPress={() => setSheetPage('finalScore')}
              />
            )}
          </EmptyState>
        </ScrollContent>
      ) : (
        tabContents[tab]
      )}
      {sheetPage && (
        <GameSheet
          detail={detail}
          buildReport={buildReport}
          isReadOnly={isReadOnly}
          page={sheetPage}
          onPageChange={setSheetPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerSpacer: { height: SPACING.lg } });
