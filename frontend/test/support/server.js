// The server in memory, in place of services/api and services/event-socket. Its events are fired by hand.
import { hourFrom, startingData, startingSlots, tokenLasting, withActions } from './records';

export const PASSWORD = 'correct horse';

const copyOf = (value) => value && JSON.parse(JSON.stringify(value));

function refuse(code) {
  // Loaded late, since each launch of the app has its own copy of the class.
  const { RequestFailure } = require('@/services/failure');
  throw new RequestFailure(code);
}

const find = (id) => server.data.appointments.find((appointment) => appointment.id === id) ?? refuse('not_found');

function edit(id, changedBy, change) {
  const stored = find(id);
  const moved = change.startsAt && { status: 'rescheduled', previousStartsAt: stored.startsAt, movedBy: changedBy };
  return Object.assign(stored, withActions({ ...stored, ...moved, ...change, changedBy, version: stored.version + 1 }));
}

const editAsParticipant = (id, version, change) =>
  find(id).version === version ? edit(id, 'participant', change) : refuse('appointment_changed');

export const server = {
  reset() {
    Object.assign(server, {
      data: startingData(),
      slots: startingSlots(),
      devices: [],
      /** The name of each call so far. */
      calls: [],
      reachable: true,
      clockAhead: 0,
      sockets: new Set(),
      gate: undefined,
    });
  },
  fire: (frame) => server.sockets.forEach(({ onFrame }) => onFrame(frame)),
  moveAsFacility: (id, start) => edit(id, 'facility', hourFrom(start)),
  cancelAsFacility: (id) => edit(id, 'facility', { status: 'cancelled' }),

  /** Calls made during `work` are answered as things stand then, but arrive only when the result is called. */
  async delayRepliesTo(work) {
    let deliver;
    server.gate = new Promise((resolve) => (deliver = resolve));
    await work();
    server.gate = undefined;
    return deliver;
  },
};

const asCall = (name, answer) =>
  async function call(...inputs) {
    server.calls.push(name);
    if (!server.reachable) refuse('offline');
    const reply = copyOf(answer(...inputs));
    await server.gate;
    return reply;
  };

const calls = (answers) =>
  Object.fromEntries(Object.entries(answers).map(([name, answer]) => [name, asCall(name, answer)]));

const signIn = (email, password) =>
  email === server.data.account.email && password === PASSWORD ? tokenLasting(90) : refuse('wrong_credentials');

const accept = () => undefined;
const withId = (records, id) => records.find((record) => record.id === id) ?? refuse('not_found');

export const api = {
  accounts: calls({
    signUp: accept,
    signIn,
    checkVerified: signIn,
    resendVerification: accept,
    requestReset: accept,
    renew: () => tokenLasting(90),
    signOut: accept,
    getAccount: () => server.data.account,
    exportData: () => server.data,
    deleteAccount: (password) => void signIn(server.data.account.email, password),
    getConfig: () => server.data.config,
  }),
  facilities: calls({
    redeemCode: () => refuse('code_invalid'),
    listLinks: () => server.data.links,
    nameLink: (id, label) => void (withId(server.data.links, id).label = label),
    removeLink: (id) => void (server.data.links = server.data.links.filter((link) => link.id !== id)),
    listProgrammes: () => server.data.programmes,
    listMessages: () => server.data.messages,
    markRead: (id) => void (withId(server.data.messages, id).read = true),
  }),
  schedule: calls({
    listAppointments: () => ({
      appointments: server.data.appointments,
      serverTime: new Date(Date.now() + server.clockAhead).toISOString(),
    }),
    getAppointment: find,
  }),
  changes: calls({
    listSlots: () => server.slots,
    reschedule(id, slotId, { version }) {
      const slot = server.slots.find((offered) => offered.id === slotId) ?? refuse('slot_unavailable');
      return editAsParticipant(id, version, { slotId, ...hourFrom(slot.startsAt) });
    },
    cancel: (id, reason, { version }) =>
      editAsParticipant(id, version, { status: 'cancelled', cancelReason: reason ?? null }),
  }),
  notifications: calls({
    getPrefs: () => server.data.prefs,
    setPrefs: (prefs) => (server.data.prefs = prefs),
    registerDevice: (token, platform) => void server.devices.push({ token, platform }),
  }),
};

export function openEventSocket(handlers) {
  server.sockets.add(handlers);
  return () => server.sockets.delete(handlers);
}
