import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useOptimisticValue, type ChangeHandler } from '../useOptimisticValue';

interface StepperRowProps {
  title: string;
  value: number;
  onChange: ChangeHandler<number>;
  /** A step to a value that the schema rejects is disabled. */
  schema: z.ZodType<number>;
  step?: number;
  formatValue?: (value: number) => string;
}

export function StepperRow({
  title,
  value,
  onChange,
  schema,
  step = 1,
  formatValue = String,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation('common');
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  return (
    <ListRow
      title={title}
      trailing={
        <View style={[layout.row, styles.stepper]}>
          <IconButton
            label={t('decrease', { name: title })}
            icon={Minus}
            isFilled
            isDisabled={!schema.safeParse(shownValue - step).success}
            onPress={() => changeValue(shownValue - step)}
          />
          <Text aria-live="polite" variant="heading" align="center" isTabular style={styles.value}>
            {formatValue(shownValue)}
          </Text>
          <IconButton
            label={t('increase', { name: title })}
            icon={Plus}
            isFilled
            isDisabled={!schema.safeParse(shownValue + step).success}
            onPress={() => changeValue(shownValue + step)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -4, marginRight: -4 },
  value: { minWidth: 68 },
});
