import { parse } from 'csv-parse/sync';
import { spawn } from 'node:child_process';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  HOUR,
  newBooking,
  newFacility,
  newParticipant,
  ok,
  openSocket,
  programme,
} from '../../backend/test/support/client';
import { START, useServer } from '../../backend/test/support/test-server';
import { COMMAND, OPERATOR_KEY } from '../../testing/server-process';
import { FIXTURES, runCommand } from './run-command';

const server = useServer();
let facility;
beforeEach(async () => void (facility = await newFacility(server.url)));

const env = () => ({ REHAB_URL: server.url, REHAB_KEY: facility.token });
const run = (...args) => runCommand(COMMAND, args, env());
const json = async (...args) => JSON.parse((await run(...args, '--json')).out);

test('a facility is created, is pointed to the settings that are off, and sets its rules', async () => {
  const { out } = await runCommand(COMMAND, ['create', '--name', 'Bad', '--address', 'Park 1'], {
    ...env(),
    REHAB_KEY: OPERATOR_KEY,
  });
  facility = { token: /^REHAB_KEY=(.+)$/m.exec(out)[1] };
  const pointers = /set --allows-rebooking yes[^]*set --accepts-late-notice yes/;
  expect(out).toMatch(pointers);
  expect((await run('show')).out).toMatch(pointers);

  const rules = '--allows-cancel nein --allows-reschedule no --allows-rebooking ja --accepts-late-notice yes';
  expect(await json('set', ...rules.split(' '), '--reschedule-deadline-hours', '48')).toMatchObject({
    allowsCancel: false,
    allowsReschedule: false,
    allowsRebooking: true,
    acceptsLateNotice: true,
    rescheduleDeadlineHours: 48,
    cancelDeadlineHours: 24,
  });
  expect((await run('show')).out).toMatch(/Moving: +not in the app\nRebooking: +yes.*\nLate notice: yes/);
});

const addMembers = (...refs) => facility.write({ programmes: refs.map((ref) => programme(`V-${ref}`, ref)) });

describe('codes', () => {
  test('a mistyped number is refused or pointed out, and a code is revoked by its id', async () => {
    await addMembers('00001');
    expect(await run('codes', 'issue', '1')).toMatchObject({ exit: 1, err: expect.stringContaining('00001') });
    expect((await run('codes', 'issue', '007')).out).toContain('007 has no programme yet');
    const { id, hasProgramme } = await json('codes', 'issue', '00001');
    expect(hasProgramme).toBe(true);
    await run('codes', 'revoke', id);
    expect((await run('codes', 'list')).out).toMatch(/^.* revoked +00001\n.* issued +007\n$/);
  });

  test('all who have no link and no unused code get one, in a file for a mail merge', async () => {
    await addMembers('001', '002', '003', '004');
    await newParticipant(server, [facility, '001']);
    await facility.issueCode('002');
    const gone = await newParticipant(server, [facility, '003']);
    await ok(gone.delete(`/links/${(await ok(gone.get('/links'))).links[0].id}`));

    const [file, second] = ['codes.csv', 'more.csv'].map((name) => join(server.dataDir, name));
    expect((await run('codes', 'issue', '--all-unlinked', '--out', file)).out).toContain('2 codes');
    const rows = parse(readFileSync(file), { bom: true, delimiter: ';', columns: true });
    expect(rows).toEqual(
      ['003', '004'].map((Teilnehmer) => ({
        Teilnehmer,
        Code: expect.any(String),
        App: server.services.settings.publicUrl,
      })),
    );
    expect(statSync(file).mode & 0o077).toBe(0);
    expect((await ok(gone.post('/links', { code: rows[1].Code }))).link.participantRef).toBe('004');

    expect((await run('codes', 'issue', '--all-unlinked', '--out', second)).out).toContain('Nobody needs a code');
    expect(existsSync(second)).toBe(false);
  });

  test('none is made unless its file can be written, and a lost file can be replaced', async () => {
    await addMembers('001', '002', '003');
    await facility.issueCode('001');
    server.now += HOUR;
    const issueAll = (name) => json('codes', 'issue', '--all-unlinked', '--out', join(server.dataDir, name));
    writeFileSync(join(server.dataDir, 'taken.csv'), 'earlier codes');
    expect((await issueAll('taken.csv')).code).toBe('file_exists');
    expect((await issueAll('nowhere/codes.csv')).code).toBe('cannot_write');
    expect(await facility.all('codes')).toHaveLength(1);

    const { codes } = await issueAll('lost.xlsx');
    await ok((await newParticipant(server)).post('/links', { code: codes[1].code }));
    expect((await run('codes', 'revoke', '--unused-since', '01.06.2027 11:00')).out).toBe('Revoked 1 unused code.\n');
    expect((await issueAll('again.csv')).codes).toMatchObject([{ participantRef: '002' }]);
  });
});

