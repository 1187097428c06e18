import { joinLabels } from '@hockey/core/locales/gameLabels';
import { isEventGap } from '@hockey/core/statistics/entryNotes';
import {
  buildPlayerSummary,
  type GameLogEntry,
  type PlayerDetail,
  type PlayerSummary,
} from '@hockey/core/statistics/playerSummary';
import { memo, type ReactNode } from 'react';
import { findPlayerDetail } from '../../data/scopeDetails';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useStatisticsQuery } from '../../state/useScreenQuery';
import { GroupedList } from '../../ui/GroupedList';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OutcomeBadge } from '../games/OutcomeBadge';
import { EmptyScopeState } from '../statistics/EmptyScopeState';
import { EntryNotes } from '../statistics/EntryNotes';
import { GameChartCard } from '../statistics/GameChartCard';
import { InsightsSection } from '../statistics/InsightsSection';
import { ScopePicker } from '../statistics/ScopePicker';
import { SideShotMapCard } from '../statistics/SideShotMapCard';
import { SummaryTable } from '../statistics/SummaryTable';
import { PlayerHeader } from './PlayerHeader';
import { TotalsCard } from './TotalsCard';

interface PlayerPageProps {
  detail: PlayerDetail;
  summary: PlayerSummary;
}

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const { teamId, playerId, filter, group } = route.params;
  const translator = useReportTranslator();
  // As query data, the unchanged parts of the summary keep their identity and are not drawn again.
  const query = useStatisticsQuery(
    [route.params, translator.language],
    async (database, options): Promise<PlayerPageProps | null> => {
      const detail = await findPlayerDetail(database, { teamId, playerId }, filter, options);
      return detail && { detail, summary: buildPlayerSummary(detail, translator, group) };
    },
  );
  return query.data ? (
    <PlayerPage {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} isScoreboard />
  );
}

const PlayerPage = memo(function PlayerPage({ detail, summary }: PlayerPageProps): ReactNode {
  const { t } = useReportTranslator();
  const navigation = useAppNavigation();
  const { scope } = detail;
  return (
    <Screen header={<PlayerHeader detail={detail} summary={summary} />}>
      <GroupedList
        header={
          <Column gap="md">
            <ScopePicker scope={scope} onChange={(filter) => navigation.setParams({ filter })} />
            {summary.gameLog.length > 0 && <SummaryCards detail={detail} summary={summary} />}
            {summary.seasons.rows.length > 0 && (
              <SummaryTable {...summary.seasons} hasTotalColumn={false} />
            )}
          </Column>
        }
        sections={[{ key: 'games', title: t('player.gameLog'), data: summary.gameLog }]}
        getKey={(entry) => entry.gameId}
        renderItem={(entry) => <GameLogRow teamId={scope.team.id} entry={entry} />}
        empty={<EmptyScopeState scope={scope} />}
      />
    </Screen>
  );
});

const GameLogRow = memo(function GameLogRow({
  teamId,
  entry,
}: {
  teamId: string;
  entry: GameLogEntry;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={entry.opponent}
      subtitle={`${entry.date}\n${entry.detail}`}
      accessibilityLabel={joinLabels([entry.opponent, entry.score, entry.date, entry.detail])}
      leading={<OutcomeBadge outcome={entry.outcome} letter={entry.outcomeLetter} size={36} />}
      trailing={<Text variant="digitsSmall">{entry.score}</Text>}
      onPress={() => navigation.navigate('GameStatistics', { teamId, gameId: entry.gameId })}
    />
  );
});

function SummaryCards({ detail, summary }: PlayerPageProps): ReactNode {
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
