import type { Appointment, AppointmentList } from '@rehab-sport/contract';
import { get, one } from './request';

export const schedule = {
  listAppointments: (from?: string, to?: string) => get<AppointmentList>('/appointments', { from, to }),
  getAppointment: (id: string) => get<Appointment>(one('appointments', id)),
};
