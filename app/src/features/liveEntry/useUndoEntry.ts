import { getGameKey, type Game } from '@hockey/core/records/game';
import { useRef } from 'react';
import { undoLastEntry } from '../../data/undoEntries';
import { useWrite } from '../../state/useWrite';
import { useOverlayStore } from '../../ui/overlayStore';
import { useSetStep } from './entryStore';

export function useUndoEntry(game: Game): () => Promise<void> {
  const runWrite = useWrite();
  const setStep = useSetStep();
  const blockTouches = useOverlayStore((state) => state.blockTouches);
  const isUndoingRef = useRef(false);

  return async () => {
    // The entry is shown until the commit, and a second press would remove the one before it.
    if (isUndoingRef.current) return;
    isUndoingRef.current = true;
    setStep(null);
    blockTouches();
    await runWrite((database) => undoLastEntry(database, getGameKey(game)));
    isUndoingRef.current = false;
  };
}
