import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/auth/credential-fields';
import { MailboxLink } from '@/components/auth/mailbox-link';
import { ResendButton } from '@/components/auth/resend-button';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { signIn } from '@/services/account';
import { accounts } from '@/services/api';
import { codeOf } from '@/services/failure';
import { dropPendingAccount, useSession } from '@/stores/session';

export default function VerifyEmail() {
  const { pendingEmail: email, pendingPassword } = useSession();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const [notYet, setNotYet] = useState(false);
  const { busy, failure, run } = useTask();
  if (!email) return <Redirect href="/auth/welcome" />;

  const recheck = handleSubmit(({ password }) =>
    run(async () => {
      setNotYet(false);
      setNotYet(!(await signIn(email, pendingPassword ?? password, accounts.checkVerified)));
    }),
  );
  // Signing up on an address that has an account answers as usual, and shows only here.
  const hasOtherPassword = pendingPassword !== undefined && codeOf(failure) === 'wrong_credentials';

  return (
    <Screen title={t('auth.verifyTitle')} back={router.canGoBack()}>
      <Card role="form">
        <Text>{t('auth.verifyText', { email })}</Text>
        <MailboxLink />
        {pendingPassword === undefined && (
          <PasswordField
            control={control}
            name="password"
            hint={t('auth.verifyPassword')}
            onSubmitEditing={() => void recheck()}
          />
        )}
        {notYet && <Notice tone="warning" text={t('auth.notYet')} />}
        {hasOtherPassword ? (
          <Notice tone="warning" text={t('auth.maybeRegistered')} />
        ) : (
          <FailureNotice failure={failure} />
        )}
        <Button label={t('auth.verified')} busy={busy} onPress={recheck} />
        <ResendButton email={email} />
        <Button kind="quiet" label={t('auth.signIn')} onPress={() => router.dismissTo('/auth/sign-in')} />
        <Button kind="quiet" label={t('auth.forgot')} onPress={() => router.navigate('/auth/forgot-password')} />
        <Button kind="quiet" label={t('auth.startOver')} onPress={dropPendingAccount} />
      </Card>
    </Screen>
  );
}
