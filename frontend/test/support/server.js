// The server in memory. It answers axios in place of the network, and its events are fired by hand.
import { accountRoutes } from './account-routes';
import { changeRoutes } from './change-routes';
import { listRoutes } from './list-routes';
import { hourFrom, startingData, startingSlots, withActions, withHistory } from './records';
import { Refusal, withId } from './refusal';

export const server = {
  reset() {
    Object.assign(server, {
      data: startingData(),
      slots: startingSlots(),
      devices: [],
      /** Each gets `{ id, body, query }`, and returns its reply or calls `refuse`. A test may replace any. */
      routes: { ...accountRoutes(server), ...listRoutes(server), ...changeRoutes(server) },
      /** The route of each request so far, such as 'POST /appointments/:id/cancel'. */
      calls: [],
      reachable: true,
      sessionEnded: false,
      clockAhead: 0,
      sockets: new Set(),
      gate: undefined,
    });
  },
  fire: (frame) => server.sockets.forEach(({ onFrame }) => onFrame(frame)),
  dropSockets: () => server.sockets.forEach(({ onDrop }) => onDrop()),

  find: (id) => withId(server.data.appointments, id),
  /** Writes the history too. `about` is the facility's note, or the kind of her own change. */
  edit(id, changedBy, change, about) {
    const stored = server.find(id);
    const moved = change.startsAt && { status: 'rescheduled', previousStartsAt: stored.startsAt, movedBy: changedBy };
    const edited = { ...stored, ...moved, ...change, changedBy, version: stored.version + 1 };
    const { facility } = server.data.links.find((link) => link.facility.id === stored.facilityId);
    return Object.assign(stored, withActions(withHistory(stored, edited, about), facility));
  },
  removeAsFacility(id) {
    const removed = server.edit(id, 'facility', {});
    removed.history.at(-1).kind = 'removed';
    server.data.appointments = server.data.appointments.filter((appointment) => appointment !== removed);
    server.data.removed.push(removed);
  },
  revokeAsFacility(linkId) {
    const { data } = server;
    const link = withId(data.links, linkId);
    data.links = data.links.filter((other) => other !== link);
    data.endedLinks.push(link);
    for (const list of ['appointments', 'programmes', 'messages'])
      data[list] = data[list].filter(({ facilityId }) => facilityId !== link.facility.id);
  },
  moveAsFacility: (id, start) => server.edit(id, 'facility', hourFrom(start)),
  cancelAsFacility: (id) => server.edit(id, 'facility', { status: 'cancelled' }),

  /** Requests made during `work` are answered as things stand then, but arrive only when the result is called. */
  async delayRepliesTo(work) {
    let deliver;
    server.gate = new Promise((resolve) => (deliver = resolve));
    await work();
    server.gate = undefined;
    return deliver;
  },

  /** The next request to this route takes effect, but the connection breaks before its reply. */
  loseReplyTo(route) {
    const answer = server.routes[route];
    server.routes[route] = (request) => {
      server.routes[route] = answer;
      answer(request);
      throw new BrokenConnection();
    };
  },
};

class BrokenConnection extends Error {}

function routeOf({ method, url }) {
  const asked = `${method.toUpperCase()} ${url}`;
  if (asked in server.routes) return { route: asked };
  const id = url.replace('/ended', '').split('/')[2];
  return { route: asked.replace(`/${id}`, '/:id'), id };
}

/** An adapter for axios, which rejects as its own do: with the request's `config`, and the `response` if there was one. */
export async function answerRequest(config) {
  const { route, id } = routeOf(config);
  const { gate } = server;
  server.calls.push(route);
  try {
    if (!server.reachable) throw new BrokenConnection();
    if (server.sessionEnded && config.headers.Authorization) throw new Refusal({ code: 'session_expired' });
    const reply = server.routes[route]({
      id,
      body: config.data && JSON.parse(config.data),
      query: config.params ?? {},
    });
    return { status: 200, headers: {}, config, data: JSON.stringify(reply?.then ? await reply : reply) ?? '' };
  } catch (error) {
    if (error instanceof Refusal) throw { config, response: { headers: {}, data: JSON.stringify(error.reply) } };
    // The app would take a fault of the stand-in for a broken connection.
    if (!(error instanceof BrokenConnection)) console.error(route, error);
    throw { config };
  } finally {
    await gate;
  }
}

export function openEventSocket(handlers) {
  server.sockets.add(handlers);
  return () => server.sockets.delete(handlers);
}
