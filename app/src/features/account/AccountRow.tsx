import { joinLabels } from '@hockey/core/locales/gameLabels';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalSyncClient, useSyncState } from '../../state/SyncProvider';
import { getSyncStatus } from '../../sync/syncStore';
import { IconBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';

/** The row that leads to Account, with the username and the sync status. */
export function AccountRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'sync']);
  const username = useSyncState((state) => state.account?.username);
  const status = useSyncState(getSyncStatus);
  const signedOutText = t(useOptionalSyncClient() ? 'signedOut.hint' : 'notSetUp.title');
  return (
    <ListRow
      title={t('title')}
      subtitle={username ? joinLabels([username, t(`sync:status.${status}`)]) : signedOutText}
      leading={<IconBadge icon={UserRound} tone="neutral" />}
      onPress={onPress}
    />
  );
}
