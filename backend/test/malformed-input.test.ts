// Every route of the OpenAPI document gets a valid request with one part spoiled.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OPERATOR_KEY } from '../../testing/server-process';
import { caller, DAY, details, iso, newBooking, newEmail, ok, programme, slot } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();

const JUNK = [
  ...[
    '\0',
    'a\0b',
    '\ud800',
    '',
    ' ',
    'x'.repeat(6000),
    "'; drop table account; --",
    '<script>',
    '%',
    '../..',
    '__proto__',
  ],
  ...[
    '2027-02-30',
    '2027-02-30T10:00:00Z',
    '0000-01-01',
    '9999-12-31T23:59:59+14:00',
    '2027-06-01T10:00:00+23:59',
    '2027-06-01T24:00:00Z',
  ],
  ...['2027-06-01T10:00:00', '2099-12-31T23:59:59.9999999-23:59', '99999999999999999999', '-1'],
  ...[1e308, -1, 2 ** 31, 2 ** 53, 1.5, null, true, [], [[]], {}, { toString: 1 }],
];

const PLAIN_TEXT = /^[ -~\ufffd]{1,40}$/;
/** The text that a field takes, by "route field". */
const PROPER_TEXT = [
  [/ (name|address|title|body|label|note|group|costBearer|prescriptionNo|ref|\w+(Refs?|Name|Address))$/, PLAIN_TEXT],
  [/(devices token|(programmes|slots|appointments) after)$/, PLAIN_TEXT],
  [/ (from|to|startsAt|endsAt|issuedSince)$/, /^20\d\d-(06-01|12-31)T[\d:.]+[+-]23:59$/],
  [/ password$/, /^.{1,40}$/],
  [/ (phonePublic|code)$/, /^[\d-]+$/],
  [/changes after$/, /^\d{1,15}$/],
  // One that the server cannot read gets the whole list.
  [/( c|C)ursor$/, /^/],
];
const MAY_BE_BLANK = ['reason', 'label', 'phonePublic', 'participantRef', 'body'];

const isBlank = (junk) => junk === null || (typeof junk === 'string' && junk.trim() === '');
const isEmpty = (junk) => junk instanceof Object && Object.keys(junk).length === 0;

/** Where a piece of junk happens to be a proper value. Written apart from the schemas, so that a loosened one fails. */
function mayBeAccepted({ route, field, junk, proper }) {
  const takes = ([named, text]) => named.test(`${route} ${field}`) && text.test(junk);
  if (typeof junk === 'string' && PROPER_TEXT.some(takes)) return true;
  if (isBlank(junk)) return route === 'put /api/facility/records' || MAY_BE_BLANK.includes(field);
  if (isEmpty(junk)) return proper instanceof Object && Array.isArray(junk) === Array.isArray(proper);
  return junk === true && typeof proper === 'boolean';
}

const PLAUSIBLE = {
  email: newEmail(),
  password: 'long enough',
  code: 'ABCDEFGH',
  participantRef: 'P',
  phonePublic: '030 1',
  parts: 'links,messages',
};

function example(schema, name?) {
  if (name in PLAUSIBLE) return PLAUSIBLE[name];
  const { type, format, anyOf, properties, items, minimum = 0 } = schema;
  if (anyOf) return example(anyOf[0], name);
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  if (items) return [example(items)];
  if (properties) return Object.fromEntries(Object.entries(properties).map(([key, part]) => [key, example(part, key)]));
  return (
    { uuid: crypto.randomUUID(), 'date-time': iso(START) }[format] ?? { integer: minimum, boolean: true }[type] ?? '1'
  );
}

const pathsIn = (value) => [
  [],
  ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, part]) =>
    pathsIn(part).map((path) => [key, ...path]),
  ),
];
const spoil = (value, [key, ...rest], junk) =>
  key === undefined ? junk : Object.assign(structuredClone(value), { [key]: spoil(value[key], rest, junk) });
const inUrl = (value) =>
  encodeURIComponent(JSON.stringify(value).startsWith('"') ? value.toWellFormed() : JSON.stringify(value));

