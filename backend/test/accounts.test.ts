import { domainToUnicode } from 'node:url';
import { describe, expect, test } from 'vitest';
import { caller, DAY, HOUR, newEmail, newParticipant, ok, openSocket, PASSWORD } from './support/client';
import { useServer } from './support/test-server';

const server = useServer();
const anyone = (headers?) => caller(server.url, undefined, headers);
const signUp = (email, password = PASSWORD, headers?) =>
  anyone(headers).post('/auth/sign-up', { email, password, consent: true });
const signIn = (email, password = PASSWORD) => anyone().post('/auth/sign-in', { email, password });

async function mailTo(email, count = 1) {
  await expect.poll(() => server.mail.to(email).length).toBe(count);
  return server.mail.to(email).at(-1);
}

const openPage = async (path, token) => (await fetch(`${server.url}${path}?token=${token}`)).text();
const submitPage = async (path, form) =>
  (await fetch(`${server.url}${path}`, { method: 'POST', body: new URLSearchParams(form) })).text();

describe('signing up', () => {
  test('gives no token until the mailed link is used, and the link works once', async () => {
    const email = newEmail();
    expect((await signUp(`  ${email.toUpperCase()} `)).status).toBe(202);
    expect(await signIn(email)).toMatchObject({ status: 403, code: 'email_unverified' });
    expect(await signIn(email, 'wrong password')).toMatchObject({ status: 401, code: 'wrong_credentials' });

    const { link, token } = await mailTo(email);
    expect(link).toBe(`${server.services.settings.publicUrl}/verify?token=${token}`);
    expect(JSON.stringify(await server.dump())).not.toContain(token);
    expect((await anyone().post('/auth/verify', { token })).status).toBe(204);
    expect((await anyone().post('/auth/verify', { token })).code).toBe('link_invalid');
    const session = await ok(signIn(email));
    expect(await ok(caller(server.url, session.token).get('/account'))).toMatchObject({ email, emailVerified: true });
  });

  test('opening the link changes nothing; its button verifies', async () => {
    const email = newEmail();
    await signUp(email, PASSWORD, { 'accept-language': 'de-DE,en;q=0.5' });
    const { token, body } = await mailTo(email);
    expect(body).toContain('bestätigen Sie');
    expect(await (await fetch(`${server.url}/verify?token=${token}`)).text()).toContain('<button');
    expect((await signIn(email)).code).toBe('email_unverified');
    await fetch(`${server.url}/verify`, { method: 'POST', body: new URLSearchParams({ token }) });
    expect((await signIn(email)).status).toBe(200);
  });

  test('a double tap on the button, and opening the link again, both say that it worked', async () => {
    const email = newEmail();
    await signUp(email);
    const { token } = await mailTo(email);
    const pages = await Promise.all([submitPage('/verify', { token }), submitPage('/verify', { token })]);
    for (const page of [...pages, await openPage('/verify', token)]) expect(page).toContain('address confirmed');
  });

  test('signing in before confirming mails a link, at most once a minute and not for a recheck', async () => {
    const email = newEmail();
    await signUp(email);
    await mailTo(email);
    server.now += 7 * DAY - HOUR;
    await signIn(email, 'wrong password');
    const recheck = await anyone().post('/auth/sign-in', { email, password: PASSWORD, recheck: true });
    expect(recheck.code).toBe('email_unverified');
    await server.runJobs();
    expect(server.mail.to(email)).toHaveLength(1);

    expect((await signIn(email)).body).toMatchObject({ code: 'email_unverified', retryAfterSeconds: 60 });
    server.now += 20_000;
    expect((await signIn(email)).body).toMatchObject({ code: 'email_unverified', retryAfterSeconds: 40 });
    // The account's seven days end, but not the day that the mail promises.
    server.now += 2 * HOUR;
    await server.runJobs();
    await ok(anyone().post('/auth/verify', { token: (await mailTo(email, 2)).token }));
    await ok(signIn(email));
  });

  test("a page's text has no fixed size", async () => {
    const sizes = (await openPage('/verify', 'none')).match(/font(-size)?:[^;}]*/g);
    expect(sizes.filter((size) => /\dp[xt]/.test(size))).toEqual([]);
  });

  test('a token in a page stays text', async () => {
    const page = await fetch(`${server.url}/reset?token=${encodeURIComponent('"><script>alert(1)</script>')}`);
    expect(await page.text()).not.toContain('<script>');
  });

  test('a link runs out after a day, and a forged one never works', async () => {
    const email = newEmail();
    await signUp(email);
    const { token } = await mailTo(email);
    expect((await anyone().post('/auth/verify', { token: `${token.split('_')[0]}_forged` })).code).toBe('link_invalid');
    expect((await anyone().post('/auth/reset', { token, password: PASSWORD })).code).toBe('link_invalid');
    server.now += DAY;
    expect((await anyone().post('/auth/verify', { token })).code).toBe('link_invalid');
  });

  test('again on an unverified address replaces the password and voids the first link', async () => {
    const email = newEmail();
    await signUp(email, 'first password');
    const first = await mailTo(email);
    await signUp(email, 'second password');
    const second = await mailTo(email, 2);
    expect((await anyone().post('/auth/verify', { token: first.token })).code).toBe('link_invalid');
    await ok(anyone().post('/auth/verify', { token: second.token }));
    expect((await signIn(email, 'first password')).status).toBe(401);
    expect((await signIn(email, 'second password')).status).toBe(200);
  });

  test('on a verified address changes nothing and tells only its owner', async () => {
    const { email } = await newParticipant(server);
    expect((await signUp(email, 'another password')).status).toBe(202);
    expect((await mailTo(email)).body).toContain('already has an account');
    expect((await signIn(email)).status).toBe(200);
  });

  test.each([
    [{ email: 'nobody' }, 'email'],
    [{ email: 'a@example.org\r\nBcc: b@example.org' }, 'email'],
    [{ email: 'a@example.org, b@example.org' }, 'email'],
    [{ password: '1234567' }, 'password'],
    [{ consent: false }, 'consent'],
  ])('refuses %j, naming the field', async (fault, field) => {
    const reply = await anyone().post('/auth/sign-up', {
      email: newEmail(),
      password: PASSWORD,
      consent: true,
      ...fault,
    });
    expect(reply).toMatchObject({
      status: 400,
      code: 'invalid_input',
      body: { message: expect.stringContaining(field) },
    });
  });
});

