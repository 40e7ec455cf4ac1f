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
  times,
  TUESDAY,
} from './support/world';

const REBOOKS = { allowsRebooking: true };

test.describe('a cancelled appointment', () => {
  test('is taken back in 2 taps from its result note', async ({ app }) => {
    const { facility } = await app.start(REBOOKS);
    await app.openCancelSheet();
    await app.tap('Yes, cancel it');
    await expect(app.rows).toHaveText([/Cancelled/]);

    const taps = await app.countTaps();
    await app.tap('Take part after all');
    await app.tap('Yes, take part');
    await expect(app.note(/^Appointment booked: Tuesday/)).toBeInViewport();
    expect(await taps()).toBe(2);
    await expect(app.rows).toHaveText([/Confirmed/]);
    expect(await facility.changes()).toMatchObject([{ kind: 'cancelled' }, { kind: 'rebooked', slotRef: 'S1' }]);
  });

  test('whose place has gone leads to the other sessions, while units are left', async ({ app }) => {
    const { facility } = await app.start(REBOOKS);
    await app.openCancelSheet();
    await app.tap('Yes, cancel it');
    await expect(app.rows).toHaveText([/Cancelled/]);
    await facility.edit('slots', 'S1', { bookedElsewhere: 15 });
    await app.tap('Take part after all');
    await expect(app.sheet).toContainText('Your place is no longer free');
    await app.tap('Show other sessions');
    await expect(app.rows).toHaveText([/^17:00/, /^15:00/]);

    await app.tap('Back');
    await app.rows.click();
    await expect(app.button('Book a replacement')).toBeVisible();
    await expect(app.button('Take part after all')).toBeHidden();
    await facility.edit('slots', 'S1', { bookedElsewhere: 0 });
    await expect(app.text('Your place is still free')).toBeVisible();
    await facility.write({ appointments: [appointment('B', FRIDAY)] });
    await facility.edit('programmes', 'V', { unitsDone: 49 });
    await expect(app.text('All units of this prescription are done or booked')).toBeVisible();
    await expect(app.button('Book a replacement')).toBeHidden();
  });

  test('shows its real time on an open sheet, once another device has replaced it', async ({ app }) => {
    const { facility, account } = await app.start(REBOOKS);
    await app.openCancelSheet();
    await app.tap('Yes, cancel it');
    await app.tap('Take part after all');
    await expect(app.button('Yes, take part')).toBeVisible();
    const [{ id }, friday] = [await facility.read('appointments', 'A'), await facility.read('slots', 'S3')];
    await account.call('POST', `/appointments/${id}/rebook`, { slotId: friday.id });
    await expect(app.sheet).toContainText(/Friday.*This appointment is booked/);
    await expect(app.sheet).not.toContainText('Tuesday');
  });

  test('leads to a replacement if she was just about to move it', async ({ app }) => {
    const { facility } = await app.start(REBOOKS);
    await app.openMoveSheet(/^Friday .*15:00 to/);
    await facility.edit('slots', 'S1', { cancelled: true });
    await expect(app.sheet).toContainText(/Tuesday.*This appointment is cancelled/);
    await expect(app.sheet).not.toContainText('Friday');
    await app.tap('Book a replacement');
    await app.tap(/^Friday .*15:00 to/);
    await app.tap('Book replacement');
    await expect(app.note(/^Appointment booked: Friday/)).toBeVisible();
  });

  test("is replaced straight from the facility's notice", async ({ app }) => {
    const { facility } = await app.start(REBOOKS);
    await facility.edit('slots', 'S1', { cancelled: true, note: 'Pool closed' });
    await app.text(/^Cancelled.*Tue /).click();
    await expect(app.text('Back training is cancelled · “Pool closed”')).toBeVisible();
    await app.tap(/^Friday .*15:00 to/);
    await expect(app.sheet).toContainText(/Instead of.*Tuesday.*Friday/);
    await app.tap('Book replacement');
    await expect(app.note(/^Appointment booked: Friday/)).toBeVisible();
    await expect(app.nextCard).toContainText('Friday');
    expect(await facility.read('appointments', 'A')).toMatchObject({ status: 'rescheduled', slotRef: 'S3' });
  });
});

