import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings';
import type { SendMail } from './outbox';

// Together well within the outbox's lease, so that a slow server does not lead to a second copy.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function openSmtp(url: string): SendMail {
  const address = new URL(url);
  const defaults = { ...TIMEOUTS, [isLoopback(address.hostname) ? 'ignoreTLS' : 'requireTLS']: true };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
  }
  const transport = createTransport(address.href);
  return async (mail) => void (await transport.sendMail(mail));
}
