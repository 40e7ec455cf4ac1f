import { type ChangeEvent, type Part, PARTS, type ServerFrame } from '@rehab-sport/contract';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { localGateway } from '@/push/local-gateway';
import { registerIfWanted } from '@/push/registration';
import { runClock } from '@/stores/clock';
import { askNetwork, hasFailed, noteNetwork, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import { deliverSignOuts, tendSession } from './account';
import { settleOwnChanges } from './appointment-changes';
import { openEventSocket } from './event-socket';
import { deliverMarks } from './marks';
import { sync } from './sync';

const OVERDUE_AFTER_MS = 2000;
const RETRY_FAILED_SYNC_MS = 5000;

/** What to fetch again. An event that only a newer server knows is about something that this app does not show. */
const PARTS_AFTER: Partial<Record<ServerFrame['type'], readonly Part[]>> = {
  ready: PARTS,
  'link.changed': PARTS,
  'appointment.changed': ['appointments', 'programmes'],
  'programme.changed': ['appointments', 'programmes'],
  'message.new': ['messages'],
  'message.read': ['messages'],
  'account.changed': ['account', 'prefs'],
} satisfies Record<'ready' | Exclude<ChangeEvent['type'], 'slots.changed'>, readonly Part[]>;

/** A sync, and all that had to wait for one. */
async function syncAndFollowUp(...[parts = PARTS, options]: Parameters<typeof sync>) {
  if (!(await sync(parts, options))) return;
  if (parts.includes('appointments')) settleOwnChanges();
  if (parts !== PARTS) return;
  deliverMarks();
  void Promise.all([tendSession(), deliverSignOuts(), registerIfWanted()]);
}

/** When she asks for it: everything, relying on nothing that is held. */
export const catchUp = () => syncAndFollowUp(PARTS, { fromScratch: true });

function onFrame(frame: ServerFrame) {
  if (frame.type === 'push') return localGateway.fire(frame.push);
  if (frame.type === 'ready' || frame.type === 'slots.changed') {
    useConnection.setState(({ slotChanges }) => ({ slotChanges: slotChanges + 1 }));
  }
  const parts = PARTS_AFTER[frame.type];
  if (parts) void syncAndFollowUp(parts);
}

function partsToRetry() {
  const { hasNetwork, lastSync, outcomes } = useConnection.getState();
  return hasNetwork && lastSync === 'done' ? PARTS.filter((part) => hasFailed(outcomes[part])) : PARTS;
}

/** For as long as the app is signed in and in front. Returns the way to stop. */
function follow() {
  const stopClock = runClock();
  useConnection.setState({ outcomes: {}, overdue: false });
  void syncAndFollowUp();
  const overdue = setTimeout(
    () => useConnection.setState(({ outcomes }) => ({ overdue: !outcomes.appointments })),
    OVERDUE_AFTER_MS,
  );
  // A sync finds out whether a drop means no network, a dead sign-in, or only a blocked socket.
  const closeSocket = openEventSocket({
    token: () => useSession.getState().token ?? '',
    onFrame,
    onDrop: () => void syncAndFollowUp(),
  });
  let retrying = false;
  const retry = setInterval(async () => {
    if (retrying) return;
    retrying = true;
    await syncAndFollowUp(partsToRetry());
    retrying = false;
  }, RETRY_FAILED_SYNC_MS);
  // These two arrive by themselves, and another device can switch notifications on.
  const stopRegistering = useSynced.subscribe(({ data }, before) => {
    if (data?.prefs !== before.data?.prefs || data?.config !== before.data?.config) void registerIfWanted();
  });

  return () => {
    stopRegistering();
    clearInterval(retry);
    closeSocket();
    clearTimeout(overdue);
    stopClock();
  };
}

/** Keeps the store in step with the server through sign-ins, backgrounding and network changes. Returns the way to stop. */
export function stayInSync() {
  let stopFollowing: (() => void) | undefined;

  function restart() {
    const { token } = useSession.getState();
    stopFollowing?.();
    stopFollowing = token && AppState.currentState !== 'background' ? follow() : undefined;
    if (!token) void deliverSignOuts();
  }

  function startOver() {
    useConnection.setState({ lastSync: 'none', overdue: false });
    restart();
  }

  const listeners = [
    addNetworkStateListener(noteNetwork),
    AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      void askNetwork();
      restart();
    }),
    { remove: useConnection.subscribe(({ hasNetwork }, before) => hasNetwork && !before.hasNetwork && restart()) },
    { remove: useSession.subscribe(({ epoch }, before) => epoch !== before.epoch && startOver()) },
    { remove: () => stopFollowing?.() },
  ];
  void askNetwork();
  restart();
  return () => listeners.forEach((listener) => listener.remove());
}
