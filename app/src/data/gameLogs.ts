import {
  getClockTime,
  INITIAL_CLOCK,
  selectClock,
  type ClockState,
} from '@hockey/core/game/clockState';
import type { GameLog } from '@hockey/core/game/gameLog';
import { sortEvents } from '@hockey/core/game/sortEvents';
import type { Game, GameKey } from '@hockey/core/records/game';
import type { GameClock } from '@hockey/core/records/gameClock';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import type { GameResult } from '@hockey/core/records/gameResult';
import type { LineupEntry } from '@hockey/core/records/lineup';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from './database/database';
import type { Schema } from './database/schema';

/** Returns a game's events in game order. */
export type EventReader = (database: Database, gameKey: GameKey) => Promise<GameEvent[]>;

export async function findGame(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<Game | null> {
  const game = await database.sql
    .selectFrom('game')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('id', '=', gameId)
    .where('deleted', '=', false)
    .executeTakeFirst();
  return game ?? null;
}

export async function getGame(database: Database, gameKey: GameKey): Promise<Game> {
  const game = await findGame(database, gameKey);
  if (!game) throw new Error(`No game with gameId ${gameKey.gameId}`);
  return game;
}

export function selectGameEvents(
  database: Database,
  { teamId, gameId }: GameKey,
): SelectQueryBuilder<Schema, 'event', object> {
  return database.sql
    .selectFrom('event')
    .where('teamId', '=', teamId)
    .where('gameId', '=', gameId)
    .where('deleted', '=', false);
}

/** Returns the events in game order, limited to `actionTypeIds` when it is given. */
export async function listGameEvents(
  database: Database,
  gameKey: GameKey,
  actionTypeIds?: string[],
): Promise<GameEvent[]> {
  let query = selectGameEvents(database, gameKey).selectAll();
  if (actionTypeIds) query = query.where('actionTypeId', 'in', actionTypeIds);
  return sortEvents(await query.execute());
}

export function listLineup(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<LineupEntry[]> {
  return database.sql
    .selectFrom('lineup')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('gameId', '=', gameId)
    .where('deleted', '=', false)
    .orderBy('sortOrder')
    .orderBy('playerId')
    .execute();
}

/** Returns the clock that this device follows, or null before the game starts. */
export async function findGameClock(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<GameClock | null> {
  const clocks = await database.sql
    .selectFrom('game_clock')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('gameId', '=', gameId)
    .where('deleted', '=', false)
    .execute();
  return selectClock(clocks, database.deviceId);
}

async function findGameResult(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<GameResult | null> {
  const result = await database.sql
    .selectFrom('game_result')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('id', '=', gameId)
    .where('deleted', '=', false)
    .executeTakeFirst();
  return result ?? null;
}

export async function getGameLog(
  database: Database,
  game: Game,
  readEvents: EventReader = listGameEvents,
): Promise<GameLog & { clock: ClockState }> {
  const gameKey = { teamId: game.teamId, gameId: game.id };
  const clock = await findGameClock(database, gameKey);
  return {
    game,
    lineup: await listLineup(database, gameKey),
    events: await readEvents(database, gameKey),
    result: await findGameResult(database, gameKey),
    clock: clock ?? INITIAL_CLOCK,
    clockTime: clock && getClockTime(game, clock, database.getNow()),
  };
}
