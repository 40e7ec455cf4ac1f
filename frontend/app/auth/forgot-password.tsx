import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField, typedEmail } from '@/components/auth/credential-fields';
import { MailboxLink } from '@/components/auth/mailbox-link';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { accounts } from '@/services/api';

export default function ForgotPassword() {
  const { control, handleSubmit } = useForm({ defaultValues: { email: typedEmail() } });
  const [sent, setSent] = useState(false);
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ email }) =>
    run(async () => {
      setSent(false);
      await accounts.requestReset(email);
      setSent(true);
    }),
  );

  return (
    <Screen title={t('auth.forgot')}>
      <Card role="form">
        <Text>{t('auth.forgotText')}</Text>
        <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={() => void submit()} />
        <FailureNotice failure={failure} />
        {sent && <Notice tone="success" text={t('auth.linkSent')} />}
        <Button label={t('auth.sendLink')} busy={busy} onPress={submit} />
        {sent && <MailboxLink />}
      </Card>
    </Screen>
  );
}
