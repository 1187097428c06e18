import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PASSWORD } from '../server/test/support/httpClient';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  addMember,
  authenticateUser,
  BACKENDS,
  expectError,
  pullAllRecords,
  registerUser,
  seedUsersAndTeam,
} from './support/contract';

describe.each(Object.keys(BACKENDS))('%s', (backendName) => {
  const backend = setUpServer(BACKENDS[backendName]);
  let owner, otherUser, team;

  beforeEach(async () => {
    ({ owner, otherUser, team } = await seedUsersAndTeam(backend));
  });

  test('a username is taken in any letter case', async () => {
    await expectError(registerUser(backend, owner.username.toUpperCase()), 'username_taken');
  });

  test('a wrong password and an unknown username get the same error', async () => {
    await expectError(
      authenticateUser(backend, 'login', { username: owner.username, password: 'wrong' }),
      'invalid_credentials',
    );
    await expectError(
      authenticateUser(backend, 'login', { username: 'nobody' }),
      'invalid_credentials',
    );
  });

  test('signing out ends the session', async () => {
    await owner.logout({ refreshToken: owner.refreshToken });

    await expectError(owner.listTeams({}), 'unauthorized');
  });

  test('a password change ends only the other sessions', async () => {
    const secondSession = await authenticateUser(backend, 'login', { username: owner.username });

    await owner.changePassword({ password: PASSWORD, newPassword: 'new password' });

    await expectError(secondSession.listTeams({}), 'unauthorized');
    expect((await owner.listTeams({})).teams).toHaveLength(1);
  });

  test('an email address can be removed', async () => {
    await owner.changeEmail({ password: PASSWORD, email: null });

    expect((await owner.getAccount({})).email).toBeNull();
  });

  /** Resets the owner's password with a mailed code. Returns the input of `resetPassword`. */
  async function resetOwnerPassword(newPassword) {
    const { username } = owner;
    await otherUser.requestResetCode({ username });
    const mail = await vi.waitUntil(
      () => backend.mails.find(({ to }) => to === owner.email),
      10_000,
    );
    const input = { username, code: mail.text.match(/\s(\d{8})\s*$/m)[1], newPassword };
    await authenticateUser(backend, 'resetPassword', input);
    return input;
  }

  test('a mailed reset code sets the password', async () => {
    const { username } = await resetOwnerPassword('new password');

    expect(
      (await authenticateUser(backend, 'login', { username, password: 'new password' })).id,
    ).toBe(owner.id);
  });

  test('a used reset code is refused', async () => {
    const input = await resetOwnerPassword('new password');

    await expectError(authenticateUser(backend, 'resetPassword', input), 'invalid_reset_code');
  });

  test.each(['deleteRemoteData', 'deleteAccount', 'changeEmail', 'changePassword'])(
    '%s needs the password',
    async (name) => {
      await expectError(
        owner[name]({ password: 'wrong', email: null, newPassword: 'new password' }),
        'wrong_password',
      );
    },
  );

  test('deleting an account purges its teams', async () => {
    await addMember(owner, otherUser, team);

    await owner.deleteAccount({ password: PASSWORD });

    await expectError(pullAllRecords(otherUser, team), 'team_purged');
  });

  test('a new account with a deleted account’s username has no access to its teams', async () => {
    await owner.deleteAccount({ password: PASSWORD });

    const newUser = await registerUser(backend, owner.username);

    await expectError(pullAllRecords(newUser, team), 'not_a_member');
  });
});
