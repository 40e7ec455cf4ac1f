/** How long a mail server or relay may take to answer. Well within the outbox's lease. */
export const ANSWER_WITHIN_MS = 20_000;

/** A mail or push that is not known to have arrived. */
export class Undelivered extends Error {
  constructor(
    /** `failed` surely did not arrive, `refused` never will, and `unknown` may have. */
    readonly outcome: 'failed' | 'refused' | 'unknown',
    /** Goes to the log, so it never quotes the other side's free text. */
    readonly reason: string,
  ) {
    super(reason);
  }
}
