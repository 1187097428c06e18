import type { GameDetail } from '@hockey/core/game/gameDetail';
import { hasEventTimes } from '@hockey/core/game/gameLog';
import { getPeriodEnd, type GameTime } from '@hockey/core/game/gameTime';

/**
 * Returns the end of the previous period during an intermission of regulation time, else null. A
 * game without event times has no detectable intermission, because its clock always reads 0:00.
 */
export function getIntermissionTime({ game, clock, events, result }: GameDetail): GameTime | null {
  const isBeforeFaceoff = clock.startedAt === null && clock.elapsedMs === 0;
  if (result || !isBeforeFaceoff || clock.period === 1 || clock.period > game.periods) return null;
  const hasPlayResumed = events.some(
    ({ period, actionTypeId }) => period === clock.period && actionTypeId !== 'goalie_change',
  );
  return hasEventTimes(events) && !hasPlayResumed ? getPeriodEnd(game, clock.period - 1) : null;
}
