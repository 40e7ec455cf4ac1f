import { hourFrom } from './records';
import { refuse } from './refusal';

export function changeRoutes(server) {
  const edit = (id, version, change) =>
    server.find(id).version === version ? server.edit(id, 'participant', change) : refuse('appointment_changed');

  return {
    'GET /appointments/:id/slots': () => ({ slots: server.slots }),
    'POST /appointments/:id/reschedule': ({ id, body: { slotId, version } }) => {
      const slot = server.slots.find((offered) => offered.id === slotId) ?? refuse('slot_unavailable');
      return edit(id, version, { slotId, ...hourFrom(slot.startsAt) });
    },
    'POST /appointments/:id/cancel': ({ id, body: { reason = null, version } }) =>
      edit(id, version, { status: 'cancelled', cancelReason: reason }),
  };
}
