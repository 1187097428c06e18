import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../../state/SyncProvider';
import { Card } from '../../../ui/Card';
import { useShowToast } from '../../../ui/overlayStore';
import { Text } from '../../../ui/Text';
import { UsernameField } from '../forms/AccountFields';
import { SubmitButton } from '../forms/SubmitButton';
import { useServerSubmit } from '../forms/useServerSubmit';

const inviteFormSchema = ROUTES.inviteMember.input.pick({ username: true });

export function InviteForm({
  teamId,
  onInvited,
}: {
  teamId: string;
  onInvited: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation('sync');
  const client = useSyncClient();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { username: '' },
  });
  const submission = useServerSubmit(form, {
    async send({ username }) {
      await client.getApi().syncApi.inviteMember({ teamId, username });
      form.setValue('username', '');
      showToast('success', t('members.invited', { username }));
      await onInvited();
    },
    errorFields: { user_not_found: 'username', already_a_member: 'username' },
  });

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('members.inviteTitle')}
      </Text>
      <UsernameField
        control={form.control}
        name="username"
        hint={t('members.inviteHint')}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('members.invite')} submission={submission} />
    </Card>
  );
}
