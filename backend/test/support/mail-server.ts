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
  const tried = [];
  /** The SMTP code that a recipient is refused with. */
  const refusals = new Map();
  /** Runs after a mail is taken and before the answer. If it gives 'cut', no answer comes. */
  const beforeAnswer = new Map();
  /** As `beforeAnswer`, but when only the recipient is known. */
  const beforeText = new Map();
  const sockets = new Map();
  async function answer(hooks, address, session, done) {
    if ((await hooks.get(address)?.()) === 'cut') sockets.get(session.remotePort).destroy();
    else done();
  }
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onRcptTo({ address }, session, done) {
      tried.push(address);
      const responseCode = refusals.get(address);
      if (responseCode) done(Object.assign(new Error(`<${address}> is refused`), { responseCode }));
      else void answer(beforeText, address, session, done);
    },
    async onData(stream, session, done) {
      const body = fromQuotedPrintable((await text(stream)).split('\r\n\r\n').slice(1).join('\n\n'));
      const link = /http\S+/.exec(body)?.[0];
      const to = session.envelope.rcptTo[0].address;
      received.push({ to, body, link, token: link?.split('token=')[1] });
      await answer(beforeAnswer, to, session, done);
    },
  });
  server.server.on('connection', (socket) => sockets.set(socket.remotePort, socket));
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    refusals,
    beforeText,
    beforeAnswer,
    triesFor: (address) => tried.filter((to) => to === address),
    to: (address) => received.filter((mail) => mail.to === address),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
