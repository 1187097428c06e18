import { useEffect } from 'react';
import { warmBoxScoreCache } from '../data/boxScoreCache';
import { subscribeToCommits, type Database } from '../data/database/database';
import { useServices } from '../services/ServicesContext';

const IDLE_DELAY_MS = 2000;

/** Warms the box score cache once no commit has occurred for `IDLE_DELAY_MS`. A commit pauses it. */
export function useCacheWarming(database: Database): void {
  const { reportError } = useServices();

  useEffect(() => {
    function scheduleWarming(): () => void {
      const controller = new AbortController();
      const timeout = setTimeout(
        () => warmBoxScoreCache(database, controller.signal).catch(reportError),
        IDLE_DELAY_MS,
      );
      return () => {
        clearTimeout(timeout);
        controller.abort();
      };
    }

    let cancelWarming = scheduleWarming();
    const unsubscribe = subscribeToCommits(database, () => {
      cancelWarming();
      cancelWarming = scheduleWarming();
    });
    return () => {
      unsubscribe();
      cancelWarming();
    };
  }, [database, reportError]);
}
