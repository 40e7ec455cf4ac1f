import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { useServer } from '../../backend/test/support/test-server';
import { COMMAND } from '../../testing/server-process';
import { useDesk } from './desk-files';
import { startProxy } from './proxy';
import { runCommand } from './run-command';

const server = useServer();
const { facility, run, file } = useDesk(server);

const fixture = (name) => readFileSync(new URL(`fixtures/club/${name}.csv`, import.meta.url), 'latin1');
const PERIOD = ['--from', '18.10.2027', '--to', '31.10.2027'];
const planning = (courses) => ['plan', file(courses), file(fixture('mitglieder')), ...PERIOD];
const stored = () => Promise.all(['slots', 'appointments'].map(facility.all));

test.each([
  ['attend', () => ['attend', 'Hüfte 1_2027-W42'], 'appointments', '001_2027-W42_1'],
  ['cancel-slot', () => ['cancel-slot', ...PERIOD], 'slots', 'Hüfte 1_2027-W43'],
  ['plan', () => planning(fixture('kurse').replace(/Aqua;.*/, '')), 'slots', 'Aqua_2027-W43'],
])(
  '%s stores nothing if one of its records changes meanwhile, and can be run again',
  async (_name, args, kind, ref) => {
    await run(...planning(fixture('kurse')));
    server.now = Date.parse('2027-10-19T12:00:00Z');
    let before;
    async function meanwhile() {
      await facility.edit(kind, ref, { trainerName: 'Vertretung' });
      before = await stored();
    }

    const env = { REHAB_URL: await startProxy(server, { meanwhile }), REHAB_KEY: facility.token };
    const { exit, err } = await runCommand(COMMAND, args(), env);
    expect(await stored()).toEqual(before);
    expect(err).toMatch(new RegExp(`${ref}.* changed just now. Nothing was stored`));
    expect(exit).toBe(1);

    expect((await run(...args())).exit).toBe(0);
    expect(await stored()).not.toEqual(before);
  },
);
