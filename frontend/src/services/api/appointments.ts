import type { Appointment, AppointmentList, Part, SeenMark, SyncQuery, SyncReply } from '@rehab-sport/contract';
import { get, one, post } from './request';

export const schedule = {
  listAppointments: (query: { from?: string; to?: string; cursor?: string }) =>
    get<AppointmentList>('/appointments', query),
  listWithParts: (parts: readonly Part[], cursors: Omit<SyncQuery, 'parts'>) =>
    get<SyncReply>('/sync', { parts: parts.join(), ...cursors }),
  getAppointment: (id: string) => get<Appointment>(one('appointments', id)),
  markSeen: (seen: SeenMark[]) => post('/appointments/seen', { seen }),
};
