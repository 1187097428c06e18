import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './ChoiceProps';
import { layout } from './layout';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** These options show a check mark. */
  completedValues?: Value[];
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  completedValues,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const wrappingStyle = options.length % 2 === 0 ? styles.halfWidth : styles.contentWidth;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && layout.wrap, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText ? wrappingStyle : layout.fill,
              isChecked && [styles.checked, { backgroundColor: colors.surfaceSelected }],
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isChecked ? 'text' : 'textMuted'}
              align="center"
              style={[styles.label, layout.shrink]}
            >
              {option.label}
            </Text>
            {completedValues?.includes(option.value) && (
              <View style={[styles.checkMark, { backgroundColor: colors.positive }]}>
                <Check size={11} strokeWidth={3.5} color={colors.surface} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADII.button },
  segment: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.button - TRACK_PADDING,
  },
  halfWidth: { width: '50%', paddingHorizontal: SPACING.sm },
  contentWidth: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  checked: { boxShadow: '0 1px 3px rgba(15, 29, 51, 0.16)' },
  checkMark: { position: 'absolute', top: -6, right: 2, padding: 2.5, borderRadius: RADII.pill },
  label: { fontSize: 14 },
});
