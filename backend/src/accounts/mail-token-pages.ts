// Mail scanners follow links, so opening a page changes nothing: only its button does.
import formBody from '@fastify/formbody';
import { PASSWORD_MIN_LENGTH } from '@rehab-sport/contract';
import { resetBody, verifyBody } from '@rehab-sport/contract/schemas';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../errors';
import { type Api, languageOf } from '../http/api';
import { sendPage } from '../http/page';
import { deadMailToken, findMailToken } from '../mail/mail-tokens';
import type { Services } from '../services';
import { openToAnyone } from './auth-routes';
import { PAGE_TEXTS, type PageTexts } from './page-texts';
import { checkPassword } from './passwords';
import { resetPassword, verifyEmail } from './registration';

type Page = (texts: PageTexts) => [title: string, content: string];

const form = (action: string, token: string, fields: string, button: string) =>
  `<form method="post" action="${action}"><input type="hidden" name="token" value="${escapeHtml(token)}">` +
  `${fields}<button class="button">${button}</button></form>`;

const passwordField = (name: string, label: string) =>
  `<label for="${name}">${label}</label><input id="${name}" name="${name}" type="password" ` +
  `autocomplete="new-password" minlength="${PASSWORD_MIN_LENGTH}" required>`;

const resetPage =
  (token: string, fault?: 'wrongLength' | 'mismatch'): Page =>
  (texts) => {
    const alert = fault ? `<p role="alert">${texts[fault]}</p>` : '';
    const fields = alert + passwordField('password', texts.password) + passwordField('repeat', texts.repeat);
    return [texts.resetTitle, form('/reset', token, fields, texts.resetButton)];
  };

const verifiedPage: Page = (texts) => [texts.verifiedTitle, `<p>${texts.verifiedIntro}</p>`];

/** A double tap sends the form twice, and the browser shows the second reply. The same password again is no fault. */
async function resetOnce(services: Services, token: string, password: string) {
  const { email } = await findMailToken(services, services.db, token, 'reset');
  if (await succeeds(resetPassword(services, token, password))) return;
  if (!(await succeeds(checkPassword(services, email, password)))) throw deadMailToken();
}

async function verifyOnce(services: Services, token: string) {
  if (await succeeds(verifyEmail(services, token))) return;
  // If the token is still known, it was spent on confirming this address.
  await findMailToken(services, services.db, token, 'verify');
}

async function succeeds(attempt: Promise<unknown>) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

function show(reply: FastifyReply, page: Page) {
  const language = languageOf(reply.request);
  return sendPage(reply, language, ...page(PAGE_TEXTS[language]));
}

export async function mailTokenPages(pages: Api, services: Services) {
  await pages.register(formBody);
  pages.setErrorHandler((error, _request, reply) => {
    const dead =
      error instanceof ApiError ? error.code === 'link_invalid' : error instanceof Error && 'validation' in error;
    if (!dead) throw error;
    return show(reply.code(400), (texts) => [texts.deadTitle, `<p>${texts.deadIntro}</p>`]);
  });
  const opened = { schema: { hide: true, querystring: verifyBody } };
  const submitted = <Body>(body: Body) => ({ config: openToAnyone, schema: { hide: true, body } });

  pages.get('/verify', opened, async ({ query }, reply) => {
    const { spent } = await findMailToken(services, services.db, query.token, 'verify');
    if (spent) return show(reply, verifiedPage);
    return show(reply, (texts) => [
      texts.verifyTitle,
      form('/verify', query.token, `<p>${texts.verifyIntro}</p>`, texts.verifyButton),
    ]);
  });

  pages.post('/verify', submitted(verifyBody), async ({ body }, reply) => {
    await verifyOnce(services, body.token);
    return show(reply, verifiedPage);
  });

  pages.get('/reset', opened, async ({ query }, reply) => {
    const { spent } = await findMailToken(services, services.db, query.token, 'reset');
    if (spent) throw deadMailToken();
    return show(reply, resetPage(query.token));
  });

  const resetForm = verifyBody.extend({ password: z.string(), repeat: z.string() });
  pages.post('/reset', submitted(resetForm), async ({ body }, reply) => {
    if (!resetBody.safeParse(body).success) return show(reply.code(400), resetPage(body.token, 'wrongLength'));
    if (body.password !== body.repeat) return show(reply.code(400), resetPage(body.token, 'mismatch'));
    await resetOnce(services, body.token, body.password);
    return show(reply, (texts) => [texts.resetDoneTitle, `<p>${texts.resetDoneIntro}</p>`]);
  });
}
