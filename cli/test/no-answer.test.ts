import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { newFacility } from '../../backend/test/support/client';
import { useServer } from '../../backend/test/support/test-server';
import { freePort } from '../../testing/free-port';
import { COMMAND } from '../../testing/server-process';
import { startProxy } from './proxy';
import { FIXTURES, runCommand } from './run-command';

const server = useServer();
let facility;
beforeEach(async () => void (facility = await newFacility(server.url)));

const run = (REHAB_URL, ...args) => runCommand(COMMAND, args, { REHAB_URL, REHAB_KEY: facility.token });
const page = (status) => (response) => response.writeHead(status).end('<html>proxy</html>');

test("a proxy's 413 is a refusal that names the proxy", async () => {
  const { exit, err } = await run(
    await startProxy(server, { answer: page(413), passesWrites: false }),
    'import',
    ...FIXTURES,
  );
  expect([exit, err]).toEqual([1, expect.stringMatching(/proxy .* too large .* Nothing was stored.* again is safe/)]);
});

test.each([
  ["a proxy's 504", page(504), 'stopped waiting'],
  ["a proxy's 502 in JSON", (response) => response.writeHead(502).end('{"message":"upstream"}'), 'got no answer'],
  ['a cut connection', (response) => response.destroy(), 'broke off'],
])('after %s, an import may be stored, and can be sent again', async (_fault, answer, known) => {
  const { exit, err } = await run(await startProxy(server, { answer }), 'import', ...FIXTURES);
  expect([exit, err]).toEqual([3, expect.stringMatching(`${known}.* may have stored it.* again is safe`)]);
  expect(err).not.toContain('REHAB_URL');
  expect(JSON.parse((await run(server.url, 'import', ...FIXTURES, '--json')).out)).toMatchObject({ unchanged: 6 });
});

test('what would act twice is not called safe, and the advice for lost codes works', async () => {
  await run(server.url, 'import', ...FIXTURES);
  const proxy = await startProxy(server, { answer: page(504) });
  expect((await run(proxy, 'message', '--title', 'a', '--body', 'b')).err).toMatch(
    /`messages` before you send it again/,
  );

  const issueAll = (url) => run(url, 'codes', 'issue', '--all-unlinked', '--out', join(server.dataDir, 'codes.csv'));
  const [, advice] = /`(codes revoke .+)`/.exec((await issueAll(proxy)).err);
  await run(server.url, ...advice.split(' '));
  expect((await issueAll(server.url)).out).toContain('2 codes');
});

test('only an address without the server blames REHAB_URL', async () => {
  for (const url of [
    `http://127.0.0.1:${await freePort()}`,
    await startProxy(server, { answer: page(200), passesWrites: false }),
  ]) {
    expect(await run(url, 'set', '--name', 'Neu')).toMatchObject({
      exit: 3,
      err: expect.stringContaining('Check REHAB_URL'),
    });
  }
});
