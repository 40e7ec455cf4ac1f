import { expect, test } from './support/app';
import { inWeek } from './support/world';

test.use({ hasTouch: true });

/** Draws a finger across the strip: leftwards for the next week. `share` is how far, as a part of its width. */
async function drag(page, share) {
  const strip = page.getByTestId('week-strip');
  const { x, y, width, height } = await strip.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (progress) => ({ x: x + width * (0.5 + share * (0.5 - progress)), y: y + height / 2 });
  await touch('touchStart', at(0));
  for (let step = 1; step <= 8; step++) await touch('touchMove', at(step / 8));
  // The finger rests before it lifts, so that nothing depends on its speed.
  await page.waitForTimeout(150);
  await touch('touchEnd');
  await browser.detach();
}

/** Label and strip agree on the week `weeks` from this one. */
async function expectWeek(app, weeks) {
  const [monday, sunday] = [inWeek(weeks, 1), inWeek(weeks, 7)];
  await expect(app.text(new RegExp(`Week ${monday.weekNumber}$`))).toBeVisible();
  for (const day of [monday, sunday])
    await expect(app.button(new RegExp(`^${day.toFormat('cccc d MMMM')}.* appointment$`))).toBeInViewport({
      ratio: 0.95,
    });
}

test('a drag turns one week, in both directions and beyond the weeks laid out', async ({ app, page }) => {
  await app.start();
  await expectWeek(app, 0);
  await drag(page, 0.1);
  await expectWeek(app, 0);
  for (let week = 1; week <= 7; week++) {
    await drag(page, 0.7);
    await expectWeek(app, week);
  }
  for (let week = 6; week >= -1; week--) {
    await drag(page, -0.7);
    await expectWeek(app, week);
  }
  await expect(page.getByTestId('week-strip').getByRole('button')).toHaveCount(7);
});

test('the strip follows arrows and jumps, and keeps its week while it is hidden', async ({ app, page }) => {
  await app.start();
  for (let week = 1; week <= 8; week++) {
    await app.tap('Next week');
    await expectWeek(app, week);
  }
  await app.tab('Programmes').click();
  await app.tab('Appointments').click();
  await app.nextCard.click();
  await app.tap('Back');
  await expectWeek(app, 8);
  await drag(page, -0.7);
  await expectWeek(app, 7);

  await app.tap('This week');
  await expectWeek(app, 0);
  await drag(page, -0.7);
  await expectWeek(app, -1);
  await app.tab('Appointments').click();
  await expectWeek(app, 0);
  await app.button('Next week').click({ clickCount: 3 });
  await expectWeek(app, 3);
});
