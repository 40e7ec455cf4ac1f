// The app makes only the change that she confirmed, and tells her truly what became of it.
import { expect, test } from './support/app';
import { appointment, FRIDAY, fromNow, HOUR, slot, times, TUESDAY, WEDNESDAY } from './support/world';

test('each reason has its own words, and says what to do instead', async ({ app }) => {
  const { facility } = await app.start({}, { appointments: [appointment('A', fromNow(5 * HOUR))] });
  await app.nextCard.click();
  await expect(app.text('Cancellation closes 24 h before start')).toBeVisible();
  await expect(app.text(/^So does rescheduling. Both closed/)).toBeVisible();
  await expect(app.text('030 23125 417')).toBeVisible();
  await expect(app.button("Tell them I can't come")).toBeHidden();

  await facility.call('PATCH', '/facility', { rescheduleDeadlineHours: 1, allowsCancel: false, phonePublic: null });
  await expect(app.text('No alternative slots available')).toBeVisible();
  await expect(app.text('This facility does not take cancellations in the app')).toBeVisible();
  await expect(app.text('Please ask at Reha Lindenau, Musterweg 4, Leipzig.')).toBeVisible();
  await facility.write({ slots: [slot('S', TUESDAY)] });
  await expect(app.button('Reschedule')).toBeVisible();
  await facility.call('PATCH', '/facility', { allowsReschedule: false });
  await expect(app.text('This facility does not move appointments in the app')).toBeVisible();

  await facility.edit('appointments', 'A', { status: 'missed' });
  await expect(app.text('The facility has already closed this appointment')).toBeVisible();
  await facility.edit('appointments', 'A', { status: 'cancelled' });
  await expect(app.text('This facility does not book replacements in the app')).toBeVisible();
  await facility.edit('appointments', 'A', { status: 'attended', ...times(fromNow(-2 * HOUR)) });
  await expect(app.text('This appointment is over')).toBeVisible();
});

