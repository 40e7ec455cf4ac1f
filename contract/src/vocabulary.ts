export const APPOINTMENT_STATUSES = ['confirmed', 'rescheduled', 'cancelled', 'attended', 'missed'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const OPEN_STATUSES: readonly AppointmentStatus[] = ['confirmed', 'rescheduled'];
export const isOpen = (status: AppointmentStatus) => OPEN_STATUSES.includes(status);

export const ACTORS = ['participant', 'facility'] as const;

export const CANCEL_REASONS = ['illness', 'time_clash', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const ACTION_NAMES = ['reschedule', 'cancel', 'rebook', 'excuse'] as const;
export type ActionName = (typeof ACTION_NAMES)[number];

/** Installed apps know only these. A reason added to them must come with an action's `message`. */
export const REFUSAL_REASONS = [
  'not_open',
  'not_cancelled',
  'cancel_not_offered',
  'reschedule_not_offered',
  'rebook_not_offered',
  'excuse_not_offered',
  'deadline_passed',
  'programme_ended',
  'no_units_left',
  'no_alternative',
  'already_excused',
  'cancel_instead',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const PARTICIPANT_CHANGE_KINDS = [
  'rescheduled',
  'cancelled',
  'rebooked',
  'excused',
  'excuse_withdrawn',
] as const;
export type ParticipantChangeKind = (typeof PARTICIPANT_CHANGE_KINDS)[number];
export const CHANGE_KINDS = [...PARTICIPANT_CHANGE_KINDS, 'edited', 'removed'] as const;

/** What a participant is shown of a slot, and what an appointment takes from it. */
export const SLOT_DETAILS = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName', 'locationAddress'] as const;

export const PROGRAMME_TYPES = ['rehab_sport', 'functional_training'] as const;
export const PROGRAMME_STATES = ['active', 'completed', 'expired'] as const;
export type ProgrammeState = (typeof PROGRAMME_STATES)[number];

/** What the app holds of an account. Each has a route of its name. */
export const PARTS = ['appointments', 'links', 'programmes', 'messages', 'account', 'prefs', 'config'] as const;
export type Part = (typeof PARTS)[number];

export const REMINDER_HOURS = [1, 3, 24] as const;
export const PLATFORMS = ['ios', 'android'] as const;
export const PUSH_KINDS = ['reminder', 'change', 'message'] as const;

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The iOS bundle id and Android package name. The push relay needs it as the iOS topic. */
export const APP_ID = 'de.rehabsport.appointment';
