import { cacheFile } from '@/platform/cache-file';
import { NOTHING_SYNCED, parseCache } from '@/stores/cache-format';
import fixture from './fixtures/cache-v1.json';
import { disk, PowerCut } from './support/disk';

const cacheAt = (syncedAt) => JSON.stringify({ ...fixture, synced: { ...fixture.synced, syncedAt } });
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
  useSynced.setState({ syncedAt: 2 });
  expect(disk.files.size).toBe(0);
  expect(useSynced.getState().data).toEqual(fixture.synced.data);
});

test('every field of a version-1 cache is read', () => {
  expect(parseCache(() => JSON.stringify(fixture))).toMatchObject(fixture.synced);
});

const withData = (data) =>
  JSON.stringify({ ...fixture, synced: { ...fixture.synced, data: { ...fixture.synced.data, ...data } } });

test.each([
  ['empty', ''],
  ['zeros', '\0'.repeat(64)],
  ['other JSON', 'null'],
  ['from a later version', JSON.stringify({ ...fixture, version: 99 })],
  ['without its messages', withData({ messages: undefined })],
  ['with a hollow appointment', withData({ appointments: [{}] })],
  ['with a hollow link', withData({ links: [{}] })],
])('a cache that is %s counts as none', (_, text) => {
  expect(parseCache(() => text)).toBe(NOTHING_SYNCED);
});
