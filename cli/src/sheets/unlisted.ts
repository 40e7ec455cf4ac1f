import { isOpen } from '@rehab-sport/contract';
import { listPages, serverNow } from '../client';

interface Coming {
  ref: string;
  participantRef: string;
  startsAt: string;
}

/**
 * The future appointments that a file seems to have dropped. It may be the list of the whole facility, of a period, or
 * of some people. It is taken for the widest of these in which it names at least as many as it leaves out.
 */
export async function unlistedAppointments(refs: Set<unknown>) {
  if (refs.size === 0) return [];
  const named: Coming[] = [];
  const leftOut: Coming[] = [];
  for await (const page of listPages('appointments', { from: new Date(await serverNow()).toISOString() })) {
    for (const { ref, participantRef, startsAt, status, planned } of page) {
      if (refs.has(ref)) named.push({ ref, participantRef, startsAt });
      else if (isOpen(status) && !planned) leftOut.push({ ref, participantRef, startsAt });
    }
  }

  const starts = named.map(({ startsAt }) => startsAt).sort();
  const [first = '', last = ''] = [starts[0], starts.at(-1)];
  const people = new Set(named.map(({ participantRef }) => participantRef));
  const readings = [
    leftOut,
    leftOut.filter(({ startsAt }) => startsAt >= first && startsAt <= last),
    leftOut.filter(({ participantRef }) => people.has(participantRef)),
  ];
  return readings.find(({ length }) => length > 0 && length <= named.length) ?? [];
}
