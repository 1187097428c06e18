import type { TeamAction } from '@hockey/core/game/teamActions';
import { getShortName, type Player } from '@hockey/core/records/player';
import type { PlayerRow } from '@hockey/core/statistics/boxScore';
import {
  PLAYER_GROUPS,
  type ColumnOptions,
  type PlayerGroup,
} from '@hockey/core/statistics/columnDefinitions';
import {
  buildPlayerTable,
  sortPlayerTable,
  type TableSort,
} from '@hockey/core/statistics/playerTable';
import { useState, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { DataTable } from '../../ui/DataTable';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Legend } from './Legend';

const DEFAULT_SORTS: Record<PlayerGroup, TableSort> = {
  skaters: { columnId: 'points', direction: 'descending' },
  goalies: { columnId: 'saves', direction: 'descending' },
};

interface PlayerTablesProps {
  span: ColumnOptions['span'];
  playerRows: PlayerRow[];
  players: Player[];
  actions: TeamAction[];
  /** Shown above the table. */
  header?: ReactNode;
  /** Shown below the table. */
  notes?: string[];
}

/** The skater table and the goalie table, with a switch between them. */
export function PlayerTables({
  span,
  playerRows,
  players,
  actions,
  header,
  notes = [],
}: PlayerTablesProps): ReactNode {
  const translator = useReportTranslator();
  const { t } = translator;
  const [group, setGroup] = useState<PlayerGroup>('skaters');
  const [sorts, setSorts] = useState(DEFAULT_SORTS);
  const table = buildPlayerTable(playerRows, players, { group, span, actions, translator });
  const { columns, rows } = sortPlayerTable(table, sorts[group]);

  return (
    <DataTable
      key={group}
      nameHeading={t('table.player')}
      columns={columns}
      rows={rows.map(({ player, cells }) => ({
        id: player.id,
        number: player.number,
        name: getShortName(player),
        cells,
      }))}
      sort={sorts[group]}
      onSortChange={(sort) => setSorts({ ...sorts, [group]: sort })}
      header={
        <>
          {header}
          <SegmentedControl
            label={t('table.player')}
            options={PLAYER_GROUPS.map((value) => ({ value, label: t(`table.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      footer={
        <>
          {rows.length === 0 && (
            <Notice message={t(group === 'skaters' ? 'table.noSkaters' : 'table.noGoalies')} />
          )}
          {notes.map((note) => (
            <Notice key={note} message={note} />
          ))}
          <Legend entries={columns} />
        </>
      }
    />
  );
}
