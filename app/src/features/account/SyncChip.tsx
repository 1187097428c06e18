import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncClient, useSyncState } from '../../state/SyncProvider';
import { getSyncStatus } from '../../sync/syncStore';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { SYNC_STATUS_APPEARANCES } from './syncStatusAppearances';

/** The sync status for a header. It renders nothing without an account. */
export function SyncChip(): ReactNode {
  return useSyncState((state) => state.account !== null) && <SignedInChip />;
}

function SignedInChip(): ReactNode {
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const navigation = useAppNavigation();
  const [isRetrying, setIsRetrying] = useState(false);
  const storedStatus = useSyncState(getSyncStatus);
  const status = isRetrying ? 'syncing' : storedStatus;
  const { icon, tone } = SYNC_STATUS_APPEARANCES[status];

  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await client.syncNow();
    setIsRetrying(false);
  }

  return (
    <>
      <Chip
        label={t(`status.${status}`)}
        icon={icon}
        tone={status === 'synced' ? 'neutral' : tone}
        onPress={() => navigation.navigate('Account')}
        style={layout.shrink}
      />
      {storedStatus === 'failed' && (
        <IconButton
          label={t('retry')}
          icon={RefreshCw}
          isDisabled={isRetrying}
          onPress={retrySync}
        />
      )}
    </>
  );
}
