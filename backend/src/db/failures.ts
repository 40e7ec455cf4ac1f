export const codeOf = (error: unknown) => (error instanceof Error ? String(Reflect.get(error, 'code')) : '');
const messageOf = (error: unknown) => (error instanceof Error ? error.message : '');

/** Raised by `enter_as_participant`. */
export const isSessionGone = (error: unknown) => codeOf(error) === 'RS401';

/** The driver's `query_timeout`. */
export const isSilence = (error: unknown) => messageOf(error) === 'Query read timeout';

/**
 * SQLSTATE classes 08, 53 and 57 are connection, resource and shutdown faults, and a statement's time limit. 25P03 and
 * 55P03 are the limits on idling and on waiting for a row. The driver's own faults have no code.
 */
export const isUnreachable = (error: unknown) =>
  /^(08|53|57|25P03|55P03|E[A-Z_]+$)/.test(codeOf(error)) ||
  /Connection terminated|not queryable|timeout exceeded/.test(messageOf(error)) ||
  isSilence(error);
