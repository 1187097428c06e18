import { getShootingSide } from '@hockey/core/game/builtInActions';
import {
  convertToHalfRinkPoint,
  convertToRinkLocation,
  getEventLocation,
  type HalfRinkPoint,
  type RinkLocation,
} from '@hockey/core/game/rink';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rink } from '../../ui/charts/Rink';
import { SPACING, useTheme } from '../../ui/theme';

const MARKER_SIZE = 20;
const MAX_SIZE = 420;

interface LocationPickerProps {
  event: GameEvent;
  onChange: (location: RinkLocation) => void;
  maxSize?: number;
}

/** The half rink that is being shot at, with its net at the top. */
export function LocationPicker({
  event,
  onChange,
  maxSize = MAX_SIZE,
}: LocationPickerProps): ReactNode {
  const { t } = useTranslation('events');
  const { colors } = useTheme();
  const size = Math.min(maxSize, useWindowDimensions().width - 2 * SPACING.lg);
  // The point is read at touch-down and applied on release, so that scrolling stores nothing.
  const touchedPointRef = useRef<HalfRinkPoint>(null);
  const side = getShootingSide(event.actionTypeId) ?? 'us';
  const location = getEventLocation(event);
  const point = location && convertToHalfRinkPoint(location, side);

  return (
    <Pressable
      role="button"
      aria-label={t('rink')}
      style={[styles.picker, { width: size, height: size }]}
      onPressIn={({ nativeEvent }) => {
        touchedPointRef.current = {
          left: nativeEvent.locationX / size,
          top: nativeEvent.locationY / size,
        };
      }}
      onPress={() => {
        const touchedPoint = touchedPointRef.current;
        // A keyboard or screen-reader activation has no coordinates.
        if (touchedPoint && Number.isFinite(touchedPoint.left)) {
          onChange(convertToRinkLocation(touchedPoint, side));
        }
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Rink view="half" />
        {point && (
          <View
            style={[
              styles.marker,
              {
                left: point.left * size - MARKER_SIZE / 2,
                top: Math.min(point.top, 1) * size - MARKER_SIZE / 2,
                backgroundColor: side === 'us' ? colors.primary : colors.opponent,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  drawing: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    boxShadow: '0 1px 6px rgba(5, 11, 22, 0.4)',
  },
});
