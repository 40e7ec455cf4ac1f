import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/platform/secure-storage';
import { forgetSynced } from './synced';

export type Ending = 'signedOut' | 'expired' | 'deleted';

interface Session {
  token?: string;
  /** Counts sign-ins and their ends, so that a late reply can tell that it belongs to an earlier one. */
  epoch: number;
  endedBy?: Ending;
  /** An account that waits for its e-mail to be confirmed. */
  pendingEmail?: string;
  /** Held in memory only. */
  pendingPassword?: string;
  mailSentAt?: number;
  /** Carried between the forms, so that it is typed once. */
  typedEmail: string;
  /** Tokens signed out without a network, which the server has yet to hear of. */
  owedSignOuts: string[];
}

export const useSession = create<Session>()(
  persist((): Session => ({ epoch: 0, typedEmail: '', owedSignOuts: [] }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ token, pendingEmail, owedSignOuts }) => ({ token, pendingEmail, owedSignOuts }),
  }),
);

export const bearer = (token: string | undefined) => `Bearer ${token}`;

const NOTHING_PENDING = { pendingEmail: undefined, pendingPassword: undefined, mailSentAt: undefined };

export const dropPendingAccount = () => useSession.setState(NOTHING_PENDING);

/** The cache goes first: whatever interrupts this, no account finds another's data. */
function switchTo(token: string | undefined, endedBy?: Ending) {
  forgetSynced();
  useSession.setState(({ epoch }) => ({ token, endedBy, epoch: epoch + 1, typedEmail: '', ...NOTHING_PENDING }));
}

export const beginSession = (token: string) => switchTo(token);
export const endSession = (endedBy: Ending) => switchTo(undefined, endedBy);

/** Call before a request. The result says whether its reply still belongs to whoever is signed in. */
export function watchSession() {
  const { epoch } = useSession.getState();
  return () => useSession.getState().epoch === epoch;
}
