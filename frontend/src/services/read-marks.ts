import { watchSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import { facilities } from './api';
import { codeOf } from './failure';
import { storeAgreed } from './sync';

export async function deliverReadMarks() {
  const stillSignedIn = watchSession();
  for (const id of useSynced.getState().unsentReadMarks) {
    const failure = await facilities.markRead(id).catch((error: unknown) => error);
    if (!stillSignedIn() || (failure && codeOf(failure) !== 'not_found')) return;
    storeAgreed('messages', (messages) =>
      messages.map((message) => (message.id === id ? { ...message, read: true } : message)),
    );
    useSynced.setState(({ unsentReadMarks }) => ({
      unsentReadMarks: unsentReadMarks.filter((unsent) => unsent !== id),
    }));
  }
}

/** Counts at once, also offline. */
export function markRead(id: string) {
  useSynced.setState(({ unsentReadMarks }) => ({ unsentReadMarks: [...unsentReadMarks, id] }));
  void deliverReadMarks();
}
