import type { AppointmentStatus } from './vocabulary';

/** The earliest appointment that starts after `now` and is not cancelled, from a list sorted by start. */
export function nextAppointment<T extends { start: number; status: AppointmentStatus }>(
  byStart: readonly T[],
  now: number,
): T | undefined {
  return byStart.find(({ start, status }) => start > now && status !== 'cancelled');
}
