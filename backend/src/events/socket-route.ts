import { type ServerFrame, SOCKET_SESSION_EXPIRED } from '@rehab-sport/contract';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { asParticipant } from '../db/access';
import { isSessionGone } from '../db/failures';
import { findFacilityByKey } from '../facility/keys';
import type { Api } from '../http/api';
import type { Services } from '../services';
import type { Hub, HubEvent, Topic } from './hub';

const SIGN_IN_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const CLOSE_BAD_FRAME = 1008;
const CLOSE_TRY_AGAIN = 1013;

const clientFrame = z.union([z.object({ token: z.string() }), z.object({ type: z.literal('ping') })]);

function readFrame(text: string) {
  try {
    return clientFrame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** What this token or key may hear. Nothing, if it is dead. */
async function topicsFor({ db, tokens }: Services, token: string): Promise<Topic[]> {
  const sessionId = tokens.read(token);
  if (!sessionId) {
    const facilityId = await findFacilityByKey(db, token);
    return facilityId ? [`desk:${facilityId}`] : [];
  }
  return asParticipant(db, sessionId, async (tx, accountId): Promise<Topic[]> => {
    const links = await tx.selectFrom('link').select(['participantId', 'facilityId']).execute();
    const linked = links.flatMap((link): Topic[] => [
      `participant:${link.participantId}`,
      `members:${link.facilityId}`,
    ]);
    return [`session:${sessionId}`, `account:${accountId}`, ...linked];
  });
}

function serve(socket: WebSocket, services: Services, hub: Hub) {
  let token: string | undefined;
  let topics: Topic[] = [];
  let unsubscribe = () => {};
  let following = Promise.resolve();
  const send = (frame: ServerFrame) => socket.send(JSON.stringify(frame));
  const signInTimer = setTimeout(() => socket.close(CLOSE_BAD_FRAME), SIGN_IN_WITHIN_MS);

  const subscriber = {
    receive(event: HubEvent) {
      if (event.type === 'access.ended') socket.close(SOCKET_SESSION_EXPIRED);
      else if (event.type === 'link.changed') followThenSend(event);
      else if ('id' in event || 'push' in event) send(event);
    },
    // The client reconnects, and fetches whatever it missed.
    onGap: () => socket.close(CLOSE_TRY_AGAIN),
  };

  /** Asks until the answer holds still, since a sign-out between asking and subscribing would go unheard. */
  async function follow() {
    const current = await topicsFor(services, token ?? '');
    if (current.length === 0) socket.close(SOCKET_SESSION_EXPIRED);
    if (socket.readyState !== socket.OPEN || current.sort().join() === topics.join()) return;
    unsubscribe();
    topics = current;
    unsubscribe = hub.subscribe(topics, subscriber);
    await follow();
  }

  function followThenSend(frame: ServerFrame) {
    following = following
      .then(follow)
      .then(() => send(frame))
      .catch((error) => socket.close(isSessionGone(error) ? SOCKET_SESSION_EXPIRED : CLOSE_TRY_AGAIN));
  }

  socket.on('message', (data) => {
    const frame = readFrame(String(data));
    if (frame && 'token' in frame && token === undefined) {
      token = frame.token;
      clearTimeout(signInTimer);
      followThenSend({ type: 'ready' });
    } else if (frame && 'type' in frame && token !== undefined) {
      send({ type: 'pong' });
    } else {
      socket.close(CLOSE_BAD_FRAME);
    }
  });
  socket.on('close', () => {
    clearTimeout(signInTimer);
    unsubscribe();
  });
}

export function socketRoute(api: Api, services: Services, hub: Hub) {
  const unanswered = new WeakSet<WebSocket>();
  const heartbeat = setInterval(() => {
    for (const socket of api.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS).unref();
  api.addHook('onClose', async () => clearInterval(heartbeat));

  api.get('/events', { websocket: true, schema: { hide: true } }, (socket) => {
    socket.on('pong', () => unanswered.delete(socket));
    serve(socket, services, hub);
  });
}
