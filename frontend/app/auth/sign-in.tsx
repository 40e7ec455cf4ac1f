import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { EmailField, PasswordField, typedEmail } from '@/components/auth/credential-fields';
import { EndingNotice } from '@/components/auth/ending-notice';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { signIn } from '@/services/account';

export default function SignIn() {
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { email: typedEmail(), password: '' } });
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ email, password }) =>
    run(async () => {
      if (!(await signIn(email, password))) router.navigate('/auth/verify-email');
    }),
  );

  return (
    <Screen title={t('auth.signIn')}>
      <Card role="form">
        <EndingNotice />
        <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
        <PasswordField control={control} name="password" enterKeyHint="done" onSubmitEditing={() => void submit()} />
        <FailureNotice failure={failure} />
        <Button label={t('auth.signIn')} busy={busy} onPress={submit} />
        <Button kind="quiet" label={t('auth.forgot')} onPress={() => router.navigate('/auth/forgot-password')} />
      </Card>
    </Screen>
  );
}
