import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../errors';
import { sendPage } from '../http/page';
import { isLoopback, type Settings } from '../settings';
import type { Mail, SendMail } from './outbox';

const KEPT_MAILS = 100;
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/** The page holds reset links, so it is only for someone sitting at this machine. */
export const showsMailbox = (settings: Settings, request: FastifyRequest) =>
  settings.trial &&
  !settings.smtpUrl &&
  isLoopback(request.socket.remoteAddress ?? '') &&
  isLoopback(request.hostname) &&
  !Object.keys(request.headers).some((name) => PROXY_HEADER.test(name));

function article({ to, subject, text }: Mail) {
  const linked = escapeHtml(text).replace(/https?:\/\/\S+/, (link) => `<a href="${link}">${link}</a>`);
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><pre>${linked}</pre></article>`;
}

/** A trial without a mail server shows its mail on a page. */
export function openMailbox(app: FastifyInstance, settings: Settings): SendMail {
  let newestFirst: Mail[] = [];
  app.get('/mailbox', { schema: { hide: true } }, (request, reply) => {
    if (!showsMailbox(settings, request)) throw notFound('route');
    return sendPage(reply, 'en', 'Trial mailbox', newestFirst.map(article).join('') || '<p>No mail yet.</p>');
  });
  return async (mail) => {
    newestFirst = [mail, ...newestFirst].slice(0, KEPT_MAILS);
  };
}
