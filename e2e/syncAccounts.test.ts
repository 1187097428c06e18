import { beforeEach, describe, expect, test, vi } from 'vitest';
import { keepTeamAsOwnCopy, requestTeamUpload } from '../app/src/data/sync/teamSharing';
import { listTeams } from '../app/src/data/teams';
import { seedTeam } from '../app/test/support/seed';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createPhone,
  createSharedGame,
  describeGame,
  editRecord,
  interceptResponse,
  readAllRecords,
  recordEvent,
  shareTeam,
  signIn,
  signInAsNewUser,
  syncPhones,
} from './support/phones';

const server = setUpServer();
let owner, member, team, gameKey;

beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

describe('uploading', () => {
  test('a team made without an account is uploaded only on request', async () => {
    const phone = await createPhone(server.url);
    const localTeam = await seedTeam(phone.database);
    await syncPhones(await signInAsNewUser(phone));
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

  test('a removed member keeps unsent work on the phone alone', async () => {
    await removeMemberWithUnsentGoal();

    await syncPhones(member);

    expect(await describeGame(member, gameKey)).toBe('live 1–0 River Hawks');
    expect(await server.countRows('event', team)).toBe(0);
  });

  test('a removed member’s copy is read-only', async () => {
    await removeMemberWithUnsentGoal();

    await syncPhones(member);

    await expect(recordEvent(member, gameKey, 'goal')).rejects.toThrow('is read-only');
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

  test('an own copy with an unsent edit of the team’s name uploads', async () => {
    await editRecord(member, 'team', team.teamId, { name: 'Snow Wolves' });
    await removeMemberWithUnsentGoal();
    await syncPhones(member);

    const teamId = await keepTeamAsOwnCopy(member.database, team.teamId);
    await requestTeamUpload(member.database, teamId);
    await syncPhones(member);

    expect(member.getState()).toMatchObject({ outcome: 'synced', unsentCount: 0 });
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
      await signInAsNewUser(owner);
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

test('a database restored onto another phone gets its own device id at sign-in', async () => {
  const phone = await createPhone(server.url);
  phone.database.deviceId = owner.database.deviceId;

  await signIn(phone, owner.user.username);

  expect(phone.database.deviceId).not.toBe(owner.database.deviceId);
});
