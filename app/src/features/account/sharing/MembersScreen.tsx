import type { Team } from '@hockey/core/records/team';
import type { Member } from '@hockey/core/sync/teams';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamLink } from '../../../data/database/schema';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useSyncClient } from '../../../state/SyncProvider';
import { IconBadge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ConfirmationSheet } from '../../../ui/ConfirmationSheet';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { QueryFallbackScreen } from '../../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../../ui/Screen';
import { SectionHeading } from '../../../ui/SectionHeading';
import { ServerQueryFallback } from '../ServerQueryFallback';
import { useServerQuery } from '../useServerQuery';
import { useServerRequest } from '../useServerRequest';
import { InviteForm } from './InviteForm';
import { TeamNotice } from './TeamNotice';
import { TeamSharingSection } from './TeamSharingSection';
import { useTeamSharing } from './useTeamSharing';

const ROLE_ORDER = ['owner', 'member', 'invited'] as const;

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation('sync');
  const query = useTeamSharing(route.params.teamId);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { team, link } = query.data;
  return (
    <Screen header={<Header title={t('members.title')} subtitle={team.name} />}>
      {link?.state === 'active' ? (
        <MemberList team={team} link={link} />
      ) : (
        <ScrollContent>
          <TeamNotice teamId={team.id} />
          <TeamSharingSection teamId={team.id} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function MemberList({ team, link }: { team: Team; link: TeamLink }): ReactNode {
  const { teamId } = team;
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const query = useServerQuery(['members', teamId], () =>
    client.getApi().syncApi.listMembers({ teamId }),
  );
  if (!query.data) return <ServerQueryFallback query={query} />;
  const members = ROLE_ORDER.flatMap((role) =>
    query.data.members.filter((member) => member.role === role),
  );
  const isOwner = link.role === 'owner';

  return (
    <ScrollContent>
      {isOwner && <InviteForm teamId={teamId} onInvited={query.refetch} />}
      <SectionHeading title={t('members.title')} detail={String(members.length)} />
      <RowCard>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            title={member.userId === link.userId ? t('members.you', member) : member.username}
            subtitle={t(`members.roles.${member.role}`)}
            leading={
              member.role === 'invited' ? (
                <IconBadge icon={Mail} tone="neutral" />
              ) : (
                <IconBadge icon={UserRound} />
              )
            }
            trailing={
              isOwner &&
              member.role !== 'owner' && (
                <RemoveMemberButton teamId={teamId} member={member} onRemoved={query.refetch} />
              )
            }
          />
        ))}
      </RowCard>
      {!isOwner && <LeaveTeamButton team={team} />}
    </ScrollContent>
  );
}

function RemoveMemberButton({
  teamId,
  member: { userId, username, role },
  onRemoved,
}: {
  teamId: string;
  member: Member;
  onRemoved: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const runRequest = useServerRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeMember(): Promise<void> {
    if (!(await runRequest(() => client.getApi().syncApi.removeMember({ teamId, userId })))) return;
    setIsConfirming(false);
    await onRemoved();
  }

  return (
    <>
      <IconButton
        label={t('members.removeLabel', { username })}
        icon={UserMinus}
        color="negative"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          icon={UserMinus}
          title={t('members.removeTitle', { username })}
          message={t(`members.removeMessages.${role === 'invited' ? 'invited' : 'member'}`)}
          confirmLabel={t('members.remove')}
          onConfirm={removeMember}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LeaveTeamButton({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const navigation = useAppNavigation();
  const runRequest = useServerRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveTeam(): Promise<void> {
    const hasLeft = await runRequest(() => client.leaveTeam(team.id));
    if (hasLeft && navigation.isFocused()) navigation.popTo('Home');
  }

  return (
    <>
      <Button
        label={t('members.leave')}
        icon={LogOut}
        tone="negativeTint"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          icon={LogOut}
          title={t('members.leaveTitle', { name: team.name })}
          message={t('members.leaveMessage')}
          confirmLabel={t('members.leave')}
          onConfirm={leaveTeam}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
