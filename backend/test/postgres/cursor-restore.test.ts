import { expect, inject, onTestFinished, test } from 'vitest';
import { caller, ok, slot } from '../support/client';
import { deploy, NEXT_WEEK } from '../support/deployment';

test('after a restore, a cursor from before it gives the whole list, and the next one only news', async () => {
  const site = await deploy(inject('postgres'), 1);
  onTestFinished(site.stop);
  const { people } = await site.populate(1, [slot('S', NEXT_WEEK)], () => 'S');
  const restore = site.backUp();
  await ok(people[0].cancel());
  const lost = await ok(people[0].get('/appointments'));

  const app = caller(await restore(), people[0].token);
  const since = ({ cursor }) => ok(app.get(`/appointments?${new URLSearchParams({ cursor })}`));
  const restored = await since(lost);
  expect(restored).toMatchObject({ complete: true, appointments: [{ status: 'confirmed', version: 1 }] });
  expect(await since(restored)).toMatchObject({ complete: false, appointments: [] });
});
