import {
  appointmentReply,
  appointmentsReply,
  cancelBody,
  idParams,
  periodQuery,
  rescheduleBody,
  slotsReply,
} from '@rehab-sport/contract/schemas';
import type { FastifyReply } from 'fastify';
import { asParticipant } from '../db/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { cancel, reschedule } from './changes';
import { listAppointments, listSlots, readAppointment } from './queries';

export function appointmentRoutes(api: Api, services: Services) {
  const one = { params: idParams, response: { 200: appointmentReply } };

  api.get('/appointments', { schema: { querystring: periodQuery, response: { 200: appointmentsReply } } }, (request) =>
    listAppointments(services, request.sessionId, request.query),
  );

  api.get('/appointments/:id', { schema: one }, ({ sessionId, params }) =>
    asParticipant(services.db, sessionId, (tx) => readAppointment(tx, params.id, services.now())),
  );

  api.get(
    '/appointments/:id/slots',
    { schema: { params: idParams, response: { 200: slotsReply } } },
    async (request, reply) => {
      const json = await listSlots(services, request.sessionId, request.params.id);
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
    },
  );

  api.post(
    '/appointments/:id/reschedule',
    { schema: { ...one, body: rescheduleBody } },
    ({ sessionId, params, body }) => reschedule(services, sessionId, params.id, body),
  );

  api.post('/appointments/:id/cancel', { schema: { ...one, body: cancelBody } }, ({ sessionId, params, body }) =>
    cancel(services, sessionId, params.id, body ?? {}),
  );
}
