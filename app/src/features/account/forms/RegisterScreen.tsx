import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSyncClient } from '../../../state/SyncProvider';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { NEXT_FIELD_PROPS } from '../../../ui/forms/TextField';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { EmailField, optionalEmailSchema, PasswordField, UsernameField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useServerSubmit } from './useServerSubmit';

const registerFormSchema = ROUTES.register.input.extend({ email: optionalEmailSchema });

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const form = useForm({
    resolver: zodResolver(registerFormSchema),
    defaultValues: { username: '', password: '', email: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const completeSignIn = useCompleteSignIn(guard);
  const submission = useServerSubmit(form, {
    send: async (values) => completeSignIn(await client.getApi().authApi.register(values)),
    errorFields: { username_taken: 'username' },
    unreachableKey: 'signInUnreachable',
  });

  return (
    <FormScreen
      title={t('createAccount')}
      guard={guard}
      footer={<SubmitButton label={t('createAccount')} submission={submission} />}
    >
      <UsernameField
        control={form.control}
        name="username"
        hint={t('fields.usernameHint')}
        autoFocus
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}
