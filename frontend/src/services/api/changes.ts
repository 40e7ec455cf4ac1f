import type { Absence, Appointment, Slot, SlotChoice } from '@rehab-sport/contract';
import { get, one, post, send } from './request';

const at = (id: string, action: string) => `${one('appointments', id)}/${action}`;

export const changes = {
  listSlots: async (id: string) => (await get<{ slots: Slot[] }>(at(id, 'slots'))).slots,
  reschedule: (id: string, choice: SlotChoice) => post<Appointment>(at(id, 'reschedule'), choice),
  rebook: (id: string, choice: SlotChoice) => post<Appointment>(at(id, 'rebook'), choice),
  cancel: (id: string, absence: Absence) => post<Appointment>(at(id, 'cancel'), absence),
  excuse: (id: string, absence: Absence) => post<Appointment>(at(id, 'excuse'), absence),
  withdraw: (id: string, { version }: Absence) =>
    send<Appointment>('delete', at(id, 'excuse'), { params: { version } }),
};
