import type { AppointmentChange, AppointmentFacts } from './schemas/appointments';

/** In one request. */
export const MAX_SEEN_MARKS = 500;

interface Remembering extends AppointmentFacts {
  history: AppointmentChange[];
  seenVersions: number[];
}

export const lastSeenVersion = ({ seenVersions }: Pick<Remembering, 'seenVersions'>) => Math.max(0, ...seenVersions);

const changesAfter = ({ history }: Remembering, version: number) =>
  history.filter((change) => change.version > version);

export const unseenChanges = (appointment: Remembering) => changesAfter(appointment, lastSeenVersion(appointment));

/** The appointment with every change after `version` undone. */
export const factsAt = (appointment: Remembering, version: number) =>
  changesAfter(appointment, version).reduceRight<AppointmentFacts>(
    (facts, { before }) => ({ ...facts, ...before }),
    appointment,
  );
