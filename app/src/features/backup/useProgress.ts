import type { ProgressListener } from '@hockey/core/backup/backupFile';
import { useState } from 'react';
import { yieldToEventLoop } from '../../data/yieldToEventLoop';
import { useServices } from '../../services/ServicesContext';

/** Each update pauses the task for a frame. */
const UPDATE_INTERVAL_MS = 200;

/** `startProgress` resets `fraction` to 0, and returns the listener to pass to one long task. */
export function useProgress(): { fraction: number; startProgress: () => ProgressListener } {
  const { getNow } = useServices();
  const [fraction, setFraction] = useState(0);

  function startProgress(): ProgressListener {
    setFraction(0);
    let updatedAt = getNow();
    return async (completedFraction) => {
      if (getNow() - updatedAt < UPDATE_INTERVAL_MS) return;
      setFraction(completedFraction);
      await yieldToEventLoop();
      updatedAt = getNow();
    };
  }

  return { fraction, startProgress };
}
