import type { StyleProp, ViewStyle } from 'react-native';
import { layout } from './layout';

const RADIUS_TO_SIZE_RATIO = 0.28;

/** Returns a rounded square, `size` points wide, that centres its content. */
export function getBadgeStyle(size: number): StyleProp<ViewStyle> {
  return [layout.center, { width: size, height: size, borderRadius: size * RADIUS_TO_SIZE_RATIO }];
}
