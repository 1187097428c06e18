import type { RecordKey } from '@hockey/core/records/fields';
import type { GameStatus } from '@hockey/core/records/game';
import type { LineupEntry } from '@hockey/core/records/lineup';
import { comparePlayers, type Player } from '@hockey/core/records/player';
import { runWriteTransaction, type Database } from './database/database';
import { selectList } from './database/selectList';
import { listGameIds, selectGames } from './gameScopes';
import { deleteRecord, saveRecord, saveRecords, type RecordInput } from './records/saveRecord';

/** Includes deleted players, whom the events and lineups of recorded games may still name. */
export async function listAllPlayers(database: Database, teamId: string): Promise<Player[]> {
  const players = await database.sql
    .selectFrom('player')
    .selectAll()
    .where('teamId', '=', teamId)
    .execute();
  return players.sort(comparePlayers);
}

export async function listPlayers(database: Database, teamId: string): Promise<Player[]> {
  return (await listAllPlayers(database, teamId)).filter((player) => !player.deleted);
}

export function addPlayers(database: Database, players: RecordInput<'player'>[]): Promise<void> {
  return saveRecords(database, 'player', players);
}

/** A new number or position also applies to unfinished games. Finished games keep theirs. */
export function savePlayer(database: Database, player: RecordInput<'player'>): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const { number, position } = player;
    const entries = await listLineupEntries(transaction, player, ['draft', 'live']);
    const changedEntries = entries
      .filter((entry) => entry.number !== number || entry.position !== position)
      .map((entry) => ({ ...entry, number, position }));
    await saveRecord(transaction, 'player', player);
    await saveRecords(transaction, 'lineup', changedEntries);
  });
}

export async function countRecordedGames(database: Database, player: RecordKey): Promise<number> {
  return (await listLineupEntries(database, player, ['live', 'finished'])).length;
}

/** Also takes the player out of the games that have not started. */
export function deletePlayer(database: Database, player: RecordKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const entries = await listLineupEntries(transaction, player, ['draft']);
    const draftGameIds = await listGameIds(transaction, player.teamId, ['draft']);
    const gamesAsStarter = await selectGames(transaction, { teamId: player.teamId })
      .selectAll()
      .where('id', 'in', selectList(draftGameIds))
      .where('startingGoalieId', '=', player.id)
      .execute();
    await saveRecords(
      transaction,
      'lineup',
      entries.map((entry) => ({ ...entry, deleted: true })),
    );
    await saveRecords(
      transaction,
      'game',
      gamesAsStarter.map((game) => ({ ...game, startingGoalieId: null })),
    );
    await deleteRecord(transaction, 'player', player);
  });
}

async function listLineupEntries(
  database: Database,
  { teamId, id }: RecordKey,
  statuses: GameStatus[],
): Promise<LineupEntry[]> {
  const gameIds = await listGameIds(database, teamId, statuses);
  return database.sql
    .selectFrom('lineup')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('gameId', 'in', selectList(gameIds))
    .where('playerId', '=', id)
    .where('deleted', '=', false)
    .execute();
}
