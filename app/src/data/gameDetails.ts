import { applyLineup, type GameDetail } from '@hockey/core/game/gameDetail';
import type { GameKey } from '@hockey/core/records/game';
import { listTeamActions } from './actionTypes';
import { runTransaction, type Database } from './database/database';
import { findGame, getGameLog, type EventReader } from './gameLogs';
import { listAllPlayers } from './players';
import { findTeam } from './teams';
import { findTournament } from './tournaments';

/** Returns null when the game or one of its ancestors is deleted. */
export function findGameDetail(
  database: Database,
  gameKey: GameKey,
  readEvents?: EventReader,
): Promise<GameDetail | null> {
  const { teamId } = gameKey;
  return runTransaction(database, async (transaction) => {
    const team = await findTeam(transaction, teamId);
    const game = await findGame(transaction, gameKey);
    const tournament = game && (await findTournament(transaction, teamId, game.tournamentId));
    if (!team || !game || !tournament) return null;

    const log = await getGameLog(transaction, game, readEvents);
    const players = applyLineup(await listAllPlayers(transaction, teamId), log.lineup);
    const actions = await listTeamActions(transaction, teamId);
    return { ...log, team, tournament, players, actions };
  });
}
