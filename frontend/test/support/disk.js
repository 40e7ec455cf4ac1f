// expo-file-system in memory. As on a phone, a write is not atomic and a move cannot replace a file.

export class PowerCut extends Error {}

export const disk = {
  files: new Map(),
  /** How many more changes succeed before the power is cut. */
  stepsLeft: Infinity,
  full: false,
  cached: () => [...disk.files].flatMap(([uri, text]) => (uri.startsWith('cache/') ? text : [])),
  reset() {
    Object.assign(disk, { files: new Map(), stepsLeft: Infinity, full: false });
  },
};

function step(change) {
  if (disk.stepsLeft-- <= 0) throw new PowerCut();
  change();
}

class File {
  constructor(folder, name) {
    this.uri = `${folder}/${name}`;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  textSync() {
    this.mustExist();
    return disk.files.get(this.uri);
  }

  write(text) {
    step(() => disk.files.set(this.uri, ''));
    step(() => disk.files.set(this.uri, text.slice(0, text.length / 2)));
    if (disk.full) throw new Error('No space left on device');
    step(() => disk.files.set(this.uri, text));
  }

  delete() {
    this.mustExist();
    step(() => disk.files.delete(this.uri));
  }

  move(target) {
    if (target.exists) throw new Error(`${target.uri} exists`);
    const text = this.textSync();
    step(() => disk.files.set(target.uri, text).delete(this.uri));
    this.uri = target.uri;
  }

  mustExist() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export const CACHE_FILE = 'cache/synced.json';
export const cachedData = () => JSON.parse(disk.files.get(CACHE_FILE)).synced.data;
export const fileSystem = { File, Paths: { cache: 'cache', document: 'documents' } };
