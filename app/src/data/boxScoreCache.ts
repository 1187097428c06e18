import type { GameKey } from '@hockey/core/records/game';
import { STATISTICS_VERSION } from '@hockey/core/statistics/boxScore';
import { serializeBoxScore } from '@hockey/core/statistics/boxScoreEncoding';
import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import type { SelectQueryBuilder } from 'kysely';
import { runTransaction, type Database, type Transaction } from './database/database';
import type { Schema } from './database/schema';
import { getGameLog } from './gameLogs';
import { selectGames, type GameScope } from './gameScopes';
import { listTeams } from './teams';
import { yieldToEventLoop } from './yieldToEventLoop';

/** With more uncached games than this, the cache of a scope is cold. A write would wait too long. */
const MAX_INLINE_GAME_COUNT = 5;

/** A transaction that `runRestartableRead` can roll back and run again. */
interface RestartableTransaction extends Transaction {
  isRestartable: true;
}

class ColdCacheError extends Error {
  readonly gameKeys: GameKey[];

  constructor(gameKeys: GameKey[]) {
    super(`box_score_cache lacks ${gameKeys.length} games`);
    this.gameKeys = gameKeys;
  }
}

/** Caches the box score of every game of `scope`, so that `transaction` can read them. */
export async function fillBoxScoreCache(
  transaction: Transaction | RestartableTransaction,
  scope: GameScope,
): Promise<void> {
  const gameKeys = await listUncachedGameKeys(transaction, scope);
  if (gameKeys.length > MAX_INLINE_GAME_COUNT && 'isRestartable' in transaction) {
    throw new ColdCacheError(gameKeys);
  }
  for (const gameKey of gameKeys) await cacheBoxScore(transaction, gameKey);
}

/**
 * Runs `read` on one consistent state, without holding the connection while a cold cache is filled.
 * On a cold cache it ends the transaction, caches one game at a time, and runs `read` again.
 */
export async function runRestartableRead<Result>(
  database: Database,
  read: (transaction: RestartableTransaction) => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await runTransaction(database, (transaction) =>
      read({ ...transaction, isRestartable: true }),
    );
  } catch (error) {
    if (!(error instanceof ColdCacheError)) throw error;
    await cacheIncrementally(database, error.gameKeys, signal);
    if (signal.aborted) throw error;
    return runRestartableRead(database, read, signal);
  }
}

/** Fills each team's cold cache before a screen needs it, as after a first sync or a restore. */
export async function warmBoxScoreCache(database: Database, signal: AbortSignal): Promise<void> {
  for (const team of await listTeams(database)) {
    const gameKeys = await listUncachedGameKeys(database, { teamId: team.id });
    if (gameKeys.length > MAX_INLINE_GAME_COUNT)
      await cacheIncrementally(database, gameKeys, signal);
  }
}

async function cacheIncrementally(
  database: Database,
  gameKeys: GameKey[],
  signal: AbortSignal,
): Promise<void> {
  for (const gameKey of gameKeys) {
    if (signal.aborted) return;
    await runTransaction(database, (transaction) => cacheBoxScore(transaction, gameKey));
    await yieldToEventLoop();
  }
}

/** Latest first. */
function listUncachedGameKeys(database: Database, scope: GameScope): Promise<GameKey[]> {
  return selectUncachedGames(database, scope)
    .select(['game.teamId', 'game.id as gameId'])
    .orderBy('game.startsAt', 'desc')
    .execute();
}

function selectUncachedGames(
  database: Database,
  scope: GameScope,
): SelectQueryBuilder<Schema, 'game', object> {
  return selectGames(database, scope).where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('box_score_cache as cache')
          .select('cache.gameId')
          .whereRef('cache.teamId', '=', 'game.teamId')
          .whereRef('cache.gameId', '=', 'game.id')
          .where('cache.statisticsVersion', '=', STATISTICS_VERSION),
      ),
    ),
  );
}

/** Needs a transaction: a write between reading a log and caching it would leave a stale entry. */
async function cacheBoxScore(transaction: Transaction, { teamId, gameId }: GameKey): Promise<void> {
  // Since the game was listed, another transaction may have cached or deleted it.
  const game = await selectUncachedGames(transaction, { teamId })
    .selectAll()
    .where('game.id', '=', gameId)
    .executeTakeFirst();
  if (!game) return;
  const boxScore = computeBoxScore(await getGameLog(transaction, game));
  const { status, ending, scoreFor, scoreAgainst } = boxScore;
  await transaction.sql
    .replaceInto('box_score_cache')
    .values({
      teamId,
      gameId,
      statisticsVersion: STATISTICS_VERSION,
      status,
      ending,
      scoreFor,
      scoreAgainst,
      boxScoreJson: serializeBoxScore(boxScore),
    })
    .execute();
}
