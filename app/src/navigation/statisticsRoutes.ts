import type { PlayerGroup } from '@hockey/core/statistics/columnDefinitions';
import type { EntryGap } from '@hockey/core/statistics/entryNotes';
import type { ScopeFilter } from '@hockey/core/statistics/scope';

/** Without `filter`, a screen shows the active season. */
export type StatisticsRoutes = {
  ScopeStatistics: { teamId: string; filter?: ScopeFilter };
  Player: { teamId: string; playerId: string; filter?: ScopeFilter; group?: PlayerGroup };
  /** `playerId` limits the list to that player's games. */
  EntryGaps: { teamId: string; filter: ScopeFilter; gap: EntryGap; playerId?: string };
};
