import AxeBuilder from '@axe-core/playwright';
import { buildSync } from 'esbuild';
import { fileURLToPath } from 'node:url';
import { expect, test } from './support/app';
import {
  appointment,
  dateIn,
  fromNow,
  HOUR,
  inWeek,
  newAccount,
  newEmail,
  newFacility,
  PASSWORD,
  programme,
  times,
} from './support/world';

/** The app is a CommonJS package to Node, so Playwright cannot import its modules directly. */
function loadTexts(language) {
  const entry = fileURLToPath(new URL(`../frontend/src/i18n/${language}/index.ts`, import.meta.url));
  const [{ text }] = buildSync({ entryPoints: [entry], bundle: true, format: 'esm', write: false }).outputFiles;
  return import(`data:text/javascript,${encodeURIComponent(text)}`);
}
const [english, german] = await Promise.all(['en', 'de'].map(loadTexts));

const startOf = (template) => new RegExp(`^${template.split('{')[0]}`);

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
  const facility = await newFacility({ name: 'Rehabilitationszentrum Leipzig-Lindenau e. V.', allowsRebooking: true });
  const title = 'Wirbelsäulengymnastik';
  await facility.write({
    appointments: ['Cancelled', 'Moved', 'Removed', 'Edited'].map((ref, day) =>
      appointment(ref, inWeek(3, day + 1), { title }),
    ),
  });
  const former = await newFacility({ name: 'Turnverein 1861' }, {});
  await facility.message('Öffnungszeitenänderung');
  const pool = await newFacility(
    { name: 'Bad am Park', acceptsLateNotice: true },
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

  const account = await newAccount(facility, pool, former);
  await facility.edit('appointments', 'Cancelled', { status: 'cancelled', note: 'Die Halle ist gesperrt' });
  await facility.edit('appointments', 'Moved', {
    ...times(inWeek(3, 5)),
    locationAddress: 'Schulweg 9, 04177 Leipzig',
  });
  await facility.edit('appointments', 'Edited', { trainerName: 'Timo Probst' });
  await facility.remove('appointments', 'Removed');
  await former.call('DELETE', `/facility/codes/${account.codes[2].id}`);
  await app.signIn(account);
  await visit('appointments', () => app.button(texts.week.next).waitFor());
  await press(startOf(texts.news.cancelled));
  for (const kind of ['cancelled', 'moved', 'removed']) {
    await press(startOf(texts.news[kind]));
    await back();
  }
  await app.tap(texts.news.allSeen);
  await press(texts.away.button);
  await back();
  await visit('refusals', () => app.nextCard.click());
  await press(texts.excuse.tell);
  await app.tap(texts.excuse.keep);
  await back();
  await app.tap(texts.week.next);
  await press(texts.week.next);
  await visit('detail', () => app.rows.first().click());
  await press(texts.detail.cancel);
  await app.tap(texts.cancel.instead);
  await visit('slots', () => app.rows.first().waitFor());
  await visit('move', () => app.rows.first().click());
  await app.tap(texts.move.confirm);
  await visit('moved', () => app.text(startOf(texts.change.done.reschedule_one)).waitFor());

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
  await press(new RegExp(texts.settings.calendar));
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
      await app.setTextSize(200);
      await visitEveryScreen({ app, page, context }, texts, async () =>
        expect.soft(await page.evaluate(layoutFaults)).toEqual([]),
      );
      await expect(app.text(texts.code.text)).toHaveCSS('font-size', '32px');
    });
  });
}
