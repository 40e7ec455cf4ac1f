// A course has one slot in each calendar week. A new weekday or time moves that slot, and its ref stays.
import { addDays, showDate } from '@rehab-sport/contract';
import type { ListedSlot, SlotRecord } from '@rehab-sport/contract/schemas';
import { CellFault, sameWords } from '../sheets/cells';
import type { ListProblem } from '../sheets/problems';
import { problemAt } from '../sheets/read-lists';
import type { Outgoing } from '../sheets/send-records';
import { dayOf, instantOn } from '../sheets/times';
import type { Course } from './club';
import type { ClosureRow } from './club-lists';
import { fieldsWhere } from './collections';
import type { Period } from './period';
import { recall, type Stored } from './stored';

type Details = Pick<ListedSlot, 'startsAt' | 'endsAt' | 'title' | 'locationName'> &
  Pick<SlotRecord, 'trainerName' | 'locationAddress' | 'capacity' | 'bookedElsewhere' | 'group' | 'type'>;

export interface SlotMemory {
  /** Missing where the plan only closed a slot of another list. */
  course?: string;
  week?: string;
  details: Details;
  cancelled?: 'closed' | 'dropped';
}

/** A slot as it will be once the plan is stored. */
export interface PlannedSlot extends Partial<Outgoing<SlotRecord>>, Pick<SlotMemory, 'course' | 'week' | 'cancelled'> {
  ref: string;
  startsAt: string;
  endsAt: string;
  /** The members of its course are to be booked into it. */
  isOffered: boolean;
  /** Why the plan leaves it and its appointments alone. */
  keptAs?: 'outside the period' | "the desk's";
  /** The desk's, though the lists would cancel it. */
  isAtOdds?: boolean;
}

/** What the timetable says for one course in one week. */
interface Wanted {
  course: string;
  week: string;
  details: Details;
  source: Course['source'];
}

interface Context {
  period: Period;
  address: string;
  closures: ClosureRow[] | undefined;
}

function detailsOn(day: string, { name, weekday: _weekday, source: _source, ...course }: Course): Details {
  const [startsAt, endsAt] = [instantOn(day, { clock: course.startsAt }), instantOn(day, { clock: course.endsAt })];
  return { ...course, startsAt, endsAt, title: course.title ?? name };
}

type Occasion = Pick<Details, 'startsAt' | 'locationName'>;

function closureAt({ startsAt, locationName }: Occasion, { closures }: Context) {
  const day = dayOf(startsAt);
  return closures?.find(
    ({ from, to = from, locationName: place }) =>
      day >= from && day <= to && (!place || sameWords(place, locationName)),
  );
}

function newSlot(ref: string, { source, ...memory }: Wanted): PlannedSlot {
  const { course, week, details } = memory;
  const record = { ref, ...details, planned: JSON.stringify(memory) };
  return { ref, course, week, startsAt: details.startsAt, endsAt: details.endsAt, isOffered: true, record, source };
}

/** What the timetable changes. A detail that the desk has set for this one slot, such as a stand-in, stays. */
function newsFor(stored: ListedSlot, planned: Details, wanted: Details, facilityAddress: string) {
  const isAsPlanned = (field: keyof Details) => planned[field] === undefined || planned[field] === stored[field];
  const news = fieldsWhere(wanted, (field) => wanted[field] !== stored[field] && isAsPlanned(field));
  if (!isAsPlanned('locationName')) delete news.locationAddress;
  // A blank keeps what is stored, and the old address would send people to the old place.
  if (news.locationName && stored.locationAddress) news.locationAddress = wanted.locationAddress ?? facilityAddress;
  return news;
}

