import { expect, test } from './support/app';

test.use({ hasTouch: true });

/** The labels of what the Tab key reaches, in more presses than a screen has controls. */
async function reachedByKeyboard(page) {
  const labels = new Set();
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    labels.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  return [...labels].join('\n');
}

test('only the open tab takes the keyboard', async ({ app, page }) => {
  await app.start();
  await app.tab('Programmes').tap();
  await expect(app.heading('Programmes')).toBeVisible();
  const onProgrammes = await reachedByKeyboard(page);
  expect(onProgrammes).toContain('done ·');
  expect(onProgrammes).not.toContain('Next appointment');

  await app.tab('Appointments').tap();
  await expect(app.nextCard).toBeVisible();
  const onAppointments = await reachedByKeyboard(page);
  expect(onAppointments).toContain('Next appointment');
  expect(onAppointments).not.toContain('done ·');
});

test('a sheet leaves its tab in view', async ({ app, page }) => {
  await app.start();
  await app.open('/settings');
  await app.tap('Sign out');
  await expect(app.sheet).toBeVisible();
  await expect(page.getByText('Signed in as')).toBeVisible();
});
