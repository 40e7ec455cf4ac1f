// These show on a locked screen, so they name no facility, no treatment and no message text.
import { inGermany, type Language } from '@rehab-sport/contract';

const TEXTS = {
  en: {
    reminder: ['Appointment reminder', "'Your appointment is on' cccc d MMMM 'at' HH:mm."],
    change: ['Appointment changed', 'Please open the app to see what has changed.'],
    calledOff: ['Appointment changed', 'An appointment no longer takes place. Please open the app.'],
    added: ['New appointment', 'Please open the app to see your new plan.'],
    message: ['New message', 'Please open the app to read it.'],
  },
  de: {
    reminder: ['Terminerinnerung', "'Ihr Termin ist am' cccc, d. MMMM 'um' HH:mm 'Uhr'."],
    change: ['Termin geändert', 'Bitte öffnen Sie die App, um die Änderung zu sehen.'],
    calledOff: ['Termin geändert', 'Ein Termin findet nicht statt. Bitte öffnen Sie die App.'],
    added: ['Neuer Termin', 'Bitte öffnen Sie die App, um Ihren neuen Plan zu sehen.'],
    message: ['Neue Nachricht', 'Bitte öffnen Sie die App, um sie zu lesen.'],
  },
} as const;

export type Wording = keyof typeof TEXTS.en;

/** Only a reminder has a start, and its text is a date pattern. */
export function pushText(wording: Wording, language: Language, startsAt: string | null) {
  const [title, text] = TEXTS[language][wording];
  return { title, message: startsAt ? inGermany(Date.parse(startsAt)).toFormat(text, { locale: language }) : text };
}
