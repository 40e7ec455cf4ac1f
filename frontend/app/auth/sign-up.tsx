import { PASSWORD_MIN_LENGTH } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { EmailField, NewPasswordField, typedEmail } from '@/components/auth/credential-fields';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/field';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Toggle } from '@/components/toggle';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { signUp } from '@/services/account';

export default function SignUp() {
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: typedEmail(), password: '', repeat: '', consent: false },
  });
  const consent = useController({ control, name: 'consent', rules: { required: t('auth.consentMissing') } });
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ email, password }) =>
    run(async () => {
      await signUp(email, password);
      router.navigate('/auth/verify-email');
    }),
  );

  return (
    <Screen title={t('auth.signUp')}>
      <Card role="form">
        <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
        <NewPasswordField
          control={control}
          name="password"
          hint={t('fields.passwordHint', { min: PASSWORD_MIN_LENGTH })}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('repeat')}
        />
        <NewPasswordField
          control={control}
          name="repeat"
          label={t('fields.repeat')}
          check={(text, { password }) => (text === password ? undefined : t('fields.mismatch'))}
        />
        <Toggle role="checkbox" label={t('auth.consent')} on={consent.field.value} onChange={consent.field.onChange} />
        <FieldError text={consent.fieldState.error?.message} />
        <Button
          kind="quiet"
          icon="shield-checkmark-outline"
          label={t('settings.privacy')}
          onPress={() => router.navigate('/legal/privacy')}
        />
        <FailureNotice failure={failure} />
        <Button label={t('auth.createAccount')} busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
