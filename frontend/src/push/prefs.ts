import type { Prefs } from '@rehab-sport/contract';
import { create } from 'zustand';
import { notifications } from '@/services/api';
import { storeAgreed } from '@/services/sync';
import { watchSession } from '@/stores/session';

/** The choices that the server has yet to answer, oldest first. */
const useChoices = create<{ open: Partial<Prefs>[] }>(() => ({ open: [] }));
let lastSave: Promise<unknown> = Promise.resolve();

/** A switch moves when it is tapped, and moves back if saving fails. */
export const useShownPrefs = (saved: Prefs) =>
  useChoices(({ open }) => open).reduce<Prefs>((prefs, choice) => ({ ...prefs, ...choice }), saved);

/** Sends only what she changed, so that another device's choices stay, and one at a time, so that her last tap counts. */
export function savePrefs(choice: Partial<Prefs>) {
  const stillSignedIn = watchSession();
  useChoices.setState(({ open }) => ({ open: [...open, choice] }));
  const save = lastSave
    .then(async () => {
      const saved = stillSignedIn() && (await notifications.setPrefs(choice));
      if (saved && stillSignedIn()) storeAgreed('prefs', () => saved);
    })
    .finally(() => useChoices.setState(({ open }) => ({ open: open.slice(1) })));
  lastSave = save.catch(() => undefined);
  return save;
}
