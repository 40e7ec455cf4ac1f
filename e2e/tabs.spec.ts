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

for (const keepsLayout of [true, false]) {
  test(`only the open tab takes the keyboard, ${keepsLayout ? 'with' : 'without'} content-visibility`, async ({
    app,
    page,
  }) => {
    if (!keepsLayout) await page.addInitScript(() => (CSS.supports = () => false));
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
}

test('a touched tab is drawn ahead, and stays shut if the finger slides off', async ({ app, page, context }) => {
  await app.start();
  await expect(app.nextCard).toBeVisible();
  const { x, y } = await app.tab('Programmes').boundingBox();
  const browser = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', { x: x + 20, y: y + 20 });
  await expect(page.getByText(/done ·/)).toBeAttached();
  await touch('touchMove', { x: x + 20, y: y - 200 });
  await touch('touchEnd');
  await app.tap('Next week');
  await expect(page.getByText(/done ·/)).toBeHidden();
  await expect(page).toHaveURL(/\d\/$/);

  await app.tab('Programmes').tap();
  await expect(page.getByText(/done ·/)).toBeVisible();
  await page.goBack();
  await expect(app.nextCard).toBeVisible();
});

test('a sheet leaves its tab in view', async ({ app, page }) => {
  await app.start();
  await app.open('/settings');
  await app.tap('Sign out');
  await expect(app.sheet).toBeVisible();
  await expect(page.getByText('Signed in as')).toBeVisible();
});
