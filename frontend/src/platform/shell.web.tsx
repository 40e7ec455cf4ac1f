import type { PropsWithChildren } from 'react';
import { language } from '@/i18n';
import { loadForms } from './form-screen.web';

const FORMS_AFTER_MS = 3000;

document.documentElement.lang = language;

// Keeps the app's own files, so that it opens without a network as the phone app does.
navigator.serviceWorker?.register('/offline-worker.js').catch(() => undefined);

// Fetched ahead, so that a form opens at once.
setTimeout(loadForms, FORMS_AFTER_MS);

export const Shell = ({ children }: PropsWithChildren) => children;
