import AxeBuilder from '@axe-core/playwright';
import { transformSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import {
  appointment,
  dateIn,
  FRIDAY,
  fromNow,
  HOUR,
  newAccount,
  newEmail,
  newFacility,
  PASSWORD,
  programme,
} from './support/world';

/** The app is a CommonJS package to Node, so Playwright cannot import its modules directly. */
function loadTexts(language) {
  const source = readFileSync(new URL(`../frontend/src/i18n/${language}.ts`, import.meta.url), 'utf8');
  return import(`data:text/javascript,${encodeURIComponent(transformSync(source, { loader: 'ts' }).code)}`);
}
const [english, german] = await Promise.all(['en', 'de'].map(loadTexts));

/** Text that leaves its box or the screen, and targets under 48. */
function layoutFaults() {
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  const shown = (selector) =>
    [...scope.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const clipped = shown('[dir=auto]:not(input)').filter((node) => {
    const [text, box] = [node.getBoundingClientRect(), node.parentElement.getBoundingClientRect()];
    const overflows = node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 4;
    return (
      overflows ||
      text.left < Math.max(box.left, 0) - 1 ||
      text.right > Math.min(box.right, innerWidth) + 1 ||
      text.bottom > box.bottom + 1
    );
  });
  const small = shown('button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]').filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return Math.min(width, height) < 47.5;
  });
  return [
    ...clipped.map((node) => `clipped: ${node.textContent}`),
    ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`),
  ];
}

async function visitEveryScreen({ app, page, context }, texts, check) {
  const facility = await newFacility({ name: 'Rehabilitationszentrum Leipzig-Lindenau e. V.' });
  await facility.write({ appointments: [appointment('B', FRIDAY, { title: 'Wirbelsäulengymnastik' })] });
  await facility.edit('appointments', 'B', { status: 'cancelled' });
  await facility.message('Öffnungszeitenänderung');
  const pool = await newFacility(
    { name: 'Bad am Park' },
    {
      programmes: [programme('V', 'P', { validUntil: dateIn(9) })],
      appointments: [appointment('A', fromNow(5 * HOUR))],
    },
  );

  async function visit(name, go) {
    await go();
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
    await test.step(name, check);
  }
  const press = (label) => visit(String(label), () => app.tap(label));
  const back = () => app.tap(texts.app.back);

  await visit('welcome', () => app.open());
  await press(texts.auth.createAccount);
  await press(texts.auth.createAccount);
  await press(texts.settings.privacy);
  await back();
  await app.field(texts.fields.email).fill(newEmail());
  for (const label of [texts.fields.password, texts.fields.repeat]) await app.field(label).fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await app.tap(texts.auth.createAccount);
  await visit('verify', () => app.button(texts.auth.verified).waitFor());
  await app.tap(texts.auth.startOver);
  await press(texts.auth.signIn);
  await press(texts.auth.forgot);

  await app.signIn(await newAccount(facility, pool));
  await visit('appointments', () => app.nextCard.waitFor());
  await visit('refusals', () => app.nextCard.click());
  await back();
  await app.tap(texts.week.next);
  await press(texts.week.next);
  await visit('detail', () => app.rows.first().click());
  await press(texts.detail.cancel);
  await app.tap(texts.cancel.instead);
  await visit('slots', () => app.rows.first().waitFor());
  await visit('move', () => app.rows.first().click());
  await app.tap(texts.move.confirm);
  await visit('moved', () => app.button(texts.app.close).waitFor());

  await visit('programmes', () => app.tab(texts.tabs.programmes).click());
  await press(new RegExp(texts.programme.expiring));
  await back();
  await visit('messages', () => app.tab(texts.tabs.messages).click());
  await press(/Öffnungszeiten/);
  await back();
  await visit('settings', () => app.tab(texts.tabs.settings).click());
  await app.tap(new RegExp(texts.settings.notifications));
  await page.getByRole('switch').click();
  await visit('notifications', () => page.getByRole('radiogroup').waitFor());
  await back();
  await press(texts.settings.deleteAccount);
  await back();
  await press(texts.settings.signOut);
  await app.tap(texts.settings.stay);
  await press(new RegExp(texts.settings.facilities));
  await press(texts.facilities.remove);
  await app.tap(texts.facilities.keep);
  await press(texts.facilities.name);
  await back();
  await press(texts.code.title);
  await visit('offline', () => context.setOffline(true));
}

for (const [locale, texts] of [
  ['en-GB', english.en],
  ['de-DE', german.de],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test.slow();

    test('every screen passes axe, with targets of 48', async ({ app, page, context }) => {
      await visitEveryScreen({ app, page, context }, texts, async () => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)))
          .toEqual([]);
        expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
      });
    });

    test('nothing is clipped at 320 wide with 200% text', async ({ app, page, context }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await visitEveryScreen({ app, page, context }, texts, async () =>
        expect.soft(await page.evaluate(layoutFaults)).toEqual([]),
      );
      await expect(app.text(texts.code.text)).toHaveCSS('font-size', '32px');
    });
  });
}
