import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useOptimisticValue, type ChangeHandler } from './useOptimisticValue';

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

interface CheckboxRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: ChangeHandler<boolean>;
}

export function ListRow({ onPress, accessibilityLabel, ...content }: ListRowProps): ReactNode {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? getRowLabel(content)}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <ChevronRight size={20} color={colors.textMuted} />
    </Touchable>
  );
}

export function CheckboxRow({
  value,
  onChange,
  isDisabled,
  ...content
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={getRowLabel(content)}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.checkbox, layout.center, boxColors]}>
        {value && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

/** One option of a list that has the role `radiogroup`. */
export function RadioRow({
  isChecked,
  onPress,
  ...content
}: RowContentProps & { isChecked: boolean; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, styles.compactRow]}
    >
      <RowContent {...content} />
      {isChecked && <Check size={20} color={colors.primary} />}
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // A native switch reverts unless its value changes in the render that follows the tap.
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={shownValue}
        onValueChange={changeValue}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onScoreboard}
      />
    </View>
  );
}

function RowContent({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <>
      {leading}
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactRow: { minHeight: MIN_TOUCH_SIZE },
  checkbox: { width: 24, height: 24, borderWidth: 2, borderRadius: 7 },
});
