import { expect, test } from './support/app';
import {
  appointment,
  FRIDAY,
  fromNow,
  HOUR,
  inWeek,
  newAccount,
  newFacility,
  programme,
  slot,
  times,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

test('each reason has its own words', async ({ app }) => {
  const { facility } = await app.start({}, { appointments: [appointment('A', fromNow(5 * HOUR))] });
  await app.nextCard.click();
  await expect(app.text('Cancellation closes 24 h before start')).toBeVisible();
  await expect(app.text('Rescheduling closes 24 h before start')).toBeVisible();
  await expect(app.text('030 23125 417')).toBeVisible();
  await facility.call('PATCH', '/facility', { rescheduleDeadlineHours: 1, allowsCancel: false, phonePublic: null });
  await expect(app.text('No alternative slots available')).toBeVisible();
  await expect(app.text('This facility does not take cancellations in the app')).toBeVisible();
  await expect(app.button('Call the facility')).toBeHidden();
  await facility.write({ slots: [slot('S', TUESDAY)] });
  await expect(app.button('Reschedule')).toBeVisible();
  await facility.edit('appointments', 'A', { status: 'attended' });
  await expect(app.text('This appointment is over')).toBeVisible();
});

for (const days of [-3, 200]) {
  test(`an open sheet closes its action at the deadline, with a clock ${days} days off`, async ({ app, page }) => {
    await page.clock.install({ time: Date.now() + days * 24 * HOUR });
    await app.start({}, { appointments: [appointment('A', fromNow(24 * HOUR + 5 * 60_000))] });
    await app.openCancelSheet();
    await expect(app.button('Yes, cancel it')).toBeVisible();
    await page.route('**/api/**', () => undefined);
    await page.clock.fastForward(5 * 60_000);
    await expect(app.sheet).toContainText('Cancellation closes 24 h before start');
    await expect(app.button('Yes, cancel it')).toBeHidden();
  });
}

test('an open sheet follows new rules, offers moving instead, and closes on Escape', async ({ app, page }) => {
  const { facility } = await app.start();
  await app.openCancelSheet();
  await expect(app.sheet).toContainText('The facility will see your reason.');
  await page.keyboard.press('Escape');
  await expect(app.sheet).toBeHidden();
  await app.tap('Cancel appointment');
  await facility.call('PATCH', '/facility', { allowsCancel: false });
  await expect(app.sheet).toContainText('does not take cancellations');
  await app.tap('Move it instead');
  await expect(app.rows).toHaveText([/17:00.*Mara Beispiel · Hall 2.*15 places free/, /15:00/]);
});

test('hundreds of slots open near the original date', async ({ app }) => {
  const slots = Array.from({ length: 600 }, (_, n) =>
    slot(`S${n}`, inWeek(2 + Math.floor(n / 14), 1 + (n % 7), n % 14 < 7 ? 8 : 16)),
  );
  await app.start({}, { slots, appointments: [appointment('A', inWeek(20, 3))] });
  await app.nextCard.click();
  await app.tap('Reschedule');
  await expect(app.rows.first()).toHaveAccessibleName(new RegExp(`^${inWeek(20, 2).toFormat('cccc d MMMM')}`));
  expect(await app.rows.count()).toBeLessThan(100);
  await app.tap('Show earlier dates');
  await expect(app.rows.first()).toHaveAccessibleName(new RegExp(`^${inWeek(19, 4).toFormat('cccc d MMMM')}`));
});

test('the sheet shows the new cut-off, and warns without refusing', async ({ app }) => {
  const soon = fromNow(3 * HOUR);
  const facility = await newFacility();
  await facility.write({
    programmes: [programme('V', 'P', { perWeek: 1 })],
    slots: [slot('soon', soon)],
    appointments: [appointment('B', FRIDAY)],
  });
  const pool = await newFacility(
    { name: 'Bad am Park' },
    { appointments: [appointment('W', WEDNESDAY, { title: 'Water exercise' })] },
  );
  await app.signIn(await newAccount(facility, pool));
  await app.openMoveSheet(/^Wednesday .*17:00 to/);
  await expect(app.sheet).toContainText(
    /From.*Tuesday .*10:00.*To.*Wednesday .*17:00.*change it again until Tue .*17:00/,
  );
  await expect(app.sheet).toContainText('It overlaps Water exercise at 17:00 (Bad am Park).');
  await expect(app.sheet).toContainText('That makes 2 sessions in that week');
  await app.tap('Keep my time');
  await app.rows.first().click();
  await expect(app.sheet).toContainText('so soon that you cannot move or cancel it again');
  await app.tap('Move appointment');
  await expect(app.text(/^Appointment moved to/)).toBeVisible();
});

for (const heard of [true, false]) {
  test(`a change by the facility ${heard ? 'heard live' : 'that the app missed'} is shown, and it asks again`, async ({
    app,
    page,
  }) => {
    if (!heard)
      await page.routeWebSocket('**/api/events', (socket) => socket.onMessage(() => socket.send('{"type":"pong"}')));
    const { facility } = await app.start();
    await app.openCancelSheet();
    await expect(app.sheet).toBeVisible();
    await page.waitForLoadState('networkidle');
    await facility.edit('appointments', 'A', times(FRIDAY));
    if (!heard) await app.tap('Yes, cancel it');
    await expect(app.sheet).toContainText(/Friday .*15:00.*has just changed/);
    expect(await facility.changes()).toEqual([]);
    await app.tap('I have checked them');
    await app.tap('Yes, cancel it');
    await expect(app.text(/^Appointment cancelled: Friday/)).toBeVisible();
  });
}

test('a double tap acts once', async ({ app, page }) => {
  await app.start();
  await app.openMoveSheet(/^Friday/);
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/reschedule') && sent.push(request));
  await app.button('Move appointment').evaluate((button) => [button.click(), button.click()]);
  await expect(app.text(/^Appointment moved to Friday/)).toBeVisible();
  expect(sent).toHaveLength(1);
});

test.describe('when the reply is lost', () => {
  test('the app finds out that the move took effect', async ({ app, page }) => {
    const { facility } = await app.start();
    await app.openMoveSheet(/^Friday/);
    await page.route('**/reschedule', (route) => route.fetch().then(() => route.abort()));
    await app.tap('Move appointment');
    await expect(app.text(/^Appointment moved to Friday/)).toBeVisible();
    expect(await facility.changes()).toHaveLength(1);
  });

  for (const [arrived, outcome] of [
    [true, /^Appointment cancelled/],
    [false, /^Your change did not arrive/],
  ]) {
    test(`with the network, it tells later that the change ${arrived ? 'arrived' : 'did not arrive'}`, async ({
      app,
      page,
    }) => {
      await app.start();
      await app.openCancelSheet();
      await expect(app.sheet).toBeVisible();
      let cut = false;
      await page.route('**/api/**', async (route) => {
        if (route.request().method() === 'POST') cut = true;
        if (!cut) return route.fallback();
        if (arrived) await route.fetch();
        await route.abort();
      });
      await app.tap('Yes, cancel it');
      await expect(app.text(/we do not know yet/)).toBeVisible();
      await page.goto('about:blank');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await app.open();
      await expect(app.text(outcome)).toBeVisible();
    });
  }
});
