import type { Invitation } from '@hockey/core/sync/teams';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSyncClient, useSyncState } from '../../../state/SyncProvider';
import { IconBadge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { layout, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useServerRequest } from '../useServerRequest';

export function InvitationCards(): ReactNode {
  const invitations = useSyncState(useShallow((state) => state.invitations));
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.teamId} {...invitation} />
  ));
}

function InvitationCard({ teamId, teamName, ownerUsername }: Invitation): ReactNode {
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const runRequest = useServerRequest();

  async function answerInvitation(answer: 'acceptInvitation' | 'declineInvitation'): Promise<void> {
    await runRequest(() => client.getApi().syncApi[answer]({ teamId }));
    await client.sync();
  }

  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={MailOpen} size={46} />
        <View style={layout.fill}>
          <Text variant="headline" numberOfLines={2}>
            {teamName ?? t('invitation.unnamedTeam')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('invitation.from', { username: ownerUsername })}
          </Text>
        </View>
      </Row>
      <Row>
        <Button
          label={t('invitation.decline')}
          tone="neutral"
          isCompact
          onPress={() => answerInvitation('declineInvitation')}
          style={layout.fill}
        />
        <Button
          label={t('invitation.accept')}
          isCompact
          onPress={() => answerInvitation('acceptInvitation')}
          style={layout.fill}
        />
      </Row>
    </Card>
  );
}
