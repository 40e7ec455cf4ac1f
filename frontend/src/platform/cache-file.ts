import { File, Paths } from 'expo-file-system';

// The cache folder is left out of the phone's cloud backup, which health data must not reach.
const current = () => new File(Paths.cache, 'synced.json');
const next = () => new File(Paths.cache, 'synced.next.json');

export const cacheFile = {
  exists: () => current().exists || next().exists,

  read: () => [current(), next()].find(({ exists }) => exists)?.textSync() ?? null,

  /** Moving cannot replace a file. At every moment, though, the first of the two that exists is a whole one. */
  write(text: string) {
    const written = next();
    if (written.exists && !current().exists) next().move(current());
    written.write(text);
    if (current().exists) current().delete();
    written.move(current());
  },

  remove() {
    for (const file of [current(), next()]) if (file.exists) file.delete();
  },
};
