const KEY = 'synced';

export const cacheFile = {
  read: () => localStorage.getItem(KEY),
  write: (text: string) => localStorage.setItem(KEY, text),
  remove: () => localStorage.removeItem(KEY),
};
