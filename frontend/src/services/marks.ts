// A mark counts at once, also offline. The server, and so her other devices, hear of it when they can.
import { MAX_SEEN_MARKS, type Message, unseenChanges } from '@rehab-sport/contract';
import type { Mark } from '@/stores/server-data';
import { watchSession } from '@/stores/session';
import { addMarks, useSynced } from '@/stores/synced';
import { facilities, schedule } from './api';
import { codeOf } from './failure';
import { sync } from './sync';

/** A mark for what no longer exists counts as delivered. Any other failure is tried again after a later sync. */
async function deliver(part: Mark['part'], marks: Mark[], request: Promise<unknown>) {
  const stillSignedIn = watchSession();
  const delivered = await request.then(
    () => true,
    (failure) => codeOf(failure) === 'not_found',
  );
  // They are kept until the server's own list shows them, or a list still under way would undo them.
  if (!delivered || !stillSignedIn() || !(await sync([part]))) return;
  useSynced.setState(({ unsentMarks }) => ({ unsentMarks: unsentMarks.filter((mark) => !marks.includes(mark)) }));
}

export function deliverMarks(marks = useSynced.getState().unsentMarks) {
  const seen = marks.filter((mark) => mark.part === 'appointments');
  for (let first = 0; first < seen.length; first += MAX_SEEN_MARKS) {
    const batch = seen.slice(first, first + MAX_SEEN_MARKS);
    void deliver('appointments', batch, schedule.markSeen(batch.map(({ id, version }) => ({ id, version }))));
  }
  for (const mark of marks) {
    if (mark.part === 'messages') void deliver(mark.part, [mark], facilities.markRead(mark.id));
    if (mark.part === 'links') void deliver(mark.part, [mark], facilities.closeEndedLink(mark.id));
  }
}

function mark(marks: Mark[]) {
  if (marks.length === 0) return;
  addMarks(marks);
  deliverMarks(marks);
}

/** Appointments, also removed ones, in the version that she saw. One that had no news for her needs no mark. */
export function markSeen(seen: { id: string; version: number }[]) {
  const { appointments = [], removed = [] } = useSynced.getState().data ?? {};
  const versions = new Map(seen.map(({ id, version }) => [id, version]));
  mark(
    [...appointments, ...removed].flatMap((appointment): Mark[] => {
      const version = versions.get(appointment.id);
      const hadNews = version !== undefined && unseenChanges(appointment).some((change) => change.version <= version);
      return hadNews ? [{ part: 'appointments', id: appointment.id, version }] : [];
    }),
  );
}

export const markRead = (messages: Message[]) =>
  mark(messages.filter(({ read }) => !read).map(({ id }) => ({ part: 'messages', id })));

export const closeEndedLink = (id: string) => mark([{ part: 'links', id }]);
