import { RESET_CODE_LENGTH, type Session } from '@hockey/core/sync/accounts';
import { ApiError } from '@hockey/core/sync/ApiError';
import type { AUTH_ROUTES } from '@hockey/core/sync/routes';
import { v4 as createUuidV4 } from 'uuid';
import { eraseFakeTeam } from './createFakeSyncHandlers';
import type { FakeHandlers, FakeRequest, FakeUser } from './FakeServerState';

export function createFakeAuthHandlers({
  state,
  accessToken,
  getCaller,
}: FakeRequest): FakeHandlers<keyof typeof AUTH_ROUTES> {
  const findUser = (username: string): FakeUser | undefined =>
    state.users.find((user) => user.username === username);

  function createSession(user: FakeUser): Session {
    const token = createUuidV4();
    user.tokens.push(token);
    return { accessToken: token, refreshToken: token, user };
  }

  function confirmPassword(password: string): FakeUser {
    if (getCaller().password !== password) throw new ApiError('wrong_password');
    return getCaller();
  }

  function purgeOwnedTeams({ id }: FakeUser): undefined {
    for (const team of state.teams) {
      const isOwner = team.members.some(({ userId, role }) => userId === id && role === 'owner');
      if (isOwner && team.teamState === 'active') eraseFakeTeam(team, 'purged');
    }
  }

  return {
    register({ username, password, email = null }) {
      if (findUser(username)) throw new ApiError('username_taken');
      const user = { id: createUuidV4(), username, password, email, resetCode: null, tokens: [] };
      state.users.push(user);
      return createSession(user);
    },
    login({ username, password }) {
      const user = findUser(username);
      if (user?.password !== password) throw new ApiError('invalid_credentials');
      return createSession(user);
    },
    refreshSession({ refreshToken }) {
      const user = state.users.find(({ tokens }) => tokens.includes(refreshToken));
      if (!user) throw new ApiError('unauthorized');
      return { accessToken: refreshToken, refreshToken, user };
    },
    logout({ refreshToken }) {
      for (const user of state.users)
        user.tokens = user.tokens.filter((token) => token !== refreshToken);
    },
    requestResetCode({ username }) {
      const user = findUser(username);
      if (!user?.email) return;
      user.resetCode = Math.random().toFixed(RESET_CODE_LENGTH).slice(2);
      state.mails.push({ to: user.email, text: `Your reset code is ${user.resetCode}` });
    },
    resetPassword({ username, code, newPassword }) {
      const user = findUser(username);
      if (user?.resetCode !== code) throw new ApiError('invalid_reset_code');
      return createSession(
        Object.assign(user, { password: newPassword, resetCode: null, tokens: [] }),
      );
    },
    getAccount: getCaller,
    changeEmail({ password, email }) {
      confirmPassword(password).email = email;
    },
    changePassword({ password, newPassword }) {
      Object.assign(confirmPassword(password), { password: newPassword, tokens: [accessToken] });
    },
    deleteRemoteData: ({ password }) => purgeOwnedTeams(confirmPassword(password)),
    deleteAccount({ password }) {
      const caller = confirmPassword(password);
      purgeOwnedTeams(caller);
      state.users = state.users.filter((user) => user !== caller);
      for (const team of state.teams)
        team.members = team.members.filter(({ userId }) => userId !== caller.id);
    },
  };
}
