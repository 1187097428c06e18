import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useSyncClient, useSyncState } from '../../../state/SyncProvider';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { NEXT_FIELD_PROPS } from '../../../ui/forms/TextField';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { Column } from '../../../ui/layout';
import { PasswordField, UsernameField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useServerSubmit } from './useServerSubmit';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const username = useSyncState((state) => state.account?.username ?? '');
  const form = useForm({
    resolver: zodResolver(ROUTES.login.input),
    defaultValues: { username, password: '' },
  });
  const guard = useLeaveGuard(false);
  const completeSignIn = useCompleteSignIn(guard);
  const submission = useServerSubmit(form, {
    send: async (values) => completeSignIn(await client.getApi().authApi.login(values)),
    unreachableKey: 'signInUnreachable',
  });

  return (
    <FormScreen
      title={t('signIn')}
      guard={guard}
      footer={<SubmitButton label={t('signIn')} submission={submission} />}
    >
      <UsernameField
        control={form.control}
        name="username"
        autoFocus={!username}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <Column gap="xs">
        <Button
          label={t('reset.link')}
          tone="link"
          isCompact
          onPress={() =>
            navigation.navigate('ResetPassword', { username: form.getValues('username') })
          }
        />
        <Button
          label={t('createAccount')}
          tone="link"
          isCompact
          onPress={() => navigation.navigate('Register')}
        />
      </Column>
    </FormScreen>
  );
}
