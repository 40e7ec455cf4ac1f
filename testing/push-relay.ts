import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface RelayedPush {
  notif_id: string;
  tokens: string[];
  platform: number;
  topic?: string;
  title: string;
  message: string;
  data: { body: { kind: string; id: string } };
}

/** Answers as gorush does with `core.sync: true`: 200, with failures listed under `logs`. */
export async function startRelay(port = 0) {
  const received: RelayedPush[] = [];
  const errorsByToken = new Map<string, string>();
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') return void response.writeHead(404).end();
    const body = (await json(request).catch(() => undefined)) as { notifications: RelayedPush[] } | undefined;
    const logs = (body?.notifications ?? []).flatMap((push) => {
      const error = errorsByToken.get(push.tokens[0] ?? '');
      if (!error) received.push(push);
      return error ? [{ type: 'failed-push', token: '****', error }] : [];
    });
    response.setHeader('content-type', 'application/json').end(JSON.stringify({ counts: 1, logs, success: 'ok' }));
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received,
    errorsByToken,
    to: (token: string) => received.filter(({ tokens }) => tokens[0] === token),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
