import { ROUTES } from '@hockey/core/sync/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useSyncClient } from '../../../state/SyncProvider';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/TextField';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { Notice } from '../../../ui/Notice';
import { useShowToast } from '../../../ui/overlayStore';
import { Text } from '../../../ui/Text';
import { useServerRequest } from '../useServerRequest';
import { PasswordField, UsernameField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useServerSubmit } from './useServerSubmit';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const [requestedUsername, setRequestedUsername] = useState<string | null>(null);
  if (requestedUsername) return <NewPasswordForm username={requestedUsername} />;
  return <CodeRequestForm username={route.params.username} onRequested={setRequestedUsername} />;
}

function CodeRequestForm({
  username,
  onRequested,
}: {
  username: string;
  onRequested: (username: string) => void;
}): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const form = useForm({
    resolver: zodResolver(ROUTES.requestResetCode.input),
    defaultValues: { username },
  });
  const guard = useLeaveGuard(false);
  const submission = useServerSubmit(form, {
    async send(values) {
      await client.getApi().authApi.requestResetCode(values);
      onRequested(values.username);
    },
    unreachableKey: 'signInUnreachable',
  });

  return (
    <FormScreen
      title={t('reset.title')}
      guard={guard}
      footer={<SubmitButton label={t('reset.send')} submission={submission} />}
    >
      <Text color="textMuted">{t('reset.message')}</Text>
      <UsernameField
        control={form.control}
        name="username"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}

function NewPasswordForm({ username }: { username: string }): ReactNode {
  const { t } = useTranslation('account');
  const client = useSyncClient();
  const runRequest = useServerRequest();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(ROUTES.resetPassword.input),
    defaultValues: { username, code: '', newPassword: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const completeSignIn = useCompleteSignIn(guard);
  const submission = useServerSubmit(form, {
    send: async (values) => completeSignIn(await client.getApi().authApi.resetPassword(values)),
    errorFields: { invalid_reset_code: 'code' },
    unreachableKey: 'signInUnreachable',
  });

  async function requestNewCode(): Promise<void> {
    const isRequested = await runRequest(() =>
      client.getApi().authApi.requestResetCode({ username }),
    );
    if (isRequested) showToast('success', t('reset.sentAgain'));
  }

  return (
    <FormScreen
      title={t('reset.title')}
      guard={guard}
      footer={<SubmitButton label={t('reset.confirm')} submission={submission} />}
    >
      <Notice message={t('reset.sent', { username })} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        invalidMessage={t('reset.codeRule')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        isNew
      />
      <Button label={t('reset.sendAgain')} tone="link" isCompact onPress={requestNewCode} />
    </FormScreen>
  );
}
