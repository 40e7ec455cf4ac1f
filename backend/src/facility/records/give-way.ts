// An import shares the event loop with every other facility's requests, so it works in short spells.
import { setImmediate as nextTurn } from 'node:timers/promises';

const SPELL_MS = 3;
const BATCH_SIZE = 500;

export async function forEachGivingWay<T>(items: Iterable<T>, work: (item: T, index: number) => void) {
  let spellEnds = performance.now() + SPELL_MS;
  let index = 0;
  for (const item of items) {
    work(item, index++);
    if (performance.now() < spellEnds) continue;
    await nextTurn();
    spellEnds = performance.now() + SPELL_MS;
  }
}

/** As many as one statement should take or give. */
export function* batchesOf<T>(items: T[]) {
  for (let first = 0; first < items.length; first += BATCH_SIZE) yield items.slice(first, first + BATCH_SIZE);
}

export async function loadInBatches<Row>(keys: Iterable<string>, load: (keys: string[]) => Promise<Row[]>) {
  const rows: Row[] = [];
  for (const batch of batchesOf([...keys])) {
    for (const row of await load(batch)) rows.push(row);
  }
  return rows;
}

/** The distinct values of a field, added to `values`. */
export async function valuesOf<Key extends string>(
  items: Iterable<{ [K in Key]?: string | null }>,
  key: Key,
  values = new Set<string>(),
) {
  await forEachGivingWay(items, (item) => {
    const value = item[key];
    if (value) values.add(value);
  });
  return values;
}
