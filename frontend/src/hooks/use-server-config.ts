import type { ServerConfig } from '@rehab-sport/contract';
import { useEffect, useState } from 'react';
import { accounts } from '@/services/api';
import { useSynced } from '@/stores/synced';

/** Also before signing in. What it adds to a screen is optional, so a failure shows nothing. */
export function useServerConfig() {
  const synced = useSynced(({ data }) => data?.config);
  const [fetched, setFetched] = useState<ServerConfig>();
  useEffect(() => {
    if (!synced) accounts.getConfig().then(setFetched, () => undefined);
  }, [synced]);
  return synced ?? fetched;
}
