import { create } from 'zustand';

interface Connection {
  /** What the phone says. A network may still lead nowhere. */
  hasNetwork: boolean;
  lastSync: 'none' | 'done' | 'unreachable' | 'failed';
  /** Counts the times that a facility's free places may have changed. */
  slotChanges: number;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, lastSync: 'none', slotChanges: 0 }));

export const useOffline = () => useConnection(({ hasNetwork, lastSync }) => !hasNetwork || lastSync === 'unreachable');