for (const days of [-3, 200]) {
  test(`an open sheet closes its action at the deadline, with a clock ${days} days off`, async ({ app, page }) => {
    await page.clock.install({ time: Date.now() + days * 24 * HOUR });
    await app.start({ acceptsLateNotice: true }, { appointments: [appointment('A', fromNow(24 * HOUR + 5 * 60_000))] });
    await app.openCancelSheet();
    await expect(app.button('Yes, cancel it')).toBeVisible();
    await page.route('**/api/**', () => undefined);
    await page.clock.fastForward(5 * 60_000);
    await expect(app.sheet).toContainText(/Cancellation closes 24 h before start.*Tell them I can't come/);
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
  await expect(app.rows).toHaveText([/17:00.*Mara Beispiel.*15 places free/, /15:00/]);
});

test('the second half of a double tap reaches neither a sheet nor the screen under it', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  const { facility } = await app.start();
  const sent = [];
  page.on('request', (request) => /cancel$|reschedule$|sign-out$/.test(request.url()) && sent.push(request.url()));

  /** The page's clock stands still but for the 250 ms, however slow this machine is. */
  async function tapThenSoon(first, second) {
    await first.click({ trial: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await first.dispatchEvent('click');
    for (let step = 0; step < 5; step++) await page.clock.runFor(50);
    const { x, y, width, height } = await second.boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.resume();
    await second.click({ trial: true });
  }

  await app.tab('Settings').click();
  await tapThenSoon(app.button('Sign out'), app.sheet.getByRole('button', { name: 'Sign out' }));
  await tapThenSoon(app.button('Stay signed in'), app.tab('Messages'));
  await expect(app.heading('Settings')).toBeVisible();

  await app.tab('Appointments').click();
  await app.nextCard.click();
  await tapThenSoon(app.button('Cancel appointment'), app.button('Yes, cancel it'));
  await tapThenSoon(app.button('Keep appointment'), app.button('Cancel appointment'));
  await expect(app.sheet).toBeHidden();
  await app.tap('Reschedule');
  await tapThenSoon(app.rows.last(), app.button('Move appointment'));
  await page.keyboard.press('Enter');
  await facility.edit('slots', 'S3', { trainerName: 'Timo Probst' });
  await tapThenSoon(app.button('I have checked them'), app.button('Move appointment'));
  expect(sent).toEqual([]);

  await app.button('Move appointment').evaluate((button) => [button.click(), button.click()]);
  await expect(app.note(/^Appointment moved to Friday/)).toBeVisible();
  expect(sent).toHaveLength(1);
});

test('a tap meant for a button that has just gone does not reach the one that slid into its place', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const { facility } = await app.start();
  await app.openCancelSheet();
  await app.button('Move it instead').hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await facility.call('PATCH', '/facility', { allowsReschedule: false });
  await expect(app.button('Move it instead')).toBeHidden();
  // The sheet learns of its new size only once the browser has drawn it.
  await page.screenshot();
  await page.clock.runFor(250);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await app.tap('Keep appointment');
  expect(await facility.changes()).toEqual([]);
});

test('"Not moved" goes once she has moved it on another device', async ({ app }) => {
  const { facility, account } = await app.start();
  await app.openMoveSheet(/^Wednesday .*17:00 to/);
  await facility.edit('slots', 'S2', { bookedElsewhere: 15 });
  await app.tap('Move appointment');
  await expect(app.sheet).toBeHidden();
  await app.open();
  await expect(app.nextCard).toContainText('Not moved');

  const [{ id }, friday] = [await facility.read('appointments', 'A'), await facility.read('slots', 'S3')];
  await account.call('POST', `/appointments/${id}/reschedule`, { slotId: friday.id });
  await expect(app.nextCard).toContainText('Friday');
  await expect(app.nextCard).not.toContainText('Not moved');
});

for (const heard of [true, false]) {
  const how = heard ? 'heard live' : 'that the app missed';

  test(`a change to her appointment ${how} is shown, and it asks again`, async ({ app }) => {
    if (!heard) await app.muteEvents();
    const { facility } = await app.start();
    await app.openCancelSheet();
    await app.button('Yes, cancel it').click({ trial: true });
    await facility.edit('appointments', 'A', times(FRIDAY));
    if (!heard) await app.tap('Yes, cancel it');
    await expect(app.sheet).toContainText(/Friday .*15:00.*has just changed/);
    expect(await facility.changes()).toEqual([]);
    await app.tap('I have checked them');
    await app.tap('Yes, cancel it');
    await expect(app.text(/^Appointment cancelled: Friday/)).toBeVisible();
  });

  test(`a change to the chosen session ${how} is shown, and she keeps her appointment`, async ({ app }) => {
    if (!heard) await app.muteEvents();
    const { facility } = await app.start();
    await app.openMoveSheet(/^Wednesday .*17:00 to/);
    const changes = [
      [{ title: 'Heart group' }, /Heart group/],
      [{ trainerName: 'Timo Probst' }, /Timo Probst/],
      [{ locationName: 'Gym', locationAddress: 'Schulweg 9' }, /Gym.*Elsewhere: Schulweg 9/],
      [{ endsAt: WEDNESDAY.plus({ minutes: 90 }).toISO() }, /Until 18:30/],
    ];
    for (const [fields, shown] of changes) {
      await app.button('Move appointment').click({ trial: true });
      await facility.edit('slots', 'S2', fields);
      if (!heard) await app.tap('Move appointment');
      await expect(app.sheet).toContainText('The session you chose has just changed');
      await expect(app.sheet).toContainText(shown);
      await app.tap('I have checked them');
    }
    expect(await facility.changes()).toEqual([]);
    await app.tap('Move appointment');
    await expect(app.text(/^Appointment moved to Wednesday/)).toBeVisible();
  });
}

test('once a change is sent nothing promises to keep it, and two at once are both told', async ({ app }) => {
  const { facility } = await app.start();
  await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', slotRef: 'S3' }] });
  const release = await app.stall(/\/api\/.*\/(cancel|reschedule)$/);

  await app.openCancelSheet();
  await app.tap('Yes, cancel it');
  await expect(app.sheet.getByRole('button')).toHaveText(['Close']);
  await app.tap('Close');
  await expect(app.note(/^Cancellation under way: Tuesday/)).toBeVisible();
  await expect(app.button('Reschedule')).toBeDisabled();
  await app.tap('Back');
  await expect(app.nextCard).toContainText('Cancellation under way');

  await app.tap(/^Go to /);
  await app.rows.last().click();
  await app.tap('Reschedule');
  await app.tap(/^Wednesday .*17:00 to/);
  await app.tap('Move appointment');
  await expect(app.sheet.getByRole('button')).toHaveText(['Close']);
  await app.tap('Close');
  await expect(app.text('Your last change is still under way.')).toBeVisible();
  await expect(app.rows).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.rows).toHaveText([/Cancellation under way/, /Move under way/]);

  await app.tab('Programmes').click();
  await facility.call('PATCH', '/facility', { allowsCancel: false });
  await facility.edit('slots', 'S2', { cancelled: true });
  release();
  const notCancelled = app.note(/^Not cancelled.*does not take cancellations.*stands: Tuesday.*Please call Reha/);
  const notMoved = app.note(/^Slot no longer available.*stands: Friday/);
  await expect(notCancelled).toBeVisible();
  await expect(notMoved).toBeVisible();

  await app.open();
  await app.tap(/^Go to /);
  await expect(app.rows).toHaveText([/Not cancelled/, /Not moved/]);
  await facility.edit('appointments', 'B', { status: 'cancelled' });
  await expect(notMoved).toBeHidden();
  await app.rows.first().click();
  await expect(notCancelled).toBeVisible();
  await app.tap('Close');
  await app.open();
  await expect(app.nextCard).not.toContainText('Not cancelled');
  await expect(notCancelled).toBeHidden();
});

test.describe('when the reply is lost', () => {
  test('the app finds out that the move took effect', async ({ app, page }) => {
    const { facility } = await app.start();
    await app.openMoveSheet(/^Friday .*15:00 to/);
    await page.route('**/api/**/reschedule', (route) => route.fetch().then(() => route.abort()));
    await app.tap('Move appointment');
    await expect(app.text(/^Appointment moved to Friday/)).toBeVisible();
    expect(await facility.changes()).toHaveLength(1);
  });

  for (const arrives of [true, false]) {
    test(`a restart offline keeps the question, and later tells that it ${arrives ? 'arrived' : 'did not arrive'}`, async ({
      app,
    }) => {
      const { facility } = await app.start();
      await app.openCancelSheet();
      const repair = await app.breakNetworkAt('/cancel', { arrives });
      await app.radio('Illness').click();
      await app.tap('Yes, cancel it');
      await expect(app.note(/we do not know yet/)).toBeVisible();
      await app.open();
      await expect(app.note(/^Cancellation under way: Tuesday.*we do not know yet/)).toBeVisible();
      await expect(app.nextCard).toContainText('Cancellation under way');

      repair();
      await app.open();
      if (!arrives) {
        await expect(app.note(/^Not cancelled.*did not arrive. Your appointment stands/)).toBeVisible();
        expect(await facility.changes()).toEqual([]);
        await app.tap('Send again');
      }
      await expect(app.note(/^Appointment cancelled: Tuesday/)).toBeVisible();
      expect(await facility.changes()).toMatchObject([{ kind: 'cancelled', cancelReason: 'illness' }]);
    });
  }

  test.describe(() => {
    test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

    test('its note scrolls with the page, at 320 wide with 200% text', async ({ app }) => {
      await app.setTextSize(200);
      await app.start();
      await app.nextCard.click();
      await app.tap('Termin absagen');
      const repair = await app.breakNetworkAt('/cancel', { arrives: false });
      await app.tap('Ja, absagen');
      await expect(app.sheet).toBeHidden();
      await expect(app.note(/Wir wissen noch nicht/)).toBeInViewport();
      await app.rows.scrollIntoViewIfNeeded();
      await expect(app.note(/Wir wissen noch nicht/)).not.toBeInViewport();

      repair();
      await app.open();
      await expect(app.note(/^Nicht abgesagt/)).toBeVisible();
      await app.tap('Schließen');
      await expect(app.note(/^Nicht abgesagt/)).toBeHidden();
    });
  });
});
