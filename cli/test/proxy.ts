import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Passes reads through. Before a write it awaits `meanwhile`, and it gives `answer` in place of the server's reply. */
export async function startProxy(server, { answer = undefined, meanwhile = undefined, passesWrites = true }) {
  const proxy = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const payload = await buffer(request);
    const isRead = method === 'GET';
    if (!isRead) await meanwhile?.();
    const reply = (isRead || passesWrites) && (await server.app.inject({ method, url, headers, payload }));
    if (isRead || !answer) response.writeHead(reply.statusCode, reply.headers).end(reply.rawPayload);
    else answer(response);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void proxy.close());
  await once(proxy, 'listening');
  return `http://127.0.0.1:${proxy.address().port}`;
}
