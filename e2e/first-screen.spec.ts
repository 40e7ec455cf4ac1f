// What is in view without scrolling, in German, whose words are the longer ones.
import { expect, test } from './support/app';
import { appointment, inWeek, newAccount, newFacility, programme, times } from './support/world';

test.use({ locale: 'de-DE', viewport: { width: 390, height: 760 } });

/** On a Thursday morning, with one session behind her and two ahead. The app takes the time from the server. */
async function startMidweek(app, page) {
  const thursday = (name, value) => (name === 'serverTime' ? inWeek(2, 4, 9).toUTC().toISO() : value);
  await page.route('**/api/{appointments,sync}*', async (route) => {
    await route.fulfill({ json: JSON.parse(await (await route.fetch()).text(), thursday) });
  });
  const title = 'Rückentraining';
  const club = await newFacility(
    { name: 'Reha-Zentrum Lindenau', address: 'Musterweg 4, 04177 Leipzig' },
    {
      appointments: [
        appointment('Past', inWeek(2, 2), { title, status: 'attended' }),
        appointment('Tomorrow', inWeek(2, 5), { title }),
        appointment('Later', inWeek(4, 2), { title }),
      ],
    },
  );
  const pool = await newFacility(
    { name: 'Bad am Park', address: 'Parkweg 2, 04109 Leipzig' },
    {
      programmes: [programme('V', 'P', { type: 'functional_training', validUntil: inWeek(4, 4).toISODate() })],
      appointments: [appointment('Today', inWeek(2, 4, 14), { title: 'Wassergymnastik', locationName: 'Becken' })],
    },
  );
  await club.edit('appointments', 'Tomorrow', times(inWeek(2, 5, 15)));
  await app.signIn(await newAccount(club, pool));
  await club.edit('appointments', 'Later', { status: 'cancelled' });
  await expect(app.button(/^Fällt aus: Di/)).toBeVisible();
  return { club, pool };
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('with a notice and the filter, two coming rows are in view, and the switcher stays put', async ({ app, page }) => {
  await startMidweek(app, page);
  await expect(app.nextCard).toContainText('Bad am Park, Parkweg 2');
  await expect(app.rows).toHaveText([/Wassergymnastik/, /Rückentraining/]);
  for (const part of [app.button(/^Fällt aus/), page.getByRole('radiogroup'), app.rows.first(), app.rows.last()])
    await expect(part).toBeInViewport({ ratio: 0.99 });

  await app.tap('Bisher diese Woche: 1 besucht');
  await expect(app.rows).toHaveCount(3);
  await page.mouse.wheel(0, 2000);
  await expect(app.button(/^Verordnung endet/)).toBeInViewport({ ratio: 0.99 });
  await app.button('Nächste Woche').hover();
  const places = () =>
    Promise.all([app.button('Nächste Woche'), page.getByTestId('week-strip')].map((part) => part.boundingBox()));
  const before = await places();
  for (const button of ['Nächste Woche', 'Nächste Woche', 'Nächste Woche', 'Diese Woche']) {
    await app.tap(button);
    expect(await places()).toEqual(before);
  }
});

test('at 320 × 568 with 200% text, the next time or its cancellation is in view, also offline in a session', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextSize(200);
  const { club, pool } = await startMidweek(app, page);
  const fontSize = (part, text) =>
    part
      .getByText(text)
      .first()
      .evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
  for (const part of [app.nextCard, app.rows.first()])
    expect(await fontSize(part, '14:00')).toBeGreaterThanOrEqual(await fontSize(part, /^Wassergymnastik$/));
  await expect(app.text(/^Heute, 14:00/)).toBeInViewport({ ratio: 0.99 });

  await pool.edit('appointments', 'Today', { status: 'cancelled', cancelledBy: 'participant' });
  await club.edit('appointments', 'Tomorrow', { status: 'cancelled' });
  const cancellation = app.text('Fällt aus: morgen, 15:00');
  await club.write({ appointments: [appointment('Running', inWeek(2, 4, 9).minus({ minutes: 10 }))] });
  await expect(app.button(/^Jetzt, bis 09:35/)).toBeVisible();
  await context.setOffline(true);
  const banner = app.text(/^Offline · Stand \d\d:\d\d$/);
  expect((await banner.boundingBox()).height).toBeLessThan(30);
  await expect(cancellation).toBeInViewport({ ratio: 0.99 });
});
