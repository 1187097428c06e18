import { ApiError } from '@hockey/core/sync/ApiError';
import { RECORD_TYPES } from '@hockey/core/sync/syncRecords';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { assertOwner, getTeamAccess, type TeamCaller } from './teamAccess';

const MAX_OWNED_TEAMS = 100;
const NEW_EPOCH = sql<string>`gen_random_uuid()`;

/** Returns the team's epoch. Repeating the call changes nothing. */
export function createTeam(
  database: Database,
  caller: TeamCaller,
  { shouldReactivate = false },
): Promise<string> {
  const { teamId, userId } = caller;
  return database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    const newTeam = await transaction
      .insertInto('team_state')
      .values({ teamId, ownerId: userId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('teamId')
      .executeTakeFirst();
    if (newTeam) {
      await transaction
        .insertInto('membership')
        .values({ teamId, userId, isAccepted: true })
        .execute();
    } else if (shouldReactivate) {
      await transaction
        .updateTable('team_state')
        .set({ teamState: 'active', epoch: NEW_EPOCH, version: 0 })
        .where('teamId', '=', teamId)
        .where('ownerId', '=', userId)
        .where('teamState', '=', 'purged')
        .execute();
    }
    const access = await getTeamAccess(transaction, caller);
    assertOwner(access);
    if ((await listOwnedTeams(transaction, userId)).length > MAX_OWNED_TEAMS) {
      throw new ApiError('limit_reached', `An account owns at most ${MAX_OWNED_TEAMS} teams`);
    }
    return access.epoch;
  });
}

/** Erases the records and invitations. Memberships remain, so that members learn `teamState`. */
export async function eraseTeam(
  transaction: Database,
  teamId: string,
  teamState: 'deleted' | 'purged',
): Promise<void> {
  // The update comes first, because its row lock excludes a concurrent push.
  await transaction
    .updateTable('team_state')
    .set({ teamState })
    .where('teamId', '=', teamId)
    .execute();
  for (const type of RECORD_TYPES)
    await transaction.deleteFrom(type).where('teamId', '=', teamId).execute();
  await transaction
    .deleteFrom('membership')
    .where('teamId', '=', teamId)
    .where('isAccepted', '=', false)
    .execute();
}

export async function purgeOwnedTeams(transaction: Database, userId: string): Promise<void> {
  await lockAccount(transaction, userId);
  for (const { teamId } of await listOwnedTeams(transaction, userId)) {
    await eraseTeam(transaction, teamId, 'purged');
  }
}

/** Makes every phone upload its records again after a restore. Returns the team count. */
export async function replaceEpochs(database: Database): Promise<number> {
  const result = await database
    .updateTable('team_state')
    .set({ epoch: NEW_EPOCH })
    .executeTakeFirst();
  return Number(result.numUpdatedRows);
}

/** Keeps a team from being created while its owner's teams are counted or purged. */
async function lockAccount(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('account')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

function listOwnedTeams(database: Database, userId: string): Promise<{ teamId: string }[]> {
  return database
    .selectFrom('team_state')
    .select('teamId')
    .where('ownerId', '=', userId)
    .where('teamState', '=', 'active')
    .execute();
}
