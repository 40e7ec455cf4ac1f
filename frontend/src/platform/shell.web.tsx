import type { PropsWithChildren } from 'react';
import { language } from '@/i18n';

document.documentElement.lang = language;

// Keeps the app's own files, so that it opens without a network as the phone app does.
navigator.serviceWorker?.register('/offline-worker.js').catch(() => undefined);

export const Shell = ({ children }: PropsWithChildren) => children;
