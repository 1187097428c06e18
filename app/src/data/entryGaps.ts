import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getGameKey } from '@hockey/core/records/game';
import { countEntryGaps, isEventGap, type EntryGap } from '@hockey/core/statistics/entryNotes';
import { listPlayerGames } from '@hockey/core/statistics/playerSummary';
import type { GameWithBoxScore, ScopeDetail, ScopeFilter } from '@hockey/core/statistics/scope';
import type { Database } from './database/database';
import type { LoadOptions } from './finishedGames';
import { findGameDetail } from './gameDetails';
import { findScopeDetail } from './scopeDetails';

interface EntryGapQuery {
  teamId: string;
  filter: ScopeFilter;
  gap: EntryGap;
  playerId?: string;
  /** Limits the games whose events are read. */
  detailCount: number;
}

interface EntryGapGames {
  scope: ScopeDetail;
  /** The affected games, latest first. */
  games: GameWithBoxScore[];
  /** For a gap in events: the first `detailCount` of `games` with their events. */
  details: GameDetail[];
}

export async function findEntryGapGames(
  database: Database,
  { teamId, filter, gap, playerId, detailCount }: EntryGapQuery,
  options?: LoadOptions,
): Promise<EntryGapGames | null> {
  const scope = await findScopeDetail(database, teamId, filter, options);
  if (!scope) return null;
  const games = (playerId ? listPlayerGames(scope.games, playerId) : scope.games)
    .filter(({ boxScore }) => countEntryGaps(gap, boxScore, scope.actions) > 0)
    .reverse();
  const details: GameDetail[] = [];
  for (const { game } of isEventGap(gap) ? games.slice(0, detailCount) : []) {
    const detail = await findGameDetail(database, getGameKey(game));
    if (detail) details.push(detail);
  }
  return { scope, games, details };
}