test('ill on the day, she tells them, sees that she did, and can withdraw it', async ({ app }) => {
  const told = "You told them you can't come";
  const { facility } = await app.start(
    { acceptsLateNotice: true },
    { appointments: [appointment('A', fromNow(5 * HOUR))] },
  );
  async function tellThem() {
    await app.nextCard.click();
    await app.tap("Tell them I can't come");
    await expect(app.sheet).toContainText('This is no cancellation.');
    await app.radio('Illness').click();
    await app.tap('Yes, tell them');
    await expect(app.rows).toHaveText([new RegExp(`Confirmed.*${told}`)]);
    await expect(app.note(/^The facility knows you can't come.*no cancellation/)).toBeVisible();
    await expect(app.nextCard).toContainText(told);
  }

  await tellThem();
  await app.nextCard.click();
  await expect(app.text(told)).toBeVisible();
  await expect(app.text('Cancellation closes 24 h before start')).toBeVisible();
  await app.tap('I can come after all');
  await app.tap('Yes, I am coming');
  await expect(app.nextCard).not.toContainText(told);
  await expect(app.note(/^The facility is expecting you again/)).toBeVisible();
  expect(await facility.changes()).toMatchObject([{ kind: 'excused' }, { kind: 'excuse_withdrawn' }]);

  await tellThem();
  await facility.edit('appointments', 'A', times(fromNow(7 * HOUR)));
  await expect(app.nextCard).not.toContainText(told);
  await expect(app.note(/^The facility knows/)).toBeHidden();
});

test.describe('Away', () => {
  async function pickDays(app, first, last) {
    await app.tap('Away');
    let { month } = fromNow(0);
    for (const day of [first, last]) {
      if (day.month !== month) await app.tap('Next month');
      month = day.month;
      await app.tap(new RegExp(`^${day.toFormat('cccc d MMMM')}`));
    }
  }
  const threeWeeks = [2, 3, 4].flatMap((week) =>
    [1, 3, 7].map((day) => appointment(`${week}-${day}`, inWeek(week, day))),
  );

  for (const textSize of [100, 200]) {
    test(`three weeks in hospital take at most 8 taps, with ${textSize}% text`, async ({ app }) => {
      await app.setTextSize(textSize);
      const outside = [appointment('before', inWeek(1, 7, 23)), appointment('after', inWeek(5, 1, 0))];
      const { facility } = await app.start({}, { appointments: [...threeWeeks, ...outside] });
      const taps = await app.countTaps();
      await pickDays(app, inWeek(2, 1), inWeek(4, 7));
      await expect(app.button(/^From: Mon/)).toBeInViewport();
      await app.radio('Illness').click();
      await app.tap('Cancel 9 appointments');
      await expect(app.note('9 appointments cancelled')).toBeInViewport();
      expect(await taps()).toBeLessThanOrEqual(8);
      expect(await facility.changes()).toMatchObject(
        threeWeeks.map(({ ref }) => ({ kind: 'cancelled', appointmentRef: ref, cancelReason: 'illness' })),
      );
    });
  }

  test('an appointment that the facility moves into those days is not cancelled unread', async ({ app, page }) => {
    const { facility } = await app.start({}, { appointments: threeWeeks.slice(0, 4) });
    await pickDays(app, inWeek(2, 1), inWeek(2, 7));
    await expect(app.button('Cancel 3 appointments')).toBeVisible();
    await facility.edit('appointments', '3-1', times(TUESDAY));
    await expect(app.note(/^Your appointments in that time have just changed/)).toBeVisible();
    await expect(app.button(/^Cancel \d/)).toBeHidden();
    await page.getByRole('checkbox', { name: /Tue / }).click();
    await app.tap('I have checked them');
    await app.tap('Cancel 3 appointments');
    await expect(app.note('3 appointments cancelled')).toBeVisible();
    expect(await facility.read('appointments', '3-1')).toMatchObject({ status: 'rescheduled' });
  });

  test("each appointment's own rules apply, across facilities and people, who are named", async ({ app, page }) => {
    const club = await newFacility();
    await club.write({
      programmes: [programme('W', 'Q')],
      appointments: [
        { ref: 'his', programmeRef: 'W', slotRef: 'S2' },
        { ref: 'kept', programmeRef: 'W', slotRef: 'S3' },
      ],
    });
    const strict = (name, day, settings) =>
      newFacility({ name, allowsCancel: false, ...settings }, { appointments: [appointment('A', inWeek(2, day))] });
    const [gym, pool] = [await strict('Turnhalle', 6, { acceptsLateNotice: true }), await strict('Bad am Park', 7)];
    const account = await newAccount(club, [club, 'Q'], gym, pool);
    for (const { id, participantRef } of (await account.call('GET', '/links')).links)
      await account.call('PATCH', `/links/${id}`, { label: participantRef === 'Q' ? 'Werner' : 'Helga' });
    await app.signIn(account);

    await app.openMoveSheet(/^Wednesday .*17:00 to/);
    await expect(app.sheet).toContainText('Helga · From');
    await expect(app.sheet).not.toContainText('overlaps');
    await app.open();

    await pickDays(app, TUESDAY, inWeek(2, 7));
    const boxes = page.getByRole('checkbox');
    await boxes.nth(2).click();
    await expect(boxes).toHaveText([
      /Tue .*Helga.*Will be cancelled/,
      /Wed .*Werner.*Will be cancelled/,
      /Fri .*Werner.*Stays as it is/,
      /Sat .*Helga.*Turnhalle.*They will be told/,
    ]);
    await expect(app.text('Cannot be cancelled in the app. Please call Bad am Park: 030 23125 417.')).toBeVisible();
    await app.tap('Cancel 2, give notice for 1');

    await expect(app.note('Helga, Werner · 2 appointments cancelled')).toBeVisible();
    await expect(app.note(/^Helga · The facility knows you can't come: Saturday/)).toBeVisible();
    await expect(app.note(/^Helga · Not cancelled.*stands: Sunday.*Please call Bad am Park/)).toBeVisible();
    expect(await club.changes()).toMatchObject([{ appointmentRef: 'A' }, { appointmentRef: 'his' }]);
    expect(await gym.changes()).toMatchObject([{ kind: 'excused' }]);
    expect(await pool.changes()).toEqual([]);
  });

  test('after a broken connection and a restart, the result names those that failed', async ({ app }) => {
    const { facility } = await app.start({}, { appointments: threeWeeks.slice(0, 4) });
    await pickDays(app, inWeek(2, 1), inWeek(3, 1));
    const second = await facility.read('appointments', '2-3');
    const repair = await app.breakNetworkAt(`${second.id}/cancel`, { arrives: true });
    await app.tap('Cancel 4 appointments');
    const failed = app.note(/^Not cancelled: 2 appointmentsSun .*\sMon .*\sYour change did not arrive/);
    await expect(failed).toBeVisible();
    await expect(app.note(/^Cancellation under way: Wednesday.*we do not know yet/)).toBeVisible();

    repair();
    await app.open();
    await expect(app.note('2 appointments cancelled')).toBeVisible();
    await expect(failed).toBeVisible();
    expect(await facility.changes()).toHaveLength(2);
    await app.tap('Send again');
    await expect(app.note('4 appointments cancelled')).toBeVisible();
  });
});
