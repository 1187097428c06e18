import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type Routes } from '../../navigation/routes';
import { IconBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';

export function DeleteFromServerRow({ target }: Routes['DeleteFromServer']): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t(`${target}.title`)}
      subtitle={t(`${target}.hint`)}
      leading={<IconBadge icon={target === 'account' ? Trash : CloudOff} tone="negativeTint" />}
      onPress={() => navigation.navigate('DeleteFromServer', { target })}
    />
  );
}
