import type {
  Account,
  Appointment,
  EndedLink,
  Link,
  Message,
  Prefs,
  Programme,
  RemovedAppointment,
  ServerConfig,
} from '@rehab-sport/contract';

/** The app's copy of the account. An optional part is absent until it has arrived once. */
export interface ServerData {
  links: Link[];
  endedLinks: EndedLink[];
  appointments: Appointment[];
  removed: RemovedAppointment[];
  appointmentCursor?: string;
  programmes?: Programme[];
  messages?: Message[];
  messageCursor?: string;
  account?: Account;
  prefs?: Prefs;
  config?: ServerConfig;
}

/** She has seen an appointment's version, read a message, or closed the notice of an ended link. */
export type Mark = { part: 'appointments'; id: string; version: number } | { part: 'messages' | 'links'; id: string };

/** The data as the server will give it once it has heard of the marks. */
export function withMarks(data: ServerData, marks: Mark[]): ServerData {
  if (marks.length === 0) return data;
  const marked = new Set(marks.map(({ id }) => id));
  const versionsOf = (id: string) => marks.flatMap((mark) => (mark.id === id && 'version' in mark ? mark.version : []));

  function withSeen(appointment: Appointment) {
    if (!marked.has(appointment.id)) return appointment;
    const seen = new Set([...appointment.seenVersions, ...versionsOf(appointment.id)]);
    return { ...appointment, seenVersions: [...seen].sort((a, b) => a - b) };
  }

  return {
    ...data,
    appointments: data.appointments.map(withSeen),
    removed: data.removed.filter(({ id, version }) => !versionsOf(id).includes(version)),
    messages: data.messages?.map((message) => (marked.has(message.id) ? { ...message, read: true } : message)),
    endedLinks: data.endedLinks.filter(({ id }) => !marked.has(id)),
  };
}

/** What came through a link leaves the phone with it, also if its own list cannot be fetched just now. */
export function withoutUnlinked(data: ServerData): ServerData {
  const isLinked = ({ facilityId, participantRef }: Pick<Message, 'facilityId' | 'participantRef'>) =>
    data.links.some(
      (link) => link.facility.id === facilityId && (participantRef === null || participantRef === link.participantRef),
    );
  return {
    ...data,
    appointments: data.appointments.filter(isLinked),
    removed: data.removed.filter(isLinked),
    programmes: data.programmes?.filter(isLinked),
    messages: data.messages?.filter(isLinked),
    appointmentCursor: undefined,
    messageCursor: undefined,
  };
}
