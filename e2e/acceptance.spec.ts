import { expect, test } from './support/app';
import {
  appointment,
  dateIn,
  FRIDAY,
  fromNow,
  HOUR,
  mailedUrl,
  newAccount,
  newEmail,
  newFacility,
  PASSWORD,
  programme,
  slot,
  times,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

async function signUp(app, page, email) {
  await app.open();
  await app.tap('Create account');
  await app.field('E-mail').fill(email);
  await app.field('Password').fill(PASSWORD);
  await app.field('Repeat password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await app.tap('Create account');
  await expect(app.heading('Verify e-mail')).toBeVisible();
}

async function enterCode(app, code) {
  await app.field('App code').fill(code);
  await app.tap('Add code');
}

const in48Hours = () => ({ appointments: [appointment('A', fromNow(48 * HOUR))] });

test('the main job: sign up, verify, add a code, move one appointment and cancel another', async ({
  app,
  page,
  context,
}) => {
  const facility = await newFacility();
  await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', slotRef: 'S3' }] });
  const email = newEmail();
  await signUp(app, page, email);
  await app.tap("I've verified");
  await expect(app.text(/not confirmed yet/)).toBeVisible();
  await expect(app.button(/^Resend in \d+ s$/)).toBeDisabled();

  const mail = await context.newPage();
  await mail.goto(await mailedUrl(email, 'verify'));
  await mail.getByRole('button').click();
  await expect(mail.getByRole('heading')).toHaveText('E-mail address confirmed');
  await mail.close();
  await app.tap("I've verified");
  await enterCode(app, (await facility.issueCode()).code);

  await app.openMoveSheet(/^Wednesday .*17:00 to/);
  await app.tap('Move appointment');
  await expect(app.text(/^Appointment moved to Wednesday .*17:00$/)).toBeInViewport();
  await expect(app.button(/^Wednesday .*Rescheduled$/)).toBeInViewport();
  await app.tap(/^Friday .*Confirmed$/);
  await app.tap('Cancel appointment');
  await page.getByRole('radio', { name: 'Illness' }).click();
  await app.tap('Yes, cancel it');
  await expect(app.button(/^Friday .*Cancelled$/)).toBeInViewport();

  expect(await facility.changes()).toMatchObject([
    { kind: 'rescheduled', appointmentRef: 'A', slotRef: 'S2' },
    { kind: 'cancelled', appointmentRef: 'B', cancelReason: 'illness' },
  ]);
});

test('1. Sign up', async ({ app, page }) => {
  await signUp(app, page, newEmail());
  await app.open('/add-code');
  await expect(app.heading('Verify e-mail')).toBeVisible();
  await expect(app.field('Password')).toBeVisible();
  await expect(app.field('App code')).toBeHidden();
  expect(await app.stored()).not.toContain(PASSWORD);
});

test('2. First code', async ({ app }) => {
  const facility = await newFacility();
  const { code } = await facility.issueCode();
  await app.signIn(await newAccount());
  await enterCode(app, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await expect(app.text('Connected to Reha Lindenau: 1 programme')).toBeVisible();
  await app.tap(/^Go to /);
  await expect(app.rows).toHaveText([/Back training/]);
  expect((await facility.call('GET', '/facility/codes')).codes).toMatchObject([{ status: 'redeemed' }]);
});

test('3. Reused code', async ({ app }) => {
  const [first, second] = [await newAccount(await newFacility()), await newAccount()];
  await app.signIn(second);
  await enterCode(app, first.codes[0].code);
  await expect(app.text('Code already used')).toBeVisible();
  expect((await second.call('GET', '/links')).links).toEqual([]);
});

test('4. Two facilities', async ({ app, page }) => {
  const pool = await newFacility({ name: 'Bad am Park' }, { appointments: [appointment('B', FRIDAY)] });
  await app.signIn(await newAccount(await newFacility(), pool));
  await app.tap(/^Go to /);
  await expect(app.rows).toHaveText([/Reha Lindenau/, /Bad am Park/]);
  await page.getByRole('radio', { name: 'Bad am Park' }).click();
  await expect(app.rows).toHaveText([/Bad am Park/]);
  await expect(app.nextCard).toContainText('Reha Lindenau');
});

test('5. Cancel allowed', async ({ app }) => {
  const { facility } = await app.start({}, in48Hours());
  await app.openCancelSheet();
  await app.tap('Yes, cancel it');
  await expect(app.rows).toHaveText([/Cancelled/]);
  expect((await facility.read('appointments', 'A')).status).toBe('cancelled');
});

test('6. Cancel not allowed', async ({ app }) => {
  await app.start({ allowsCancel: false }, in48Hours());
  await app.nextCard.click();
  await expect(app.text('This facility does not take cancellations in the app')).toBeVisible();
  await expect(app.button('Cancel appointment')).toBeHidden();
  await expect(app.button('Call the facility')).toBeVisible();
});

test('7. Full slot', async ({ app }) => {
  const { facility } = await app.start();
  await facility.write({
    programmes: [programme('W', 'Q')],
    slots: [slot('S2', WEDNESDAY, { capacity: 1 })],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S1' }],
  });
  await app.openMoveSheet(/^Wednesday .*1 place free$/);
  const [rival, { id }] = [await newAccount([facility, 'Q']), await facility.read('appointments', 'B')];
  await rival.call('POST', `/appointments/${id}/reschedule`, { slotId: (await facility.read('slots', 'S2')).id });
  await app.tap('Move appointment');
  await expect(app.text('Slot no longer available')).toBeVisible();
  await expect(app.text(/^Your appointment stands: Tuesday/)).toBeVisible();
  await expect(app.rows).toHaveText([/^15:00/]);
});

test('8. Progress', async ({ app }) => {
  await app.start();
  await app.tab('Programmes').click();
  await expect(app.text('12 of 50 done · 38 left')).toBeVisible();
  await expect(app.text('Expires soon')).toBeHidden();
});

test('9. Expiry warning', async ({ app }) => {
  await app.start({ expiryWarnDays: 28 }, { programmes: [programme('V', 'P', { validUntil: dateIn(20) })] });
  await app.tab('Programmes').click();
  await app.text('Expires soon').click();
  await expect(app.text(/ends in 20 days.*new prescription/)).toBeVisible();
});

test('10. Facility change push', async ({ app, page }) => {
  const { facility } = await app.start();
  await app.tab('Settings').click();
  await app.tap(/Notifications/);
  const master = page.getByRole('switch', { name: 'Allow notifications' });
  await expect(master).not.toBeChecked();
  await master.click();
  await expect(master).toBeChecked();

  await facility.edit('appointments', 'A', times(TUESDAY.set({ hour: 12 })));
  await app.text('Appointment changed').click();
  await expect(app.text('12:00 – 12:45')).toBeVisible();
  await expect(app.text(/^Moved from Tue .*10:00 by the facility$/)).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('11. Offline', async ({ app, page, context }) => {
    const { facility } = await app.start();
    await facility.message('Closed on Monday');
    await expect(app.tab('Messages, 1 unread')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await app.open();

    await expect(app.text(/^Offline · updated \d\d:\d\d$/)).toBeVisible();
    await app.tab('Programmes').click();
    await expect(app.text('12 of 50 done · 38 left')).toBeVisible();
    await app.tab('Messages').click();
    await app.tap(/Closed on Monday/);
    await expect(app.text('Please use the side door.')).toBeVisible();
    await app.open('/account/facilities');
    await expect(app.button('Add code')).toBeDisabled();
    await app.open();
    await app.tap(/^Go to /);
    await app.rows.click();
    await expect(app.button('Reschedule')).toBeDisabled();
    await expect(app.button('Cancel appointment')).toBeDisabled();

    await context.setOffline(false);
    await expect(app.button('Reschedule')).toBeEnabled();
    await expect(app.text(/^Offline/)).toBeHidden();
    await expect.poll(app.stored).toContain('read\\":true');
  });
});

test('12. Delete account', async ({ app }) => {
  const { facility, account } = await app.start();
  await app.tab('Settings').click();
  await app.tap('Delete account');
  await app.field('Password').fill('wrong password');
  await app.tap('Delete my account');
  await expect(app.text('Please type DELETE.')).toBeVisible();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(app.text('That is not your password.')).toBeVisible();
  await app.field('Password').fill(PASSWORD);
  await app.tap('Delete my account');

  await expect(app.text('Your account has been deleted.')).toBeVisible();
  expect(await app.stored()).not.toContain('Lindenau');
  await app.tap('Sign in');
  await app.fillSignIn(account);
  await expect(app.text('Wrong e-mail address or password.')).toBeVisible();
  expect((await facility.read('appointments', 'A')).status).toBe('confirmed');
});
