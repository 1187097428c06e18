import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamSharing } from '../../../data/sync/teamSharing';
import { useAppNavigation } from '../../../navigation/routes';
import { useOptionalSyncClient, useSyncState } from '../../../state/SyncProvider';
import { IconBadge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeading } from '../../../ui/SectionHeading';
import { getSharingKey } from './getSharingKey';
import { UploadChip } from './UploadChip';
import { useTeamSharing } from './useTeamSharing';

/** The sharing part of a team's settings. It offers the next step: sign in, upload or Members. */
export function TeamSharingSection({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { data: sharing } = useTeamSharing(teamId);
  if (!sharing) return null;
  return (
    <>
      <SectionHeading title={t('sharing.title')} />
      <RowCard>
        <SharingRow sharing={sharing} />
      </RowCard>
    </>
  );
}

function SharingRow({ sharing }: { sharing: TeamSharing }): ReactNode {
  const { team, link, isLocalOnly } = sharing;
  const { t } = useTranslation(['sync', 'account']);
  const navigation = useAppNavigation();
  const hasServer = useOptionalSyncClient() !== null;
  const isSignedIn = useSyncState((state) => state.account !== null);
  const title = t(`sharing.${getSharingKey(sharing)}`);
  const row = { title, leading: <IconBadge icon={Smartphone} tone="neutral" /> };

  if (team.isSample) return <ListRow {...row} subtitle={t('sharing.sample')} />;
  if (!hasServer) return <ListRow {...row} subtitle={t('account:notSetUp.title')} />;
  if (!isSignedIn)
    return (
      <ListRow
        {...row}
        subtitle={t('sharing.signIn')}
        onPress={() => navigation.navigate('Account')}
      />
    );
  if (isLocalOnly)
    return (
      <ListRow {...row} subtitle={t('sharing.uploadHint')} trailing={<UploadChip team={team} />} />
    );
  if (link?.state !== 'active')
    return <ListRow {...row} onPress={() => navigation.navigate('Account')} />;
  return (
    <ListRow
      title={t('members.title')}
      subtitle={title}
      leading={<IconBadge icon={Users} />}
      onPress={() => navigation.navigate('Members', { teamId: team.id })}
    />
  );
}
