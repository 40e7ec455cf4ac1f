// Drives a server over HTTP, as the app and a facility do.
import { hashSync } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect } from 'vitest';
import WebSocket from 'ws';
import { OPERATOR_KEY } from '../../../testing/server-process';

export const PASSWORD = 'correct horse';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
const PASSWORD_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export const iso = (instant) => new Date(instant).toISOString();
export const newEmail = () => `${randomUUID()}@example.org`;

export function caller(url, token?, headers = {}) {
  const send = (method) => async (path, payload?) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: JSON.stringify(payload),
    });
    const raw = await response.text();
    const body = raw ? JSON.parse(raw) : undefined;
    return { status: response.status, body, code: body?.code, headers: response.headers };
  };
  return {
    token,
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export async function ok(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export const programme = (ref, participantRef, fields = {}) => ({
  ref,
  participantRef,
  type: 'rehab_sport',
  prescriptionNo: '56-1',
  issuedOn: '2020-01-01',
  validFrom: '2020-01-01',
  validUntil: '2090-12-31',
  unitsApproved: 50,
  costBearer: 'Musterkasse',
  perWeek: 2,
  ...fields,
});

export const times = (start) => ({ startsAt: iso(start), endsAt: iso(new Date(start).getTime() + 0.75 * HOUR) });
export const details = (start) => ({
  ...times(start),
  title: 'Rückentraining',
  trainerName: 'Mara',
  locationName: 'Halle 2',
});
export const slot = (ref, start, fields = {}) => ({ ref, ...details(start), capacity: 15, ...fields });

export async function newFacility(url, rules = {}) {
  const settings = {
    name: 'Reha Lindenau',
    address: 'Musterweg 4',
    allowsCancel: true,
    cancelDeadlineHours: 24,
    rescheduleDeadlineHours: 24,
  };
  const { id, key } = await ok(caller(url, OPERATOR_KEY).post('/operator/facilities', { ...settings, ...rules }));
  const api = caller(url, key);
  const all = async (kind) => (await ok(api.get(`/facility/${kind}`)))[kind];
  const one = async (kind, ref) => (await ok(api.get(`/facility/${kind}?ref=${encodeURIComponent(ref)}`)))[kind][0];
  const write = (records) => ok(api.put('/facility/records', records));
  return {
    ...api,
    id,
    all,
    write,
    slot: (ref) => one('slots', ref),
    appointment: (ref) => one('appointments', ref),
    programme: (ref) => one('programmes', ref),
    edit: async (kind, ref, fields) => write({ [kind]: [{ ref, version: (await one(kind, ref)).version, ...fields }] }),
    issueCode: (participantRef) => ok(api.post('/facility/codes', { participantRef })),
  };
}

/** A verified, signed-in account. Signing up by mail has its own tests. */
export async function newParticipant({ url, query }, ...links) {
  const email = newEmail();
  await query(
    `insert into account (email, email_verified, password_hash, created_at) values ('${email}', true, '${PASSWORD_HASH}', now())`,
  );
  const { token } = await ok(caller(url).post('/auth/sign-in', { email, password: PASSWORD }));
  const api = caller(url, token);
  for (const [facility, participantRef] of links) {
    await ok(api.post('/links', { code: (await facility.issueCode(participantRef)).code }));
  }
  return { ...api, email, appointments: async () => (await ok(api.get('/appointments'))).appointments };
}

/** A facility with slots S1 to S3 on three days from `first`, and participant P with appointment A in S1. */
export async function newBooking(server, first, rules = {}, slotFields = {}) {
  const facility = await newFacility(server.url, rules);
  const list = {
    programmes: [programme('V', 'P')],
    slots: [0, 1, 2].map((day) => slot(`S${day + 1}`, new Date(first).getTime() + day * DAY, slotFields)),
    appointments: [{ ref: 'A', programmeRef: 'V', slotRef: 'S1' }],
  };
  await facility.write(list);
  const participant = await newParticipant(server, [facility, 'P']);
  const { id } = await facility.appointment('A');
  const takeSlot =
    (action) =>
    async (ref, fields = {}) =>
      participant.post(`/appointments/${id}/${action}`, { slotId: (await facility.slot(ref)).id, ...fields });
  return {
    facility,
    participant,
    list,
    id,
    shown: () => ok(participant.get(`/appointments/${id}`)),
    offered: async () => {
      const { slots } = await ok(participant.get(`/appointments/${id}/slots`));
      const refs = new Map((await facility.all('slots')).map((stored) => [stored.id, stored.ref]));
      return slots.map((offer) => refs.get(offer.id));
    },
    move: takeSlot('reschedule'),
    rebook: takeSlot('rebook'),
    excuse: (body = {}) => participant.post(`/appointments/${id}/excuse`, body),
    withdraw: (query = {}) => participant.delete(`/appointments/${id}/excuse?${new URLSearchParams(query)}`),
    cancel: (body = {}) => participant.post(`/appointments/${id}/cancel`, body),
    booked: async () => (await facility.all('slots')).map(({ booked }) => booked),
  };
}

/** Keeps a copy of an account's appointments by cursor, as the app does. Each call gives the reply and the copy. */
export function followList(participant) {
  let cursor;
  const held = new Map();
  return async () => {
    const reply = await ok(participant.get(`/appointments?${new URLSearchParams(cursor && { cursor })}`));
    cursor = reply.cursor;
    if (reply.complete) held.clear();
    for (const id of reply.gone) held.delete(id);
    for (const appointment of reply.appointments) held.set(appointment.id, appointment);
    return { ...reply, held: Object.fromEntries(held) };
  };
}

export async function openSocket(url, token?) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/events`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  if (token) {
    socket.send(JSON.stringify({ token }));
    await Promise.race([once(socket, 'message'), closed]);
  }
  return { socket, frames, closed, types: () => frames.map(({ type }) => type) };
}
