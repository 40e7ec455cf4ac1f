import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@rehab-sport/contract';

const en = {
  verifyTitle: 'Confirm your e-mail address',
  verifyIntro: 'One tap, and your account is ready.',
  verifyButton: 'Confirm e-mail address',
  verifiedTitle: 'E-mail address confirmed',
  verifiedIntro: "Go back to the app and tap “I've verified”.",
  resetTitle: 'Choose a new password',
  password: `New password (at least ${PASSWORD_MIN_LENGTH} characters)`,
  repeat: 'Repeat password',
  resetButton: 'Save password',
  wrongLength: `The password needs ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters.`,
  mismatch: 'The two passwords differ.',
  resetDoneTitle: 'Password saved',
  resetDoneIntro: 'Go back to the app and sign in with your new password.',
  deadTitle: 'This link no longer works',
  deadIntro: 'It has been used already, or it is too old. Try signing in, or ask for a new link in the app.',
};

const de: typeof en = {
  verifyTitle: 'E-Mail-Adresse bestätigen',
  verifyIntro: 'Einmal tippen, dann ist Ihr Konto bereit.',
  verifyButton: 'E-Mail-Adresse bestätigen',
  verifiedTitle: 'E-Mail-Adresse bestätigt',
  verifiedIntro: 'Gehen Sie zurück zur App und tippen Sie auf „Ich habe bestätigt“.',
  resetTitle: 'Neues Passwort wählen',
  password: `Neues Passwort (mindestens ${PASSWORD_MIN_LENGTH} Zeichen)`,
  repeat: 'Passwort wiederholen',
  resetButton: 'Passwort speichern',
  wrongLength: `Das Passwort braucht ${PASSWORD_MIN_LENGTH} bis ${PASSWORD_MAX_LENGTH} Zeichen.`,
  mismatch: 'Die beiden Passwörter sind verschieden.',
  resetDoneTitle: 'Passwort gespeichert',
  resetDoneIntro: 'Gehen Sie zurück zur App und melden Sie sich mit dem neuen Passwort an.',
  deadTitle: 'Dieser Link gilt nicht mehr',
  deadIntro:
    'Er wurde schon benutzt oder ist zu alt. Versuchen Sie sich anzumelden, oder fordern Sie in der App einen neuen Link an.',
};

export const PAGE_TEXTS = { en, de };
export type PageTexts = typeof en;
