import type { Language } from '@rehab-sport/contract';
import type { MailPurpose } from '../db/tables';

type Compose = (url: string) => { subject: string; text: string };

export const MAIL_TEXTS: Record<Language, Record<MailPurpose, Compose>> = {
  en: {
    verify: (url) => ({
      subject: 'Please confirm your e-mail address',
      text: `Hello,\n\nOpen this link to confirm your e-mail address for the Rehab Sport app:\n\n${url}\n\nIt works for 24 hours. If you did not sign up, please ignore this mail.\n`,
    }),
    reset: (url) => ({
      subject: 'Choose a new password',
      text: `Hello,\n\nOpen this link to choose a new password for the Rehab Sport app:\n\n${url}\n\nIt works for 2 hours. If you did not ask for it, please ignore this mail. Your password stays as it is.\n`,
    }),
    already_registered: () => ({
      subject: 'You already have an account',
      text: 'Hello,\n\nSomeone tried to sign up for the Rehab Sport app with this address, which already has an account. Nothing has changed.\n\nIf that was you, choose "Sign in" in the app, and "Forgot password" if you need a new one.\n',
    }),
  },
  de: {
    verify: (url) => ({
      subject: 'Bitte bestätigen Sie Ihre E-Mail-Adresse',
      text: `Guten Tag,\n\nmit diesem Link bestätigen Sie Ihre E-Mail-Adresse für die Rehasport-App:\n\n${url}\n\nEr gilt 24 Stunden. Wenn Sie sich nicht registriert haben, beachten Sie diese E-Mail bitte nicht.\n`,
    }),
    reset: (url) => ({
      subject: 'Neues Passwort wählen',
      text: `Guten Tag,\n\nmit diesem Link wählen Sie ein neues Passwort für die Rehasport-App:\n\n${url}\n\nEr gilt 2 Stunden. Wenn Sie ihn nicht angefordert haben, beachten Sie diese E-Mail bitte nicht. Ihr Passwort bleibt dann unverändert.\n`,
    }),
    already_registered: () => ({
      subject: 'Sie haben bereits ein Konto',
      text: 'Guten Tag,\n\njemand wollte sich mit dieser Adresse in der Rehasport-App registrieren. Es gibt dafür bereits ein Konto, und daran hat sich nichts geändert.\n\nWenn Sie das waren, wählen Sie in der App „Anmelden“ und, falls nötig, „Passwort vergessen“.\n',
    }),
  },
};
