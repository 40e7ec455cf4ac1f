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

const dayOf = (start) => start.toFormat('cccc d MMMM');

test('among 300 sessions, she is in a Thursday afternoon five weeks ahead after 8 taps', async ({ app }) => {
  const hours = [8, 10, 12, 15, 17, 19];
  const slots = Array.from({ length: 300 }, (_, n) =>
    slot(`S${n}`, inWeek(1 + Math.floor(n / 30), 1 + (Math.floor(n / 6) % 5), hours[n % 6])),
  );
  const { facility } = await app.start({}, { slots, appointments: [appointment('A', inWeek(2, 6))] });
  await app.nextCard.click();
  await app.tap('Reschedule');
  await expect(app.text('30 sessions with places')).toBeVisible();
  await expect(app.rows.first()).toHaveAccessibleName(new RegExp(`^${dayOf(inWeek(2, 1))}`));

  const taps = await app.countTaps();
  for (let week = 0; week < 5; week++) await app.tap('Next week');
  await app.radio('Afternoon').click();
  await expect(app.rows).toHaveText(
    Array(5)
      .fill([/^12:00/, /^15:00/])
      .flat(),
  );
  const wanted = inWeek(7, 4, 15);
  await app.tap(new RegExp(`^${dayOf(wanted)}.*15:00 to`));
  await app.tap('Move appointment');
  await expect(app.note(/^Appointment moved to Thursday/)).toBeVisible();
  expect(await taps()).toBe(8);
  expect(Date.parse((await facility.read('appointments', 'A')).startsAt)).toBe(wanted.toMillis());
});

test('the list opens at the nearest week with an offer, and leads on from an empty one', async ({ app }) => {
  const slots = [
    slot('early', inWeek(2, 1, 18)),
    slot('near', inWeek(7, 3, 9), { locationAddress: 'Schulweg 9' }),
    slot('other type', inWeek(5, 1), { type: 'functional_training' }),
  ];
  await app.start({}, { slots, appointments: [appointment('A', inWeek(5, 3))] });
  await app.nextCard.click();
  await app.tap('Reschedule');
  await expect(app.rows).toHaveText([/^09:00.*Elsewhere: Schulweg 9/]);
  await app.tap('Previous week');
  await expect(app.text('No free places this week')).toBeVisible();
  await app.tap(/^Go to /);
  await app.radio('Evening').click();
  await expect(app.text('No evening sessions this week')).toBeVisible();
  await app.tap(/^Back to /);
  await expect(app.rows).toHaveText([/^18:00.*places free$/]);
  await app.radio('Afternoon').click();
  await app.tap('Show all times of day');
  await expect(app.rows).toHaveCount(1);
});

test('the sheet shows the new cut-off, and warns without refusing', async ({ app }) => {
  const facility = await newFacility();
  await facility.write({ programmes: [programme('V', 'P', { perWeek: 1 })], appointments: [appointment('B', FRIDAY)] });
  const pool = await newFacility(
    { name: 'Bad am Park' },
    {
      appointments: [
        appointment('W', WEDNESDAY, { title: 'Water exercise' }),
        appointment('X', WEDNESDAY.set({ hour: 9 }), { title: 'Swimming' }),
      ],
    },
  );
  await app.signIn(await newAccount(facility, pool));
  await app.openMoveSheet(/^Wednesday .*17:00 to/);
  await expect(app.sheet).toContainText(
    /From.*Tuesday .*10:00.*To.*Wednesday .*17:00.*change it again until Tue .*17:00/,
  );
  await expect(app.sheet).toContainText('It overlaps Water exercise at 17:00 (Bad am Park).');
  await expect(app.sheet).toContainText('There is another session that day: Swimming at 09:00 (Bad am Park).');
  await expect(app.sheet).toContainText('That makes 2 sessions in that week');

  await facility.edit('slots', 'S2', times(fromNow(3 * HOUR)));
  await app.tap('I have checked them');
  await expect(app.sheet).toContainText('so soon that you cannot move or cancel it again');
  await app.tap('Move appointment');
  await expect(app.text(/^Appointment moved to/)).toBeVisible();
});

test('open screens follow her prescription, and the start of the last alternative', async ({ app }) => {
  const { facility } = await app.start();
  const validUntil = (day) => facility.edit('programmes', 'V', { validUntil: day.toISODate() });
  await app.nextCard.click();
  await app.tap('Reschedule');
  await expect(app.rows).toHaveCount(2);
  await validUntil(WEDNESDAY);
  await expect(app.rows).toHaveText([/^17:00/]);
  await app.tap('Back');
  await validUntil(TUESDAY);
  await expect(app.text('No alternative slots available')).toBeVisible();
  await validUntil(WEDNESDAY);
  await expect(app.button('Reschedule')).toBeVisible();

  // The server's own clock has to pass this start.
  await facility.edit('slots', 'S2', times(fromNow(2000)));
  await expect(app.text('No alternative slots available')).toBeVisible();
});
