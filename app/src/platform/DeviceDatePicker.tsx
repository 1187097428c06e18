import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../services/Services';

function IosDatePicker({ label, mode, value, isDark, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, which the library recommends on Android. */
function AndroidDatePicker({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_, date) => {
        onChange(date);
        onClose();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
