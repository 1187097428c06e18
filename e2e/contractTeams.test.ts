import { beforeEach, describe, expect, test } from 'vitest';
import { buildPlayerRecord, PASSWORD } from '../server/test/support/httpClient';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  addMember,
  BACKENDS,
  expectError,
  pullAllRecords,
  seedUsersAndTeam,
} from './support/contract';

describe.each(Object.keys(BACKENDS))('%s', (backendName) => {
  const backend = setUpServer(BACKENDS[backendName]);
  let owner, otherUser, team;

  beforeEach(async () => {
    ({ owner, otherUser, team } = await seedUsersAndTeam(backend));
  });

  test('creating a team again returns the same epoch', async () => {
    expect(await owner.createTeam(team)).toEqual({ epoch: team.epoch });
  });

  test('a purged team is not created again without shouldReactivate', async () => {
    await owner.deleteRemoteData({ password: PASSWORD });

    await expectError(owner.createTeam(team), 'team_purged');
  });

  test('a reactivated team is empty', async () => {
    await owner.pushRecords({ ...team, records: [buildPlayerRecord()] });
    await owner.deleteRemoteData({ password: PASSWORD });

    const { epoch } = await owner.createTeam({ ...team, shouldReactivate: true });

    expect(await pullAllRecords(owner, { ...team, epoch })).toEqual([]);
  });

  test('deleting a team is final', async () => {
    await owner.deleteTeam(team);

    await expectError(owner.createTeam({ ...team, shouldReactivate: true }), 'team_deleted');
  });

  test('an invitation is listed for the invitee', async () => {
    await owner.inviteMember({ ...team, username: otherUser.username });

    expect(await otherUser.listTeams({})).toEqual({
      teams: [],
      invitations: [{ teamId: team.teamId, teamName: null, ownerUsername: owner.username }],
    });
  });

  test('a declined invitation cannot be accepted', async () => {
    await owner.inviteMember({ ...team, username: otherUser.username });

    await otherUser.declineInvitation(team);

    await expectError(otherUser.acceptInvitation(team), 'invitation_not_found');
  });

  test.each([
    ['a non-member', async () => undefined],
    ['an invitee', () => owner.inviteMember({ ...team, username: otherUser.username })],
    [
      'a removed member',
      async () => {
        await addMember(owner, otherUser, team);
        await owner.removeMember({ ...team, userId: otherUser.id });
      },
    ],
    [
      'a member who left',
      async () => {
        await addMember(owner, otherUser, team);
        await otherUser.removeMember({ ...team, userId: otherUser.id });
      },
    ],
  ])('%s can read and write nothing', async (_description, prepareUser) => {
    await prepareUser();

    await expectError(pullAllRecords(otherUser, team), 'not_a_member');
    await expectError(
      otherUser.pushRecords({ ...team, records: [buildPlayerRecord()] }),
      'not_a_member',
    );
    await expectError(
      otherUser.inviteMember({ ...team, username: otherUser.username }),
      'not_a_member',
    );
    await expectError(otherUser.removeMember({ ...team, userId: owner.id }), 'not_a_member');
    for (const name of ['listMembers', 'createTeam', 'deleteTeam'])
      await expectError(otherUser[name](team), 'not_a_member');
  });

  test('a member cannot delete the team, invite or remove others', async () => {
    await addMember(owner, otherUser, team);

    await expectError(otherUser.deleteTeam(team), 'not_the_owner');
    await expectError(otherUser.inviteMember({ ...team, username: 'nobody' }), 'not_the_owner');
    await expectError(otherUser.removeMember({ ...team, userId: owner.id }), 'not_the_owner');
  });

  test('a pushed team tombstone is rejected', async () => {
    await addMember(owner, otherUser, team);
    const tombstone = {
      type: 'team',
      id: team.teamId,
      updatedAt: 1,
      deleted: true,
      fields: { name: 'Ice Wolves', category: '', createdAt: 1 },
    };

    expect((await otherUser.pushRecords({ ...team, records: [tombstone] })).rejected).toEqual([
      { index: 0, code: 'invalid_record', fieldName: 'deleted' },
    ]);
  });

  test('the owner cannot leave', async () => {
    await expectError(owner.removeMember({ ...team, userId: owner.id }), 'owner_cannot_leave');
  });
});
