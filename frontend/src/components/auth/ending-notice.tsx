import { t } from '@/i18n';
import { useSession } from '@/stores/session';
import { Notice } from '../notice';

/** Why she is no longer signed in, unless she has just signed out herself. */
export function EndingNotice() {
  const endedBy = useSession((session) => session.endedBy);
  if (endedBy === 'deleted') return <Notice tone="success" text={t('auth.deleted')} />;
  return endedBy === 'expired' ? <Notice tone="info" text={t('auth.expired')} /> : null;
}
