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
    radio: (name) => page.getByRole('radio', { name, exact: true }),
    /** What the app says about her own changes, and any other notice. */
    note: (text) => page.getByRole('alert').filter({ hasText: text, visible: true }),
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
    async setTextSize(percent) {
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    },
    /** Gives a way to ask how many taps the page has had since. */
    async countTaps() {
      const counter = await page.evaluateHandle(() => {
        const seen = { taps: 0 };
        addEventListener('pointerdown', () => seen.taps++, true);
        return seen;
      });
      return () => counter.evaluate(({ taps }) => taps);
    },
    /** Call before signing in. The socket stays open, but brings no news. */
    muteEvents: () =>
      page.routeWebSocket('**/api/events', (socket) => socket.onMessage(() => socket.send('{"type":"pong"}'))),
    /** Requests to this address hang until the result is called. */
    async stall(url) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      await page.route(url, (route) => released.then(() => route.fallback()));
      return release;
    },
    /** The network dies with the first request to an address that ends so, which `arrives` or not. Gives its repair. */
    async breakNetworkAt(ending, { arrives }) {
      let state = 'whole';
      await page.route('**/api/**', async (route) => {
        if (state === 'whole' && route.request().url().endsWith(ending)) {
          state = 'broken';
          if (arrives) await route.fetch();
        }
        await (state === 'broken' ? route.abort() : route.fallback());
      });
      return () => (state = 'repaired');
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
