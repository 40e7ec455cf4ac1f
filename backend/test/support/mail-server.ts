import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const fromQuotedPrintable = (raw) =>
  decodeURIComponent(
    raw
      .replace(/=\r\n/g, '')
      .replace(/%/g, '%25')
      .replace(/=([0-9A-F]{2})/g, '%$1'),
  );

export async function startMailServer(port = 0) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    async onData(stream, session, done) {
      const body = fromQuotedPrintable((await text(stream)).split('\r\n\r\n').slice(1).join('\n\n'));
      const link = /http\S+/.exec(body)?.[0];
      received.push({ to: session.envelope.rcptTo[0].address, body, link, token: link?.split('token=')[1] });
      done();
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: (address) => received.filter((mail) => mail.to === address),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
