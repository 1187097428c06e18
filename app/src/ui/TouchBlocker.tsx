import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from './overlayStore';

const DOUBLE_TAP_MS = 300;

/** Absorbs the second tap of a double tap, which would hit whatever replaced the first's target. */
export function TouchBlocker(): ReactNode {
  const isBlockingTouches = useOverlayStore((state) => state.isBlockingTouches);
  const unblockTouches = useOverlayStore((state) => state.unblockTouches);

  useEffect(() => {
    if (!isBlockingTouches) return;
    const timeout = setTimeout(unblockTouches, DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [isBlockingTouches, unblockTouches]);

  return isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
