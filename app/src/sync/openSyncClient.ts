import type { Session } from '@hockey/core/sync/accounts';
import { ApiError } from '@hockey/core/sync/ApiError';
import { MAX_PAGE_RECORDS } from '@hockey/core/sync/syncRecords';
import { createStore } from 'zustand/vanilla';
import type { ServerApi, TokenStore } from '../api/ServerApi';
import { renewDeviceId, runWriteTransaction, type Database } from '../data/database/database';
import type { Account } from '../data/database/schema';
import { findAccount, setAccount } from '../data/sync/account';
import { hasUnsentChanges, requeueRejectedRecords } from '../data/sync/outbox';
import { findTeamLink, markOwnedTeamsPurged, updateTeamLink } from '../data/sync/teamLinks';
import { keepAccountTeamsAsOwnCopies } from '../data/sync/teamSharing';
import { removeTeamCopy } from '../data/teams';
import { createSyncSession, type SyncDependencies, type SyncSession } from './createSyncSession';
import { getInitialSyncState, type SyncStore } from './syncStore';

export const SMALL_PAGE_RECORDS = 100;

const EMPTY_TOKEN_STORE: TokenStore = {
  readTokens: async () => null,
  writeTokens: async () => undefined,
};

/** The account and its sync. It has no timer and no React, so tests and benchmarks run it in Node. */
export interface SyncClient {
  store: SyncStore;
  /** Without an account, only the routes that need no access token succeed. */
  getApi: () => ServerApi;
  /** Runs once, and never rejects: the outcome is in `store`. */
  sync: (pageSize?: number) => Promise<void>;
  /** Like `sync`, and also sends the rejected records again. */
  syncNow: () => Promise<void>;
  /** Keeps pages small, even in a run in progress, until the returned function is called. */
  limitPageSize: () => () => void;
  refreshCounts: () => Promise<void>;
  /** Takes the response of `register`, `login` or `resetPassword`. */
  signIn: (session: Session) => Promise<void>;
  /** `work` commits together with the sign-out. */
  signOut: (work?: (database: Database) => Promise<void>) => Promise<void>;
  leaveTeam: (teamId: string) => Promise<void>;
  deleteRemoteData: (password: string) => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
}

export async function openSyncClient(dependencies: SyncDependencies): Promise<SyncClient> {
  const { database, tokenStore, createServerApi, reportError } = dependencies;
  const anonymousApi = createServerApi(EMPTY_TOKEN_STORE);
  const store = createStore(() => getInitialSyncState(null));
  let session: SyncSession | null = null;
  let pageLimitCount = 0;

  async function loadSession(): Promise<Account | null> {
    const account = await findAccount(database);
    session?.close();
    store.setState(getInitialSyncState(account));
    session = account && createSyncSession(dependencies, store, account);
    await session?.refreshCounts();
    return account;
  }

  /** Aborts the run in progress before `change`, and then continues with the stored account. */
  async function replaceSession(change: () => Promise<void>): Promise<void> {
    session?.close();
    try {
      await change();
    } finally {
      await loadSession();
    }
  }

  function getSession(): SyncSession {
    if (!session) throw new ApiError('unauthorized', 'No account is signed in');
    return session;
  }

  async function sync(pageSize: number = MAX_PAGE_RECORDS): Promise<void> {
    await session?.sync(() => (pageLimitCount > 0 ? SMALL_PAGE_RECORDS : pageSize));
  }

  function limitPageSize(): () => void {
    pageLimitCount += 1;
    return () => {
      pageLimitCount -= 1;
    };
  }

  async function syncNow(): Promise<void> {
    if (store.getState().rejectedCount > 0) {
      await runWriteTransaction(database, requeueRejectedRecords).catch(reportError);
    }
    await sync();
  }

  function signIn({ user: { id, username }, ...tokens }: Session): Promise<void> {
    return replaceSession(async () => {
      // A system backup copies the database and its device id to another phone, but no tokens.
      if (!(await tokenStore.readTokens().catch(() => null))) await renewDeviceId(database);
      await tokenStore.writeTokens({ ...tokens, userId: id });
      await setAccount(database, { id, username, lastSyncAt: null });
    });
  }

  async function revokeTokens(): Promise<void> {
    const tokens = await tokenStore.readTokens();
    if (!tokens) return;
    await tokenStore.writeTokens(null);
    // Signing out works offline. The server then keeps a session whose tokens no longer exist.
    anonymousApi.authApi.logout({ refreshToken: tokens.refreshToken }).catch(() => undefined);
  }

  function signOut(work?: (database: Database) => Promise<void>): Promise<void> {
    return replaceSession(async () => {
      await runWriteTransaction(database, async (transaction) => {
        await work?.(transaction);
        await setAccount(transaction, null);
      });
      await revokeTokens().catch(reportError);
    });
  }

  async function leaveTeam(teamId: string): Promise<void> {
    const { account, api } = getSession();
    await sync();
    await api.syncApi.removeMember({ teamId, userId: account.id });
    await runWriteTransaction(database, async (transaction) => {
      if (await hasUnsentChanges(transaction, teamId))
        await updateTeamLink(transaction, teamId, { state: 'revoked' });
      else await removeTeamCopy(transaction, teamId);
    });
  }

  /** A deletion erases the server's copy, which is the only one of a record not yet downloaded. */
  async function syncBeforeDeletion(): Promise<void> {
    await sync();
    if (store.getState().outcome === 'failed') {
      throw new ApiError('unreachable', 'The sync before the deletion failed');
    }
    await assertOwnedTeamsDownloaded(database, getSession());
  }

  async function deleteRemoteData(password: string): Promise<void> {
    const { account, api } = getSession();
    await syncBeforeDeletion();
    await api.authApi.deleteRemoteData({ password });
    await runWriteTransaction(database, (transaction) =>
      markOwnedTeamsPurged(transaction, account.id),
    );
  }

  async function deleteAccount(password: string): Promise<void> {
    const { api } = getSession();
    await syncBeforeDeletion();
    await api.authApi.deleteAccount({ password });
    await signOut(keepAccountTeamsAsOwnCopies);
  }

  // The iOS keychain survives an uninstall, so a database without an account clears it.
  if (!(await loadSession())) await tokenStore.writeTokens(null).catch(reportError);

  return {
    store,
    getApi: () => session?.api ?? anonymousApi,
    refreshCounts: async () => session?.refreshCounts(),
    sync,
    syncNow,
    limitPageSize,
    signIn,
    signOut,
    leaveTeam,
    deleteRemoteData,
    deleteAccount,
  };
}

/** A successful run skips a team of which another account has unsent work on this phone. */
async function assertOwnedTeamsDownloaded(
  database: Database,
  { account, api }: SyncSession,
): Promise<void> {
  const { teams } = await api.syncApi.listTeams({});
  const ownedTeams = teams.filter((team) => team.role === 'owner' && team.teamState === 'active');
  for (const { teamId } of ownedTeams) {
    const link = await findTeamLink(database, teamId);
    if (link?.userId !== account.id) throw new Error(`Owned team ${teamId} was not downloaded`);
  }
}
