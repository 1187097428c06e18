import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import type { ChoiceProps } from '../../ui/ChoiceProps';
import { layout } from '../../ui/layout';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** A chip that shows the chosen option and opens a sheet with the others. */
export function ChoiceChip<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  function selectOption(optionValue: Value): void {
    setIsOpen(false);
    onChange(optionValue);
  }

  return (
    <>
      <Chip
        label={valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={layout.shrink}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetPage title={label}>
            <RowCard>
              {options.map((option) => (
                <Touchable
                  key={String(option.value)}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={option.value === value}
                  onPress={() => selectOption(option.value)}
                  style={styles.option}
                >
                  <Text
                    variant="bodyStrong"
                    color={option.value === value ? 'primary' : 'text'}
                    style={layout.fill}
                  >
                    {option.label}
                  </Text>
                  {option.value === value && <Check size={20} color={colors.primary} />}
                </Touchable>
              ))}
            </RowCard>
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    ...layout.row,
    minHeight: 50,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
