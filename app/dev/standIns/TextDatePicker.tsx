import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/Services';
import { TextField } from '../../src/ui/forms/TextField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the phone's date picker with a text field. */
export function TextDatePicker({
  label,
  mode,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const parts = {
    date: dayjs(value).format(FORMATS.date),
    time: dayjs(value).format(FORMATS.time),
  };

  function handleChangeText(text: string): void {
    const parsedValue = dayjs(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (parsedValue.format(FORMATS[mode]) === text) onChange(parsedValue.toDate());
  }

  return (
    <TextField
      label={label}
      hint={FORMATS[mode]}
      defaultValue={parts[mode]}
      autoFocus
      onChangeText={handleChangeText}
      onSubmitEditing={onClose}
    />
  );
}
