import type { RecordsOutcome } from '@rehab-sport/contract/schemas';
import { section } from '../output';
import { showPlace } from './problems';
import type { Unread } from './read-lists';

export function countLine({ created, updated, unchanged, kept, skipped, preview }: RecordsOutcome) {
  const counts = [`${created} created`, `${updated} updated`, `${unchanged} unchanged`, `${kept.length} kept`];
  if (skipped.length > 0) counts.push(`${skipped.length} skipped`);
  return `${preview ? 'Dry run, nothing stored. It would be: ' : ''}${counts.join(', ')}.`;
}

/** What the desk should know about a write that went through. */
export const warningLines = ({ warnings, skipped }: Pick<RecordsOutcome, 'warnings' | 'skipped'>) => [
  ...section(
    'Please check',
    warnings.map(({ ref, message }) => `${ref} ${message}`),
  ),
  ...section(
    'Not stored, because the participant was erased; take them out of your lists',
    skipped.map(({ ref }) => ref),
  ),
];

export const unreadLines = ({ ignoredSheets, ignoredColumns, ignoredRows }: Unread) => [
  ...section(
    'Rows that were skipped as totals or headings',
    ignoredRows.map(({ text, ...place }) => `${JSON.stringify(text)} (${showPlace(place)})`),
  ),
  ...section(
    'Columns that were not read',
    ignoredColumns.map(({ column, ...place }) => `${JSON.stringify(column)} (${showPlace(place)})`),
  ),
  ...section('Sheets that were not read', ignoredSheets.map(showPlace)),
];
