import {
  createStoppedClock,
  INITIAL_CLOCK,
  stopClock,
  type ClockState,
} from '@hockey/core/game/clockState';
import { getPeriodEnd, isOvertime } from '@hockey/core/game/gameTime';
import type { Score } from '@hockey/core/game/score';
import { getGameKey, type Game, type GameFormat, type GameKey } from '@hockey/core/records/game';
import { getGameClockId } from '@hockey/core/records/gameClock';
import type { GameResult } from '@hockey/core/records/gameResult';
import { runWriteTransaction, type Database } from './database/database';
import { findGame, findGameClock, getGame, getGameLog } from './gameLogs';
import { setLineup } from './lineups';
import { deleteRecord, saveRecord, type RecordInput } from './records/saveRecord';

export type GameEnd = Pick<GameResult, 'endPeriod' | 'endClockSeconds' | 'shootoutWinner'>;

export function saveGame(
  database: Database,
  game: RecordInput<'game'>,
  playerIds: string[],
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const storedGame = await findGame(transaction, { teamId: game.teamId, gameId: game.id });
    if (storedGame && game.periods < storedGame.periods)
      await leaveRemovedPeriods(transaction, storedGame, game);
    await saveRecord(transaction, 'game', game);
    await setLineup(transaction, { teamId: game.teamId, gameId: game.id }, playerIds);
  });
}

/** Moves a clock or a result out of a period that `format` removes, which would read as overtime. */
async function leaveRemovedPeriods(
  database: Database,
  storedGame: Game,
  format: GameFormat,
): Promise<void> {
  const { clock, result } = await getGameLog(database, storedGame);
  const isRemoved = (period: number): boolean =>
    isOvertime(format, period) && !isOvertime(storedGame, period);
  if (isRemoved(clock.period)) {
    await updateGameClock(database, getGameKey(storedGame), () =>
      createStoppedClock(getPeriodEnd(format, format.periods)),
    );
  }
  if (result && isRemoved(result.endPeriod)) {
    await saveRecord(database, 'game_result', {
      ...result,
      endPeriod: format.periods,
      endClockSeconds: null,
    });
  }
}

/** Applies `update` to the clock that this device follows, and stores it as this device's own. */
export function updateGameClock(
  database: Database,
  gameKey: GameKey,
  update: (clock: ClockState) => ClockState,
): Promise<void> {
  const { teamId, gameId } = gameKey;
  const { deviceId } = database;
  return runWriteTransaction(database, async (transaction) => {
    const clock = update((await findGameClock(transaction, gameKey)) ?? INITIAL_CLOCK);
    const id = getGameClockId(gameId, deviceId);
    await saveRecord(transaction, 'game_clock', { ...clock, teamId, id, gameId, deviceId });
  });
}

/** Makes a draft game live. The clock stays stopped until the first faceoff. */
export function startGame(database: Database, gameKey: GameKey): Promise<void> {
  return updateGameClock(database, gameKey, (clock) => clock);
}

export function finishGame(database: Database, gameKey: GameKey, end: GameEnd): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const game = await getGame(transaction, gameKey);
    await updateGameClock(transaction, gameKey, (clock) =>
      stopClock(game, clock, transaction.getNow()),
    );
    await saveRecord(transaction, 'game_result', {
      teamId: game.teamId,
      id: game.id,
      ...end,
      finalScoreFor: null,
      finalScoreAgainst: null,
    });
  });
}

/** Finishes a game that has no events, such as a forfeit. */
export function saveFinalScore(database: Database, gameKey: GameKey, score: Score): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const { teamId, id, periods } = await getGame(transaction, gameKey);
    await saveRecord(transaction, 'game_result', {
      teamId,
      id,
      endPeriod: periods,
      endClockSeconds: null,
      shootoutWinner: null,
      finalScoreFor: score.scoreFor,
      finalScoreAgainst: score.scoreAgainst,
    });
  });
}

/** Makes a finished game live again. */
export function reopenGame(database: Database, gameKey: GameKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    await deleteRecord(transaction, 'game_result', { teamId: gameKey.teamId, id: gameKey.gameId });
    await startGame(transaction, gameKey);
  });
}
