import {
  absenceBody,
  appointmentReply,
  appointmentsQuery,
  appointmentsReply,
  idParams,
  seenBody,
  slotChoiceBody,
  slotsReply,
  versionQuery,
} from '@rehab-sport/contract/schemas';
import type { FastifyReply } from 'fastify';
import { writeOwnRows } from '../accounts/own-rows';
import { asParticipant } from '../db/access';
import { publish } from '../events/publish';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { cancel, excuse, makeChange, rebook, reschedule, withdrawExcuse } from './changes';
import { markSeen } from './history';
import { listAppointments, listSlots, readAppointment } from './queries';

export function appointmentRoutes(api: Api, services: Services) {
  const one = { params: idParams, response: { 200: appointmentReply } };

  api.get(
    '/appointments',
    { schema: { querystring: appointmentsQuery, response: { 200: appointmentsReply } } },
    ({ sessionId, query }) => listAppointments(services, sessionId, query),
  );

  api.post('/appointments/seen', { schema: { body: seenBody, response: noContent } }, async (request, reply) => {
    await writeOwnRows(services, request.sessionId, async (tx, accountId) => {
      const [id] = await markSeen(tx, request.body.seen);
      if (id) await publish(tx, [{ topic: `account:${accountId}`, type: 'appointment.changed', id }]);
    });
    return reply.code(204).send();
  });

  api.get('/appointments/:id', { schema: one }, ({ sessionId, params }) =>
    asParticipant(services.db, sessionId, (tx) => readAppointment(tx, params.id, services.now())),
  );

  api.get(
    '/appointments/:id/slots',
    { schema: { params: idParams, response: { 200: slotsReply } } },
    async ({ sessionId, params }, reply) => {
      const json = await listSlots(services, sessionId, params.id);
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
    },
  );

  api.post('/appointments/:id/reschedule', { schema: { ...one, body: slotChoiceBody } }, (request) =>
    makeChange(services, request, reschedule(request.body)),
  );

  api.post('/appointments/:id/rebook', { schema: { ...one, body: slotChoiceBody } }, (request) =>
    makeChange(services, request, rebook(request.body)),
  );

  api.post('/appointments/:id/cancel', { schema: { ...one, body: absenceBody } }, (request) =>
    makeChange(services, request, cancel(request.body ?? {})),
  );

  api.post('/appointments/:id/excuse', { schema: { ...one, body: absenceBody } }, (request) =>
    makeChange(services, request, excuse(request.body ?? {})),
  );

  api.delete('/appointments/:id/excuse', { schema: { ...one, querystring: versionQuery } }, (request) =>
    makeChange(services, request, withdrawExcuse(request.query)),
  );
}
