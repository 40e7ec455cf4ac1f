import { RESEND_WAIT_SECONDS } from '@rehab-sport/contract';
import { useEffect, useState } from 'react';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { accounts } from '@/services/api';
import { useSession } from '@/stores/session';
import { Button } from '../button';
import { FailureNotice, Notice } from '../notice';

export function ResendButton({ email }: { email: string }) {
  const sentAt = useSession(({ mailSentAt }) => mailSentAt) ?? 0;
  const [now, setNow] = useState(Date.now);
  const [resent, setResent] = useState(false);
  const { busy, failure, run } = useTask();
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = RESEND_WAIT_SECONDS - Math.floor(Math.max(now - sentAt, 0) / 1000);

  const resend = () =>
    run(async () => {
      setResent(false);
      await accounts.resendVerification(email);
      useSession.setState({ mailSentAt: Date.now() });
      setResent(true);
    });

  return (
    <>
      <Button
        kind="outline"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        busy={busy}
        disabled={seconds > 0}
        onPress={resend}
      />
      <FailureNotice failure={failure} />
      {resent && <Notice tone="success" text={t('auth.resent')} />}
    </>
  );
}
