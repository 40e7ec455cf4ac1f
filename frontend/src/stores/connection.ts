import { create } from 'zustand';

interface Connection {
  /** What the phone says. A network may still lead nowhere. */
  hasNetwork: boolean;
  lastSync: 'none' | 'done' | 'unreachable' | 'failed';
  /** The first sync since the app came to the front is taking long, so what is shown may be out of date. */
  overdue: boolean;
  /** Counts the times that a facility's free places may have changed. */
  slotChanges: number;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  lastSync: 'none',
  overdue: false,
  slotChanges: 0,
}));

export const useSyncOverdue = () => useConnection(({ overdue }) => overdue);

export const useOffline = () => useConnection(({ hasNetwork, lastSync }) => !hasNetwork || lastSync === 'unreachable');