function revise(stored: ListedSlot, wanted: Wanted | undefined, context: Context): PlannedSlot {
  const { ref, version, startsAt, endsAt, title, locationName } = stored;
  const { period } = context;
  const memory: SlotMemory = { details: { startsAt, endsAt, title, locationName }, ...recall<SlotMemory>(stored) };
  const { course, week } = wanted ?? memory;
  const asStored = { ref, course, week, startsAt, endsAt, isOffered: false };

  const wasMoved = startsAt !== memory.details.startsAt || endsAt !== memory.details.endsAt;
  const isClosedAt = (slot: Occasion) => (context.closures ? closureAt(slot, context) : memory.cancelled === 'closed');
  const wasCancelled = stored.cancelled && !memory.cancelled;
  // Once the lists no longer cancel a slot that the desk has reopened, it is the plan's again.
  const isKeptOpen = !stored.cancelled && memory.cancelled && (!wanted || isClosedAt(memory.details));
  if (wasMoved || wasCancelled || isKeptOpen) {
    const takesPlace = period.includes(startsAt) && !stored.cancelled;
    const isDropped = course && !wanted && period.includes(memory.details.startsAt);
    const isAtOdds = takesPlace && Boolean(isDropped || closureAt(stored, context));
    return { ...asStored, keptAs: "the desk's", isOffered: takesPlace && Boolean(wanted), isAtOdds };
  }
  const isInReach = period.includes(startsAt) || (wanted && period.includes(wanted.details.startsAt));
  if (period.isBefore(startsAt) || !isInReach) return { ...asStored, keptAs: 'outside the period' };

  const news = wanted ? newsFor(stored, memory.details, wanted.details, context.address) : {};
  const next = { ...stored, ...news };
  const isDropped = course && (!wanted || period.isBefore(next.startsAt));
  const isClosed = isClosedAt(next);
  const write = (fields: Partial<SlotRecord>, noted: Pick<SlotMemory, 'details' | 'cancelled'>) => ({
    record: { ref, version, ...fields, planned: JSON.stringify({ course, week, ...noted }) },
    source: wanted?.source,
  });

  if (isDropped || isClosed) {
    const cancelled = isClosed ? 'closed' : 'dropped';
    const fields = stored.cancelled ? {} : { cancelled: true, note: closureAt(next, context)?.note };
    return { ...asStored, cancelled, ...write(fields, { details: memory.details, cancelled }) };
  }
  if (!wanted && !stored.cancelled) return asStored;
  return {
    ...asStored,
    startsAt: next.startsAt,
    endsAt: next.endsAt,
    isOffered: Boolean(wanted),
    ...write(
      { ...news, ...(stored.cancelled && { cancelled: false }) },
      { details: wanted?.details ?? memory.details },
    ),
  };
}

/** A slot from another list that agrees in this is the course's, so that no second one is made beside it. */
const likeness = ({ startsAt, title, locationName }: Pick<Details, 'startsAt' | 'title' | 'locationName'>) =>
  [startsAt, title, locationName].join('\n').toLowerCase();

export function planSlots(courses: Map<string, Course>, closures: Context['closures'], stored: Stored, period: Period) {
  const context = { period, closures, address: stored.address };
  const takenRefs = new Set(stored.slots.map(({ ref }) => ref));
  const unclaimed = new Map(
    stored.slots.map((slot) => {
      const { course, week } = recall<SlotMemory>(slot) ?? {};
      return [course ? `${course}\n${week}` : likeness(slot), slot];
    }),
  );

  const slots: PlannedSlot[] = [];
  const claims = new Map<string, Wanted>();
  function place(ref: string, wanted: Wanted) {
    const slot = unclaimed.get(`${wanted.course}\n${wanted.week}`) ?? unclaimed.get(likeness(wanted.details));
    unclaimed.delete(likeness(wanted.details));
    if (slot || takenRefs.has(ref)) claims.set(slot?.ref ?? ref, wanted);
    else if (period.includes(wanted.details.startsAt) && !closureAt(wanted.details, context))
      slots.push(newSlot(ref, wanted));
  }

  const problems: ListProblem[] = [];
  for (const [key, course] of courses) {
    for (const { monday, week } of period.weeks) {
      const day = addDays(monday, course.weekday - 1);
      try {
        place(`${course.name}_${week}`, { course: key, week, details: detailsOn(day, course), source: course.source });
      } catch (fault) {
        if (!(fault instanceof CellFault)) throw fault;
        problems.push(
          problemAt(course.source, { field: 'startsAt', cause: `${showDate(day)}: the time ${fault.message}` }),
        );
      }
    }
  }
  for (const slot of stored.slots) slots.push(revise(slot, claims.get(slot.ref), context));
  return { slots, problems };
}
