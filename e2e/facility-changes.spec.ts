// What she is told when a facility changes her plan.
import { expect, test } from './support/app';
import {
  appointment,
  FRIDAY,
  inWeek,
  newAccount,
  newFacility,
  programme,
  slot,
  times,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

/** Goes first, so that the changes under test lie beyond the next card. */
const FIRST = appointment('First', inWeek(2, 1));

test('a new trainer and place are named old and new, also after a move, and the place stays on row and card', async ({
  app,
  page,
}) => {
  const { facility } = await app.start({}, { appointments: [appointment('A', TUESDAY)] });
  await app.nextCard.click();
  await facility.edit('appointments', 'A', times(TUESDAY.set({ hour: 15 })));
  await expect(page.getByLabel('Time: was 10:00, now 15:00')).toBeVisible();
  await facility.edit('appointments', 'A', {
    ...{ trainerName: 'Timo Probst', locationName: 'Gym', locationAddress: 'Schulweg 9, Leipzig' },
    note: 'Hall closed',
  });
  await expect(page.getByRole('group')).toHaveText([
    'TrainerMara Beispiel→ Timo Probst',
    'RoomHall 2→ Gym',
    'AddressMusterweg 4, Leipzig→ Schulweg 9, Leipzig',
    'Time10:00→ 15:00',
  ]);
  await expect(app.text('“Hall closed”')).toBeVisible();
  await expect(app.text(/^Moved from Tue .*10:00 by the facility$/)).toBeVisible();

  await app.tap('Back');
  await app.tap(/^Go to /);
  await expect(app.nextCard).toContainText('New place: Gym, Schulweg 9, Leipzig');
  await expect(app.rows).toHaveAccessibleName(/Rescheduled, New place: Gym, Schulweg 9, Leipzig$/);
});

test('notice and moved-from row speak of the time and title that she last saw', async ({ app }) => {
  const { facility } = await app.start(
    {},
    {
      slots: [
        slot('S1', TUESDAY, { title: 'Water exercise' }),
        slot('S2', WEDNESDAY, { title: 'Heart group' }),
        slot('S3', FRIDAY),
      ],
      appointments: [FIRST, { ref: 'A', programmeRef: 'V', slotRef: 'S1' }],
    },
  );
  const edit = (fields) => facility.edit('appointments', 'A', fields);
  const [pointers, notice] = [app.button(/^\d\d:\d\d · /), app.button(/^(Moved from|Cancelled:|Takes place)/)];
  await app.tap(/^Go to /);

  await test.step('away and back', async () => {
    await edit({ slotRef: 'S3' });
    await expect(notice).toBeVisible();
    await edit({ slotRef: 'S1' });
    await expect(notice).toBeHidden();
    await expect(pointers).toHaveCount(0);
  });

  await test.step('a corrected move, before and after she has looked', async () => {
    await edit({ slotRef: 'S3' });
    await edit({ slotRef: 'S2' });
    await expect(notice).toHaveAccessibleName(/^Moved from Tue .*10:00 to Wed .*17:00, Water exercise$/);
    await app.tap(/^Wednesday .*Heart group.*Rescheduled, Changed by the facility$/);
    await expect(app.text(/^Moved from/)).toHaveText(/^Moved from Tue .*10:00 by the facility$/);
    await app.tap('Back');
    await expect(app.button(/^Wednesday .*Rescheduled$/)).toBeVisible();
    await expect(notice).toBeHidden();
    await expect(pointers).toHaveText(/^10:00 · Water exercise.*Moved to Wed .*17:00$/);
  });

  await test.step('moved, then cancelled', async () => {
    await edit({ slotRef: 'S3' });
    await edit({ status: 'cancelled' });
    await expect(notice).toHaveAccessibleName(/^Cancelled: Wed .*17:00, Heart group$/);
    await expect(pointers).toHaveText(/^17:00 · Heart group.*Cancelled$/);
    await notice.click();
    await app.tap('Back');
  });

  await edit({ status: 'confirmed' });
  await expect(notice).toHaveAccessibleName(/^Takes place after all: Fri .*15:00/);
});

test('among 24 changes the cancellation comes first, and "All seen" holds on a second device', async ({
  app,
  page,
  browser,
}) => {
  const appointments = Array.from({ length: 24 }, (_, week) => appointment(`A${week}`, inWeek(2 + week, 2)));
  const { facility } = await app.start({}, { appointments });
  await facility.write({ appointments: appointments.map(({ ref }) => ({ ref, trainerName: 'Timo Probst' })) });
  await expect(app.button(/^Trainer changed: .*and 23 more changes$/)).toBeVisible();
  await facility.edit('appointments', 'A9', { status: 'cancelled', note: 'Pool closed' });
  const cancelled = new RegExp(`^Cancelled: Tue ${inWeek(11, 2).toFormat('d MMMM')}.*10:00, Back training`);

  const tablet = await browser.newPage({ storageState: await page.context().storageState() });
  await tablet.goto(page.url());
  await expect(tablet.getByRole('button', { name: cancelled })).toBeVisible();

  await app.tap(cancelled);
  await expect(app.button(/^Trainer changed: .*was Mara Beispiel, now Timo Probst$/)).toHaveCount(23);
  await expect(app.button(/Back training/).first()).toHaveText(/^Cancelled: .*“Pool closed”/);
  await app.tap('All seen');
  await expect(app.nextCard).toBeVisible();
  for (const device of [page, tablet])
    await expect(device.getByRole('button', { name: /^(Cancelled|Trainer changed):/ })).toHaveCount(0);
  await tablet.close();
});

test('a removed appointment is told at the time that she knew, until she has seen it', async ({ app }) => {
  const { facility } = await app.start({}, { appointments: [FIRST, appointment('A', TUESDAY)] });
  await facility.edit('appointments', 'A', times(FRIDAY));
  await facility.remove('appointments', 'A');
  await app.tap(/^Go to /);
  await expect(app.button(/^10:00 · Back training No longer takes place$/)).toBeVisible();
  await app.tap(/^No longer takes place: Tue .*10:00/);
  await expect(app.heading('This appointment no longer takes place')).toBeVisible();
  await app.tap('Seen');
  await expect(app.rows).toHaveCount(1);
  await expect(app.button(/No longer takes place/)).toHaveCount(0);
});

test('a revoked code leaves a notice, through a restart, until she closes it', async ({ app }) => {
  const { facility, account } = await app.start();
  await facility.call('DELETE', `/facility/codes/${account.codes[0].id}`);
  const notice = app.text('Reha Lindenau has withdrawn your app code');
  await expect(notice).toBeVisible();
  expect(await app.stored()).not.toContain('Back training');

  await app.open();
  await expect(app.text(/may still stand\. Please call 030 23125 417\.$/)).toBeVisible();
  await app.tap('Close');
  await expect(notice).toBeHidden();
  await app.open();
  await expect(app.field('App code')).toBeVisible();
});

test('a couple is told whose appointment it is, and can filter by facility and by person', async ({ app, page }) => {
  const club = await newFacility(
    {},
    {
      programmes: [programme('V', '00417'), programme('W', '00418')],
      appointments: [
        appointment('Hers', TUESDAY),
        appointment('His', TUESDAY, { programmeRef: 'W' }),
        appointment('Later', FRIDAY, { programmeRef: 'W' }),
      ],
    },
  );
  const pool = await newFacility(
    { name: 'Bad am Park' },
    { appointments: [appointment('A', TUESDAY.plus({ minutes: 30 }))] },
  );
  const account = await newAccount([club, '00417'], [club, '00418'], pool);
  for (const { id, participantRef } of (await account.call('GET', '/links')).links)
    await account.call('PATCH', `/links/${id}`, { label: participantRef === '00418' ? 'Werner' : 'Helga' });
  await app.signIn(account);
  await app.tap(/^Go to /);

  await expect(app.nextCard).toContainText('Helga and Werner');
  await expect(app.button(/Overlaps/)).toHaveText([/Reha Lindenau · Helga/, /Bad am Park · Helga/]);
  const choices = async (name) =>
    (await page.getByRole('radiogroup', { name }).getByRole('radio').allTextContents()).sort();
  expect(await choices('Facility')).toEqual(['All', 'Bad am Park', 'Reha Lindenau']);
  expect(await choices('Person')).toEqual(['Everyone', 'Helga', 'Werner']);

  await club.edit('appointments', 'His', { status: 'cancelled' });
  await club.edit('appointments', 'Later', times(inWeek(4, 2)));
  await expect(app.button(/^Werner · Cancelled by the facility: Tue/)).toBeVisible();
  await expect(app.nextCard).toHaveAccessibleName(/10:00, Helga, Back training/);
  await expect(app.button(/^Werner · Moved from Fri/)).toBeVisible();
  await expect(app.button(/^15:00 · Back training · Werner Moved to/)).toBeVisible();

  await page.getByRole('radio', { name: 'Werner' }).click();
  await expect(app.rows).toHaveText([/Werner/]);
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await page.getByRole('radio', { name: 'Bad am Park' }).click();
  await app.tap('Next week');
  await expect(app.text('Only Bad am Park is shown, with none later either.')).toBeVisible();
  await app.tap('Show all appointments');
  await expect(app.button(/^Go to /)).toBeVisible();
});
