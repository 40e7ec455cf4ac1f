import type { Appointment, AppointmentList, SeenMark } from '@rehab-sport/contract';
import { get, one, post } from './request';

export const schedule = {
  listAppointments: (query: { from?: string; to?: string; cursor?: string }) =>
    get<AppointmentList>('/appointments', query),
  getAppointment: (id: string) => get<Appointment>(one('appointments', id)),
  markSeen: (seen: SeenMark[]) => post('/appointments/seen', { seen }),
};
