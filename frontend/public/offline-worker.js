// Keeps the web app's own files, never its data, so that a launch waits for no network. A new release is fetched in the
// background, and shows from the next launch. The build puts the files' list in front, as FILES, and its name, as BUILD.
/* global FILES, BUILD */
const PAGE = '/index.html';
const SERVER_PAGES = /^\/(api|verify|reset|mailbox)(\/|$)/;
const HASHED_FILES = /^\/(_expo|assets)\//;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

/** The release before stays: an open tab still runs it, and the server no longer has its files. */
async function removeOldReleases() {
  const others = (await caches.keys()).filter((name) => name !== BUILD);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(removeOldReleases()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const answerWith = (path, cacheName) =>
    event.respondWith(caches.match(path, { cacheName, ignoreVary: true }).then((kept) => kept ?? fetch(request)));

  if (request.mode === 'navigate' && !SERVER_PAGES.test(pathname)) answerWith(PAGE, BUILD);
  else if (HASHED_FILES.test(pathname)) answerWith(pathname);
});
