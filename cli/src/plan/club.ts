// Puts the club's lists together: which course is which, and who is in it.
import { withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import { hasColumn } from '../sheets/header';
import type { ListProblem } from '../sheets/problems';
import { type Entry, problemAt } from '../sheets/read-lists';
import type { ClosureRow, CourseRow, MemberRow } from './club-lists';

export interface ClubRows {
  courses: Entry<CourseRow>[];
  members: Entry<MemberRow>[];
  /** Undefined where no such list was given, which is not the same as an empty one. */
  closures?: Entry<ClosureRow>[];
}

export interface Course extends Omit<CourseRow, 'course'> {
  name: string;
  source: Entry<unknown>;
}

export interface Member {
  fields: Omit<MemberRow, 'course'>;
  /** As `courseKey` gives them. */
  courses: string[];
  source: Entry<unknown>;
}

export const courseKey = (name: string) => withoutLeadingZeros(name.toLowerCase().replace(/\s/g, '')) || '0';

/** Tried one after another, since a course's own name may hold any of them. */
const SEPARATORS = [/[,;|]/, /[+&/]| und | and /, / /];

function splitCourses(cell: string, isKnown: (name: string) => boolean, [separator, ...finer] = SEPARATORS): string[] {
  if (!separator || isKnown(cell)) return [cell];
  const parts = cell.split(separator).map((part) => part.trim());
  const names = parts.filter(Boolean).flatMap((part) => splitCourses(part, isKnown, finer));
  return names.some(isKnown) ? names : [cell];
}

/** `plannedBefore` has the courses of earlier plans: a member may still name one that the timetable has dropped. */
export function joinLists(rows: ClubRows, plannedBefore: Set<string | undefined>) {
  const problems: ListProblem[] = [];
  const fault = (source: Entry<unknown>, field: string, cause: string) =>
    problems.push(problemAt(source, { field, cause }));
  const groupIsCourse = rows.courses.some(({ header }) => !hasColumn(header, 'course'));

  function courseCell<Row extends { course?: string; group?: string }>({ header, fields }: Entry<Row>) {
    const { course, ...rest } = fields;
    return hasColumn(header, 'course')
      ? { field: 'course', cell: course, rest }
      : { field: 'group', cell: fields.group, rest: { ...rest, group: undefined } };
  }

  const courses = new Map<string, Course>();
  for (const source of rows.courses) {
    const { field, cell: name, rest } = courseCell(source);
    if (!name) fault(source, field, 'is empty');
    else if (courses.has(courseKey(name)))
      fault(source, field, `"${name}" is listed twice; give each weekly course a name of its own under "Kurs"`);
    else courses.set(courseKey(name), { ...rest, name, source });
  }

  const isKnown = (name: string) => courses.has(courseKey(name)) || plannedBefore.has(courseKey(name));
  const members = rows.members.map((source): Member => {
    const { field, cell, rest } = courseCell(source);
    const names = cell ? splitCourses(cell, isKnown) : [];
    if (field === 'group' && !groupIsCourse)
      fault({ ...source, row: undefined }, 'course', 'is missing; it says who is in which course');
    else for (const name of names) if (!isKnown(name)) fault(source, field, `"${name}" is not in the timetable`);
    return { fields: rest, courses: [...new Set(names.map(courseKey))], source };
  });
  return { courses, members, problems };
}
