// Programmes, messages and settings can each fail by themselves, and so be missing while the appointments are there.
import type { Part } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { catchUp } from '@/services/stay-in-sync';
import { hasFailed, hasFailedAlone, useConnection } from '@/stores/connection';
import { Notice } from './notice';
import { FailedCard, LoadingCard, MissingCard } from './state-card';

/** For what the store does not have of these parts: failed, still loading, or, once they have arrived, gone. */
export function MissingPart({ parts }: { parts: Part[] }) {
  const { outcomes } = useConnection();
  if (parts.some((part) => hasFailed(outcomes[part]))) return <FailedCard onRetry={() => void catchUp()} />;
  return parts.every((part) => outcomes[part]) ? <MissingCard /> : <LoadingCard />;
}

/** When the appointments could not be fetched either, the banner says so. */
export function StalePart({ part }: { part: Part }) {
  const stale = useConnection((connection) => hasFailedAlone(connection, part));
  return stale ? <Notice tone="warning" text={t('app.stalePart')} /> : null;
}