test('junk is refused, never with a 500, and a refusal stores nothing', async () => {
  const { paths } = await ok(caller(server.url).get('/openapi.json'));
  let refusals = 0;
  // Attempts are counted even when refused, and mail is sent in the background.
  const tables = (await server.tables()).filter((table) => table !== 'throttle' && table !== 'mail');
  // Writing a row gives it a new xmin.
  const fingerprints = tables.map((table) => `(select sum(xmin::text::bigint) from ${table}) as ${table}`);
  const stored = () => server.query(`select ${fingerprints.join()}`);
  const wronglyAccepted = [];

  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody, security }] of Object.entries(methods)) {
      if (!requestBody && parameters.length === 0) continue;
      const booking = await newBooking(server, START + 7 * DAY);
      const tokens = {
        participant: booking.participant.token,
        facility: booking.facility.token,
        operator: OPERATOR_KEY,
      };
      const authorization = `Bearer ${tokens[Object.keys(security?.[0] ?? {})[0]]}`;
      const records = {
        programmes: [programme('W', 'Q')],
        slots: [slot('T', START)],
        appointments: [{ ref: 'B', programmeRef: 'V', ...details(START) }],
      };
      const valid = {
        url: Object.fromEntries(
          parameters.map(({ name, schema }) => [
            name,
            name === 'id' ? booking.id : name === 'dryRun' ? false : example(schema, name),
          ]),
        ),
        ...(requestBody && {
          body: path.endsWith('records') ? records : example(requestBody.content['application/json'].schema),
        }),
      };
      const places = pathsIn(valid).filter((place) => place.length > (place[0] === 'body' ? 0 : 1));
      const spoilings = places.flatMap((place) => JUNK.map((junk) => [place, junk]));

      let before = await stored();
      for (const [place, junk] of fc
        .sample(fc.shuffledSubarray(spoilings, { minLength: Math.min(spoilings.length, 250) }), {
          seed: 7,
          numRuns: 1,
        })[0]
        .slice(0, 250)) {
        const { url, body } = spoil(valid, place, junk);
        const query = parameters.filter((part) => part.in === 'query').map(({ name }) => `${name}=${inUrl(url[name])}`);
        const address = `${server.url}${path.replace(/{(\w+)}/, (_, name) => inUrl(url[name]))}?${query.join('&')}`;
        const response = await fetch(address, {
          method: method.toUpperCase(),
          headers: { authorization, 'content-type': 'application/json' },
          body: JSON.stringify(body),
        });
        const reply = await response.text();
        const label = `${method} ${path} ${place.join('.')}=${JSON.stringify(junk).slice(0, 50)}`;
        expect(response.status, label).toBeLessThan(500);

        // A refusal for another reason, such as an unknown id, would hide that the junk got through.
        const isInPath = parameters.some((part) => part.in === 'path' && place.join() === `url,${part.name}`);
        if (response.ok || (response.status !== 400 && !isInPath)) {
          const proper = place.reduce((value, key) => value[key], valid);
          const field = place.findLast((key) => isNaN(key));
          // In an address everything is text.
          const received = place[0] === 'url' && typeof proper !== 'boolean' ? decodeURIComponent(inUrl(junk)) : junk;
          if (!mayBeAccepted({ route: `${method} ${path}`, field, junk: received, proper }))
            wronglyAccepted.push(label);
        }
        if (response.ok) {
          before = await stored();
          continue;
        }
        refusals += 1;
        expect(JSON.parse(reply), label).toMatchObject({ code: expect.any(String), message: expect.any(String) });
        expect(await stored(), label).toEqual(before);
      }
    }
  }
  expect(wronglyAccepted).toEqual([]);
  expect(refusals).toBeGreaterThan(1500);
}, 300_000);

test.each([
  ['application/json', '{"email":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', '['.repeat(30_000)],
  ['application/xml', '<a/>'],
  ['text/plain', 'hello'],
])('a %s body that is no request gets a clear 400', async (type, body) => {
  const response = await fetch(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_input']);
});

test.each(['/api/appointments/%', '/api/nowhere', '/verify', '/verify?token=%00'])(
  '%s is no server fault',
  async (path) => {
    expect((await fetch(server.url + path)).status).toBeLessThan(500);
  },
);
