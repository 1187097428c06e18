import type { Player } from '@hockey/core/records/player';

/** Returns another active player in `roster` with the number of `player`, whose `id` is unset if new. */
export function findNumberHolder(
  roster: Player[],
  player: Pick<Player, 'number' | 'active'> & { id?: string },
): Player | undefined {
  if (player.number === null || !player.active) return undefined;
  return roster.find(
    (other) =>
      other.id !== player.id && other.active && !other.deleted && other.number === player.number,
  );
}
