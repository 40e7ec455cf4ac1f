import { appointmentRecord, programmeRecord, slotRecord } from '@rehab-sport/contract/schemas';
import { CellFault } from './cells';
import type { Header } from './header';
import { readTimeSpan } from './times';

const SCHEMAS = { programmes: programmeRecord, slots: slotRecord, appointments: appointmentRecord };

export interface FieldFault {
  field: string;
  cause: string;
}

/** One row as a record, with all that is wrong in it. */
export function readRecord({ kind, names, columns }: Header, cells: string[]) {
  const fields: Record<string, unknown> = {};
  const faults: FieldFault[] = [];

  function attempt(field: string, text: string, read: () => unknown) {
    try {
      fields[field] = read();
    } catch (fault) {
      if (!(fault instanceof CellFault)) throw fault;
      faults.push({ field, cause: `${JSON.stringify(text)} ${fault.message}` });
    }
  }

  cells.forEach((text, position) => {
    const column = columns[position];
    if (text && column) attempt(column.field, text, () => column.read(text));
    if (text && !names[position]) {
      faults.push({
        field: `no. ${position + 1}`,
        cause: `${JSON.stringify(text)} has no header; is a separator in a cell not quoted?`,
      });
    }
  });

  const { day } = fields;
  delete fields.day;
  const dayIsFaulty = faults.some(({ field }) => field === 'day');
  if (day && !fields.startsAt) faults.push({ field: 'startsAt', cause: 'is needed where a date is given' });
  for (const field of ['startsAt', 'endsAt']) {
    const text = fields[field];
    if (typeof text !== 'string') continue;
    delete fields[field];
    if (!dayIsFaulty) attempt(field, text, () => readTimeSpan(text, day as string | undefined).startsAt);
  }

  for (const { path, message } of SCHEMAS[kind].safeParse(fields).error?.issues ?? []) {
    const field = String(path[0]);
    faults.push({ field, cause: fields[field] === undefined ? 'is empty' : message });
  }
  return { fields, faults };
}
