import type { ErrorCode, ErrorReply, Problem } from '@rehab-sport/contract';

/** A refusal that the caller can act on. Throwing it rolls the transaction back. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorReply, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

/** A fault in the set-up, shown to the operator without a stack trace. */
export class StartError extends Error {}

const PROBLEMS_IN_MESSAGE = 5;
const PROBLEMS_IN_REPLY = 1000;

export function invalidInput(problems: Problem[]) {
  const named = problems.slice(0, PROBLEMS_IN_MESSAGE).map(({ path, message }) => `${path.join('.')}: ${message}`);
  if (problems.length > named.length) named.push(`and ${problems.length - named.length} more`);
  return new ApiError('invalid_input', named.join('; '), { problems: problems.slice(0, PROBLEMS_IN_REPLY) });
}

export const notFound = (what: string) => new ApiError('not_found', `No such ${what}.`);

export const sessionExpired = () => new ApiError('session_expired', 'Please sign in again.');

export const facilityBusy = () =>
  new ApiError(
    'facility_busy',
    'The facility is updating its plan. Nothing was changed. Please try again in a moment.',
    {
      retryAfterSeconds: 5,
    },
  );

export const databaseUnreachable = () =>
  new ApiError('unavailable', 'The database is not reachable. Please try again shortly.');

export const tooManyAttempts = (waitMs: number) =>
  new ApiError('too_many_attempts', 'Too many attempts. Please wait.', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
