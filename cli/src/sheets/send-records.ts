import type { Problem } from '@rehab-sport/contract';
import { RECORD_KINDS, type RecordKind, type RecordsQuery } from '@rehab-sport/contract/schemas';
import { putRecords } from '../client';
import { Failure } from '../failure';
import type { Entry } from './read-lists';
import type { FieldFault } from './read-row';

/** A record, with the row that it comes from if there is one. */
export interface Outgoing<Fields = object> {
  record: Fields;
  source?: Entry<unknown>;
}

export type Refused = Required<Outgoing> & FieldFault;

/** Stores all, or nothing. What the server refuses is traced back to the rows. */
export async function sendRecords(outgoing: Record<RecordKind, Outgoing[]>, query: RecordsQuery) {
  const body = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, outgoing[kind].map(({ record }) => record)]));
  const refused: Refused[] = [];
  try {
    return { refused, outcome: await putRecords(body, query) };
  } catch (failure) {
    if (!(failure instanceof Failure && failure.problems)) throw failure;
    for (const { path, message } of failure.problems as Problem[]) {
      const [kind, index, field = ''] = path;
      const { record, source } = outgoing[kind as RecordKind]?.[Number(index)] ?? {};
      if (!record || !source) throw failure;
      refused.push({ record, source, field, cause: message });
    }
    return { refused };
  }
}
