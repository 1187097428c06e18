import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keepAccountTeamsAsOwnCopies } from '../../data/sync/teamSharing';
import { useSyncClient } from '../../state/SyncProvider';
import { useShowWriteError } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ListRow } from '../../ui/ListRow';

/** Signs out and keeps the teams as local copies, for a deleted account or a lost password. */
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
        <ConfirmationSheet
          icon={Smartphone}
          title={t('detach.title')}
          message={t('detach.message')}
          confirmLabel={t('detach.confirm')}
          onConfirm={() => client.signOut(keepAccountTeamsAsOwnCopies).catch(showWriteError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
