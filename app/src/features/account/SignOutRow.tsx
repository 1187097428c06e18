import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncClient, useSyncState } from '../../state/SyncProvider';
import { useShowWriteError } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ListRow } from '../../ui/ListRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const showWriteError = useShowWriteError();
  const username = useSyncState((state) => state.account?.username);
  const unsentCount = useSyncState((state) => state.unsentCount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('signOut.action')}
        leading={<IconBadge icon={LogOut} tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={LogOut}
          title={t('signOut.title')}
          message={[
            t('signOut.message', { username }),
            ...(unsentCount > 0 ? [t('signOut.unsent', { count: unsentCount, username })] : []),
          ].join('\n\n')}
          confirmLabel={t('signOut.action')}
          isDestructive={unsentCount > 0}
          onConfirm={() => client.signOut().catch(showWriteError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
