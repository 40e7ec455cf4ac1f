// The operator's own relay, in the format of gorush 1.22.
import { APP_ID } from '@rehab-sport/contract';
import { z } from 'zod';
import { ANSWER_WITHIN_MS, Undelivered } from '../jobs/delivery';
import type { OutgoingPush, SendPush } from './channels';

// The relay passes on Apple's reason, Google's sentence, or its own trouble in reaching them.
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;
// `BadDeviceToken` is also what a good token gets from Apple's other environment, so the token stays.
const REFUSAL =
  /BadDeviceToken|DeviceTokenNotForTopic|BadTopic|TopicDisallowed|PayloadTooLarge|SenderId mismatch|not a valid FCM registration token/;
const ANSWER_LOST = /deadline exceeded|Client\.Timeout|connection (reset|lost)|\bEOF\b/;
const APPLE_REASON = /^[A-Za-z]{1,40}$/;

/** How `fetch` fails once it is connected, when the relay may have read the request. */
const CUT_OFF = /^(TimeoutError|UND_ERR_SOCKET|ECONNRESET)$/;

const relayReply = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

function asNotification({ id, token, platform, expiresAt, payload }: OutgoingPush, now: number) {
  const { title, message, ...target } = payload;
  // On the phone a second copy replaces the first, and a reminder the one that named an earlier plan.
  const tag = target.kind === 'reminder' ? target.id : id;
  const expiry = Date.parse(expiresAt);
  const ttl = `${Math.max(Math.floor((expiry - now) / 1000), 0)}s`;
  // On Android a `topic` would broadcast.
  const delivery =
    platform === 'ios'
      ? { platform: 1, topic: APP_ID, sound: 'default', collapse_id: tag, expiration: Math.floor(expiry / 1000) }
      : { platform: 2, android: { ttl, notification: { sound: 'default', tag } } };
  return { notif_id: id, tokens: [token], title, message, priority: 'high', data: { body: target }, ...delivery };
}

async function post(endpoint: string, body: unknown) {
  try {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    const { name, cause } = error as Error & { cause?: { code?: string } };
    const reason = cause?.code ?? name;
    throw new Undelivered(CUT_OFF.test(reason) ? 'unknown' : 'failed', reason);
  }
}

function readReply({ status, text }: { status: number; text: string }) {
  if (status === 400) throw new Undelivered('refused', 'HTTP 400');
  if (status !== 200) throw new Undelivered(status === 504 ? 'unknown' : 'failed', `HTTP ${status}`);
  try {
    return relayReply.parse(JSON.parse(text));
  } catch {
    throw new Undelivered('unknown', "not a relay's reply");
  }
}

function undelivered(error: string) {
  const [refusal, answerLost] = [REFUSAL.exec(error), ANSWER_LOST.exec(error)];
  if (refusal) return new Undelivered('refused', refusal[0]);
  if (answerLost) return new Undelivered('unknown', answerLost[0]);
  // Any longer text may quote the token.
  return new Undelivered('failed', APPLE_REASON.test(error) ? error : "see the relay's log");
}

/** One notification a request, since the relay's reply masks the tokens. */
export function throughRelay(relayUrl: string, now: () => number): SendPush {
  const endpoint = relayUrl.replace(/(\/api\/push)?\/?$/, '/api/push');
  return async (push) => {
    const { counts, logs } = readReply(await post(endpoint, { notifications: [asNotification(push, now())] }));
    if (counts === 0) throw new Undelivered('failed', `${push.platform}.enabled is off in the relay`);
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (!failure) return 'sent';
    if (DEAD_TOKEN.test(failure.error)) return 'token_dead';
    throw undelivered(failure.error);
  };
}
