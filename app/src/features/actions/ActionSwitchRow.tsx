import { useState, type ReactNode } from 'react';
import { IconBadge } from '../../ui/Badge';
import { SwitchRow } from '../../ui/ListRow';
import { getActionAppearance } from '../events/getActionAppearance';

interface ActionSwitchRowProps {
  actionId: string;
  title: string;
  storedValue: boolean;
  /** Resolves to false when the write fails. */
  onSave: (value: boolean) => Promise<boolean>;
}

export function ActionSwitchRow({
  actionId,
  title,
  storedValue,
  onSave,
}: ActionSwitchRowProps): ReactNode {
  // A native switch reverts unless its value changes in the same render, before the write ends.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === storedValue) setPendingValue(null);

  async function saveValue(value: boolean): Promise<void> {
    setPendingValue(value);
    if (!(await onSave(value))) setPendingValue(null);
  }

  return (
    <SwitchRow
      title={title}
      leading={<IconBadge {...getActionAppearance(actionId)} />}
      value={pendingValue ?? storedValue}
      onChange={saveValue}
    />
  );
}
