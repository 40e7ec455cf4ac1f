import type { Part } from '@rehab-sport/contract';
import { getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export type Outcome = 'done' | 'unreachable' | 'failed';

export const hasFailed = (outcome: Outcome | undefined) => outcome !== undefined && outcome !== 'done';

interface Connection {
  /** What the phone says. A network may still lead nowhere. */
  hasNetwork: boolean;
  /** How the last fetch of appointments or links went. */
  lastSync: 'none' | Outcome;
  /** Likewise for each part, since the app came to the front. */
  outcomes: Partial<Record<Part, Outcome>>;
  /** The first sync since the app came to the front is taking long, so what is shown may be out of date. */
  overdue: boolean;
  /** Counts the times that a facility's free places may have changed. */
  slotChanges: number;
}

/** The part could not be fetched, although the appointments could. */
export const hasFailedAlone = ({ hasNetwork, lastSync, outcomes }: Connection, part: Part) =>
  hasNetwork && lastSync === 'done' && hasFailed(outcomes[part]);

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  lastSync: 'none',
  outcomes: {},
  overdue: false,
  slotChanges: 0,
}));

export const noteNetwork = ({ isConnected = true }: NetworkState) =>
  useConnection.setState({ hasNetwork: isConnected });

/** Android says "none" while it blocks an app in the background, and sends no event when that ends. So a "none" is asked again. */
export async function askNetwork() {
  noteNetwork(await getNetworkStateAsync());
  return useConnection.getState().hasNetwork;
}

export const useSyncOverdue = () => useConnection(({ overdue }) => overdue);

export const useOffline = () => useConnection(({ hasNetwork, lastSync }) => !hasNetwork || lastSync === 'unreachable');
