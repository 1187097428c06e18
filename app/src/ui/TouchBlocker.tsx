import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from './overlayStore';

/** Absorbs the second tap of a double tap, which would hit whatever replaced the first's target. */
export function TouchBlocker(): ReactNode {
  // Deferred, so that the first tap's result is drawn before this view is mounted.
  const isBlockingTouches = useDeferredValue(useOverlayStore((state) => state.isBlockingTouches));
  return isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
