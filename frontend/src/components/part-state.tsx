// Programmes, messages and settings are each fetched by themselves, so one can be missing while the appointments are there.
import { t } from '@/i18n';
import { catchUp } from '@/services/stay-in-sync';
import { hasFailed, useConnection } from '@/stores/connection';
import type { Part } from '@/stores/server-data';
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
  const stale = useConnection(
    ({ hasNetwork, lastSync, outcomes }) => hasNetwork && lastSync === 'done' && hasFailed(outcomes[part]),
  );
  return stale ? <Notice tone="warning" text={t('app.stalePart')} /> : null;
}
