import { createTransport, type NodemailerError } from 'nodemailer';
import { ANSWER_WITHIN_MS, Undelivered } from '../jobs/delivery';
import { isLoopback } from '../settings';
import type { SendMail } from './outbox';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: ANSWER_WITHIN_MS, socketTimeout: ANSWER_WITHIN_MS };

function undelivered({ code = 'EUNKNOWN', responseCode, permanent }: NodemailerError, handedOver: boolean) {
  if (!responseCode) return new Undelivered(handedOver ? 'unknown' : 'failed', code);
  // A refused login says nothing about this mail, which waits until the operator has mended it.
  const aboutThisMail = code === 'EENVELOPE' || code === 'EMESSAGE';
  return new Undelivered(permanent && aboutThisMail ? 'refused' : 'failed', `${code} ${responseCode}`);
}

export function openSmtp(url: string): SendMail {
  const address = new URL(url);
  const defaults = { ...TIMEOUTS, [isLoopback(address.hostname) ? 'ignoreTLS' : 'requireTLS']: true };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
  }

  return async (mail) => {
    // The text is read to its end only once the server has asked for it. Silence before that lost nothing.
    let handedOver = false;
    const transport = createTransport(address.href).use('stream', ({ message }, done) => {
      message.processFunc((text) => text.once('end', () => (handedOver = true)));
      done();
    });
    await transport.sendMail(mail).catch((error: NodemailerError) => {
      throw undelivered(error, handedOver);
    });
  };
}
