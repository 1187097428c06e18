import type { GameTime } from '@hockey/core/game/gameTime';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Fixed at tap 1. Its `id` becomes the event's id, so a repeated tap 2 cannot add a second event. */
export interface PendingEntry extends GameTime {
  id: string;
  actionTypeId: string;
}

/** The page that Live entry's one sheet shows. */
export type EntryStep =
  | { name: 'entry'; entry: PendingEntry }
  | { name: 'goalie' | 'clock' | 'endGame'; time: GameTime }
  | { name: 'reassign'; shots: GameEvent[] }
  | { name: 'menu' | 'latePlayer' | 'newPlayer' | 'endPeriod' | 'overtime' };

interface EntryState {
  step: EntryStep | null;
  setStep: (step: EntryStep | null) => void;
}

export function createEntryStore(): StoreApi<EntryState> {
  return createStore<EntryState>((set) => ({ step: null, setStep: (step) => set({ step }) }));
}

export const EntryStoreContext = createContext<StoreApi<EntryState> | null>(null);

function useEntryStore<Value>(select: (state: EntryState) => Value): Value {
  const store = use(EntryStoreContext);
  if (!store) throw new Error('useEntryStore was called outside EntryStoreContext');
  return useStore(store, select);
}

export function useStep(): EntryStep | null {
  return useEntryStore((state) => state.step);
}

export function useSetStep(): EntryState['setStep'] {
  return useEntryStore((state) => state.setStep);
}
