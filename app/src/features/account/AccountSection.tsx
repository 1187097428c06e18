import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncState } from '../../state/SyncProvider';
import { RowCard } from '../../ui/Card';
import { SectionHeading } from '../../ui/SectionHeading';
import { AccountRow } from './AccountRow';
import { DeleteFromServerRow } from './DeleteFromServerRow';

/** The account's part of Settings. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const isSignedIn = useSyncState((state) => state.account !== null);
  return (
    <>
      <SectionHeading title={t('title')} />
      <RowCard>
        <AccountRow onPress={() => navigation.navigate('Account')} />
        {isSignedIn && <DeleteFromServerRow target="remoteData" />}
      </RowCard>
    </>
  );
}
