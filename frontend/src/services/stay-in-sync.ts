import type { ServerFrame } from '@rehab-sport/contract';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { localGateway } from '@/push/local-gateway';
import { registerIfWanted } from '@/push/registration';
import { runClock } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { deliverSignOuts, tendToken } from './account';
import { settleUnansweredChange } from './appointment-changes';
import { openEventSocket } from './event-socket';
import { deliverReadMarks } from './read-marks';
import { type Part, sync } from './sync';

const RETRY_FAILED_SYNC_MS = 5000;

/** A sync, and all that had to wait for one. */
export async function catchUp(parts?: Part[]) {
  const reached = await sync(parts);
  if (reached) settleUnansweredChange();
  if (parts) return;
  await tendToken(reached);
  if (reached) void Promise.all([deliverReadMarks(), deliverSignOuts(), registerIfWanted()]);
}

function onFrame(frame: ServerFrame) {
  if (frame.type === 'ready' || frame.type === 'slots.changed') {
    useConnection.setState(({ slotChanges }) => ({ slotChanges: slotChanges + 1 }));
  }
  switch (frame.type) {
    case 'ready':
    case 'link.changed':
      return void catchUp();
    case 'appointment.changed':
    case 'programme.changed':
      return void catchUp(['appointments', 'programmes']);
    case 'message.new':
      return void catchUp(['messages']);
    case 'push':
      return localGateway.fire(frame.push);
  }
}

/** For as long as the app is signed in and in front. */
function follow(epoch: number) {
  const stopClock = runClock();
  void catchUp();
  // A sync finds out whether a drop means no network, a dead sign-in, or only a blocked socket.
  const closeSocket = openEventSocket({
    token: () => useSession.getState().token ?? '',
    onFrame,
    onDrop: () => void catchUp(),
  });
  let retrying = false;
  const retry = setInterval(async () => {
    if (retrying || useConnection.getState().lastSync === 'done') return;
    retrying = true;
    await catchUp();
    retrying = false;
  }, RETRY_FAILED_SYNC_MS);

  return {
    epoch,
    stop() {
      clearInterval(retry);
      closeSocket();
      stopClock();
    },
  };
}

/** Keeps the store in step with the server through sign-ins, backgrounding and network changes. Returns the way to stop. */
export function stayInSync() {
  let following: ReturnType<typeof follow> | undefined;

  function restart() {
    const { token, epoch } = useSession.getState();
    following?.stop();
    if (following && following.epoch !== epoch) useConnection.setState({ lastSync: 'none' });
    following = token && AppState.currentState !== 'background' ? follow(epoch) : undefined;
    if (!token) void deliverSignOuts();
  }

  function onNetwork({ isConnected = true }: NetworkState) {
    if (isConnected === useConnection.getState().hasNetwork) return;
    useConnection.setState({ hasNetwork: isConnected });
    if (isConnected) restart();
  }

  const askNetwork = () => void getNetworkStateAsync().then(onNetwork);
  const listeners = [
    addNetworkStateListener(onNetwork),
    AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      askNetwork();
      restart();
    }),
    { remove: useSession.subscribe(({ epoch }, before) => epoch !== before.epoch && restart()) },
    { remove: () => following?.stop() },
  ];
  askNetwork();
  restart();
  return () => listeners.forEach((listener) => listener.remove());
}
