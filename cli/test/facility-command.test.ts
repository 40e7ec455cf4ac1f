import { spawn } from 'node:child_process';
import { beforeEach, expect, test } from 'vitest';
import { newFacility, newParticipant, ok } from '../../backend/test/support/client';
import { useServer } from '../../backend/test/support/test-server';
import { COMMAND, OPERATOR_KEY } from '../../testing/server-process';
import { FIXTURES, runCommand } from './run-command';

const server = useServer();
let facility;
beforeEach(async () => void (facility = await newFacility(server.url)));

const env = () => ({ REHAB_URL: server.url, REHAB_KEY: facility.token });
const run = (...args) => runCommand(COMMAND, args, env());
const json = async (...args) => JSON.parse((await run(...args, '--json')).out);

test('the desk moves and cancels, and its old list undoes neither', async () => {
  await run('import', ...FIXTURES);
  expect((await run('move', 'E-1', '--start', '08.09.2088 14:00')).out).toBe('E-1 is now on 08.09.2088 14:00.\n');
  await run('cancel-slot', 'K-02');
  await run('import', ...FIXTURES);
  expect(await facility.all('appointments')).toMatchObject([
    { status: 'rescheduled', endsAt: '2088-09-08T12:45:00.000Z' },
    { status: 'cancelled' },
  ]);
  expect(await json('move', 'E-2', '--slot', 'K-01')).toMatchObject({ status: 'rescheduled', slotRef: 'K-01' });
  expect(await json('cancel', 'E-1')).toMatchObject({ status: 'cancelled' });
  await run('remove', 'participant', '00052');
  expect(await facility.all('programmes')).toHaveLength(1);
});

test('a facility is created, sets its rules, and handles codes and messages', async () => {
  const created = await runCommand(COMMAND, ['create', '--name', 'Bad', '--address', 'Park 1', '--json'], {
    ...env(),
    REHAB_KEY: OPERATOR_KEY,
  });
  facility = { token: JSON.parse(created.out).key };
  expect(await json('set', '--allows-cancel', 'nein', '--reschedule-deadline-hours', '48')).toMatchObject({
    allowsCancel: false,
    rescheduleDeadlineHours: 48,
    cancelDeadlineHours: 24,
  });

  const { id, code } = await json('codes', 'issue', '007');
  const participant = await newParticipant(server);
  await ok(participant.post('/links', { code }));
  await run('message', '--title', 'Hallo', '--body', 'Zeile 1\nZeile 2', '--participant', '007');
  expect((await ok(participant.get('/messages'))).messages).toMatchObject([{ body: 'Zeile 1\nZeile 2' }]);
  await run('codes', 'revoke', id);
  expect((await run('codes', 'list')).out).toMatch(/revoked +007/);
});

test('changes --follow prints each change as it comes', async () => {
  await run('import', ...FIXTURES);
  const participant = await newParticipant(server, [facility, '00052']);
  const follower = spawn(process.execPath, [COMMAND, 'facility', 'changes', '--follow'], { env: env() });
  let printed = '';
  follower.stdout.on('data', (chunk) => (printed += chunk));
  try {
    const path = `/appointments/${(await facility.appointment('E-1')).id}`;
    await ok(participant.post(`${path}/reschedule`, { slotId: (await facility.slot('K-02')).id }));
    await expect.poll(() => printed).toContain('00052 moved E-1 from 07.09.2088 09:15 to 14.12.2088 18:00 (K-02)');
    await ok(participant.post(`${path}/cancel`, { reason: 'time_clash' }));
    await expect.poll(() => printed).toMatch(/^#1 .*\n#2 .*cancelled E-1 on 14.12.2088 18:00 \(time clash\)\n$/);
  } finally {
    follower.kill();
  }
});

test('exit codes tell refusal, wrong usage and no answer apart', async () => {
  const exits = await Promise.all([
    run('--help'),
    run('cancel', 'nothing'),
    runCommand(COMMAND, ['show'], { ...env(), REHAB_KEY: 'wrong' }),
    run('nonsense'),
    runCommand(COMMAND, ['show'], {}),
    runCommand(COMMAND, ['show'], { ...env(), REHAB_URL: server.relay.url }),
  ]);
  expect(exits.map(({ exit }) => exit)).toEqual([0, 1, 1, 2, 2, 3]);
});
