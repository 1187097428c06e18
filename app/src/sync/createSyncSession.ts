import { getErrorCode } from '@hockey/core/sync/ApiError';
import type { CreateServerApi, ServerApi, Tokens, TokenStore } from '../api/ServerApi';
import type { Database } from '../data/database/database';
import type { Account } from '../data/database/schema';
import { setLastSyncAt } from '../data/sync/account';
import { countOutboxEntries } from '../data/sync/outbox';
import { commitSilently, type SyncRun } from './SyncRun';
import type { SyncOutcome, SyncState, SyncStore } from './syncStore';
import { syncTeams } from './syncTeams';

/** The time is shown in minutes, so most polls need no disk write. */
const LAST_SYNC_SAVE_INTERVAL_MS = 60_000;

export interface SyncDependencies {
  database: Database;
  tokenStore: TokenStore;
  createServerApi: CreateServerApi;
  reportError: (error: unknown) => void;
}

/** One account's connection to the server. After `close` it sends, stores and publishes nothing. */
export interface SyncSession {
  account: Account;
  api: ServerApi;
  /** Resolves after a run that began after the call. The outcome is in the store. */
  sync: (getPageSize: () => number) => Promise<void>;
  refreshCounts: () => Promise<void>;
  close: () => void;
}

export function createSyncSession(
  dependencies: SyncDependencies,
  store: SyncStore,
  account: Account,
): SyncSession {
  const { database, tokenStore, createServerApi, reportError } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;
  const api = createServerApi(scopeTokenStore(tokenStore, account.id, signal));
  const reportedErrorKeys = new Set<string>();
  let savedSyncAt = account.lastSyncAt ?? 0;
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function publishState(changes: Partial<SyncState>): void {
    if (!signal.aborted) store.setState(changes);
  }

  /** Reports each error once until sync succeeds. Being offline or signed out is not an error. */
  function reportNewErrors(errors: unknown[]): void {
    if (errors.length === 0) reportedErrorKeys.clear();
    for (const error of errors) {
      const key = getErrorCode(error) ?? String(error);
      if (key !== 'unreachable' && key !== 'unauthorized' && !reportedErrorKeys.has(key))
        reportError(error);
      reportedErrorKeys.add(key);
    }
  }

  async function recordSuccess(run: SyncRun): Promise<void> {
    const lastSyncAt = database.getNow();
    publishState({ lastSyncAt });
    if (Math.abs(lastSyncAt - savedSyncAt) < LAST_SYNC_SAVE_INTERVAL_MS) return;
    await commitSilently(run, (transaction) => setLastSyncAt(transaction, lastSyncAt));
    savedSyncAt = lastSyncAt;
  }

  async function refreshCounts(): Promise<void> {
    await countOutboxEntries(database, account.id).then(publishState, reportError);
  }

  async function runSync(getPageSize: () => number): Promise<void> {
    const run: SyncRun = {
      database,
      syncApi: api.syncApi,
      account,
      getPageSize,
      signal,
      onInvitations: (invitations) => publishState({ invitations }),
      onProgress: (progress) => publishState({ progress }),
    };
    const errors: unknown[] = [];
    try {
      const { errors: teamErrors, blockingUsernames } = await syncTeams(run);
      publishState({ blockingUsernames });
      errors.push(...teamErrors);
      if (errors.length === 0) await recordSuccess(run);
    } catch (error) {
      errors.push(error);
    }
    if (signal.aborted) return;
    reportNewErrors(errors);
    await refreshCounts();
    publishState({ outcome: getOutcome(errors), progress: null });
  }

  function sync(getPageSize: () => number): Promise<void> {
    if (isRunQueued) return latestRun;
    isRunQueued = true;
    latestRun = latestRun.then(() => {
      isRunQueued = false;
      return runSync(getPageSize);
    });
    return latestRun;
  }

  return { account, api, sync, refreshCounts, close: () => controller.abort() };
}

function getOutcome(errors: unknown[]): SyncOutcome {
  const codes = errors.map(getErrorCode);
  if (codes.includes('upgrade_required')) return 'upgradeRequired';
  if (codes.includes('unauthorized')) return 'signInRequired';
  return errors.length === 0 ? 'synced' : 'failed';
}

/**
 * Caches one user's tokens until `signal` aborts. A request that outlives a sign-out can therefore
 * neither be retried with the next user's tokens nor overwrite them.
 */
function scopeTokenStore(tokenStore: TokenStore, userId: string, signal: AbortSignal): TokenStore {
  let cachedTokens: Tokens | null = null;
  return {
    async readTokens() {
      cachedTokens ??= await tokenStore.readTokens();
      return !signal.aborted && cachedTokens?.userId === userId ? cachedTokens : null;
    },
    async writeTokens(tokens) {
      if (signal.aborted) return;
      // Using tokens that were not stored would make the stored ones look like a replay.
      await tokenStore.writeTokens(tokens);
      cachedTokens = tokens;
    },
  };
}
