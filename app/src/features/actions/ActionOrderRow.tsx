import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { getActionAppearance } from '../events/getActionAppearance';

interface ActionOrderRowProps {
  actionId: string;
  title: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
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
