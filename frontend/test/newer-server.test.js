import { happen, launch, press, screen, signedInBefore, type } from './support/app';
import { refuse } from './support/refusal';
import { server } from './support/server';

test("a refusal that the app does not know is given in the server's words, and a known one in the app's", async () => {
  signedInBefore();
  await launch('/add-code');
  await type('App code', 'ABCD2345');

  for (const [code, text] of [
    ['code_paused', 'Your facility takes no new codes until July.'],
    ['code_used', 'Code already used'],
    ['server_error', 'That did not work. Please try again.'],
  ]) {
    server.routes['POST /links'] = () => refuse(code, 'Your facility takes no new codes until July.');
    await press('Add code');
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('unknown statuses, kinds, fields and events break no screen, now or at the next launch', async () => {
  signedInBefore();
  await launch();
  const waiting = server.edit('water', 'facility', { status: 'waitlisted', cancelReason: 'weather' });
  waiting.history.push({
    ...waiting.history[0],
    version: ++waiting.version,
    kind: 'merged',
    changedBy: 'insurer',
    before: { lane: 1 },
    after: { lane: 2 },
  });
  waiting.actions.swap = { allowed: true, closesAt: waiting.startsAt };
  Object.assign(server.data.programmes[0], { type: 'prevention', state: 'paused' });
  server.data.config.push = 'pigeon';
  await happen(() => ['invoice.new', 'link.changed'].forEach((type) => server.fire({ type, id: 'water' })));
  expect(screen.getByRole('button', { name: /^Wednesday 9 June, 10:00 to .*waitlisted/i })).toBeOnTheScreen();

  server.reachable = false;
  for (const [address, text] of [
    ['/appointment/water', /waitlisted/i],
    ['/programmes', /prevention/],
    ['/account/notifications', /This server sends no notifications/],
  ]) {
    await launch(address);
    expect(screen.root).toHaveTextContent(text);
    // The key of a missing translation.
    expect(screen.queryAllByText(/\b[a-z]+\.[a-z_]+\b|undefined/)).toEqual([]);
    expect(screen.queryByRole('button', { name: /Reschedule|Cancel appointment/ })).toBeNull();
  }
});
