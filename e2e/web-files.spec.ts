import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { COMMAND, startServerProcess } from '../testing/server-process';
import { expect, test } from './support/app';

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a new release shows from the next launch, and an open tab keeps its files', async ({ app, page }, testInfo) => {
    const dist = testInfo.outputPath('dist');
    cpSync(dirname(dirname(COMMAND)), dist, { recursive: true });
    const web = join(dist, 'web');
    const script = `/_expo/static/js/web/${readdirSync(join(web, '_expo/static/js/web')).find((name) => /^entry-.*js$/.test(name))}`;
    const worker = readFileSync(new URL('../frontend/public/offline-worker.js', import.meta.url));
    const server = await startServerProcess({ DATA_DIR: testInfo.outputPath('data') }, join(dist, 'server/main.js'));
    try {
      await page.goto(server.url);
      await page.evaluate(() => navigator.serviceWorker.ready);
      await page.goto(server.url);
      await expect(app.button('Create account')).toBeVisible();

      for (const name of readdirSync(web)) rmSync(join(web, name), { recursive: true });
      writeFileSync(join(web, 'index.html'), '<h1>New release</h1>');
      writeFileSync(join(web, 'offline-worker.js'), `const FILES = ['/index.html'], BUILD = 'new';\n${worker}`);
      await page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        const changed = new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', done));
        await Promise.all([registration.update(), changed]);
      });

      expect(await page.evaluate(async (path) => (await fetch(path, { cache: 'no-store' })).status, script)).toBe(200);
      await expect(app.button('Create account')).toBeVisible();
      await page.goto(server.url);
      await expect(app.heading('New release')).toBeVisible();
    } finally {
      await server.stop();
    }
  });
});
