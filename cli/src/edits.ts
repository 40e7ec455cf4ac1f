// The desk's changes. Each sends the record's current version, which makes it a deliberate edit that no old list undoes.
import { type RecordKind, type Records, withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import { listAll, putRecords } from './client';
import { Failure } from './failure';

/** Ends the sentence about a ref that is not known. */
export function zerosHint(typed: string, known: string[]) {
  const meant = known.find((ref) => withoutLeadingZeros(ref) === withoutLeadingZeros(typed));
  return meant ? `, but "${meant}" is: leading zeros count.` : '.';
}

export async function find<Kind extends RecordKind>(kind: Kind, ref: string) {
  const [record] = await listAll(kind, { ref });
  if (record) return record;
  const known = /^\d+$/.test(ref) ? (await listAll(kind)).map((other) => other.ref) : [];
  throw new Failure('not_found', `"${ref}" is not among the ${kind}${zerosHint(ref, known)}`);
}

export type Fields<Kind extends RecordKind> = Omit<NonNullable<Records[Kind]>[number], 'ref' | 'version'>;

export function edit<Kind extends RecordKind, Stored extends { ref: string; version: number }>(
  kind: Kind,
  records: Stored[],
  fieldsFor: (record: Stored) => Fields<Kind>,
  { dryRun = false } = {},
) {
  const edits = records.map((record) => ({ ref: record.ref, version: record.version, ...fieldsFor(record) }));
  return putRecords({ [kind]: edits }, { dryRun, ifCurrent: true });
}
