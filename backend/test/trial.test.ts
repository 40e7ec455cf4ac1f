import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { SECRETS, startServerProcess } from '../../testing/server-process';
import { createApp } from '../src/app';
import { DEMO_SIGN_IN, loadDemo } from '../src/demo/load-demo';
import { startServer } from '../src/server';
import { readEnvironment } from '../src/settings';
import { caller, DAY, newEmail, ok, PASSWORD } from './support/client';
import { START } from './support/test-server';

describe('a trial', () => {
  const env = { PORT: '0', DATA_DIR: mkdtempSync(join(tmpdir(), 'rehab-trial-')) };
  let now = START;
  let server, facilities;
  async function start() {
    server = await startServer({ env, now: () => now });
    facilities = await loadDemo(server);
    return caller(server.address, (await ok(caller(server.address).post('/auth/sign-in', DEMO_SIGN_IN))).token);
  }
  let demo;
  beforeAll(async () => void (demo = await start()));
  afterAll(async () => {
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  });

  test('has demo data with every status and kind of programme', async () => {
    const { appointments } = await ok(demo.get('/appointments'));
    expect(new Set(appointments.map(({ status }) => status)).size).toBe(5);
    const { programmes } = await ok(demo.get('/programmes'));
    expect(programmes).toMatchObject([
      { unitsDone: 12, remaining: 38 },
      { expiryWarning: true, remaining: null },
      { state: 'completed' },
    ]);
    expect((await ok(demo.get('/messages'))).messages).toHaveLength(3);
    const { slots } = await ok(caller(server.address, facilities[0].key).get('/facility/slots'));
    expect(slots.some(({ booked, capacity }) => booked === capacity)).toBe(true);
  });

  test('shows mail to direct loopback visitors only', async () => {
    const email = newEmail();
    await ok(caller(server.address).post('/auth/sign-up', { email, password: PASSWORD, consent: true }));
    await expect.poll(async () => (await fetch(`${server.address}/mailbox`)).text()).toContain(email);
    const statusWith = (headers) =>
      new Promise((resolve) =>
        request(`${server.address}/mailbox`, { headers }, (reply) => resolve(reply.resume().statusCode)).end(),
      );
    expect([
      await statusWith({ 'x-forwarded-for': '127.0.0.1' }),
      await statusWith({ host: 'rebound.example.org' }),
    ]).toEqual([404, 404]);
  });

  test('refuses a second server on its folder', async () => {
    await expect(startServer({ env })).rejects.toThrow(/DATA_DIR: another server/);
  });

  test('keeps changes and sign-ins, and is still useful two months later', async () => {
    const { appointments } = await ok(demo.get('/appointments'));
    const { id } = appointments.findLast(({ actions }) => actions.cancel.allowed);
    await ok(demo.post(`/appointments/${id}/cancel`));
    const codes = facilities.map(({ unusedCode }) => unusedCode);
    await server.stop();
    now += 60 * DAY;
    await start();

    const later = caller(server.address, demo.token);
    expect((await ok(later.get(`/appointments/${id}`))).status).toBe('cancelled');
    expect(
      (await ok(later.get('/appointments'))).appointments.filter(({ actions }) => actions.reschedule.allowed).length,
    ).toBeGreaterThan(20);
    expect((await ok(later.get('/programmes'))).programmes.some(({ expiryWarning }) => expiryWarning)).toBe(true);
    expect(facilities.map(({ unusedCode }) => unusedCode)).toEqual(codes);
  });
});

test('a trial under a public address shows its mail only with the key that it prints', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'rehab-trial-'));
  const server = await startServerProcess({ DATA_DIR: dataDir, PUBLIC_URL: 'http://probe.example.org' });
  onTestFinished(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));
  const [, printed] = /http:\/\/probe\.example\.org(\/mailbox\S*)/.exec(server.output());
  const statuses = [];
  for (const path of [printed, '/mailbox', '/mailbox?key=', `${printed}x`]) {
    statuses.push((await fetch(server.url + path)).status);
  }
  expect(statuses).toEqual([200, 404, 404, 404]);
  expect((await ok(caller(server.url).get('/config'))).mailbox).toBe(false);
});

describe('production settings', () => {
  const good = {
    ...SECRETS,
    DATABASE_URL: 'postgres://db/rehab',
    SMTP_URL: 'smtps://mail.example.org',
    PUBLIC_URL: 'https://termine.example.org/',
  };

  test('are accepted when whole', () => {
    expect(readEnvironment(good)).toMatchObject({
      trial: false,
      push: 'none',
      publicUrl: 'https://termine.example.org',
    });
  });

  test('that are missing are all named', () => {
    expect(() => readEnvironment({ NODE_ENV: 'production' })).toThrow(
      /DATABASE_URL[^]*SECRET[^]*OPERATOR_KEY[^]*SMTP_URL[^]*PUBLIC_URL/,
    );
  });

  test.each([
    [{ ...good, DATABASE_URL: undefined }],
    [{ ...good, DATABASE_URL: ' ' }],
    [{ DATABASE_URL: '' }],
    [{ PUBLIC_URL: good.PUBLIC_URL }],
  ])('without a database never start a trial (%#)', (incomplete) => {
    expect(() => readEnvironment(incomplete)).toThrow('DATABASE_URL: is needed');
  });

  test('tell the visitors behind a proxy apart, and believe no header of their own', async () => {
    async function visitorSeenWith(variables, remoteAddress) {
      const app = createApp(readEnvironment(variables), process.stdout).get('/', ({ ip }) => ip);
      return (await app.inject({ url: '/', remoteAddress, headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.7' } }))
        .body;
    }
    expect(await visitorSeenWith(good, '127.0.0.1')).toBe('192.0.2.7');
    expect(await visitorSeenWith({ ...good, HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.2' }, '10.0.0.2')).toBe('192.0.2.7');
    expect(await visitorSeenWith({}, '127.0.0.1')).toBe('127.0.0.1');
    expect(() => readEnvironment({ ...good, HOST: '0.0.0.0' })).toThrow('TRUST_PROXY:');
  });

  test.each([
    ['SECRET', 'short'],
    ['SECRET', 'a'.repeat(40)],
    ['OPERATOR_KEY', SECRETS.SECRET],
    ['PUBLIC_URL', 'http://termine.example.org'],
    ['PUBLIC_URL', 'https://example.org/app'],
    ['SMTP_URL', 'mail.example.org'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['SUPPORT_EMAIL', 'nobody'],
  ])('refuse %s=%s by name', (name, value) => {
    expect(() => readEnvironment({ ...good, [name]: value })).toThrow(`${name}:`);
  });
});
