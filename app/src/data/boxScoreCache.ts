import type { GameKey } from '@hockey/core/records/game';
import { STATISTICS_VERSION, type BoxScore } from '@hockey/core/statistics/boxScore';
import { parseBoxScore, serializeBoxScore } from '@hockey/core/statistics/boxScoreEncoding';
import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { runTransaction, type Database } from './database/database';
import { isStorageFullError } from './database/fullStorage';
import type { Schema } from './database/schema';
import { findGame, getGameLog } from './gameLogs';
import { GAME_STATUS, selectGames, type GameScope } from './gameScopes';
import { listTeams } from './teams';
import { yieldToEventLoop } from './yieldToEventLoop';

type GamesWithCacheQuery = SelectQueryBuilder<
  Schema & { cache: Nullable<Schema['box_score_cache']> },
  'game' | 'cache',
  object
>;

/** The games of `scope`, oldest first. The columns of `cache` are null for an uncached game. */
export function selectGamesWithCache(database: Database, scope: GameScope): GamesWithCacheQuery {
  return selectGames(database, scope)
    .leftJoin('box_score_cache as cache', (join) =>
      join
        .onRef('cache.teamId', '=', 'game.teamId')
        .onRef('cache.gameId', '=', 'game.id')
        .on('cache.statisticsVersion', '=', STATISTICS_VERSION),
    )
    .orderBy('game.startsAt')
    .orderBy('game.id');
}

/**
 * Handles a cache miss. Returns null when the game is no longer finished. Call it outside a
 * transaction, so that a write waits for one game at most.
 */
export async function loadBoxScore(
  database: Database,
  gameKey: GameKey,
  signal?: AbortSignal,
): Promise<BoxScore | null> {
  if (signal?.aborted) throw new Error(`signal was aborted before gameId ${gameKey.gameId}`);
  try {
    return await cacheBoxScore(database, gameKey);
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
    return await computeFinalBoxScore(database, gameKey);
  } finally {
    await yieldToEventLoop();
  }
}

/** Caches every finished game, latest first, as is needed after a first sync or a restore. */
export async function warmBoxScoreCache(database: Database, signal?: AbortSignal): Promise<void> {
  for (const team of await listTeams(database)) {
    const gameKeys = await selectGamesWithCache(database, { teamId: team.id })
      .select(['game.teamId', 'game.id as gameId'])
      .where('cache.gameId', 'is', null)
      .where(GAME_STATUS, '=', 'finished')
      .execute();
    for (const gameKey of gameKeys.reverse()) {
      if (signal?.aborted) return;
      await cacheBoxScore(database, gameKey);
      await yieldToEventLoop();
    }
  }
}

/** One transaction: a write between reading the log and storing its box score would be missed. */
function cacheBoxScore(database: Database, gameKey: GameKey): Promise<BoxScore | null> {
  const { teamId, gameId } = gameKey;
  return runTransaction(database, async (transaction) => {
    // A screen and `warmBoxScoreCache` can both have found this game uncached.
    const entry = await transaction.sql
      .selectFrom('box_score_cache')
      .select('boxScoreJson')
      .where('teamId', '=', teamId)
      .where('gameId', '=', gameId)
      .where('statisticsVersion', '=', STATISTICS_VERSION)
      .executeTakeFirst();
    if (entry) return parseBoxScore(entry.boxScoreJson);

    const boxScore = await computeFinalBoxScore(transaction, gameKey);
    if (!boxScore) return null;
    await transaction.sql
      .replaceInto('box_score_cache')
      .values({
        teamId,
        gameId,
        statisticsVersion: STATISTICS_VERSION,
        ending: boxScore.ending,
        scoreFor: boxScore.scoreFor,
        scoreAgainst: boxScore.scoreAgainst,
        boxScoreJson: serializeBoxScore(boxScore),
      })
      .execute();
    return boxScore;
  });
}

/** Returns null unless the game is finished. */
function computeFinalBoxScore(database: Database, gameKey: GameKey): Promise<BoxScore | null> {
  return runTransaction(database, async (transaction) => {
    const game = await findGame(transaction, gameKey);
    const log = game && (await getGameLog(transaction, game));
    return log?.result ? computeBoxScore(log) : null;
  });
}
