import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onNewInstallation } from '@/platform/installation';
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
  /** When another confirmation mail can be asked for. */
  resendAt?: number;
  /** While it is not known whether the account was deleted. */
  deletionSentAt?: number;
  awaitsDeletionReply?: boolean;
  /** Tokens signed out without a network, which the server has yet to hear of. */
  owedSignOuts: string[];
}

export const useSession = create<Session>()(
  persist((): Session => ({ epoch: 0, owedSignOuts: [] }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ token, pendingEmail, deletionSentAt, owedSignOuts }) => ({
      token,
      pendingEmail,
      deletionSentAt,
      owedSignOuts,
    }),
  }),
);

/** Carried between the forms, so that it is typed once. Not in the session, whose every change is written to the keychain. */
export const useTypedEmail = create(() => '');

export const bearer = (token: string | undefined) => `Bearer ${token}`;

const NOTHING_PENDING = { pendingEmail: undefined, pendingPassword: undefined, resendAt: undefined };

export const dropPendingAccount = () => useSession.setState(NOTHING_PENDING);

/** The cache goes first: whatever interrupts this, no account finds another's data. */
function switchTo(token: string | undefined, endedBy?: Ending) {
  forgetSynced();
  useTypedEmail.setState('');
  useSession.setState(({ epoch }) => ({
    token,
    endedBy,
    epoch: epoch + 1,
    deletionSentAt: undefined,
    ...NOTHING_PENDING,
  }));
}

export const beginSession = (token: string) => switchTo(token);
export const endSession = (endedBy: Ending) => switchTo(undefined, endedBy);

/** The server, which must stop this phone's notifications, is owed word of it. */
export function abandonSession() {
  const { token, owedSignOuts } = useSession.getState();
  if (token) useSession.setState({ owedSignOuts: [...owedSignOuts, token] });
  endSession('signedOut');
}

onNewInstallation(abandonSession);

/** The server no longer knows the session. After an unanswered request to delete the account, that is the answer. */
export function loseSession() {
  const { awaitsDeletionReply, deletionSentAt } = useSession.getState();
  if (!awaitsDeletionReply) endSession(deletionSentAt ? 'deleted' : 'expired');
}

/** Call before a request. The result says whether its reply still belongs to whoever is signed in. */
export function watchSession() {
  const { epoch } = useSession.getState();
  return () => useSession.getState().epoch === epoch;
}
