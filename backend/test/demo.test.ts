import { germanDate } from '@rehab-sport/contract';
import { expect, test } from 'vitest';
import { DEMO_SIGN_IN, loadDemo } from '../src/demo/load-demo';
import { writeState } from '../src/trial-folder';
import { caller, ok } from './support/client';
import { useServer } from './support/test-server';

// In this winter, Christmas Day and New Year's Day fall on the demo participant's Friday.
const server = useServer({ start: Date.parse('2026-12-21T09:00:00Z') });

test('the demo keeps the holidays, and shows a cancellation with its note and a way to a replacement', async () => {
  for (const { key } of await loadDemo(server)) {
    const { slots } = await ok(caller(server.url, key).get('/facility/slots'));
    const days = slots.map(({ startsAt }) => germanDate(Date.parse(startsAt)));
    expect(days).toContain('2026-12-28');
    expect(days.filter((day) => /12-2[456]$|01-01$/.test(day))).toEqual([]);
  }

  const { token } = await ok(caller(server.url).post('/auth/sign-in', DEMO_SIGN_IN));
  const { appointments } = await ok(caller(server.url, token).get('/appointments'));
  expect(appointments.find(({ status }) => status === 'cancelled')).toMatchObject({
    history: [{ changedBy: 'facility', note: expect.any(String) }],
    seenVersions: [],
    actions: { rebook: { allowed: true } },
  });
});

test("an older trial's demo gains rebooking and excuses, once", async () => {
  const facilities = await loadDemo(server);
  const desk = caller(server.url, facilities[0].key);
  const OFF = { allowsRebooking: false, acceptsLateNotice: false };
  await ok(desk.patch('/facility', OFF));
  await writeState(server.dataDir, 'demo.json', Object.fromEntries(facilities.map(({ name, key }) => [name, { key }])));
  await loadDemo(server);
  expect(await ok(desk.get('/facility'))).toMatchObject({ allowsRebooking: true, acceptsLateNotice: true });

  await ok(desk.patch('/facility', OFF));
  await loadDemo(server);
  expect(await ok(desk.get('/facility'))).toMatchObject(OFF);
});
