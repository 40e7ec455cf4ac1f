/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  link_invalid: 400,
  wrong_credentials: 401,
  session_expired: 401,
  email_unverified: 403,
  not_found: 404,
  code_invalid: 404,
  code_used: 409,
  not_open: 409,
  cancel_not_offered: 409,
  deadline_passed: 409,
  appointment_changed: 409,
  slot_unavailable: 409,
  slot_held: 409,
  too_large: 413,
  too_many_attempts: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
