export function setUpPage(language: string) {
  document.documentElement.lang = language;
  // Keeps the app's own files, so that it opens without a network as the phone app does.
  navigator.serviceWorker?.register('/offline-worker.js').catch(() => undefined);
}
