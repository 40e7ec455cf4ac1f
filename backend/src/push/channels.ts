import type { PLATFORMS, PushPayload } from '@rehab-sport/contract';
import { publish } from '../events/publish';
import type { Services } from '../services';
import { throughRelay } from './relay';

export interface OutgoingPush {
  id: string;
  sessionId: string;
  token: string;
  platform: (typeof PLATFORMS)[number];
  expiresAt: string;
  payload: PushPayload;
}

/** Throws `Undelivered`. */
export type SendPush = (push: OutgoingPush) => Promise<'sent' | 'token_dead'>;

/** A trial without a relay hands pushes to the open app. Production without one sends nothing. */
export function pushChannel({ db, settings, now }: Services): SendPush {
  if (settings.pushRelayUrl) return throughRelay(settings.pushRelayUrl, now);
  return async ({ sessionId, payload }) => {
    if (settings.push === 'socket') await publish(db, [{ topic: `session:${sessionId}`, type: 'push', push: payload }]);
    return 'sent';
  };
}
