// Keeps the web app's own files, never its data. The build puts their list in front, as FILES, and its name, as BUILD.
/* global FILES, BUILD */
const PAGE = '/index.html';
const SERVER_PAGES = /^\/(api|verify|reset|mailbox)(\/|$)/;
const PAGE_WITHIN_MS = 1500;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const removeOld = (names) => Promise.all(names.filter((name) => name !== BUILD).map((name) => caches.delete(name)));
  event.waitUntil(caches.keys().then(removeOld));
});

/** The network comes first, so that a new release shows at once. */
async function page(request) {
  const fresh = await fetch(request.url, { signal: AbortSignal.timeout(PAGE_WITHIN_MS) }).catch(() => undefined);
  return fresh?.ok ? fresh : ((await caches.match(PAGE, { ignoreVary: true })) ?? fetch(request));
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && !SERVER_PAGES.test(pathname)) event.respondWith(page(request));
  else if (FILES.includes(pathname))
    event.respondWith(caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
});
