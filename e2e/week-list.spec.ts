import { expect, test } from './support/app';
import {
  appointment,
  FRIDAY,
  fromNow,
  HOUR,
  inWeek,
  newAccount,
  newFacility,
  times,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

const weekLabel = (start) => new RegExp(`Week ${start.weekNumber}$`);

test('the next appointment is drawn from the cache before any request returns', async ({ app, page }) => {
  await app.start();
  await page.route('**/api/**', () => undefined);
  await app.open();
  await expect(app.nextCard).toContainText(
    /Tuesday .*10:00.*Back training · Hall 2\sReha Lindenau, Musterweg 4.* until Mon .*10:00/s,
  );
  await app.nextCard.click();
  for (const fact of [
    '10:00 – 10:45',
    'Mara Beispiel',
    'Hall 2 · Reha Lindenau',
    'Musterweg 4, Leipzig',
    'Rehab sport · 12 of 50 done',
  ]) {
    await expect(app.text(fact)).toBeVisible();
  }
});

test('the card moves on by itself, marks a running session, and says when nothing is ahead', async ({ app, page }) => {
  await page.clock.install();
  await app.start({}, { appointments: [appointment('A', fromNow(2.5 * HOUR))] });
  await expect(app.nextCard).toContainText(/(Today|Tomorrow), \d\d:\d\d · in 2 h/);
  // The server's time would set the clock right again.
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.fastForward(2.6 * HOUR);
  await expect(app.button(/^Now, until/)).toBeVisible();
  await expect(app.text('No upcoming appointments')).toBeVisible();
  await page.clock.fastForward(48 * HOUR);
  await app.tap('Refresh');
  await expect(app.button(/^Now, until/)).toBeHidden();
  await expect(app.text(/^Offline · updated \w{3} \d+ \w+.*, \d\d:\d\d$/)).toBeVisible();
});

test('the card warns of a session that the facility moved or cancelled before the next one', async ({ app }) => {
  const { facility } = await app.start({}, { appointments: [appointment('A', TUESDAY), appointment('B', FRIDAY)] });
  await facility.edit('appointments', 'A', times(inWeek(3, 4)));
  await expect(app.button(/^Moved by the facility: not Tue .*10:00, Back training · now Thu /)).toBeVisible();
  await facility.edit('appointments', 'A', { status: 'cancelled' });
  await expect(app.nextCard).toContainText('Friday');
  await app.tap(/^Cancelled by the facility: Tue/);
  await expect(app.text('Cancelled by the facility')).toBeVisible();
});

test('a tap on a day goes to it, and the place survives the detail and a refresh', async ({ app }) => {
  const busyWeek = [1, 2, 3, 4, 5, 6, 7].flatMap((day) =>
    [9, 12].map((hour) => appointment(`A${day}${hour}`, inWeek(2, day, hour))),
  );
  const { facility } = await app.start({}, { appointments: busyWeek });
  await app.tap(/^Go to /);
  await app.tap(/^Thursday .*with appointment$/);
  const row = app.button(/^Thursday .*09:00 to/);
  await expect(row).toBeInViewport();
  const place = await row.boundingBox();

  await row.click();
  await app.tap('Back');
  await facility.edit('appointments', 'A412', { status: 'attended' });
  await expect(app.button(/^Thursday .*Attended$/)).toBeVisible();
  expect(await row.boundingBox()).toEqual(place);
  await app.tab('Appointments').click();
  await expect(app.heading('Appointments')).toBeInViewport();
});

test('loading, failed and empty look different, and it recovers by itself', async ({ app, page }) => {
  const account = await newAccount(await newFacility({}, {}));
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route('**/api/appointments*', (route) => failing.then(() => route.abort()));
  await app.open('/auth/sign-in');
  await app.fillSignIn(account);
  await expect(app.text('Loading …')).toBeVisible();
  fail();
  await expect(app.text('That could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await expect(app.text('No appointments this week')).toBeVisible();
});

test('a change made while the socket was down arrives on reconnecting', async ({ app, page }) => {
  const sockets = [];
  let blocked = false;
  await page.routeWebSocket('**/api/events', (socket) =>
    blocked ? socket.close() : sockets.push([socket, socket.connectToServer()]),
  );
  const { facility } = await app.start();
  blocked = true;
  await page.route('**/api/**', (route) => route.abort());
  await Promise.all(sockets.flat().map((socket) => socket.close()));
  await expect(app.text(/^Offline · updated/)).toBeVisible();
  await expect(app.text('The server cannot be reached.')).toBeVisible();
  await facility.edit('appointments', 'A', times(FRIDAY));

  blocked = false;
  await page.unrouteAll();
  await expect(app.nextCard).toContainText('Friday');
  await expect(app.text(/^Offline/)).toBeHidden();
});

test('a slow old reply does not overwrite a newer one', async ({ app, page }) => {
  const { facility } = await app.start();
  let release, answered;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    '**/api/appointments*',
    async (route) => {
      const response = await route.fetch();
      answered = released.then(() => route.fulfill({ response }));
    },
    { times: 1 },
  );
  await app.tap('Refresh');
  await expect.poll(() => Boolean(answered)).toBe(true);
  await facility.edit('appointments', 'A', times(WEDNESDAY));
  await expect(app.nextCard).toContainText('Wednesday');

  const arrived = page.waitForEvent('requestfinished', (request) => request.url().includes('/appointments'));
  release();
  await arrived;
  await app.tap(/^Go to /);
  await expect(app.nextCard).toContainText('Wednesday');
});

test('a damaged cache is fetched anew', async ({ app, page }) => {
  await app.start();
  await page.addInitScript(() => localStorage.setItem('synced', localStorage.getItem('synced').slice(0, 200)));
  await app.open();
  await expect(app.nextCard).toContainText('Tuesday');
});

test('2,000 appointments switch weeks with no request', async ({ app, page, context }) => {
  const appointments = Array.from({ length: 2000 }, (_, n) =>
    appointment(`A${n}`, inWeek(Math.floor(n / 5) - 200, 1 + (n % 5))),
  );
  await app.start({}, { appointments });
  await page.getByTestId('week-strip').waitFor();
  await context.setOffline(true);
  await expect(app.text(/^Offline/)).toBeVisible();
  await expect(app.text('The server cannot be reached.')).toBeHidden();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  for (let week = 1; week <= 5; week++) {
    await app.tap('Next week');
    await expect(app.rows.first()).toHaveAccessibleName(new RegExp(`^${inWeek(week, 1).toFormat('cccc d MMMM')}`));
    await expect(app.rows).toHaveCount(5);
  }
  expect(requests).toEqual([]);
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("an appointment shows its German time, in the device's week", async ({ app }) => {
    await app.start({}, { appointments: [appointment('A', inWeek(3, 1, 7))] });
    await expect(app.nextCard).toContainText(/Monday .*07:00.*German time/);
    await app.tap(/^Go to /);
    await expect(app.text(weekLabel(TUESDAY))).toBeVisible();
    await expect(app.rows).toHaveAccessibleName(/^Monday .*07:00 to 07:45/);
    await expect(app.text('All times are German time.')).toBeVisible();
  });
});
