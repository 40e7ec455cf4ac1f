import type { ClientFrame, ServerFrame } from '@rehab-sport/contract';
import { serverAddress } from '@/platform/server-address';

const QUIET_BEFORE_PING_MS = 15_000;
const ANSWER_WITHIN_MS = 8000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export interface SocketHandlers {
  token(): string;
  onFrame(frame: ServerFrame): void;
  onDrop(): void;
}

/** Keeps one socket open until the returned function is called. */
export function openEventSocket({ token, onFrame, onDrop }: SocketHandlers) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const send = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function retry() {
    close();
    // Spread out, so that all phones do not return in the same instant after a restart.
    after(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2), connect);
    onDrop();
  }

  function ping() {
    send({ type: 'ping' });
    after(ANSWER_WITHIN_MS, retry);
  }

  function connect() {
    socket = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/api/events`);
    after(ANSWER_WITHIN_MS, retry);
    socket.onopen = () => send({ token: token() });
    socket.onclose = retry;
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(QUIET_BEFORE_PING_MS, ping);
      onFrame(JSON.parse(data));
    };
  }

  connect();
  return close;
}
