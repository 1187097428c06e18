import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { deleteLocalData } from '../app/src/data/deleteLocalData';
import { isTeamReadOnly } from '../app/src/data/sync/teamLinks';
import {
  keepTeamAsOwnCopy,
  listUnlinkedTeams,
  requestTeamUpload,
} from '../app/src/data/sync/teamSharing';
import { deleteTeam, listTeams } from '../app/src/data/teams';
import { seedTeam } from '../app/test/support/seed';
import { PASSWORD } from '../server/test/support/httpClient';
import { startTestServer } from '../server/test/support/startTestServer';
import {
  createPhone,
  createSharedGame,
  describeGame,
  editRecord,
  failRequest,
  interceptResponse,
  readAllRecords,
  recordEvent,
  shareTeam,
  signIn,
  syncPhones,
} from './support/phones';

let server, owner, member, team, gameKey;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());
beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

describe('uploading', () => {
  test('a team made without an account is uploaded only on request', async () => {
    const phone = await createPhone(server.url);
    const localTeam = await seedTeam(phone.database);
    await syncPhones(await signIn(phone));
    expect(await server.countRows('player', localTeam)).toBe(0);

    await requestTeamUpload(phone.database, localTeam.teamId);
    await syncPhones(phone);

    expect(await server.countRows('player', localTeam)).toBe(5);
  });

  test('a sample team is neither uploaded nor counted as unsent', async () => {
    const sampleTeam = await seedTeam(owner.database);
    await editRecord(owner, 'team', sampleTeam.teamId, { isSample: true });

    await syncPhones(owner);

    expect(await server.countRows('player', sampleTeam)).toBe(0);
    expect(owner.getState().unsentCount).toBe(0);
  });
});

describe('membership', () => {
  async function removeMemberWithUnsentGoal() {
    await recordEvent(member, gameKey, 'goal');
    await owner.client
      .getApi()
      .syncApi.removeMember({ teamId: team.teamId, userId: member.user.id });
  }

  test('an invitation notice arrives by SMTP', async () => {
    const mail = await vi.waitUntil(
      () => server.mails.find(({ to }) => to === member.user.email),
      10_000,
    );

    expect(mail.text).toContain(`Subject: ${owner.user.username} invited you to Ice Wolves`);
  });

  test('a removed member keeps unsent work, read-only', async () => {
    await removeMemberWithUnsentGoal();

    await syncPhones(member);

    expect(await describeGame(member, gameKey)).toBe('live 1–0 River Hawks');
    await expect(recordEvent(member, gameKey, 'goal')).rejects.toThrow('is read-only');
    expect(await server.countRows('event', team)).toBe(0);
  });

  test('a removal during a run does not stop the member’s other team', async () => {
    const ownTeam = await seedTeam(member.database);
    interceptResponse(member, 'GET /teams', removeMemberWithUnsentGoal);

    await syncPhones(member);

    expect(await server.countRows('player', ownTeam)).toBe(5);
    expect(member.getState().outcome).toBe('synced');
  });

  test('a removed member’s unsent work is sent after a new invitation', async () => {
    await removeMemberWithUnsentGoal();
    await syncPhones(member);

    await shareTeam(owner, member, team);

    expect(await server.countRows('event', team)).toBe(1);
  });

  test('a removed member’s own copy uploads as a separate team', async () => {
    await removeMemberWithUnsentGoal();
    await syncPhones(member);

    const teamId = await keepTeamAsOwnCopy(member.database, team.teamId);
    await requestTeamUpload(member.database, teamId);
    await syncPhones(member);

    expect(await server.countRows('event', { teamId })).toBe(1);
    expect(await server.countRows('event', team)).toBe(0);
  });

  test('leaving sends the last changes and removes the copy', async () => {
    await recordEvent(member, gameKey, 'goal');

    await member.client.leaveTeam(team.teamId);

    expect(await listTeams(member.database)).toEqual([]);
    expect(await server.countRows('event', team)).toBe(1);
  });
});

describe('switching accounts', () => {
  test('a sign-in during another user’s pull shows and uploads nothing of theirs', async () => {
    await recordEvent(member, gameKey, 'goal_against');
    await syncPhones(member);
    interceptResponse(owner, 'GET /sync', async () => {
      await recordEvent(owner, gameKey, 'goal');
      await owner.client.signOut();
      await signIn(owner);
      owner.requests = [];
    });

    await syncPhones(owner, owner);

    expect(await listTeams(owner.database)).toEqual([]);
    expect(owner.requests).toEqual(['GET /teams']);
    expect((await readAllRecords(owner)).event).toMatchObject([{ actionTypeId: 'goal' }]);
  });

  test('a push that is refused after a sign-out is not retried as the next user', async () => {
    await recordEvent(owner, gameKey, 'goal');
    const { handleRequest } = owner;
    owner.handleRequest = async (route, send) => {
      if (route !== 'POST /sync/records') return send();
      owner.handleRequest = handleRequest;
      await signIn(owner, member.user.username);
      return Response.json({ code: 'unauthorized', message: '' }, { status: 401 });
    };

    await syncPhones(owner);

    expect(await server.countRows('event', team)).toBe(0);
  });

  test('unsent work waits for its author while a teammate uses the phone', async () => {
    const { username } = owner.user;
    await recordEvent(owner, gameKey, 'goal');
    await owner.client.signOut();
    await syncPhones(await signIn(owner, member.user.username));
    expect(owner.getState().blockingUsernames).toEqual([username]);
    expect(await server.countRows('event', team)).toBe(0);

    await syncPhones(await signIn(owner, username));

    expect(await server.countRows('event', team)).toBe(1);
  });

  test('a new database clears the tokens of an earlier installation', async () => {
    const phone = await createPhone(server.url);
    phone.tokenStore = owner.tokenStore;

    await phone.restart();

    expect(await phone.tokenStore.readTokens()).toBeNull();
  });
});

describe('deletion', () => {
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
    await expect(deleteTeam(member.database, team.teamId)).rejects.toThrow(
      'A member cannot delete',
    );
  });

  test('Delete remote data leaves the owner’s phones whole and uploads nothing again', async () => {
    const secondPhone = await signIn(await createPhone(server.url), owner.user.username);
    await syncPhones(secondPhone);
    const records = await readAllRecords(owner);

    await owner.client.deleteRemoteData(PASSWORD);
    await recordEvent(secondPhone, gameKey, 'goal');
    await syncPhones(owner, secondPhone, secondPhone, member);

    expect(await readAllRecords(owner)).toEqual(records);
    expect(await describeGame(secondPhone, gameKey)).toBe('live 1–0 River Hawks');
    expect([await server.countRows('player', team), await server.countRows('event', team)]).toEqual(
      [0, 0],
    );
    expect(await isTeamReadOnly(member.database, team.teamId)).toBe(true);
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
});

test('a database restored onto another phone gets its own device id at sign-in', async () => {
  const phone = await createPhone(server.url);
  phone.database.deviceId = owner.database.deviceId;

  await signIn(phone, owner.user.username);

  expect(phone.database.deviceId).not.toBe(owner.database.deviceId);
});
