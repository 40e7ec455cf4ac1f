import type { Appointment, CancelReason, Slot } from '@rehab-sport/contract';
import { get, one, post } from './request';

export const changes = {
  listSlots: async (id: string) => (await get<{ slots: Slot[] }>(`${one('appointments', id)}/slots`)).slots,
  reschedule: (id: string, slotId: string, shown: { version: number; startsAt: string }) =>
    post<Appointment>(`${one('appointments', id)}/reschedule`, { slotId, ...shown }),
  cancel: (id: string, reason: CancelReason | undefined, shown: { version: number }) =>
    post<Appointment>(`${one('appointments', id)}/cancel`, { reason, ...shown }),
};
