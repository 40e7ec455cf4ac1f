// Reads the body of a write piece by piece. In one go, the largest would stall the server for seconds.
import type { Problem } from '@rehab-sport/contract';
import { MAX_RECORDS, RECORD_KINDS, type Records, recordsBody } from '@rehab-sport/contract/schemas';
import { JSONParser, TokenType } from '@streamparser/json';
import { z } from 'zod';
import { ApiError, invalidInput } from '../../errors';
import { forEachGivingWay } from './give-way';

const PIECE_BYTES = 16 * 1024;
/** The body itself, its lists and their records. */
const MOST_BRACKETS = 1 + RECORD_KINDS.length + MAX_RECORDS;

const tooMany = () => new ApiError('too_large', `One request may have at most ${MAX_RECORDS} records.`);

function* piecesOf(bytes: Buffer) {
  for (let first = 0; first < bytes.length; first += PIECE_BYTES) yield bytes.subarray(first, first + PIECE_BYTES);
}

export async function parseBody(bytes: Buffer) {
  let body: unknown;
  let brackets = 0;
  const parser = new JSONParser({ paths: ['$'], stringBufferSize: PIECE_BYTES });
  parser.onValue = ({ value }) => (body = value);
  parser.onToken = ({ token }) => {
    const opens = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
    if (opens && ++brackets > MOST_BRACKETS) throw tooMany();
  };
  try {
    await forEachGivingWay(piecesOf(bytes), (piece) => parser.write(piece));
    if (!parser.isEnded) parser.end();
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_input', 'The body is not valid JSON.');
  }
  return body;
}

const uncheckedLists = z.strictObject(
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, z.array(z.unknown()).default([])])),
);

const problemsOf = ({ issues }: z.ZodError, within: PropertyKey[]): Problem[] =>
  issues.map(({ path, message }) => {
    const whole = [...within, ...path].map(String);
    return { path: whole.length > 0 ? whole : ['body'], message };
  });

export async function checkRecords(body: unknown) {
  const lists = uncheckedLists.safeParse(body);
  if (!lists.success) throw invalidInput(problemsOf(lists.error, []));
  if (Object.values(lists.data).reduce((sum, list) => sum + list.length, 0) > MAX_RECORDS) throw tooMany();

  const problems: Problem[] = [];
  for (const kind of RECORD_KINDS) {
    const schema = recordsBody.shape[kind].unwrap().element;
    const list = lists.data[kind] ?? [];
    await forEachGivingWay(list, (record, index) => {
      const { data, error } = schema.safeParse(record);
      if (error) problems.push(...problemsOf(error, [kind, index]));
      list[index] = data;
    });
  }
  if (problems.length > 0) throw invalidInput(problems);
  return lists.data as Required<Records>;
}
