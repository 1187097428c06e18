import { getClockTime, selectClock } from '@hockey/core/game/clockState';
import { getGameStatus, type GameLog } from '@hockey/core/game/gameLog';
import { computeScore } from '@hockey/core/game/score';
import { sortEvents } from '@hockey/core/game/sortEvents';
import type { Game } from '@hockey/core/records/game';
import type { GameClock } from '@hockey/core/records/gameClock';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import type { GameResult } from '@hockey/core/records/gameResult';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { selectGamesWithCache } from './boxScoreCache';
import { runTransaction, type Database } from './database/database';
import { selectList } from './database/selectList';
import type { GameScope } from './gameScopes';

export type GameSummary = Game & Pick<BoxScore, 'status' | 'ending' | 'scoreFor' | 'scoreAgainst'>;

/** The records that decide the status, score and ending of some games. */
interface ScoreRecords {
  results: GameResult[];
  clocks: GameClock[];
  /** The goals, and the events after regulation. */
  events: GameEvent[];
}

/** Returns the games with their scores, oldest first. It computes no box score and writes nothing. */
export function listGameSummaries(database: Database, scope: GameScope): Promise<GameSummary[]> {
  return runTransaction(database, async (transaction) => {
    const rows = await selectGamesWithCache(transaction, scope)
      .selectAll('game')
      .select(['ending', 'scoreFor', 'scoreAgainst'])
      .execute();
    const uncachedIds = rows.filter((row) => row.ending === null).map((row) => row.id);
    const records = await readScoreRecords(transaction, scope.teamId, uncachedIds);
    return rows.map(({ ending, scoreFor, scoreAgainst, ...game }) =>
      ending === null || scoreFor === null || scoreAgainst === null
        ? computeSummary(transaction, game, records)
        : { ...game, status: 'finished', ending, scoreFor, scoreAgainst },
    );
  });
}

async function readScoreRecords(
  database: Database,
  teamId: string,
  gameIds: string[],
): Promise<ScoreRecords> {
  if (gameIds.length === 0) return { results: [], clocks: [], events: [] };
  const results = await database.sql
    .selectFrom('game_result')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('id', 'in', selectList(gameIds))
    .where('deleted', '=', false)
    .execute();
  const clocks = await database.sql
    .selectFrom('game_clock')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('gameId', 'in', selectList(gameIds))
    .where('deleted', '=', false)
    .execute();
  const events = await database.sql
    .selectFrom('game')
    .innerJoin('event', (join) =>
      join.onRef('event.teamId', '=', 'game.teamId').onRef('event.gameId', '=', 'game.id'),
    )
    .selectAll('event')
    .where('game.teamId', '=', teamId)
    .where('game.id', 'in', selectList(gameIds))
    .where('event.deleted', '=', false)
    .where(({ eb: compare, or, ref }) =>
      or([
        compare('actionTypeId', 'in', ['goal', 'goal_against']),
        compare('event.period', '>', ref('game.periods')),
      ]),
    )
    .execute();
  return { results, clocks, events };
}

function computeSummary(
  { deviceId, getNow }: Database,
  game: Game,
  { results, clocks, events }: ScoreRecords,
): GameSummary {
  const clock = selectClock(
    clocks.filter(({ gameId }) => gameId === game.id),
    deviceId,
  );
  const log: GameLog = {
    game,
    lineup: [],
    events: sortEvents(events.filter(({ gameId }) => gameId === game.id)),
    result: results.find(({ id }) => id === game.id) ?? null,
    clockTime: clock && getClockTime(game, clock, getNow()),
  };
  return { ...game, status: getGameStatus(log), ...computeScore(log) };
}
