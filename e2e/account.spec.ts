import { readFile } from 'node:fs/promises';
import { expect, test } from './support/app';
import { appointment, dateIn, inWeek, mailedUrl, newAccount, newFacility, programme } from './support/world';

test('a reset through its page ends the sign-in, and clears the data', async ({ app, browser }) => {
  const { account } = await app.start();
  const other = await browser.newPage({ locale: 'en-GB' });
  await other.goto(`${process.env.SERVER_URL}/auth/forgot-password`);
  await other.getByLabel('E-mail').fill(account.email);
  await other.getByRole('button', { name: 'Send link' }).click();
  await other.goto(await mailedUrl(account.email, 'reset'));
  for (const field of await other.getByLabel('password').all()) await field.fill('new password');
  await other.getByRole('button').click();
  await expect(other.getByRole('heading')).toHaveText('Password saved');
  await other.close();

  await expect(app.text('Your sign-in has ended. Please sign in again.')).toBeVisible();
  expect(await app.stored()).not.toContain('Lindenau');
  await app.fillSignIn({ ...account, password: 'new password' });
  await expect(app.nextCard).toBeVisible();
});

test('after signing out offline, the next account sees nothing, and the server is told later', async ({
  app,
  context,
}) => {
  const { account } = await app.start();
  const signIns = async () => (await account.call('GET', '/account/export')).signIns.length;
  await context.setOffline(true);
  await app.tab('Settings').click();
  await app.tap('Sign out');
  await app.sheet.getByRole('button', { name: 'Sign out' }).click();
  await app.tap('Sign in');
  expect(await app.stored()).not.toContain('Lindenau');
  const next = await newAccount(await newFacility({ name: 'Bad am Park' }));
  await app.fillSignIn(next);
  await expect(app.text(/^You are offline/)).toBeVisible();
  expect(await signIns()).toBe(2);

  await context.setOffline(false);
  await expect.poll(signIns).toBe(1);
  await app.tap('Sign in');
  await expect(app.nextCard).toContainText('Bad am Park');
});

test('a revoked code and a removed facility leave the screen and the cache', async ({ app, page }) => {
  const [reha, pool] = [await newFacility(), await newFacility({ name: 'Bad am Park' })];
  const account = await newAccount(reha, pool);
  await app.signIn(account);
  await reha.call('DELETE', `/facility/codes/${account.codes[0].id}`);
  await expect(page.getByRole('radio')).toHaveCount(0);
  expect(await app.stored()).not.toContain((await reha.read('appointments', 'A')).id);
  await app.tap('Close');
  await expect.poll(async () => (await account.call('GET', '/links')).ended).toEqual([]);
  expect(await app.stored()).not.toContain('Lindenau');

  await app.tab('Settings').click();
  await app.tap(/Facilities/);
  await app.tap('Remove');
  await expect(app.sheet).toContainText('stay booked');
  await app.tap('Remove');
  await expect.poll(app.stored).not.toContain('Back training');
  await app.tap('Back');
  await app.tab('Appointments').click();
  await expect(app.text('No facility yet')).toBeVisible();
});

test('the fifth wrong code says how long to wait', async ({ app }) => {
  await app.signIn(await newAccount());
  await app.field('App code').fill('ABC');
  await app.tap('Add code');
  await expect(app.text('The code has 8 letters and digits.')).toBeVisible();
  await app.field('App code').fill('ZZZZZZZZ');
  for (let wrong = 0; wrong < 4; wrong++) {
    await app.tap('Add code');
    await expect(app.text(/^This code is not valid.*new one.$/)).toBeVisible();
  }
  await app.tap('Add code');
  await expect(app.text(/^This code is not valid.*Please wait 15 minutes.$/s)).toBeVisible();
});

/** The next such request takes effect, but its reply never comes. */
async function loseReply(page, path) {
  let lost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a code and a deletion whose replies are lost still end in their success', async ({ app, page }) => {
  const [facility, account] = [await newFacility(), await newAccount()];
  await app.signIn(account);
  await loseReply(page, '/links');
  await app.field('App code').fill((await facility.issueCode()).code);
  await app.tap('Add code');
  await expect(app.text(/^The server cannot be reached/)).toBeVisible();
  await app.tap('Add code');
  await expect(app.text('Connected to Reha Lindenau: 1 programme')).toBeVisible();

  await loseReply(page, '/account/delete');
  await app.open('/account/delete');
  await app.field('Password').fill(account.password);
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(app.text('Your account has been deleted.')).toBeVisible();
});

test('the calendar address serves her times until she ends it, and settings follow another device', async ({
  app,
  page,
}) => {
  const { account } = await app.start();
  await app.tab('Settings').click();
  await app.tap(/Calendar/);
  await page.getByRole('switch').click();
  const url = await app.text(/\.ics$/).textContent();
  expect(await (await fetch(url)).text()).toContain('BEGIN:VEVENT');
  await page.getByRole('switch').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);

  await app.open('/account/notifications');
  await page.getByRole('switch').click();
  const messages = page.getByRole('switch', { name: 'Messages' });
  await expect(messages).toBeChecked();
  await account.call('PATCH', '/prefs', { messages: false });
  await expect(messages).not.toBeChecked();
});

test('messages arrive live, newest first, and stay text', async ({ app }) => {
  const { facility } = await app.start();
  await app.tab('Messages').click();
  await expect(app.text('No messages')).toBeVisible();
  await facility.message('First');
  await facility.message('<b>Second</b>', '<img src=x> {{when}}');
  await expect(app.button(/^New,/)).toHaveText([/<b>Second<\/b>/, /First/]);
  await app.tap(/Second/);
  await expect(app.text('<img src=x> {{when}}')).toBeVisible();
  await app.tap('Back');
  await expect(app.tab('Messages, 1 unread')).toBeVisible();
});

test('programmes are current or past, with or without units, and list attendance', async ({ app }) => {
  await app.start(
    {},
    {
      programmes: [
        programme('V', 'P', { unitsDone: 47 }),
        programme('W', 'P', {
          type: 'functional_training',
          unitsApproved: null,
          unitsDone: null,
          validFrom: dateIn(-95),
        }),
        programme('X', 'P', { validUntil: dateIn(-1) }),
      ],
      appointments: [
        appointment('A', inWeek(-1, 2), { status: 'attended' }),
        appointment('B', inWeek(-2, 2), { status: 'missed' }),
      ],
    },
  );
  await app.tab('Programmes').click();
  await expect(app.button(/ done/)).toHaveText([/0 done · valid until/, /47 of 50 done · 3 left/, /Expired/]);
  await expect(app.heading('Past')).toBeVisible();
  await app.tap(/47 of 50/);
  for (const text of [/^Only 3 units are left/, '56-0417', 'Musterkasse', 'Attended', 'Missed'])
    await expect(app.text(text)).toBeVisible();
});

test('settings show the support address and give a copy of my data', async ({ app, page }) => {
  const { account } = await app.start();
  await app.tab('Settings').click();
  await expect(app.text('support@example.org')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/copy of my data/)]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: account.email },
    appointments: [{ title: 'Back training' }],
  });
});
