import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../../state/SyncProvider';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { NEXT_FIELD_PROPS } from '../../../ui/forms/TextField';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { Notice } from '../../../ui/Notice';
import { useShowToast } from '../../../ui/overlayStore';
import { PasswordField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useServerSubmit } from './useServerSubmit';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(ROUTES.changePassword.input),
    defaultValues: { password: '', newPassword: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useServerSubmit(form, {
    async send(values) {
      await client.getApi().authApi.changePassword(values);
      showToast('success', t('password.changed'));
      guard.leaveScreen();
    },
    errorFields: { wrong_password: 'password' },
  });

  return (
    <FormScreen
      title={t('password.title')}
      guard={guard}
      footer={<SubmitButton label={t('password.title')} submission={submission} />}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.currentPassword')}
        autoFocus
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        isNew
      />
      <Notice message={t('password.note')} />
    </FormScreen>
  );
}
