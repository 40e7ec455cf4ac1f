const codeOf = (error: unknown) => (error instanceof Error ? String(Reflect.get(error, 'code')) : '');

/** Raised by `enter_as_participant`. */
export const isSessionGone = (error: unknown) => codeOf(error) === 'RS401';

/** SQLSTATE classes 08, 53 and 57 are connection, resource and shutdown faults. The driver's own have no code. */
export const isUnreachable = (error: unknown) =>
  /^(08|53|57|E[A-Z_]+$)/.test(codeOf(error)) ||
  (error instanceof Error && /Connection terminated|connection error|timeout exceeded/.test(error.message));