describe('the spellings of a mail domain', () => {
  const SPELLINGS = [
    ['grün.example', 'xn--grn-ioa.example', 'GRU\u0308N.example'],
    ['straße.example', 'strasse.example', 'xn--strae-oqa.example'],
    ['xn--gre-6ka8i.example', 'größe.example', 'xn--grsse-kua.example'],
    ['café.example', 'xn--caf-dma.example'],
  ];
  async function storedAs(email) {
    const participant = await newParticipant(server);
    await server.query(`update account set email = '${email}' where email = '${participant.email}'`);
  }
  const signedInAs = async (email) =>
    (await ok(caller(server.url, (await ok(signIn(email))).token).get('/account'))).email;

  test.each(SPELLINGS)('lead to the one account made with %s', async (first, ...others) => {
    const own = `eva@${domainToUnicode(first)}`;
    await signUp(`eva@${first}`);
    await ok(anyone().post('/auth/verify', { token: (await mailTo(own)).token }));
    for (const domain of others) expect(await signedInAs(`eva@${domain}`)).toBe(own);

    await signUp(`eva@${others[0]}`, 'another password');
    expect((await mailTo(own, 2)).body).toContain('already has an account');
    await ok(anyone().post('/auth/request-reset', { email: `eva@${others[0]}` }));
    expect((await mailTo(own, 3)).link).toContain('/reset');
    expect((await anyone().post('/auth/request-reset', { email: `eva@${first}` })).status).toBe(429);
  });

  test('an unconfirmed spelling gives way to the next sign-up, and its link confirms nothing', async () => {
    await signUp('ida@fuss.example');
    const { token } = await mailTo('ida@fuss.example');
    await signUp('ida@fuß.example');
    await mailTo('ida@fuß.example');
    expect((await anyone().post('/auth/verify', { token })).code).toBe('link_invalid');
  });

  test('an address stored in punycode is found, and two accounts with a spelling each keep theirs', async () => {
    const stored = ['ute@xn--grn-ioa.example', 'ben@grün.example', 'ben@xn--grn-ioa.example'];
    for (const email of stored) await storedAs(email);
    for (const email of stored) expect(await signedInAs(email)).toBe(email);
    expect(await signedInAs('ute@grün.example')).toBe(stored[0]);
  });
});

describe('mail on request', () => {
  test('is resent once in 60 s', async () => {
    const email = newEmail();
    await signUp(email);
    await mailTo(email);
    server.now += 59_000;
    expect(await anyone().post('/auth/resend', { email })).toMatchObject({
      status: 429,
      body: { retryAfterSeconds: 1 },
    });
    server.now += 1000;
    expect((await anyone().post('/auth/resend', { email })).status).toBe(202);
    await mailTo(email, 2);
  });

  test.each(['/auth/resend', '/auth/request-reset'])(
    '%s answers alike for known and unknown addresses',
    async (path) => {
      const twice = async (email) => [
        (await anyone().post(path, { email })).status,
        (await anyone().post(path, { email })).status,
      ];
      expect(await twice((await newParticipant(server)).email)).toEqual([202, 429]);
      expect(await twice(newEmail())).toEqual([202, 429]);
    },
  );
});

