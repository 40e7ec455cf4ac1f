import type { PUSH_KINDS } from './vocabulary';

/**
 * What a tap on a notification opens: `id` is a message's for `message`, else an appointment's, which may have been
 * removed. Where the facility erased the participant with all her appointments, it is the ended link's.
 */
export interface PushTarget {
  kind: (typeof PUSH_KINDS)[number];
  id: string;
}

export interface PushPayload extends PushTarget {
  title: string;
  message: string;
}

/**
 * Says what to fetch again, never what changed. One event may stand for many records, and then `id` is one of them.
 * `link.changed` also covers a facility's name and rules. The `id` of `slots.changed` is the facility's.
 * `message.new` also covers a withdrawal, and `account.changed` the notification settings.
 */
export interface ChangeEvent {
  type:
    | 'appointment.changed'
    | 'programme.changed'
    | 'link.changed'
    | 'message.new'
    | 'message.read'
    | 'slots.changed'
    | 'account.changed';
  id: string;
}

export type ServerFrame = { type: 'ready' } | { type: 'pong' } | { type: 'push'; push: PushPayload } | ChangeEvent;
export type ClientFrame = { token: string } | { type: 'ping' };

/** The socket's close code for a dead token. Any other close is worth a retry. */
export const SOCKET_SESSION_EXPIRED = 4401;
