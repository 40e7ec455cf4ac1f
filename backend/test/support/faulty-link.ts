import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its database, and can swallow all that passes without closing anything. */
export async function startFaultyLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);
  const sockets = new Set();
  const link = { isSilent: false, goesSilentAt: undefined };

  const proxy = createServer((server) => {
    const database = connect(databasePort, url.hostname);
    for (const [from, to] of [
      [server, database],
      [database, server],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('data', (bytes) => {
        if (link.goesSilentAt && bytes.includes(link.goesSilentAt)) link.isSilent = true;
        if (!link.isSilent) to.write(bytes);
      });
      from.on('error', () => undefined);
      from.on('close', () => link.isSilent || to.destroy());
    }
  });
  await once(proxy.listen(0, url.hostname), 'listening');
  url.port = proxy.address().port;

  return Object.assign(link, {
    url: url.href,
    heal: () => Object.assign(link, { isSilent: false, goesSilentAt: undefined }),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  });
}
