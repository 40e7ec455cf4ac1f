const KEY = 'synced';

export const cacheFile = {
  exists: () => KEY in localStorage,
  read: () => localStorage.getItem(KEY),
  write: (text: string) => localStorage.setItem(KEY, text),
  remove: () => localStorage.removeItem(KEY),
};
