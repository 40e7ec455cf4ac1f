import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { caller, newEmail, ok, PASSWORD } from '../../../backend/test/support/client';
import { startMailServer } from '../../../backend/test/support/mail-server';
import { createDatabase } from '../../../testing/postgres-cluster';
import { OPERATOR_KEY, startServerProcess } from '../../../testing/server-process';
import { FIXTURES, runCommand } from '../run-command';

test('the packed package takes a facility from its spreadsheets to a cancellation', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'rehab-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const packed = String(execFileSync('npm', ['pack', '--silent', '--pack-destination', folder]))
    .trim()
    .split('\n')
    .at(-1);
  writeFileSync(join(folder, 'package.json'), '{}');
  execFileSync('npm', ['install', '--prefer-offline', `./${packed}`], { cwd: folder });
  expect(existsSync(join(folder, 'node_modules/expo'))).toBe(false);

  const command = join(folder, 'node_modules/.bin/rehab-sport');
  const mail = await startMailServer();
  const settings = {
    DATABASE_URL: (await createDatabase(inject('postgres'))).url,
    SMTP_URL: mail.url,
    PUBLIC_URL: 'https://termine.example.org',
  };
  const server = await startServerProcess(settings, command);
  onTestFinished(() => Promise.all([server.stop(), mail.stop()]));

  const script = /src="([^"]+)"/.exec(await (await fetch(`${server.url}/sign-in`)).text())[1];
  const { headers } = await fetch(server.url + script, { headers: { 'accept-encoding': 'br' } });
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    'public, max-age=31536000, immutable',
  ]);

  const desk = async (REHAB_KEY, ...args) =>
    JSON.parse((await runCommand(command, [...args, '--json'], { REHAB_URL: server.url, REHAB_KEY })).out);
  const { key } = await desk(OPERATOR_KEY, 'create', '--name', 'Reha', '--address', 'Weg 1');
  expect((await desk(key, 'import', ...FIXTURES)).created).toBe(6);
  const { code } = await desk(key, 'codes', 'issue', '00052');

  const credentials = { email: newEmail(), password: PASSWORD };
  await ok(caller(server.url).post('/auth/sign-up', { ...credentials, consent: true }));
  await expect.poll(() => mail.to(credentials.email)).toHaveLength(1);
  await ok(caller(server.url).post('/auth/verify', { token: mail.to(credentials.email)[0].token }));
  const participant = caller(server.url, (await ok(caller(server.url).post('/auth/sign-in', credentials))).token);
  await ok(participant.post('/links', { code }));
  const { appointments } = await ok(participant.get('/appointments'));
  await ok(participant.post(`/appointments/${appointments[0].id}/cancel`));
  expect((await desk(key, 'changes')).changes).toMatchObject([{ kind: 'cancelled', appointmentRef: 'E-1' }]);
}, 600_000);
