import { lastSeenVersion, MAX_SEEN_MARKS } from '@rehab-sport/contract';
import { refuse, withId } from './refusal';

export function listRoutes(server) {
  const listsSent = [];

  /** With a cursor, only what differs from the list that it came with. */
  function changesOf(name, cursor) {
    const [list, held] = [server.data[name], listsSent[cursor]];
    listsSent.push(new Map(list.map((row) => [row.id, JSON.stringify(row)])));
    return {
      [name]: list.filter((row) => held?.get(row.id) !== JSON.stringify(row)),
      gone: [...(held?.keys() ?? [])].filter((id) => !listsSent.at(-1).has(id)),
      complete: !held,
      cursor: String(listsSent.length - 1),
    };
  }
  const drop = (name, id) => void (server.data[name] = server.data[name].filter((row) => row.id !== id));

  return {
    'GET /sync': async ({ query }) => {
      const cursors = { appointments: query.appointmentCursor, messages: query.messageCursor };
      const answer = async (part) => [part, await server.routes[`GET /${part}`]({ query: { cursor: cursors[part] } })];
      return Object.fromEntries(await Promise.all(query.parts.split(',').map(answer)));
    },
    'GET /links': () => ({ links: server.data.links, ended: server.data.endedLinks }),
    'POST /links': () => refuse('code_invalid'),
    'PATCH /links/:id': ({ id, body }) => void Object.assign(withId(server.data.links, id), body),
    'DELETE /links/:id': ({ id }) => drop('links', withId(server.data.links, id).id),
    'DELETE /links/ended/:id': ({ id }) => drop('endedLinks', id),
    'GET /programmes': () => ({ programmes: server.data.programmes }),
    'GET /messages': ({ query }) => changesOf('messages', query.cursor),
    'POST /messages/:id/read': ({ id }) => void (withId(server.data.messages, id).read = true),
    'GET /appointments': ({ query }) => ({
      ...changesOf('appointments', query.cursor),
      removed: server.data.removed.filter(({ version, seenVersions }) => !seenVersions.includes(version)),
      serverTime: new Date(Date.now() + server.clockAhead).toISOString(),
    }),
    'POST /appointments/seen': ({ body }) => {
      if (body.seen.length > MAX_SEEN_MARKS) refuse('invalid_input');
      const all = [...server.data.appointments, ...server.data.removed];
      for (const { id, version } of body.seen) {
        const marked = all.find((appointment) => appointment.id === id);
        if (marked && version > lastSeenVersion(marked)) marked.seenVersions.push(version);
      }
    },
    'GET /appointments/:id': ({ id }) => server.find(id),
  };
}
