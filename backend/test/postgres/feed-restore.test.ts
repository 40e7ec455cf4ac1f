import { expect, inject, onTestFinished, test } from 'vitest';
import { caller, ok, slot } from '../support/client';
import { deploy, NEXT_WEEK } from '../support/deployment';

test('a reader of the change feed misses nothing after a restore, however often the dump is restored', async () => {
  const site = await deploy(inject('postgres'), 1);
  onTestFinished(site.stop);
  const { facility, people } = await site.populate(8, [slot('S', NEXT_WEEK)], () => 'S');

  let next = '0';
  async function cancelAndRead(url, ...numbers) {
    for (const { token, id } of numbers.map((n) => people[n]))
      await ok(caller(url, token).post(`/appointments/${id}/cancel`));
    const page = await ok(caller(url, facility.token).get(`/facility/changes?after=${next}`));
    next = page.next;
    expect(page.changes.map(({ participantRef }) => participantRef)).toEqual(numbers.map((n) => `P${n}`));
  }

  await cancelAndRead(site.processes[0].url, 0);
  const restore = site.backUp();
  await cancelAndRead(site.processes[0].url, 1, 2, 3);
  expect(next).toBe('4');

  await cancelAndRead(await restore(), 4, 5, 6, 7);
  await cancelAndRead(await restore(), 7, 1);
});
