import { refuse, withId } from './refusal';

export function listRoutes(server) {
  return {
    'GET /links': () => ({ links: server.data.links }),
    'POST /links': () => refuse('code_invalid'),
    'PATCH /links/:id': ({ id, body }) => void Object.assign(withId(server.data.links, id), body),
    'DELETE /links/:id': ({ id }) => void (server.data.links = server.data.links.filter((link) => link.id !== id)),
    'GET /programmes': () => ({ programmes: server.data.programmes }),
    'GET /messages': () => ({ messages: server.data.messages }),
    'POST /messages/:id/read': ({ id }) => void (withId(server.data.messages, id).read = true),
    'GET /appointments': () => ({
      appointments: server.data.appointments,
      serverTime: new Date(Date.now() + server.clockAhead).toISOString(),
    }),
    'GET /appointments/:id': ({ id }) => server.find(id),
  };
}
