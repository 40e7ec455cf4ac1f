import { isEmail, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@rehab-sport/contract';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { useSession, useTypedEmail } from '@/stores/session';
import { Field, type FieldProps } from '../field';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label' | 'icon'> & { label?: string };

export const typedEmail = () => useTypedEmail.getState() || (useSession.getState().pendingEmail ?? '');

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <Field
      label={t('fields.email')}
      icon="mail-outline"
      // A browser's own e-mail field would turn a domain's ß into ss, which is another domain.
      inputMode={Platform.OS === 'web' ? 'text' : 'email'}
      autoComplete="username"
      textContentType="username"
      check={(text) => (isEmail(text) ? undefined : t('fields.emailInvalid'))}
      onChangeText={(text) => useTypedEmail.setState(text)}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <Field
      label={t('fields.password')}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete="current-password"
      textContentType="password"
      check={(text) => (text ? undefined : t('fields.passwordMissing'))}
      {...props}
    />
  );
}

function checkNewPassword({ length }: string) {
  if (length < PASSWORD_MIN_LENGTH) return t('fields.passwordShort', { min: PASSWORD_MIN_LENGTH });
  return length > PASSWORD_MAX_LENGTH ? t('fields.passwordLong', { max: PASSWORD_MAX_LENGTH }) : undefined;
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <PasswordField autoComplete="new-password" textContentType="newPassword" check={checkNewPassword} {...props} />
  );
}
