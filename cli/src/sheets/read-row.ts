import { CellFault } from './cells';
import type { Header } from './header';

const LONGEST_CELL = 1000;

export interface FieldFault {
  field: string;
  cause: string;
}

/** One row as a record, with all that is wrong in it. */
export class RowReading {
  readonly fields: Record<string, unknown> = {};
  readonly faults: FieldFault[] = [];
  /** Cells that are no part of the record, because another cell says the same more exactly. */
  aside?: Record<string, string>;

  fault(field: string, text: string, cause: string) {
    this.faults.push({ field, cause: `${JSON.stringify(text.slice(0, 100))} ${cause}` });
  }

  isFaulty(field: string) {
    return this.faults.some((fault) => fault.field === field);
  }

  attempt<Value>(field: string, text: string | undefined, read: (text: string) => Value) {
    if (text === undefined) return undefined;
    try {
      return read(text);
    } catch (fault) {
      if (!(fault instanceof CellFault)) throw fault;
      return void this.fault(field, text, fault.message);
    }
  }

  /** Removes a text or date from the record. */
  take(field: string) {
    const text = this.fields[field] as string | undefined;
    delete this.fields[field];
    return text;
  }

  setAside(fields: string[]) {
    for (const field of fields) {
      const text = this.take(field);
      if (text) (this.aside ??= {})[field] = text;
    }
  }
}

export function readRow({ format, names, columns }: Header, cells: string[]) {
  const row = new RowReading();
  cells.forEach((text, position) => {
    const column = columns[position];
    if (text && !names[position])
      row.fault(`no. ${position + 1}`, text, 'has no header; is a separator in a cell not quoted?');
    if (!text || !column) return;
    if (text.length > LONGEST_CELL) row.fault(column.field, text, `goes on for more than ${LONGEST_CELL} characters`);
    else row.fields[column.field] = row.attempt(column.field, text, column.read);
  });
  format.combine?.(row);

  for (const { path, message } of format.schema.safeParse(row.fields).error?.issues ?? []) {
    const field = String(path[0]);
    if (!row.isFaulty(field)) row.faults.push({ field, cause: row.fields[field] === undefined ? 'is empty' : message });
  }
  return row;
}
