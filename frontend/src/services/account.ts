import { DAY_MS, normaliseEmail } from '@rehab-sport/contract';
import { jwtDecode } from 'jwt-decode';
import { serverNow } from '@/stores/clock';
import { beginSession, endSession, useSession, watchSession } from '@/stores/session';
import { accounts } from './api';
import { codeOf } from './failure';

// Tokens last 90 days, so this renews about once a week.
const RENEW_BELOW_MS = 83 * DAY_MS;

function awaitVerification(email: string, password: string, mailSentAt?: number) {
  useSession.setState({
    pendingEmail: normaliseEmail(email),
    pendingPassword: password,
    mailSentAt,
    endedBy: undefined,
  });
}

export async function signUp(email: string, password: string) {
  await accounts.signUp(email, password);
  awaitVerification(email, password, Date.now());
}

/** False if the address has yet to be confirmed. */
export async function signIn(email: string, password: string, call = accounts.signIn) {
  try {
    beginSession(await call(email, password));
    return true;
  } catch (error) {
    if (codeOf(error) !== 'email_unverified') throw error;
    awaitVerification(email, password, useSession.getState().mailSentAt);
    return false;
  }
}

export async function deliverSignOuts() {
  for (const token of useSession.getState().owedSignOuts) {
    const failure = await accounts.signOut(token).catch((error: unknown) => error);
    if (failure && codeOf(failure) !== 'session_expired') return;
    useSession.setState(({ owedSignOuts }) => ({ owedSignOuts: owedSignOuts.filter((owed) => owed !== token) }));
  }
}

/** Works without a network too. The server, which must stop this phone's notifications, is told when there is one. */
export function signOut() {
  const { token, owedSignOuts } = useSession.getState();
  if (token) useSession.setState({ owedSignOuts: [...owedSignOuts, token] });
  endSession('signedOut');
  void deliverSignOuts();
}

export async function deleteAccount(password: string) {
  await accounts.deleteAccount(password);
  endSession('deleted');
}

/** Call after a sync, so that a wrong clock has been corrected if it could be. */
export async function tendToken(serverReached: boolean) {
  const { token } = useSession.getState();
  if (!token) return;
  const leftMs = (jwtDecode(token).exp ?? 0) * 1000 - serverNow();
  if (leftMs <= 0) return endSession('expired');
  if (!serverReached || leftMs > RENEW_BELOW_MS) return;

  const stillSignedIn = watchSession();
  const renewed = await accounts.renew().catch(() => undefined);
  if (renewed && stillSignedIn()) useSession.setState({ token: renewed });
}
