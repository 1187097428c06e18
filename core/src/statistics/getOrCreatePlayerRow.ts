import { EMPTY_PLAYER_TOTALS, type PlayerRow } from './boxScore';

export type PlayerRowsById = Map<string, PlayerRow>;

export function getOrCreatePlayerRow(rows: PlayerRowsById, playerId: string): PlayerRow {
  let row = rows.get(playerId);
  if (!row) {
    row = {
      playerId,
      position: null,
      number: null,
      totals: { ...EMPTY_PLAYER_TOTALS },
      actionCounts: {},
    };
    rows.set(playerId, row);
  }
  return row;
}
