import type { RecordKey } from '@hockey/core/records/fields';
import type { GameStatus } from '@hockey/core/records/game';
import { comparePlayers, type Player } from '@hockey/core/records/player';
import type { SelectQueryBuilder } from 'kysely';
import { runWriteTransaction, type Database } from './database/database';
import type { Schema } from './database/schema';
import { GAME_STATUS, selectGames } from './gameScopes';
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
    const entries = await selectLineupEntries(transaction, player, ['draft', 'live'])
      .selectAll()
      .execute();
    const changedEntries = entries
      .filter((entry) => entry.number !== number || entry.position !== position)
      .map((entry) => ({ ...entry, number, position }));
    await saveRecord(transaction, 'player', player);
    await saveRecords(transaction, 'lineup', changedEntries);
  });
}

export async function countRecordedGames(database: Database, player: RecordKey): Promise<number> {
  const { gameCount } = await selectLineupEntries(database, player, ['live', 'finished'])
    .select(({ fn }) => fn.countAll<number>().as('gameCount'))
    .executeTakeFirstOrThrow();
  return gameCount;
}

/** Also takes the player out of the games that have not started. */
export function deletePlayer(database: Database, player: RecordKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const entries = await selectLineupEntries(transaction, player, ['draft']).selectAll().execute();
    const gamesAsStarter = await selectGames(transaction, { teamId: player.teamId })
      .selectAll()
      .where(GAME_STATUS, '=', 'draft')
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

function selectLineupEntries(
  database: Database,
  { teamId, id }: RecordKey,
  statuses: GameStatus[],
): SelectQueryBuilder<Schema, 'lineup', object> {
  const gameIds = selectGames(database, { teamId })
    .select('game.id')
    .where(GAME_STATUS, 'in', statuses);
  return database.sql
    .selectFrom('lineup')
    .where('teamId', '=', teamId)
    .where('gameId', 'in', gameIds)
    .where('playerId', '=', id)
    .where('deleted', '=', false);
}
