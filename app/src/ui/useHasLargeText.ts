import { useWindowDimensions } from 'react-native';
import { GRID_FONT_SCALE } from './theme';

/** True when the system text size needs fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > GRID_FONT_SCALE;
}
