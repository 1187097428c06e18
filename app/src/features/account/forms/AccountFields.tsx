import { emailSchema } from '@hockey/core/sync/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField, type FormTextFieldProps } from '../../../ui/forms/TextField';
import { IconButton } from '../../../ui/IconButton';

type AccountFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label' | 'invalidMessage'
> & { label?: string };

export const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());

export function UsernameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.username')}
      invalidMessage={t('fields.usernameRule')}
      autoCapitalize="none"
      autoComplete="username"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.email')}
      hint={t('fields.emailHint')}
      invalidMessage={t('fields.emailRule')}
      autoCapitalize="none"
      autoComplete="email"
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: AccountFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordRule') : undefined}
      invalidMessage={t(isNew ? 'fields.passwordRule' : 'fields.passwordMissing')}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
