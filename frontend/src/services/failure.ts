import { ERROR_STATUS, type ErrorCode } from '@rehab-sport/contract';
import { t } from '@/i18n';

/**
 * `offline`: nothing was sent. `no_reply`: the request may or may not have arrived.
 * A newer server may answer with a code that is none of these.
 */
export type FailureCode = ErrorCode | 'offline' | 'no_reply' | (string & {});

export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly serverMessage?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export const codeOf = (error: unknown) => (error instanceof RequestFailure ? error.code : undefined);

export const isUnreachable = (error: unknown) => codeOf(error) === 'offline' || codeOf(error) === 'no_reply';

/** The request may have taken effect all the same. */
export const mayHaveArrived = (error: unknown) => codeOf(error) === 'no_reply' || codeOf(error) === 'server_error';

const WORDED = [
  'offline',
  'no_reply',
  'wrong_credentials',
  'code_invalid',
  'code_used',
  'invalid_input',
  'not_found',
] as const;

function reasonText({ code, serverMessage }: RequestFailure) {
  const worded = WORDED.find((known) => known === code);
  if (worded) return t(`errors.${worded}`);
  return code in ERROR_STATUS || !serverMessage ? t('errors.other') : serverMessage;
}

/** In her language if the app knows the code, and otherwise in the server's own words. */
export function failureText(error: unknown) {
  if (!(error instanceof RequestFailure)) return t('errors.other');
  const wait = t('errors.waitMinutes', { count: Math.ceil((error.retryAfterSeconds ?? 1) / 60) });
  if (error.code === 'too_many_attempts') return wait;
  const wasLastAttempt = error.retryAfterSeconds && (error.code === 'code_invalid' || error.code === 'code_used');
  return wasLastAttempt ? `${reasonText(error)}\n${wait}` : reasonText(error);
}
