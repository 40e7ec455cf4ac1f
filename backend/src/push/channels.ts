import { APP_ID, type PLATFORMS, type PushPayload } from '@rehab-sport/contract';
import { z } from 'zod';
import { publish } from '../events/publish';
import type { Services } from '../services';

export interface OutgoingPush {
  id: string;
  sessionId: string;
  token: string;
  platform: (typeof PLATFORMS)[number];
  payload: PushPayload;
}

/** Throws when the push is worth another try. */
export type SendPush = (push: OutgoingPush) => Promise<'sent' | 'token_dead'>;

const RELAY_TIMEOUT_MS = 10_000;
const DEAD_TOKEN = /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found/;

const relayReply = z.object({ logs: z.array(z.object({ type: z.string(), error: z.string().optional() })).nullish() });

/** The operator's own relay, in gorush's format. One notification a request, since its reply masks the tokens. */
function throughRelay(relayUrl: string): SendPush {
  const endpoint = relayUrl.replace(/(\/api\/push)?\/?$/, '/api/push');
  return async ({ id, token, platform, payload: { title, message, ...target } }) => {
    // On Android a `topic` would broadcast.
    const addressing = platform === 'ios' ? { platform: 1, topic: APP_ID } : { platform: 2 };
    const notification = {
      notif_id: id,
      tokens: [token],
      ...addressing,
      title,
      message,
      priority: 'high',
      data: { body: target },
    };
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw Object.assign(new Error('The relay refused the request'), { code: response.status });
    const failure = relayReply.parse(JSON.parse(text)).logs?.find(({ type }) => type === 'failed-push');
    if (!failure) return 'sent';
    if (DEAD_TOKEN.test(failure.error ?? '')) return 'token_dead';
    throw new Error('The relay could not deliver');
  };
}

/** A trial without a relay hands pushes to the open app. Production without one sends nothing. */
export function pushChannel({ db, settings }: Services): SendPush {
  if (settings.pushRelayUrl) return throughRelay(settings.pushRelayUrl);
  return async ({ sessionId, payload }) => {
    if (settings.push === 'socket') await publish(db, [{ topic: `session:${sessionId}`, type: 'push', push: payload }]);
    return 'sent';
  };
}
