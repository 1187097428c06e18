import { openSyncClient } from '../../src/sync/openSyncClient';
import { createTestDevice } from './createTestDevice';
import { seedGame, seedTeam } from './seed';

export const PASSWORD = 'correct horse';

/** Returns a signed-in device with a sync client for use before, or in place of, its screens. */
async function createUserDevice(username, serverState = undefined) {
  const device = await createTestDevice({ serverState });
  const client = await openSyncClient({ ...device.services, database: device.database });
  await client.signIn(
    await client
      .getApi()
      .authApi.register({ username, password: PASSWORD, email: `${username}@example.com` }),
  );
  return { ...device, client, ...client.getApi(), userId: client.store.getState().account.id };
}

/** "coach" owns a team with a live game, and has invited "assistant". */
export async function createInvitation() {
  const owner = await createUserDevice('coach');
  const member = await createUserDevice('assistant', owner.serverState);
  const team = await seedTeam(owner.database);
  const gameKey = await seedGame(owner.database, team);
  await owner.client.sync();
  await owner.syncApi.inviteMember({ ...team, username: 'assistant' });
  return { owner, member, team, gameKey };
}

export async function createSharedTeam() {
  const setup = await createInvitation();
  await setup.member.syncApi.acceptInvitation(setup.team);
  await setup.member.client.sync();
  return setup;
}
