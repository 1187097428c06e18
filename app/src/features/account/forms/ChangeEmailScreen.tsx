import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../../state/SyncProvider';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { NEXT_FIELD_PROPS } from '../../../ui/forms/TextField';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { Header } from '../../../ui/Header';
import { useShowToast } from '../../../ui/overlayStore';
import { Screen } from '../../../ui/Screen';
import { ServerQueryFallback } from '../ServerQueryFallback';
import { useServerQuery } from '../useServerQuery';
import { EmailField, optionalEmailSchema, PasswordField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useServerSubmit } from './useServerSubmit';

const emailFormSchema = ROUTES.changeEmail.input.extend({ email: optionalEmailSchema });

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const query = useServerQuery(['account'], () => client.getApi().authApi.getAccount({}));
  if (query.data) return <EmailForm email={query.data.email ?? ''} />;
  return (
    <Screen header={<Header title={t('email.title')} leading="close" />}>
      <ServerQueryFallback query={query} />
    </Screen>
  );
}

function EmailForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const client = useSyncClient();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email, password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useServerSubmit(form, {
    async send(values) {
      await client.getApi().authApi.changeEmail(values);
      showToast('success', t(values.email ? 'email.saved' : 'email.removed'));
      guard.leaveScreen();
    },
    errorFields: { wrong_password: 'password' },
  });

  return (
    <FormScreen
      title={t('email.title')}
      guard={guard}
      footer={<SubmitButton label={t('common:save')} submission={submission} />}
    >
      <EmailField
        control={form.control}
        name="email"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" />
    </FormScreen>
  );
}
