import { addDays, daysBetween, type Facility } from '@rehab-sport/contract';
import { MAX_RECORDS } from '@rehab-sport/contract/schemas';
import { call, listAll, listPages, serverNow } from '../client';
import { Failure } from '../failure';
import { hasColumn } from '../sheets/header';
import { refusal, showPlace } from '../sheets/problems';
import { problemAt, type Progress, readLists } from '../sheets/read-lists';
import { type Refused, sendRecords } from '../sheets/send-records';
import { dayOf } from '../sheets/times';
import type { ClubRows } from './club';
import { CLUB_LISTS } from './club-lists';
import { groupBy } from './collections';
import { makePlan } from './make-plan';
import { periodOf } from './period';
import { slimmed, type Stored, type StoredAppointment } from './stored';

const MAX_DAYS = 731;

export interface PlanOptions {
  from: string;
  to: string;
  dryRun?: boolean;
}

async function readClub(files: string[], progress: Progress) {
  const { entries, problems, unread } = await readLists(files, CLUB_LISTS, progress);
  if (problems.length > 0) throw refusal(problems);
  const missing = [!entries.courses?.length && 'a timetable', !entries.members && 'a member list'].filter(Boolean);
  if (missing.length > 0)
    throw new Failure('invalid_input', `The files lack ${missing.join(' and ')} (docs/lists.md). Nothing was stored.`);
  // Each row has passed its list's schema.
  return { rows: entries as ClubRows, unread };
}

async function fetchStored(now: string): Promise<Stored> {
  const [{ address }, programmes] = await Promise.all([call<Facility>('GET', '/facility'), listAll('programmes')]);
  // Appointments from before every prescription that is still valid use none of its units.
  const today = dayOf(now);
  const earliest = programmes.reduce(
    (day, { validFrom, validUntil }) => (validUntil >= today && validFrom < day ? validFrom : day),
    today,
  );
  const since = { from: `${addDays(earliest, -7)}T00:00:00Z` };

  const appointments: StoredAppointment[] = [];
  for await (const page of listPages('appointments', since)) appointments.push(...page.map(slimmed));
  return { address, programmes, appointments, slots: await listAll('slots', since) };
}

function limitRecords(count: number) {
  if (count > MAX_RECORDS)
    throw new Failure(
      'too_large',
      `The plan has more than ${MAX_RECORDS} records. Plan a shorter period, then the next. Nothing was stored.`,
    );
}

const MADE_UP_FIELDS = ['ref', 'programmeRef', 'slotRef'];

/** The refs that the plan makes up from a row repeat its fault, in words that the desk has never typed. */
function problemsOf(refused: Refused[]) {
  const isMadeUp = ({ source, field }: Refused) => MADE_UP_FIELDS.includes(field) && !hasColumn(source.header, field);
  const rows = [...groupBy(refused, ({ source }) => showPlace(source)).values()];
  return rows.flatMap((faults) =>
    faults.every(isMadeUp)
      ? faults.slice(0, 1).map((fault) => ({ ...problemAt(fault.source, fault), column: undefined }))
      : faults.filter((fault) => !isMadeUp(fault)).map((fault) => problemAt(fault.source, fault)),
  );
}

export async function planFiles(files: string[], { from, to, dryRun = false }: PlanOptions, progress: Progress) {
  if (to < from) throw new Failure('usage', '--to must not be before --from.');
  if (daysBetween(from, to) >= MAX_DAYS) throw new Failure('usage', 'Plan at most two years at a time.');
  const { rows, unread } = await readClub(files, progress);

  const now = new Date(await serverNow()).toISOString();
  if (to < dayOf(now)) throw new Failure('invalid_input', 'That period is over, and nothing past is planned.');
  const period = periodOf(from > dayOf(now) ? from : dayOf(now), to, now);
  limitRecords(rows.courses.length * period.weeks.length);

  const { records, unchangedAppointments, findings } = makePlan(rows, await fetchStored(now), period);
  const total = Object.values(records).reduce((sum, { length }) => sum + length, 0);
  limitRecords(total);
  progress(`${dryRun ? 'Checking' : 'Storing'} ${total} records`);
  const { outcome, refused } = await sendRecords(records, { dryRun, ifCurrent: true });
  if (!outcome) throw refusal(problemsOf(refused));

  // An erased member is one row of the list, whatever appointments it would have made.
  const skipped = outcome.skipped.filter(({ kind }) => kind === 'programmes');
  return {
    from: period.from,
    to,
    ...outcome,
    ...findings,
    ...unread,
    unchanged: outcome.unchanged + unchangedAppointments,
    skipped,
    ending: findings.ending.filter(({ ref }) => !skipped.some((erased) => erased.ref === ref)),
  };
}

export type PlanReport = Awaited<ReturnType<typeof planFiles>>;
