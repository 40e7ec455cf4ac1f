import { cacheFile } from '@/platform/cache-file';
import { NOTHING_SYNCED, parseCache, serialiseCache } from '@/stores/cache-format';
import { disk, PowerCut } from './support/disk';
import { startingData } from './support/records';

const cacheAt = (syncedAt, data) =>
  serialiseCache({ ...NOTHING_SYNCED, data: { ...startingData(), ...data }, syncedAt });
const readBack = () => parseCache(cacheFile.read).syncedAt;

/** Writes from the present files once for each step at which the power can fail, and lastly to the end. */
function atEachInterruption(text, check) {
  const before = new Map(disk.files);
  for (let steps = 0, finished = false; !finished; steps++) {
    Object.assign(disk, { files: new Map(before), stepsLeft: steps });
    try {
      cacheFile.write(text);
      finished = true;
    } catch (error) {
      if (!(error instanceof PowerCut)) throw error;
    }
    disk.stepsLeft = Infinity;
    check(finished);
  }
}

test('a write interrupted at any step leaves the old cache or the new, also twice in a row', () => {
  cacheFile.write(cacheAt(1));
  atEachInterruption(cacheAt(2), (firstFinished) => {
    const survivor = readBack();
    expect(firstFinished ? [2] : [1, 2]).toContain(survivor);
    atEachInterruption(cacheAt(3), (finished) => expect(finished ? [3] : [survivor, 3]).toContain(readBack()));
  });
});

test('an interrupted first write counts as no cache, and the next write mends it', () => {
  atEachInterruption(cacheAt(1), () => {
    expect([NOTHING_SYNCED.syncedAt, 1]).toContain(readBack());
    cacheFile.write(cacheAt(2));
    expect(readBack()).toBe(2);
  });
});

test('removing also takes what an interrupted write left behind', () => {
  cacheFile.write(cacheAt(1));
  atEachInterruption(cacheAt(2), () => {
    cacheFile.remove();
    expect(disk.files.size).toBe(0);
  });
});

test('on a full disk, no outdated cache stays', () => {
  cacheFile.write(cacheAt(1));
  const { useSynced } = require('@/stores/synced');
  disk.full = true;
  useSynced.setState({ syncedAt: Date.now() });
  expect(disk.files.size).toBe(0);
  expect(useSynced.getState().data).toEqual(startingData());
});

test.each([
  ['empty', ''],
  ['zeros', '\0'.repeat(64)],
  ['other JSON', 'null'],
  ['from a later version', JSON.stringify({ ...JSON.parse(cacheAt(1)), version: 99 })],
  ['without its links', cacheAt(1, { links: undefined })],
  ['with messages that are no list', cacheAt(1, { messages: {} })],
  ['a hollow one of version 1', JSON.stringify({ version: 1, synced: {} })],
  ['with a hollow appointment', cacheAt(1, { appointments: [{}] })],
  ['with a hollow link', cacheAt(1, { links: [{}] })],
])('a cache that is %s counts as none', (_, text) => {
  expect(parseCache(() => text)).toBe(NOTHING_SYNCED);
});
