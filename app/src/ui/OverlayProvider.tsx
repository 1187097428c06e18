import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createOverlayStore, OverlayStoreContext, useOverlayStore } from './overlayStore';
import { Toast } from './Toast';
import { TouchBlocker } from './TouchBlocker';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={store}>
      {children}
      <RootToast />
      <TouchBlocker />
    </OverlayStoreContext>
  );
}

/** Announces and times each toast once, whichever of the root and a sheet draws it. */
function RootToast(): ReactNode {
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);
  const toast = useOverlayStore((state) => state.toast);
  const hideToast = useOverlayStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  return !hasOpenSheet && <Toast />;
}
