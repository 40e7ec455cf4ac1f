import { RESEND_WAIT_SECONDS } from '@rehab-sport/contract';
import { useEffect, useState } from 'react';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { resendVerification } from '@/services/account';
import { useSession } from '@/stores/session';
import { Button } from '../button';
import { FailureNotice, Notice } from '../notice';

export function ResendButton({ email }: { email: string }) {
  const resendAt = useSession((session) => session.resendAt) ?? 0;
  const [now, setNow] = useState(Date.now);
  const [resent, setResent] = useState(false);
  const { busy, failure, run } = useTask();
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.min(Math.ceil((resendAt - now) / 1000), RESEND_WAIT_SECONDS);

  const resend = () =>
    run(async () => {
      setResent(false);
      await resendVerification(email);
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