describe('a reset', () => {
  test('through its page sets the password and ends every session and socket', async () => {
    const participant = await newParticipant(server);
    const socket = await openSocket(server.url, participant.token);
    await anyone().post('/auth/request-reset', { email: participant.email });
    const { token } = await mailTo(participant.email);
    const submit = (password, repeat) =>
      fetch(`${server.url}/reset`, { method: 'POST', body: new URLSearchParams({ token, password, repeat }) });

    expect(await (await submit('new password', 'other password')).text()).toContain('differ');
    expect(await (await submit('short', 'short')).text()).toContain('needs 8');
    expect((await submit('new password', 'new password')).status).toBe(200);
    expect(await (await submit('third password', 'third password')).text()).toContain('no longer works');
    expect((await participant.get('/appointments')).code).toBe('session_expired');
    expect(await socket.closed).toBe(4401);
    expect((await signIn(participant.email, 'new password')).status).toBe(200);
  });

  test('sent twice succeeds twice; then its page is dead before she types, and sets no other password', async () => {
    const { email } = await newParticipant(server);
    await anyone().post('/auth/request-reset', { email });
    const { token } = await mailTo(email);
    const submit = (password) => submitPage('/reset', { token, password, repeat: password });
    expect(await openPage('/reset', token)).toContain('type="password"');
    for (const page of await Promise.all([submit('new password'), submit('new password')])) {
      expect(page).toContain('Password saved');
    }

    const signedIn = caller(server.url, (await ok(signIn(email, 'new password'))).token);
    expect(await submit('new password')).toContain('Password saved');
    expect((await signedIn.get('/account')).status).toBe(200);
    expect(await openPage('/reset', token)).toMatch(/^(?![^]*<form)[^]*no longer works/);
    expect(await submit('other password')).toContain('no longer works');
    expect((await signIn(email, 'other password')).status).toBe(401);
  });

  test('link runs out after two hours', async () => {
    const { email } = await newParticipant(server);
    await anyone().post('/auth/request-reset', { email });
    const { token } = await mailTo(email);
    server.now += 2 * HOUR;
    expect((await anyone().post('/auth/reset', { token, password: 'new password' })).code).toBe('link_invalid');
  });
});

describe('a session', () => {
  test('lasts 90 days, and longer when renewed', async () => {
    const participant = await newParticipant(server);
    server.now += 89 * DAY;
    const renewed = caller(server.url, (await ok(participant.post('/auth/renew'))).token);
    server.now += DAY;
    await server.runJobs();
    expect((await participant.get('/account')).code).toBe('session_expired');
    expect((await renewed.get('/account')).status).toBe(200);
  });

  test('is dead on every participant route after sign-out, while other devices stay signed in', async () => {
    const participant = await newParticipant(server);
    const other = caller(server.url, (await ok(signIn(participant.email))).token);
    await ok(participant.post('/auth/sign-out'));

    const id = crypto.randomUUID();
    const bodies = {
      '/links': { code: 'ABCDEFGH' },
      '/account/delete': { password: PASSWORD },
      '/devices': { token: 't', platform: 'ios' },
      '/prefs': { enabled: true, reminderHours: 1, changes: true, messages: true },
      '/links/{id}': { label: 'x' },
      '/appointments/{id}/reschedule': { slotId: id },
      '/appointments/{id}/rebook': { slotId: id },
      '/appointments/seen': { seen: [] },
    };
    const { paths } = await ok(anyone().get('/openapi.json'));
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods)
        .filter((method) => methods[method].security?.[0].participant)
        .map((method) => [method, path.replace('/api', '')]),
    );
    expect(routes.length).toBeGreaterThan(18);
    for (const [method, path] of routes) {
      const reply = await participant[method](path.replace('{id}', id), method === 'get' ? undefined : bodies[path]);
      expect([path, reply.status, reply.code]).toEqual([path, 401, 'session_expired']);
    }
    expect((await other.get('/account')).status).toBe(200);
  });

  test('needs a wait after ten wrong passwords, also in parallel', async () => {
    const { email } = await newParticipant(server);
    const replies = await Promise.all(Array.from({ length: 15 }, () => signIn(email, 'wrong password')));
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await signIn(email)).code).toBe('too_many_attempts');
    server.now += 15 * 60_000;
    expect((await signIn(email)).status).toBe(200);
  });
});

test('clean-up removes what has run out and accounts that were never verified', async () => {
  const [unverified, verified] = [newEmail(), await newParticipant(server)];
  await signUp(unverified);
  await mailTo(unverified);
  server.now += 400 * DAY;
  await server.runJobs();
  const { account, session, mail, throttle } = await server.dump();
  expect([session, mail, throttle]).toEqual([[], [], []]);
  expect(account.join()).not.toContain(unverified);
  expect(account.join()).toContain(verified.email);
});
