import type { PushPayload, PushTarget } from '@rehab-sport/contract';
import { secureStorage } from '@/platform/secure-storage';
import type { PushGateway } from './gateway';

const TOKEN_KEY = 'local-push-token';

function channel<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => handlers.forEach((handler) => handler(value)),
    listen(handler: (value: Value) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

const [received, tapped] = [channel<PushPayload>(), channel<PushTarget>()];

/** For trials and tests: pushes are fired into it, and show inside the open app. */
export const localGateway = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  /** Fixed for this installation, since a token belongs to one account at a time. */
  async getToken() {
    const token = secureStorage.getItem(TOKEN_KEY) ?? `local-${Math.random().toString(36).slice(2)}`;
    secureStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onReceive: received.listen,
  onTap: tapped.listen,
  fire: received.emit,
  tap: tapped.emit,
} satisfies PushGateway & Record<'fire' | 'tap', unknown>;
