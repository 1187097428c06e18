import type { Invitation } from '@hockey/core/sync/teams';
import type { SyncApi } from '../api/ServerApi';
import {
  runTransaction,
  runWriteTransaction,
  type Database,
  type Transaction,
} from '../data/database/database';
import type { Account } from '../data/database/schema';

export interface SyncProgress {
  direction: 'upload' | 'download';
  /** From 0 to 1, within the current team. */
  fraction: number;
}

/** The dependencies and callbacks of one `syncTeams` call. */
export interface SyncRun {
  database: Database;
  syncApi: SyncApi;
  account: Account;
  /** The maximum record count of the next request, and so of its transaction. */
  getPageSize: () => number;
  /** After it aborts, the run commits nothing. */
  signal: AbortSignal;
  onInvitations: (invitations: Invitation[]) => void;
  /** Called only during a transfer of several pages. */
  onProgress: (progress: SyncProgress) => void;
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

/** Commits a change that screens show, and notifies the commit listeners. */
export function commitChange<Result>(run: SyncRun, work: Work<Result>): Promise<Result> {
  return runWriteTransaction(run.database, (transaction) =>
    runUnlessAborted(run, transaction, work),
  );
}

/** Commits cursors and acknowledgements without notifying the commit listeners. */
export function commitSilently<Result>(run: SyncRun, work: Work<Result>): Promise<Result> {
  return runTransaction(run.database, (transaction) => runUnlessAborted(run, transaction, work));
}

function runUnlessAborted<Result>(
  run: SyncRun,
  transaction: Transaction,
  work: Work<Result>,
): Promise<Result> {
  if (run.signal.aborted) throw new Error('The sync run was aborted');
  return work(transaction);
}
