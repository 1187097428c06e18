import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useSyncClient, useSyncState } from '../../../state/SyncProvider';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { Notice } from '../../../ui/Notice';
import { useShowToast } from '../../../ui/overlayStore';
import { BlockedTeamNotices } from '../BlockedTeamNotices';
import { PasswordField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useServerSubmit } from './useServerSubmit';

/** Delete remote data or Delete account. Entering the password is the confirmation. */
export function DeleteFromServerScreen({ route }: ScreenProps<'DeleteFromServer'>): ReactNode {
  const { target } = route.params;
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const username = useSyncState((state) => state.account?.username);
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(ROUTES.deleteAccount.input),
    defaultValues: { password: '' },
  });
  const guard = useLeaveGuard(false);
  const submission = useServerSubmit(form, {
    async send({ password }) {
      await (target === 'account'
        ? client.deleteAccount(password)
        : client.deleteRemoteData(password));
      showToast('success', t(`${target}.done`));
      guard.leaveScreen();
    },
    errorFields: { wrong_password: 'password' },
  });

  return (
    <FormScreen
      title={t(`${target}.title`)}
      subtitle={username}
      guard={guard}
      footer={<SubmitButton label={t(`${target}.title`)} tone="negative" submission={submission} />}
    >
      <Notice tone="warningTint" message={t(`${target}.message`)} />
      <BlockedTeamNotices />
      <PasswordField control={form.control} name="password" />
    </FormScreen>
  );
}
