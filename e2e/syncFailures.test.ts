import { beforeEach, describe, expect, test } from 'vitest';
import { deleteTeam, listTeams } from '../app/src/data/teams';
import { seedTeam } from '../app/test/support/seed';
import { spawnServerCommand } from '../server/test/support/spawnServerCommand';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createPhone,
  createSharedGame,
  failRequest,
  interceptResponse,
  readAllRecords,
  recordEvent,
  recordShots,
  signIn,
  syncPhones,
} from './support/phones';

const server = setUpServer();
let owner, member, team, gameKey;

beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

async function expireAccessToken(phone) {
  await phone.tokenStore.writeTokens({
    ...(await phone.tokenStore.readTokens()),
    accessToken: 'expired',
  });
  await phone.restart();
}

test('the phones bring a server that was restored from an older backup up to date', async () => {
  const deletedTeam = await seedTeam(owner.database);
  await syncPhones(owner);
  const backup = await server.createBackup();
  await deleteTeam(owner.database, deletedTeam.teamId);
  await seedTeam(owner.database);
  await recordShots(member, gameKey, 20);
  await expireAccessToken(owner);
  await syncPhones(member, owner);
  const records = await readAllRecords(owner);

  await server.restoreBackup(backup);
  expect(
    await spawnServerCommand('replaceEpochsCommand.ts', server.getEnvironment()).exitCode,
  ).toBe(0);
  await expireAccessToken(owner);
  const newPhone = await signIn(await createPhone(server.url), owner.user.username);
  await syncPhones(owner, member, newPhone);

  expect(await readAllRecords(newPhone)).toEqual({
    ...records,
    team: records.team.filter(({ deleted }) => !deleted),
  });
  expect(await server.countRows('event', team)).toBe(20);
});

test('a lost refresh response does not sign the user out', async () => {
  await expireAccessToken(owner);
  interceptResponse(owner, 'POST /auth/refresh', failRequest);
  await syncPhones(owner);
  expect(owner.getState().outcome).toBe('failed');

  await syncPhones(owner);

  expect(owner.getState().outcome).toBe('synced');
});

describe('an ended session', () => {
  beforeEach(async () => {
    await recordEvent(owner, gameKey, 'goal');
    await server.runSql('DELETE FROM session WHERE "userId" = $1', [owner.user.id]);
    await syncPhones(owner);
  });

  test('asks for a sign-in', () => {
    expect(owner.getState().outcome).toBe('signInRequired');
  });

  test('keeps the team with its unsent work', async () => {
    expect(await listTeams(owner.database)).toHaveLength(1);
    expect(owner.getState().unsentCount).toBe(1);
  });
});

test.each([
  ['GET /teams', 200],
  ['GET /teams', 401],
  ['POST /sync/records', 200],
  ['POST /sync/records', 403],
  ['POST /sync/records', 410],
])(
  'a Wi-Fi login page that answers %s with %i fails the sync and changes nothing',
  async (interceptedRoute, status) => {
    await recordEvent(owner, gameKey, 'goal');
    const readPhoneState = async () => [
      await readAllRecords(owner),
      await owner.tokenStore.readTokens(),
      await owner.database.sql.selectFrom('team_link').selectAll().execute(),
    ];
    const phoneState = await readPhoneState();
    owner.handleRequest = (route, send) =>
      route === interceptedRoute ? new Response('<html>Log in</html>', { status }) : send();

    await syncPhones(owner);

    expect(owner.getState()).toMatchObject({
      outcome: 'failed',
      unsentCount: 1,
      rejectedCount: 0,
    });
    expect(await readPhoneState()).toEqual(phoneState);
  },
);

test('a repeated server error is reported once', async () => {
  owner.handleRequest = () => Response.json({ code: 'server_error', message: '' }, { status: 500 });

  await syncPhones(owner, owner);

  expect(owner.reportedErrors).toMatchObject([{ code: 'server_error' }]);
});
