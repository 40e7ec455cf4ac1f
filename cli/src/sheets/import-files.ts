import { RECORD_KINDS, type RecordKind } from '@rehab-sport/contract/schemas';
import { section, showTime } from '../output';
import { cellsAtOddsWithSlot } from './beside-slot';
import { RECORD_LISTS } from './columns';
import { countLine, unreadLines, warningLines } from './outcome';
import { refusal, showPlace, showProblem } from './problems';
import { type Entry, problemAt, type Progress, readLists } from './read-lists';
import { sendRecords } from './send-records';
import { unlistedAppointments } from './unlisted';

const asOutgoing = (entries: Entry[]) => entries.map((source) => ({ source, record: source.fields }));
const refsOf = (entries: Entry[]) => new Set(entries.map(({ fields }) => fields.ref));

export async function importFiles(files: string[], dryRun: boolean, progress: Progress) {
  const { entries, faulty, problems, unread, total } = await readLists<RecordKind>(
    files,
    Object.values(RECORD_LISTS),
    progress,
  );
  const { programmes = [], slots = [], appointments = [] } = entries;

  // With faults found already, the server still checks the other rows, so that one run names them all.
  const onlyChecking = dryRun || problems.length > 0;
  progress(`${onlyChecking ? 'Checking' : 'Storing'} ${total} rows`);
  const { outcome, refused } = await sendRecords(
    { programmes: asOutgoing(programmes), slots: asOutgoing(slots), appointments: asOutgoing(appointments) },
    { dryRun: onlyChecking },
  );
  const faultyRefs = refsOf(faulty);
  for (const { record, source, field, cause } of refused) {
    const namesFaultyRow =
      (field === 'slotRef' || field === 'programmeRef') && faultyRefs.has(Reflect.get(record, field));
    if (!namesFaultyRow) problems.push(problemAt(source, { field, cause }));
  }
  if (!outcome || problems.length > 0) throw refusal(problems);

  const kept = new Set<unknown>(outcome.kept);
  return {
    ...outcome,
    ...unread,
    keptRows: [...programmes, ...slots, ...appointments]
      .filter(({ fields }) => kept.has(fields.ref))
      .map(({ file, sheet, row, fields }) => ({ file, sheet, row, ref: String(fields.ref) })),
    ignoredCells: await cellsAtOddsWithSlot(appointments, dryRun ? slots : []),
    unlisted: await unlistedAppointments(refsOf(appointments)),
  };
}

export function describeImport(report: Awaited<ReturnType<typeof importFiles>>) {
  const { preview, keptRows, ignoredCells, unlisted } = report;
  return [
    countLine(report),
    ...RECORD_KINDS.flatMap((kind) => [
      ...section(`New ${kind}`, preview?.created[kind] ?? []),
      ...section(`Changed ${kind}`, preview?.updated[kind] ?? []),
    ]),
    ...section(
      'Kept as stored, because the row is older than a change made since',
      keptRows.map(({ ref, ...place }) => `${ref} (${showPlace(place)})`),
    ),
    ...warningLines(report),
    ...section('Cells that were not applied', ignoredCells.map(showProblem)),
    ...section(
      'Future appointments that are not in the file. They still stand; cancel them if they should not',
      unlisted.map(({ ref, participantRef, startsAt }) => `${ref} (${participantRef}, ${showTime(startsAt)})`),
    ),
    ...unreadLines(report),
  ];
}
