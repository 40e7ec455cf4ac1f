import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

// The fields that the server uses, with the types that gorush binds them to. It ignores any others.
const notification = z.object({
  notif_id: z.string(),
  tokens: z.array(z.string()),
  platform: z.int(),
  topic: z.string().optional(),
  title: z.string(),
  message: z.string(),
  priority: z.string().optional(),
  data: z.object({ body: z.looseObject({ kind: z.string(), id: z.string() }) }),
  sound: z.unknown().optional(),
  expiration: z.int().optional(),
  collapse_id: z.string().optional(),
  android: z
    .object({
      ttl: z.string().regex(/^\d+(\.\d+)?s$/),
      notification: z.object({ sound: z.string(), tag: z.string() }).partial(),
    })
    .partial()
    .optional(),
});
const pushRequest = z.object({ notifications: z.array(notification).min(1).max(100) });
export type RelayedPush = z.infer<typeof notification>;

const PLATFORMS: Record<number, 'ios' | 'android' | undefined> = { 1: 'ios', 2: 'android' };

/**
 * Answers as the source of gorush 1.22 does with `core.sync: true`: 400 for a body that it cannot bind, else 200, with
 * failures under `logs`. A platform that is not enabled is left out without a word. Its iPhones have store builds.
 */
export async function startRelay(port = 0) {
  const config = { ios: { enabled: true, production: true }, android: { enabled: true } };
  const requested: RelayedPush[] = [];
  const received: RelayedPush[] = [];
  const errorsByToken = new Map<string, string>();
  /** Runs after a push has gone to its phone and before the answer. If it gives 'cut', no answer comes. */
  const beforeAnswer = new Map<string, () => Promise<unknown> | 'cut'>();

  const server = createServer(async (request, response) => {
    const answer = (status: number, body: unknown) =>
      void response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (request.method !== 'POST' || request.url !== '/api/push') return void response.writeHead(404).end();
    const { data } = pushRequest.safeParse(await json(request).catch(() => undefined));
    if (!data) return answer(400, { code: 400, message: 'Missing notifications field.' });

    let counts = 0;
    const logs = [];
    for (const push of data.notifications) {
      requested.push(push);
      const platform = PLATFORMS[push.platform];
      if (!platform || !config[platform].enabled) continue;
      counts += push.tokens.length + (push.topic ? 1 : 0);
      const [token = ''] = push.tokens;
      const error = platform === 'ios' && !config.ios.production ? 'BadDeviceToken' : errorsByToken.get(token);
      if (error) logs.push({ notif_id: push.notif_id, type: 'failed-push', platform, token: '****', error });
      else received.push(push);
      if ((await beforeAnswer.get(token)?.()) === 'cut') return void response.destroy();
    }
    answer(200, { counts, logs, success: 'ok' });
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  const addressedTo = (pushes: RelayedPush[]) => (token: string) => pushes.filter(({ tokens }) => tokens[0] === token);
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    config,
    received,
    errorsByToken,
    beforeAnswer,
    to: addressedTo(received),
    triesFor: addressedTo(requested),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
