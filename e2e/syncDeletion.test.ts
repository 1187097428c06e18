import { beforeEach, describe, expect, test } from 'vitest';
import { deleteLocalData } from '../app/src/data/deleteLocalData';
import { isTeamReadOnly } from '../app/src/data/sync/teamLinks';
import { listUnlinkedTeams, requestTeamUpload } from '../app/src/data/sync/teamSharing';
import { deleteTeam } from '../app/src/data/teams';
import { PASSWORD } from '../server/test/support/httpClient';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createPhone,
  createSharedGame,
  describeGame,
  failRequest,
  readAllRecords,
  recordEvent,
  signIn,
  syncPhones,
} from './support/phones';

const server = setUpServer();
let owner, member, team, gameKey;

beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

test('a deleted team disappears from the server and from a member’s phone', async () => {
  await deleteTeam(owner.database, team.teamId);

  await syncPhones(owner, member);

  expect(await server.countRows('player', team)).toBe(0);
  expect(Object.values(await readAllRecords(member)).flat()).toEqual([]);
});

test('a deleted team stays on a phone that has unsent work', async () => {
  await recordEvent(member, gameKey, 'goal');
  await deleteTeam(owner.database, team.teamId);

  await syncPhones(owner, member, member);

  expect(await describeGame(member, gameKey)).toBe('live 1–0 River Hawks');
});

test('a member’s phone refuses to delete the team', async () => {
  await expect(deleteTeam(member.database, team.teamId)).rejects.toThrow('A member cannot delete');
});

test('Delete remote data keeps every record on the owner’s phone', async () => {
  const records = await readAllRecords(owner);

  await owner.client.deleteRemoteData(PASSWORD);
  await syncPhones(owner);

  expect(await readAllRecords(owner)).toEqual(records);
});

test('Delete remote data makes a member’s copy read-only', async () => {
  await owner.client.deleteRemoteData(PASSWORD);

  await syncPhones(member);

  expect(await isTeamReadOnly(member.database, team.teamId)).toBe(true);
});

describe('a goal on the owner’s second phone after Delete remote data', () => {
  let secondPhone;

  beforeEach(async () => {
    secondPhone = await signIn(await createPhone(server.url), owner.user.username);
    await syncPhones(secondPhone);
    await owner.client.deleteRemoteData(PASSWORD);
    await recordEvent(secondPhone, gameKey, 'goal');
    await syncPhones(owner, secondPhone, secondPhone, member);
  });

  test('stays on that phone', async () => {
    expect(await describeGame(secondPhone, gameKey)).toBe('live 1–0 River Hawks');
  });

  test('causes no upload', async () => {
    expect(await server.countRows('player', team)).toBe(0);
    expect(await server.countRows('event', team)).toBe(0);
  });
});

test.each(['deleteRemoteData', 'deleteAccount'])(
  '%s erases nothing when the download before it fails',
  async (methodName) => {
    const newPhone = await signIn(await createPhone(server.url), owner.user.username);
    newPhone.handleRequest = (route, send) => (route === 'GET /sync' ? failRequest() : send());

    await expect(newPhone.client[methodName](PASSWORD)).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(await server.countRows('player', team)).toBe(5);
  },
);

test.each(['deleteRemoteData', 'deleteAccount'])(
  '%s erases nothing when a teammate’s unsent work on the phone blocks the download',
  async (methodName) => {
    await recordEvent(member, gameKey, 'goal');
    await member.client.signOut();
    const sharedPhone = await signIn(member, owner.user.username);

    await expect(sharedPhone.client[methodName](PASSWORD)).rejects.toThrow('was not downloaded');

    expect(await server.countRows('player', team)).toBe(5);
  },
);

test('a purged team is uploaded again at its owner’s request', async () => {
  await owner.client.deleteRemoteData(PASSWORD);

  await requestTeamUpload(owner.database, team.teamId);
  await syncPhones(owner);

  expect(await server.countRows('player', team)).toBe(5);
});

test('Delete local data deletes nothing on the server', async () => {
  const records = await readAllRecords(owner);

  await owner.client.signOut(deleteLocalData);
  expect(Object.values(await readAllRecords(owner)).flat()).toEqual([]);
  await syncPhones(await signIn(owner, owner.user.username));

  expect(await readAllRecords(owner)).toEqual(records);
});

test('Delete account leaves the teams on the phone without an account', async () => {
  await owner.client.deleteAccount(PASSWORD);

  expect(await listUnlinkedTeams(owner.database)).toMatchObject([{ name: 'Ice Wolves' }]);
  expect(await server.countRows('player', team)).toBe(0);
});
