export const APPOINTMENT_STATUSES = ['confirmed', 'rescheduled', 'cancelled', 'attended', 'missed'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const ACTORS = ['participant', 'facility'] as const;

export const CANCEL_REASONS = ['illness', 'time_clash', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** In order of precedence: the first that applies is the one given. */
export const REFUSAL_REASONS = ['not_open', 'cancel_not_offered', 'deadline_passed', 'no_alternative'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const PROGRAMME_TYPES = ['rehab_sport', 'functional_training'] as const;
export const PROGRAMME_STATES = ['active', 'completed', 'expired'] as const;
export type ProgrammeState = (typeof PROGRAMME_STATES)[number];

export const REMINDER_HOURS = [1, 3, 24] as const;
export const PLATFORMS = ['ios', 'android'] as const;
export const PUSH_KINDS = ['reminder', 'change', 'message'] as const;

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The iOS bundle id and Android package name. The push relay needs it as the iOS topic. */
export const APP_ID = 'de.rehabsport.appointment';
