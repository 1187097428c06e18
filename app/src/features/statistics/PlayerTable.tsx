import type { TeamAction } from '@hockey/core/game/teamActions';
import { getNumberedName, getShortName, type Player } from '@hockey/core/records/player';
import type { PlayerRow } from '@hockey/core/statistics/boxScore';
import type { ColumnOptions, PlayerGroup } from '@hockey/core/statistics/columnDefinitions';
import {
  buildPlayerTable,
  DEFAULT_SORTS,
  sortPlayerTable,
} from '@hockey/core/statistics/playerTable';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportTranslator } from '../../state/SettingsProvider';
import { DataTable } from '../../ui/DataTable';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Legend } from './Legend';

interface PlayerTableProps {
  group: PlayerGroup;
  span: ColumnOptions['span'];
  playerRows: PlayerRow[];
  players: Player[];
  actions: TeamAction[];
  /** Shown above the table. */
  header: ReactNode;
  /** Shown below the table. */
  notes: ReactNode;
  onPlayerPress: (playerId: string) => void;
}

/** The skater table or the goalie table. Each keeps its own sort order. */
export function PlayerTable({
  group,
  span,
  playerRows,
  players,
  actions,
  header,
  notes,
  onPlayerPress,
}: PlayerTableProps): ReactNode {
  const { t } = useTranslation('seasonStatistics');
  const translator = useReportTranslator();
  const [sorts, setSorts] = useState(DEFAULT_SORTS);
  const table = useMemo(
    () => buildPlayerTable(playerRows, players, { group, span, actions, translator }),
    [playerRows, players, group, span, actions, translator],
  );
  const { columns, rows } = sortPlayerTable(table, sorts[group]);

  return (
    <DataTable
      key={group}
      nameHeading={translator.t('table.player')}
      columns={columns}
      rows={rows.map(({ player, cells }) => ({
        id: player.id,
        number: player.number,
        name: getShortName(player),
        accessibilityLabel: t('openPlayer', { name: getNumberedName(player) }),
        cells,
      }))}
      sort={sorts[group]}
      onSortChange={(sort) => setSorts({ ...sorts, [group]: sort })}
      onRowPress={onPlayerPress}
      header={header}
      footer={
        <>
          {rows.length === 0 && (
            <Notice
              message={translator.t(group === 'skaters' ? 'table.noSkaters' : 'table.noGoalies')}
            />
          )}
          {notes}
          <Legend entries={columns} />
          {span === 'several_games' && (
            <Text variant="caption" color="textMuted">
              {translator.t('table.highlightNote')}
            </Text>
          )}
        </>
      }
    />
  );
}
