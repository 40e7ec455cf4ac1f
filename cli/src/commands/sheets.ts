import { LANGUAGES, type Language } from '@rehab-sport/contract';
import { RECORD_KINDS } from '@rehab-sport/contract/schemas';
import { type Command, Option } from 'commander';
import { print, showTime } from '../output';
import type { ImportReport } from '../sheets/import-files';

const LISTED = 50;

function section(heading: string, entries: string[]) {
  if (entries.length === 0) return [];
  const rest = entries.length > LISTED ? [`  ... and ${entries.length - LISTED} more (--json lists all)`] : [];
  return [`${heading}:`, ...entries.slice(0, LISTED).map((entry) => `  ${entry}`), ...rest];
}

function describe({ created, updated, unchanged, keptRows, preview, unlisted, ignoredColumns }: ImportReport) {
  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged, ${keptRows.length} kept.`;
  return [
    preview ? `Dry run, nothing stored. It would be: ${counts}` : counts,
    ...RECORD_KINDS.flatMap((kind) => [
      ...section(`New ${kind}`, preview?.created[kind] ?? []),
      ...section(`Changed ${kind}`, preview?.updated[kind] ?? []),
    ]),
    ...section(
      'Kept as stored, because the row is older than a change made since',
      keptRows.map(({ file, row, ref }) => `${ref} (${file}, row ${row})`),
    ),
    ...section(
      'Future appointments that are not in the file. They still stand; cancel them if they should not',
      unlisted.map(({ ref, participantRef, startsAt }) => `${ref} (${participantRef}, ${showTime(startsAt)})`),
    ),
    ...section(
      'Columns that were not read',
      ignoredColumns.map(({ file, column }) => `${JSON.stringify(column)} (${file})`),
    ),
  ];
}

export function addSheetCommands(facility: Command) {
  const importing = facility
    .command('import <files...>')
    .description('store programmes, slots and appointments from CSV files, all or nothing')
    .option('--dry-run', 'show what would change, and store nothing');
  importing.action(async (files: string[], { dryRun = false }: { dryRun?: boolean }) => {
    const { importFiles } = await import('../sheets/import-files');
    const report = await importFiles(files, dryRun, (progress) => console.error(progress));
    print(importing, report, describe(report));
  });

  const exporting = facility
    .command('export [folder]')
    .description('write the three lists as CSV files (default: into this folder)')
    .addOption(new Option('--language <language>', 'of the headers and file names').choices(LANGUAGES).default('de'))
    .option('--force', 'replace files that exist');
  exporting.action(async (folder: string | undefined, options: { language: Language; force?: boolean }) => {
    const { exportFiles } = await import('../sheets/export-files');
    const files = await exportFiles(folder ?? '.', options);
    print(
      exporting,
      { files },
      files.map(({ file, rows }) => `${file}: ${rows} rows`),
    );
  });
}
