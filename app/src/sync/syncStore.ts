import type { Invitation } from '@hockey/core/sync/teams';
import type { StoreApi } from 'zustand/vanilla';
import type { Account } from '../data/database/schema';
import type { OutboxCounts } from '../data/sync/outbox';
import type { SyncProgress } from './SyncRun';

export type SyncOutcome = 'synced' | 'failed' | 'signInRequired' | 'upgradeRequired';
export type SyncStatus = SyncOutcome | 'syncing' | 'incomplete';

export interface SyncState extends OutboxCounts {
  account: Account | null;
  /** That of the last run. Null before the first one ends. */
  outcome: SyncOutcome | null;
  lastSyncAt: number | null;
  progress: SyncProgress | null;
  invitations: Invitation[];
  /** See `SyncResult`. */
  blockingUsernames: string[];
}

export type SyncStore = StoreApi<SyncState>;

export function getInitialSyncState(account: Account | null): SyncState {
  return {
    account,
    outcome: null,
    lastSyncAt: account?.lastSyncAt ?? null,
    progress: null,
    unsentCount: 0,
    rejectedCount: 0,
    invitations: [],
    blockingUsernames: [],
  };
}

export function getSyncStatus(state: SyncState): SyncStatus {
  if (state.progress || !state.outcome) return 'syncing';
  if (state.outcome !== 'synced') return state.outcome;
  if (state.unsentCount > state.rejectedCount) return 'syncing';
  return state.rejectedCount > 0 || state.blockingUsernames.length > 0 ? 'incomplete' : 'synced';
}
