import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

const DOUBLE_TAP_MS = 300;

type ToastKind = 'success' | 'error';

/** The state of what is drawn above every screen and sheet. */
interface OverlayState {
  toast: { kind: ToastKind; message: string } | null;
  isBlockingTouches: boolean;
  openSheetCount: number;
  showToast: (kind: ToastKind, message: string) => void;
  hideToast: () => void;
  /** Ignores touches for the length of a double tap. */
  blockTouches: () => void;

  /** Returns the function that unregisters the sheet. */
  registerOpenSheet: () => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let unblockTimeout: ReturnType<typeof setTimeout> | undefined;
  return createStore<OverlayState>((set) => ({
    toast: null,
    isBlockingTouches: false,
    openSheetCount: 0,
    showToast: (kind, message) => set({ toast: { kind, message } }),
    hideToast: () => set({ toast: null }),
    blockTouches: () => {
      set({ isBlockingTouches: true });
      clearTimeout(unblockTimeout);
      unblockTimeout = setTimeout(() => set({ isBlockingTouches: false }), DOUBLE_TAP_MS);
    },
    registerOpenSheet: () => {
      set((state) => ({ openSheetCount: state.openSheetCount + 1 }));
      return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }));
    },
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore<Value>(select: (state: OverlayState) => Value): Value {
  const store = use(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore was called outside OverlayProvider');
  return useStore(store, select);
}

export function useShowToast(): OverlayState['showToast'] {
  return useOverlayStore((state) => state.showToast);
}
