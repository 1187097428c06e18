import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useOptionalSyncClient, useSyncState } from '../../state/SyncProvider';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { BlockedTeamNotices } from './BlockedTeamNotices';
import { DeleteFromServerRow } from './DeleteFromServerRow';
import { DetachAccountRow } from './DetachAccountRow';
import { AccountTeams } from './sharing/AccountTeams';
import { SignOutRow } from './SignOutRow';
import { SyncProgressCard } from './SyncProgressCard';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const username = useSyncState((state) => state.account?.username);
  return (
    <Screen header={<Header title={t('title')} subtitle={username} />}>
      <ScrollContent>{username ? <SignedInContent /> : <SignedOutContent />}</ScrollContent>
    </Screen>
  );
}

function SignedOutContent(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  if (!useOptionalSyncClient()) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('notSetUp.title')}
        message={t('notSetUp.message')}
      />
    );
  }
  return (
    <EmptyState icon={Users} title={t('signedOut.title')} message={t('signedOut.message')}>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        label={t('createAccount')}
        tone="neutral"
        onPress={() => navigation.navigate('Register')}
      />
    </EmptyState>
  );
}

function SignedInContent(): ReactNode {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useAppNavigation();
  const isSignInRequired = useSyncState((state) => state.outcome === 'signInRequired');
  return (
    <>
      <SyncStatusCard />
      <SyncProgressCard />
      <BlockedTeamNotices />
      <AccountTeams />
      <SectionHeading title={t('title')} />
      {isSignInRequired ? (
        <RowCard>
          <DetachAccountRow />
          <SignOutRow />
        </RowCard>
      ) : (
        <>
          <RowCard>
            <ListRow
              title={t('email.title')}
              subtitle={t('email.hint')}
              leading={<IconBadge icon={Mail} tone="neutral" />}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
            <ListRow
              title={t('password.title')}
              leading={<IconBadge icon={KeyRound} tone="neutral" />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SignOutRow />
          </RowCard>
          <RowCard>
            <DeleteFromServerRow target="remoteData" />
            <DeleteFromServerRow target="account" />
          </RowCard>
        </>
      )}
    </>
  );
}