describe('a message', () => {
  const send = (...args) => run('message', '--title', 'Hallo', '--body', 'Zeile 1\nZeile 2', ...args);
  let people;
  const inboxes = () => Promise.all(people.map(async (one) => (await ok(one.get('/messages'))).messages.length));
  beforeEach(async () => {
    await addMembers('01', '02', '03', '04');
    people = [];
    for (const ref of ['01', '02', '03']) people.push(await newParticipant(server, [facility, ref]));
  });

  test('goes to several or to everyone, says whom it reached, and is withdrawn by one id', async () => {
    const { out } = await send('--participant', '01', '--participant', '02', '04', '01');
    expect(out).toMatch(/reached 01, 02\.\nNot reached.*: 04\./);
    server.now += HOUR;
    expect((await send()).out).toMatch(/to everyone. It reached 3 people\.\nNot reached.*: 1 person\./);
    expect(await inboxes()).toEqual([2, 2, 1]);

    const [, id] = /remove message (.+)/.exec(out);
    expect((await run('messages')).out).toMatch(new RegExp(`to everyone\\)\n${id} .* Hallo \\(to 01, 02, 04\\)\n$`));
    expect((await (await newFacility(server.url)).delete(`/facility/messages/${id}`)).status).toBe(404);
    const live = await openSocket(server.url, people[1].token);
    await run('remove', 'message', id);
    expect(await inboxes()).toEqual([1, 1, 1]);
    await expect.poll(live.types).toContain('message.new');
  });

  test('goes to nobody if one recipient is wrong', async () => {
    expect(await send('--participant', '01', '09')).toMatchObject({ exit: 1, err: expect.stringContaining('"09"') });
    expect(await send('--participant', '01', '2')).toMatchObject({ exit: 1, err: expect.stringContaining('02') });
    expect((await send('--participant', '')).exit).toBe(1);
    expect((await facility.post('/facility/messages', { title: 'x', body: 'x', participantRef: [] })).status).toBe(400);
    expect(await inboxes()).toEqual([0, 0, 0]);
  });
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

test('changes tells excuses and rebookings apart', async () => {
  const rules = { allowsRebooking: true, acceptsLateNotice: true };
  const { participant, id, cancel, ...booking } = await newBooking(server, START + 48 * HOUR, rules);
  facility = booking.facility;
  for (const ref of ['S1', 'S2']) {
    await ok(cancel());
    await ok(participant.post(`/appointments/${id}/rebook`, { slotId: (await facility.slot(ref)).id }));
  }
  server.now += 70 * HOUR;
  await ok(participant.post(`/appointments/${id}/excuse`, { reason: 'illness' }));
  await ok(participant.delete(`/appointments/${id}/excuse`));

  expect((await run('changes', '--after', '1')).out.trim().split('\n')).toEqual([
    '#2  01.06.2027 10:00  P rebooked A on 03.06.2027 10:00 (S1)',
    '#3  01.06.2027 10:00  P cancelled A on 03.06.2027 10:00',
    '#4  01.06.2027 10:00  P rebooked A from 03.06.2027 10:00 to 04.06.2027 10:00 (S2)',
    '#5  04.06.2027 08:00  P is excused from A on 04.06.2027 10:00 (illness)',
    '#6  04.06.2027 08:00  P withdrew the excuse, and comes to A on 04.06.2027 10:00',
  ]);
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
