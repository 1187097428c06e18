import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from './overlayStore';

/** Absorbs the second tap of a double tap, which would hit whatever replaced the first's target. */
export function TouchBlocker(): ReactNode {
  const isBlockingTouches = useOverlayStore((state) => state.isBlockingTouches);
  return isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
