import { joinLabels } from '@hockey/core/locales/gameLabels';
import { isEventGap } from '@hockey/core/statistics/entryNotes';
import {
  buildPlayerSummary,
  type PlayerDetail,
  type PlayerSummary,
} from '@hockey/core/statistics/playerSummary';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPlayerDetail } from '../../data/scopeDetails';
import type { ScreenProps } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useStatisticsQuery } from '../../state/useScreenQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OutcomeBadge } from '../games/OutcomeBadge';
import { EntryNotes } from '../statistics/EntryNotes';
import { GameChartCard } from '../statistics/GameChartCard';
import { InsightsSection } from '../statistics/InsightsSection';
import { ScopePicker } from '../statistics/ScopePicker';
import { SideShotMapCard } from '../statistics/SideShotMapCard';
import { SummaryTable } from '../statistics/SummaryTable';
import { PlayerHeader } from './PlayerHeader';
import { TotalsCard } from './TotalsCard';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>): ReactNode {
  const { teamId, playerId, filter, group } = route.params;
  const translator = useReportTranslator();
  const { t } = translator;
  const { t: translateGames } = useTranslation('games');
  const isReadOnly = useIsTeamReadOnly(teamId);
  const query = useStatisticsQuery([teamId, playerId, filter], (database, options) =>
    findPlayerDetail(database, { teamId, playerId }, filter, options),
  );
  const detail = query.data;
  const summary = useMemo(
    () => detail && buildPlayerSummary(detail, translator, group),
    [detail, translator, group],
  );
  if (!detail || !summary) return <QueryFallbackScreen query={query} isScoreboard />;

  return (
    <Screen header={<PlayerHeader detail={detail} summary={summary} />}>
      <GroupedList
        header={
          <Column gap="md">
            <ScopePicker
              scope={detail.scope}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
            {summary.gameLog.length > 0 && <SummaryCards detail={detail} summary={summary} />}
            {summary.seasons.rows.length > 0 && (
              <SummaryTable {...summary.seasons} hasTotalColumn={false} />
            )}
          </Column>
        }
        sections={[{ key: 'games', title: t('player.gameLog'), data: summary.gameLog }]}
        getKey={(entry) => entry.gameId}
        renderItem={(entry) => (
          <ListRow
            title={entry.opponent}
            subtitle={`${entry.date}\n${entry.detail}`}
            accessibilityLabel={joinLabels([entry.opponent, entry.score, entry.date, entry.detail])}
            leading={
              <OutcomeBadge outcome={entry.outcome} letter={entry.outcomeLetter} size={36} />
            }
            trailing={<Text variant="digitsSmall">{entry.score}</Text>}
            onPress={() => navigation.navigate('GameStatistics', { teamId, gameId: entry.gameId })}
          />
        )}
        empty={
          <EmptyState
            icon={ChartColumn}
            title={t('scope.emptyTitle')}
            message={t('scope.emptyMessage')}
          >
            {!isReadOnly && (
              <Button
                label={translateGames('new')}
                onPress={() => navigation.navigate('GameEdit', { teamId })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

function SummaryCards({
  detail,
  summary,
}: {
  detail: PlayerDetail;
  summary: PlayerSummary;
}): ReactNode {
  const { t } = useReportTranslator();
  const noteProps = { scope: detail.scope, playerId: detail.player.id };
  return (
    <>
      <InsightsSection insights={summary.insights} />
      <EntryNotes {...noteProps} notes={summary.notes.filter(({ gap }) => isEventGap(gap))} />
      {summary.chart && <GameChartCard chart={summary.chart} />}
      <SideShotMapCard side={summary.shootingSide} shots={summary.shots} />
      {summary.zones && (
        <Column>
          <SummaryTable {...summary.zones} />
          <Text variant="caption" color="textMuted">
            {t('zones.note')}
          </Text>
        </Column>
      )}
      <TotalsCard totals={summary.totals} />
      <EntryNotes {...noteProps} notes={summary.notes.filter(({ gap }) => !isEventGap(gap))} />
    </>
  );
}
