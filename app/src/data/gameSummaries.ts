import type { Game } from '@hockey/core/records/game';
import { STATISTICS_VERSION, type BoxScore } from '@hockey/core/statistics/boxScore';
import { parseBoxScore, serializeBoxScore } from '@hockey/core/statistics/boxScoreEncoding';
import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import type { GameWithBoxScore, ScopeFilter } from '@hockey/core/statistics/scope';
import type { SelectQueryBuilder } from 'kysely';
import { runReadTransaction, type Database, type Transaction } from './database/database';
import type { Schema } from './database/schema';
import { getGameLog } from './gameLogs';
import { listTournaments } from './tournaments';

/** A team's games, optionally limited to one season or one tournament. */
export interface GameScope extends ScopeFilter {
  teamId: string;
}

export type GameSummary = Game & Pick<BoxScore, 'status' | 'ending' | 'scoreFor' | 'scoreAgainst'>;

/** Returns the games with their scores, oldest first. */
export function listGameSummaries(database: Database, scope: GameScope): Promise<GameSummary[]> {
  return runReadTransaction(database, async (transaction) => {
    const tournamentIds = await listTournamentIds(transaction, scope);
    await fillBoxScoreCache(transaction, scope.teamId, tournamentIds);
    return selectCachedGames(transaction, scope.teamId, tournamentIds)
      .select(['status', 'ending', 'scoreFor', 'scoreAgainst'])
      .execute();
  });
}

/** Returns the finished games with their box scores, oldest first. Reads one row per game. */
export function listFinishedGames(
  database: Database,
  scope: GameScope,
): Promise<GameWithBoxScore[]> {
  return runReadTransaction(database, async (transaction) => {
    const tournamentIds = await listTournamentIds(transaction, scope);
    await fillBoxScoreCache(transaction, scope.teamId, tournamentIds);
    const rows = await selectCachedGames(transaction, scope.teamId, tournamentIds)
      .select('boxScoreJson')
      .where('status', '=', 'finished')
      .execute();
    return rows.map(({ boxScoreJson, ...game }) => ({
      game,
      boxScore: parseBoxScore(boxScoreJson),
    }));
  });
}

async function listTournamentIds(
  database: Database,
  { teamId, seasonId, tournamentId }: GameScope,
): Promise<string[]> {
  return (await listTournaments(database, teamId))
    .filter((tournament) => !seasonId || tournament.seasonId === seasonId)
    .filter((tournament) => !tournamentId || tournament.id === tournamentId)
    .map((tournament) => tournament.id);
}

function selectGames(
  database: Database,
  teamId: string,
  tournamentIds: string[],
): SelectQueryBuilder<Schema, 'game', Game> {
  return database.sql
    .selectFrom('game')
    .selectAll('game')
    .where('game.teamId', '=', teamId)
    .where('game.tournamentId', 'in', tournamentIds)
    .where('game.deleted', '=', false);
}

function selectCachedGames(
  database: Database,
  teamId: string,
  tournamentIds: string[],
): SelectQueryBuilder<Schema, 'game' | 'box_score_cache', Game> {
  return selectGames(database, teamId, tournamentIds)
    .innerJoin('box_score_cache', (join) =>
      join
        .onRef('box_score_cache.teamId', '=', 'game.teamId')
        .onRef('box_score_cache.gameId', '=', 'game.id'),
    )
    .orderBy('game.startsAt')
    .orderBy('game.id');
}

/** Needs a transaction: a write between reading a log and caching it would leave a stale entry. */
async function fillBoxScoreCache(
  transaction: Transaction,
  teamId: string,
  tournamentIds: string[],
): Promise<void> {
  const uncachedGames = await selectGames(transaction, teamId, tournamentIds)
    .leftJoin('box_score_cache as cache', (join) =>
      join
        .onRef('cache.teamId', '=', 'game.teamId')
        .onRef('cache.gameId', '=', 'game.id')
        .on('cache.statisticsVersion', '=', STATISTICS_VERSION),
    )
    .where('cache.gameId', 'is', null)
    .execute();

  for (const game of uncachedGames) {
    const boxScore = computeBoxScore(await getGameLog(transaction, game));
    const { status, ending, scoreFor, scoreAgainst } = boxScore;
    await transaction.sql
      .replaceInto('box_score_cache')
      .values({
        teamId,
        gameId: game.id,
        statisticsVersion: STATISTICS_VERSION,
        status,
        ending,
        scoreFor,
        scoreAgainst,
        boxScoreJson: serializeBoxScore(boxScore),
      })
      .execute();
  }
}
