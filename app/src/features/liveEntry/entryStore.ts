import type { GameTime } from '@hockey/core/game/gameTime';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Fixed at tap 1. Its `id` becomes the event's id. */
export interface PendingEntry extends GameTime {
  id: string;
  actionTypeId: string;
}

/** The page that Live entry's one sheet shows. `oneTapEntry` shows nothing before its commit. */
export type EntryStep =
  | { name: 'entry' | 'oneTapEntry'; entry: PendingEntry }
  | { name: 'goalie' | 'clock' | 'endGame'; time: GameTime }
  | { name: 'reassign'; shots: GameEvent[] }
  | { name: 'menu' | 'latePlayer' | 'newPlayer' | 'endPeriod' | 'overtime' };

interface EntryState {
  step: EntryStep | null;
  /** The latest entry that is being written or is committed. A repeated tap 2 on it is ignored. */
  submittedEntryId: string | null;
  setStep: (step: EntryStep | null) => void;
}

export function createEntryStore(): StoreApi<EntryState> {
  return createStore<EntryState>((set) => ({
    step: null,
    submittedEntryId: null,
    setStep: (step) => set({ step }),
  }));
}

export function getEntryId(step: EntryStep | null): string | null {
  return step && 'entry' in step ? step.entry.id : null;
}

export const EntryStoreContext = createContext<StoreApi<EntryState> | null>(null);

export function useEntryStore(): StoreApi<EntryState> {
  const store = use(EntryStoreContext);
  if (!store) throw new Error('useEntryStore was called outside EntryStoreContext');
  return store;
}

export function useStep(): EntryStep | null {
  return useStore(useEntryStore(), (state) => state.step);
}

export function useSetStep(): EntryState['setStep'] {
  return useEntryStore().getState().setStep;
}
