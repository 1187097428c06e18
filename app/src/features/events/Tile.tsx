import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const COLUMN_COUNT = 5;
const TILE_HEIGHT = 60;
const TILE_GAP = 6;

export function getTileGridHeight(tileCount: number): number {
  return Math.ceil(tileCount / COLUMN_COUNT) * (TILE_HEIGHT + TILE_GAP) - TILE_GAP;
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export interface TileProps {
  number: number | null;
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Takes half of a row. */
  isWide?: boolean;
  marker?: string;
}

/** A large number with a caption, in a `TileGrid`. */
export function Tile({
  number,
  caption,
  accessibilityLabel,
  onPress,
  isChecked,
  isDisabled,
  isWide,
  marker,
}: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-label={accessibilityLabel}
        aria-checked={isChecked}
        accessibilityHint={marker}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.tile,
          layout.center,
          { backgroundColor: isChecked ? colors.primary : colors.surfaceRaised },
        ]}
      >
        <Text
          variant="digits"
          color={isChecked ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {number ?? '–'}
        </Text>
        <Text
          variant="small"
          color={isChecked ? 'onPrimary' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {caption}
        </Text>
      </Touchable>
      {marker ? (
        <View
          aria-hidden
          style={[styles.marker, isWide && styles.insetMarker, { backgroundColor: colors.text }]}
        >
          <Text variant="smallStrong" color="surface" allowFontScaling={false}>
            {marker}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_GAP / 2 },
  wideCell: { width: '50%' },
  tile: {
    minHeight: TILE_HEIGHT,
    paddingHorizontal: 2,
    paddingBottom: 3,
    borderRadius: RADII.button,
  },
  marker: {
    position: 'absolute',
    top: -4,
    right: -1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  insetMarker: { top: 10, right: 10 },
});
