import { useState, type ReactNode } from 'react';
import { createOverlayStore, OverlayStoreContext, useOverlayStore } from './overlayStore';
import { Toast } from './Toast';
import { TouchBlocker } from './TouchBlocker';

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

function RootToast(): ReactNode {
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);
  return !hasOpenSheet && <Toast />;
}
