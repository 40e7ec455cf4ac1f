import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../errors';
import { sendPage } from '../http/page';
import { keyedHash, sameSecret } from '../secrets';
import { isLoopback, type Settings } from '../settings';
import type { Mail, SendMail } from './outbox';

const KEPT_MAILS = 100;
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

// Under a public address, a proxy that adds no headers would make every visitor look like someone at this machine.
const needsKey = ({ publicUrl }: Settings) => !isLoopback(new URL(publicUrl).hostname);
const mailboxKey = ({ secret }: Settings) => keyedHash(secret, 'mailbox', '');

export const mailboxPath = (settings: Settings) =>
  `/mailbox${needsKey(settings) ? `?key=${mailboxKey(settings)}` : ''}`;

/** The page can reset any password, so without its key it is only for someone sitting at this machine. */
export const showsMailbox = (settings: Settings, request: FastifyRequest) =>
  settings.trial &&
  !settings.smtpUrl &&
  !needsKey(settings) &&
  isLoopback(request.socket.remoteAddress ?? '') &&
  isLoopback(request.hostname) &&
  !Object.keys(request.headers).some((name) => PROXY_HEADER.test(name));

function article({ to, subject, text }: Mail) {
  const clickable = escapeHtml(text).replace(/https?:\/\/\S+/, (url) => `<a href="${url}">${url}</a>`);
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><pre>${clickable}</pre></article>`;
}

/** A trial without a mail server shows its mail on a page. */
export function openMailbox(app: FastifyInstance, settings: Settings): SendMail {
  let newestFirst: Mail[] = [];
  app.get<{ Querystring: { key?: unknown } }>('/mailbox', { schema: { hide: true } }, (request, reply) => {
    const hasKey = sameSecret(String(request.query.key), mailboxKey(settings));
    if (!hasKey && !showsMailbox(settings, request)) throw notFound('route');
    return sendPage(reply, 'en', 'Trial mailbox', newestFirst.map(article).join('') || '<p>No mail yet.</p>');
  });
  return async (mail) => {
    newestFirst = [mail, ...newestFirst].slice(0, KEPT_MAILS);
  };
}
