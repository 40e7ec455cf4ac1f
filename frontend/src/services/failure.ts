import type { ErrorCode } from '@rehab-sport/contract';
import { t } from '@/i18n';

/** `offline`: nothing was sent. `no_reply`: the request may or may not have arrived. */
export class RequestFailure extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'no_reply',
    readonly retryAfterSeconds = 0,
  ) {
    super(code);
  }
}

export const codeOf = (error: unknown) => (error instanceof RequestFailure ? error.code : undefined);

export const isUnreachable = (error: unknown) => codeOf(error) === 'offline' || codeOf(error) === 'no_reply';

export function failureText(error: unknown) {
  if (isUnreachable(error)) return t('errors.offline');
  if (!(error instanceof RequestFailure)) return t('errors.other');
  switch (error.code) {
    case 'too_many_attempts':
      return t('errors.waitMinutes', { count: Math.ceil(error.retryAfterSeconds / 60) });
    case 'wrong_credentials':
    case 'code_invalid':
    case 'code_used':
    case 'invalid_input':
      return t(`errors.${error.code}`);
    default:
      return t('errors.other');
  }
}
