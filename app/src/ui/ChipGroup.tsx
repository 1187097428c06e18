import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceProps';
import { layout, Row } from './layout';

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} style={[layout.wrap, layout.shrink]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
