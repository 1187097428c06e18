import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keepAccountTeamsAsOwnCopies } from '../../data/sync/teamSharing';
import { useSyncClient, useSyncState } from '../../state/SyncProvider';
import { useShowWriteError } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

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
        <Sheet onClose={() => setIsConfirming(false)}>
          <ConfirmationPage
            icon={LogOut}
            title={t('signOut.title')}
            message={[
              t('signOut.message', { username }),
              ...(unsentCount > 0 ? [t('signOut.unsent', { count: unsentCount, username })] : []),
            ].join('\n\n')}
            confirmLabel={t('signOut.action')}
            isDestructive={unsentCount > 0}
            onConfirm={() => client.signOut().catch(showWriteError)}
          />
        </Sheet>
      )}
    </>
  );
}

/** Frees the teams of an account that was deleted, or whose password is lost. */
export function DetachAccountRow(): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const showWriteError = useShowWriteError();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('detach.action')}
        subtitle={t('detach.hint')}
        leading={<IconBadge icon={Smartphone} tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet onClose={() => setIsConfirming(false)}>
          <ConfirmationPage
            icon={Smartphone}
            title={t('detach.title')}
            message={t('detach.message')}
            confirmLabel={t('detach.confirm')}
            onConfirm={() => client.signOut(keepAccountTeamsAsOwnCopies).catch(showWriteError)}
          />
        </Sheet>
      )}
    </>
  );
}
