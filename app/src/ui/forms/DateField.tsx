import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../IconButton';
import { layout, Row } from '../layout';
import { useTheme } from '../theme';
import { useHasLargeText } from '../useHasLargeText';
import { Field, type FieldProps } from './Field';
import { InputButton } from './InputButton';

type PickerMode = 'date' | 'time';

interface DateFieldProps extends FieldProps {
  /** A timestamp in milliseconds. */
  value: number | null;
  onChange: (value: number) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  hasTime?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  hasTime,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation('common');
  const { isDark } = useTheme();
  const { DatePicker, getNow } = useServices();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const isStacked = useHasLargeText() && hasTime;
  const { label, error } = fieldProps;
  const formatValue = (format: string): string =>
    value === null ? t('noDate') : dayjs(value).format(format);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(openMode === mode ? null : mode);
  }

  return (
    <Field {...fieldProps}>
      <Row style={isStacked && layout.wrap}>
        <InputButton
          label={label}
          text={formatValue('ddd D MMM YYYY')}
          icon={Calendar}
          isActive={openMode === 'date'}
          hasError={Boolean(error)}
          onPress={() => togglePicker('date')}
          style={isStacked ? styles.stacked : styles.date}
        />
        {hasTime && (
          <InputButton
            label={t('time')}
            text={formatValue('HH:mm')}
            icon={Clock}
            isActive={openMode === 'time'}
            onPress={() => togglePicker('time')}
            style={isStacked ? styles.stacked : styles.time}
          />
        )}
        {onClear && (
          <IconButton
            label={t('clearField', { label })}
            icon={X}
            isFilled
            isDisabled={value === null}
            onPress={onClear}
          />
        )}
      </Row>
      {openMode && (
        <DatePicker
          key={openMode}
          label={t(`picker.${openMode}`)}
          mode={openMode}
          value={new Date(value ?? getNow())}
          isDark={isDark}
          onChange={(date) => onChange(date.getTime())}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 2 },
  time: { flex: 1, minWidth: 116 },
  stacked: { width: '100%' },
});
