import { test as base, expect } from '@playwright/test';
import { newAccount, newFacility, serverUrl } from './world';

/** The app as a participant handles it: by what is written on it. */
function drive(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const app = {
    button,
    tap: (name) => button(name).last().click(),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    tab: (name) => page.getByRole('tab', { name }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    sheet: page.getByRole('dialog'),
    nextCard: button(/^(Next appointment|Nächster Termin),/),
    rows: button(/, \d\d:\d\d (to|bis) \d\d:\d\d, /),
    open: (path = '/') => page.goto(serverUrl() + path),
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),

    async fillSignIn({ email, password }) {
      await app.field(/^E-mail$/i).fill(email);
      await app.field(/^Passwor[dt]$/).fill(password);
      await app.tap(/^(Sign in|Anmelden)$/);
    },
    async signIn(account) {
      await app.open('/auth/sign-in');
      await app.fillSignIn(account);
      await expect.poll(app.stored).toContain(account.email);
    },
    /** Signed in at a new facility. */
    async start(settings?, plan?) {
      const facility = await newFacility(settings, plan);
      const account = await newAccount(facility);
      await app.signIn(account);
      return { facility, account };
    },
    async openMoveSheet(slotName) {
      await app.nextCard.click();
      await app.tap('Reschedule');
      await app.tap(slotName);
    },
    async openCancelSheet() {
      await app.nextCard.click();
      await app.tap('Cancel appointment');
    },
  };
  return app;
}

export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(drive(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
