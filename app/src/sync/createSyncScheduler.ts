import { subscribeToCommits, type Database } from '../data/database/database';
import { SMALL_PAGE_RECORDS, type SyncClient } from './openSyncClient';

export const WRITE_DELAY_MS = 500;
const FIRST_BACKOFF_MS = 2000;
const IDLE_POLICY = { pollIntervalMs: 30_000, maxBackoffMs: 300_000 };
export const LIVE_POLICY = { pollIntervalMs: 2000, maxBackoffMs: 30_000 };

export interface SyncScheduler {
  /** Syncs at once and then on schedule. Returns the function that stops it. */
  start: () => () => void;
  /** Syncs at once, without waiting for a backoff. */
  requestSync: () => void;
  setIsForeground: (isForeground: boolean) => void;
  /** Polls quickly until the returned function is called. */
  watchLiveGame: () => () => void;
}

export function createSyncScheduler(client: SyncClient, database: Database): SyncScheduler {
  const { store } = client;
  let timer: { id: ReturnType<typeof setTimeout>; delayMs: number } | null = null;
  let isStarted = false;
  let isInForeground = true;
  let liveWatcherCount = 0;
  let failureCount = 0;

  const getPolicy = (): typeof IDLE_POLICY => (liveWatcherCount > 0 ? LIVE_POLICY : IDLE_POLICY);

  function cancelTimer(): void {
    if (timer) clearTimeout(timer.id);
    timer = null;
  }

  /** A required sign-in or update pauses the schedule. */
  function scheduleRun(delayMs: number): void {
    cancelTimer();
    const { account, outcome } = store.getState();
    const isPaused = outcome === 'signInRequired' || outcome === 'upgradeRequired';
    if (isStarted && isInForeground && account && !isPaused) {
      timer = { id: setTimeout(() => void runSync(), delayMs), delayMs };
    }
  }

  function getNextDelayMs(): number {
    const { pollIntervalMs, maxBackoffMs } = getPolicy();
    if (failureCount === 0) return pollIntervalMs;
    const backoffMs = Math.min(maxBackoffMs, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
    return backoffMs * (0.5 + Math.random() / 2);
  }

  async function runSync(): Promise<void> {
    cancelTimer();
    // On a slow connection, a full page could time out on every retry.
    await client.sync(failureCount > 1 ? SMALL_PAGE_RECORDS : undefined);
    if (store.getState().outcome === 'failed') failureCount += 1;
    // A write during the run may have scheduled an earlier one.
    const delayMs = getNextDelayMs();
    if (!timer || failureCount > 0 || timer.delayMs > delayMs) scheduleRun(delayMs);
  }

  function requestSync(): void {
    failureCount = 0;
    if (isStarted) void runSync();
  }

  async function handleCommit(): Promise<void> {
    await client.refreshCounts();
    const { unsentCount, rejectedCount } = store.getState();
    const isScheduled = timer?.delayMs === WRITE_DELAY_MS;
    if (unsentCount > rejectedCount && failureCount === 0 && !isScheduled)
      scheduleRun(WRITE_DELAY_MS);
  }

  function start(): () => void {
    const unsubscribeFromCommits = subscribeToCommits(database, () => void handleCommit());
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.account !== previousState.account) {
        failureCount = 0;
        scheduleRun(0);
      } else if (state.outcome !== previousState.outcome && previousState.outcome !== null) {
        // "Sync now" runs outside the schedule, and can end a backoff or a pause.
        failureCount = 0;
        scheduleRun(FIRST_BACKOFF_MS);
      }
    });
    isStarted = true;
    requestSync();
    return () => {
      isStarted = false;
      cancelTimer();
      unsubscribeFromCommits();
      unsubscribeFromStore();
    };
  }

  return {
    start,
    requestSync,
    setIsForeground(isForeground) {
      if (isForeground === isInForeground) return;
      isInForeground = isForeground;
      // Going to the background leaves a few seconds in which to send the last entries.
      if (isForeground || store.getState().unsentCount > 0) requestSync();
      else cancelTimer();
    },
    watchLiveGame() {
      liveWatcherCount += 1;
      requestSync();
      return () => {
        liveWatcherCount -= 1;
      };
    },
  };
}
