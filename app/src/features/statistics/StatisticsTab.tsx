import type { PlayerGroup } from '@hockey/core/statistics/columnDefinitions';
import { isEventGap, listEntryNotes } from '@hockey/core/statistics/entryNotes';
import { getScopeFilter, type ScopeDetail, type ScopeFilter } from '@hockey/core/statistics/scope';
import { sumBoxScores } from '@hockey/core/statistics/sumBoxScores';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { ScrollContent } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyScopeState } from './EmptyScopeState';
import { EntryNotes } from './EntryNotes';
import { PlayerTable } from './PlayerTable';
import { ScopePicker } from './ScopePicker';
import { TeamSummaryCards } from './TeamSummaryCards';

interface StatisticsTabProps {
  scope: ScopeDetail;
  onFilterChange: (filter: ScopeFilter) => void;
}

/**
 * The skater table, the goalie table and the team page of one scope. It is memoized because its
 * screen renders again whenever it gains or loses focus.
 */
export const StatisticsTab = memo(function StatisticsTab({
  scope,
  onFilterChange,
}: StatisticsTabProps): ReactNode {
  const translator = useReportTranslator();
  const navigation = useAppNavigation();
  const [view, setView] = useState<PlayerGroup | 'team'>('skaters');
  const { games, players, actions } = scope;
  const totals = useMemo(() => sumBoxScores(games.map((game) => game.boxScore)), [games]);
  const teamId = scope.team.id;
  const filter = getScopeFilter(scope);
  const scopePicker = <ScopePicker scope={scope} onChange={onFilterChange} />;

  if (games.length === 0) {
    return (
      <ScrollContent>
        {scopePicker}
        <EmptyScopeState scope={scope} />
      </ScrollContent>
    );
  }
  const controls = (
    <>
      {scopePicker}
      <SegmentedControl<PlayerGroup | 'team'>
        label={scope.team.name}
        value={view}
        onChange={setView}
        options={[
          { value: 'skaters', label: translator.t('table.skaters') },
          { value: 'goalies', label: translator.t('table.goalies') },
          { value: 'team', label: translator.t('team.title') },
        ]}
      />
    </>
  );
  if (view === 'team') {
    return (
      <ScrollContent>
        {controls}
        <TeamSummaryCards scope={scope} />
      </ScrollContent>
    );
  }
  // What the coach can still complete goes above the table, and the rest below it.
  const notes = listEntryNotes(scope, view, translator);
  return (
    <PlayerTable
      group={view}
      span="several_games"
      playerRows={totals.players}
      players={players}
      actions={actions}
      header={
        <>
          {controls}
          <EntryNotes notes={notes.filter(({ gap }) => isEventGap(gap))} scope={scope} />
        </>
      }
      notes={<EntryNotes notes={notes.filter(({ gap }) => !isEventGap(gap))} scope={scope} />}
      onPlayerPress={(playerId) =>
        navigation.navigate('Player', { teamId, playerId, filter, group: view })
      }
    />
  );
});
