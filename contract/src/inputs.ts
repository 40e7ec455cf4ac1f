// Each input's rule, for the app's forms and the server's schemas alike.

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 200;
export const LINK_LABEL_MAX_LENGTH = 30;
export const APP_CODE_LENGTH = 8;
export const RESEND_WAIT_SECONDS = 60;

const EMAIL_MAX_LENGTH = 254;
// Accented Latin letters, also typed as a letter and its mark. The server knows a domain's other spellings.
const DOMAIN_LETTER = '[\\u0300-\\u036fa-z0-9ß-öø-ž-]';
const EMAIL_PATTERN = new RegExp(`^[a-z0-9!#$%&'*+/=?^_\`{|}~.-]+@(${DOMAIN_LETTER}+\\.)+${DOMAIN_LETTER}{2,}$`);
const APP_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${APP_CODE_LENGTH}}$`);

export const normaliseEmail = (typed: string) => typed.trim().toLowerCase();

export function isEmail(typed: string) {
  const email = normaliseEmail(typed);
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email);
}

/** Phone keyboards and word processors turn hyphens into other dashes. */
export const normaliseAppCode = (typed: string) => typed.replace(/[\s\-\u2010-\u2015\u2212]/g, '').toUpperCase();

export const isAppCode = (typed: string) => APP_CODE_PATTERN.test(normaliseAppCode(typed));
