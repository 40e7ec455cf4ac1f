// A spreadsheet drops the zeros of "00417". Taken as it comes, "417" would be a second person.
import { withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

export const onlyZerosDiffer = (given: string, known: string) =>
  `"${given}" differs from the known "${known}" only by leading zeros`;

export class Spellings {
  private readonly known: Set<string>;
  private readonly byDigits: Map<string, string>;

  constructor(known: string[]) {
    this.known = new Set(known);
    this.byDigits = new Map(known.map((text) => [withoutLeadingZeros(text), text]));
  }

  /** What is wrong with it, if it is another spelling of a known one. */
  faultOf(given: string) {
    const known = this.byDigits.get(withoutLeadingZeros(given)) ?? given;
    return known === given || this.known.has(given) ? undefined : onlyZerosDiffer(given, known);
  }

  /** As `faultOf`. One without fault is known from now on. */
  admit(given: string) {
    const fault = this.faultOf(given);
    if (!fault) this.byDigits.set(withoutLeadingZeros(given), given);
    return fault;
  }
}

/** Knows the stored spellings of the given texts. */
export async function loadSpellings(
  tx: Db,
  table: 'participant' | 'programme' | 'slot' | 'appointment',
  column: 'ref' | 'prescriptionNo',
  given: string[],
) {
  if (given.length === 0) return new Spellings([]);
  const digits = JSON.stringify(given.map(withoutLeadingZeros));
  // `is true` makes it one hashed pass, whatever the planner believes about the table's size.
  const { rows } = await sql<{ text: string }>`
    select ${sql.ref(column)} as text from ${sql.table(table)}
    where (ltrim(${sql.ref(column)}, '0') in (select json_array_elements_text(${digits}))) is true`.execute(tx);
  return new Spellings(rows.map(({ text }) => text));
}
