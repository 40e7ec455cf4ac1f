// What the desk is told when the server's own answer is missing: what is known, and what to do next.
import { Failure } from './failure';

interface Attempt {
  base: string;
  /** Unset for a request that stores nothing. */
  ifUnsure: string | undefined;
}

/** Faults of a connection that stood, so that the request may have arrived. */
const AFTER_CONNECTING = new Set([
  'ECONNRESET',
  'ECONNABORTED',
  'EPIPE',
  'ETIMEDOUT',
  'UND_ERR_SOCKET',
  'UND_ERR_HEADERS_TIMEOUT',
  'UND_ERR_BODY_TIMEOUT',
  'UND_ERR_RES_CONTENT_LENGTH_MISMATCH',
]);

export const unsure = ({ ifUnsure }: Attempt, known: string) =>
  new Failure(
    'unreachable',
    ifUnsure ? `${known} The server may have stored it all the same: all of it, or nothing. ${ifUnsure}` : known,
  );

export function brokenOff(attempt: Attempt, error: unknown) {
  const code = (error as { cause?: { code?: string } }).cause?.code;
  if (code && AFTER_CONNECTING.has(code)) return unsure(attempt, `The connection to ${attempt.base} broke off.`);
  return new Failure(
    'unreachable',
    `No answer from the server at ${attempt.base}${code ? ` (${code})` : ''}. Check REHAB_URL.`,
  );
}

/** A reply that is not the server's: a proxy's, or that of whatever else is at this address. */
export function foreignReply(attempt: Attempt, status: number) {
  const proxy = `The proxy at ${attempt.base}`;
  if (status === 413) {
    return new Failure(
      'too_large',
      `${proxy} refused the request as too large (413). Nothing was stored, and sending it again is safe. ` +
        "Send fewer rows at a time, or ask the operator to raise the proxy's limit.",
    );
  }
  if (status === 504) return unsure(attempt, `${proxy} stopped waiting for the server (504).`);
  if (status >= 500) return unsure(attempt, `${proxy} got no answer from the server (${status}).`);
  return new Failure(
    'unreachable',
    `Something other than the server answered at ${attempt.base} (${status}). Check REHAB_URL.`,
  );
}
