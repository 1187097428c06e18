import { useRef, useState } from 'react';

interface ExclusiveTask<Name> {
  pendingTask: Name | null;
  /** Does nothing while another task is pending. */
  runTask: (name: Name, work: () => Promise<void>) => Promise<void>;
}

/** Runs one task at a time, for tasks that several controls can start. */
export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [pendingTask, setPendingTask] = useState<Name | null>(null);
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  return {
    pendingTask,
    async runTask(name, work) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setPendingTask(name);
      try {
        await work();
      } finally {
        isPendingRef.current = false;
        setPendingTask(null);
      }
    },
  };
}
