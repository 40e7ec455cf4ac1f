import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { DAY, newFacility, newParticipant, programme, slot } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();

test.each([
  [50, 6000],
  [1000, 100_000],
])('%i appointments take at most %i bytes on the wire', async (count, budget) => {
  const facility = await newFacility(server.url);
  const slots = Array.from({ length: count }, (_, n) => slot(`S${n}`, START + (n - count / 2) * 3 * DAY));
  const appointments = slots.map(({ ref }) => ({ ref, programmeRef: 'V', slotRef: ref }));
  await facility.write({ programmes: [programme('V', 'P')], slots, appointments });
  const { token } = await newParticipant(server, [facility, 'P']);

  for (const [encoding, unpack] of Object.entries({ gzip: gunzipSync, br: brotliDecompressSync })) {
    const headers = { authorization: `Bearer ${token}`, 'accept-encoding': encoding };
    const [reply] = await once(get(`${server.url}/api/appointments`, { headers }), 'response');
    const bytes = await buffer(reply);
    expect(bytes.length, encoding).toBeLessThanOrEqual(budget);
    expect(JSON.parse(String(unpack(bytes))).appointments).toHaveLength(count);
  }
});
