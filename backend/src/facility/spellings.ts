// A spreadsheet drops the zeros of "00417". Taken as it comes, "417" would be a second person.
import { withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

export const onlyZerosDiffer = (given: string, known: string) =>
  `"${given}" differs from the known "${known}" only by leading zeros`;

/** Under a cell's number format, 0056123 is saved as "56123,00" or "56.123". */
const FORMATTED = /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,]00?)?$/;
const unformatted = (text: string) => FORMATTED.exec(text)?.[1]?.replace(/[.,]/g, '') ?? text;

export class Spellings {
  private readonly known: Set<string>;
  private readonly byDigits: Map<string, string>;

  constructor(known: string[]) {
    this.known = new Set(known);
    this.byDigits = new Map(known.map((text) => [withoutLeadingZeros(text), text]));
  }

  /** What is wrong with it, if it is another spelling of a known one. */
  faultOf(given: string) {
    if (this.known.has(given)) return undefined;
    const known = this.byDigits.get(withoutLeadingZeros(given));
    if (known) return known === given ? undefined : onlyZerosDiffer(given, known);
    const plain = this.byDigits.get(withoutLeadingZeros(unformatted(given)));
    return plain && `"${given}" is the known "${plain}" in another number format`;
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
  const plain = given.map(unformatted).filter((text, index) => text !== given[index]);
  const digits = JSON.stringify([...given, ...plain].map(withoutLeadingZeros));
  // `is true` makes it one hashed pass, whatever the planner believes about the table's size.
  const { rows } = await sql<{ text: string }>`
    select ${sql.ref(column)} as text from ${sql.table(table)}
    where (ltrim(${sql.ref(column)}, '0') in (select json_array_elements_text(${digits}))) is true`.execute(tx);
  return new Spellings(rows.map(({ text }) => text));
}
