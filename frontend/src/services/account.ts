import { DAY_MS, MINUTE_MS, normaliseEmail, RESEND_WAIT_SECONDS } from '@rehab-sport/contract';
import { jwtDecode } from 'jwt-decode';
import { serverNow } from '@/stores/clock';
import { abandonSession, beginSession, endSession, loseSession, useSession, watchSession } from '@/stores/session';
import { accounts } from './api';
import { codeOf, mayHaveArrived, RequestFailure } from './failure';
import { sync } from './sync';

// Tokens last 90 days, so this renews about once a week.
const RENEW_BELOW_MS = 83 * DAY_MS;
const REQUEST_LOST_AFTER_MS = MINUTE_MS;

const waitToResend = (seconds: number) => useSession.setState({ resendAt: Date.now() + seconds * 1000 });

function awaitVerification(email: string, password: string) {
  useSession.setState({ pendingEmail: normaliseEmail(email), pendingPassword: password, endedBy: undefined });
}

export async function signUp(email: string, password: string) {
  await accounts.signUp(email, password);
  awaitVerification(email, password);
  waitToResend(RESEND_WAIT_SECONDS);
}

export async function resendVerification(email: string) {
  await accounts.resendVerification(email);
  waitToResend(RESEND_WAIT_SECONDS);
}

/** False if the address has yet to be confirmed. Signing in then has the server mail a new link. */
export async function signIn(email: string, password: string, call = accounts.signIn) {
  try {
    beginSession(await call(email, password));
    return true;
  } catch (error) {
    if (!(error instanceof RequestFailure) || error.code !== 'email_unverified') throw error;
    awaitVerification(email, password);
    if (error.retryAfterSeconds) waitToResend(error.retryAfterSeconds);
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

/** Works without a network too. */
export function signOut() {
  abandonSession();
  void deliverSignOuts();
}

/** Deleting ends the session, and other requests may learn of that before this one is answered, or in place of it. */
export async function deleteAccount(password: string) {
  const earlier = useSession.getState().deletionSentAt;
  useSession.setState({ deletionSentAt: Date.now(), awaitsDeletionReply: true });
  const failure = await accounts.deleteAccount(password).catch((error: unknown) => error);
  useSession.setState({ awaitsDeletionReply: false });
  if (!failure) return endSession('deleted');

  if (mayHaveArrived(failure)) await sync();
  else useSession.setState({ deletionSentAt: earlier });
  if (codeOf(failure) === 'session_expired') loseSession();
  throw failure;
}

/** After a sync, which has shown that the session stands, and corrected the clock. The phone's clock alone ends nothing. */
export async function tendSession() {
  const { token, deletionSentAt = Infinity } = useSession.getState();
  if (Date.now() - deletionSentAt > REQUEST_LOST_AFTER_MS) useSession.setState({ deletionSentAt: undefined });
  if (!token || (jwtDecode(token).exp ?? 0) * 1000 - serverNow() > RENEW_BELOW_MS) return;

  const stillSignedIn = watchSession();
  const renewed = await accounts.renew().catch(() => undefined);
  if (renewed && stillSignedIn()) useSession.setState({ token: renewed });
}
