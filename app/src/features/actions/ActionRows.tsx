import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { getActionAppearance } from '../events/getActionAppearance';

interface ActionRowProps {
  actionId: string;
  title: string;
}

interface ActionSwitchRowProps extends ActionRowProps {
  storedValue: boolean;
  /** Resolves to false when the write fails. */
  onSave: (value: boolean) => Promise<boolean>;
}

interface ActionOrderRowProps extends ActionRowProps {
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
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

export function ActionOrderRow({
  actionId,
  title,
  isFirst,
  isLast,
  onMove,
}: ActionOrderRowProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      title={title}
      leading={<IconBadge {...getActionAppearance(actionId)} />}
      trailing={
        <View style={[layout.row, styles.arrows]}>
          <IconButton
            label={t('actions.moveUp', { name: title })}
            icon={ArrowUp}
            isFilled
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            label={t('actions.moveDown', { name: title })}
            icon={ArrowDown}
            isFilled
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ arrows: { marginVertical: -4, marginRight: -4 } });
