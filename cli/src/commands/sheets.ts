import { LANGUAGES } from '@rehab-sport/contract';
import { type Command, Option } from 'commander';
import { print } from '../output';
import type { ExportOptions } from '../sheets/export-files';
import { showPlace } from '../sheets/problems';
import { FILE_FORMATS } from '../sheets/write-table';

const showProgress = (text: string) => console.error(text);

export function addSheetCommands(facility: Command) {
  const importing = facility
    .command('import <files...>')
    .description('store programmes, slots and appointments from CSV or .xlsx files, all or nothing')
    .option('--dry-run', 'show what would change, and store nothing');
  importing.action(async (files: string[], { dryRun = false }: { dryRun?: boolean }) => {
    const { describeImport, importFiles } = await import('../sheets/import-files');
    const report = await importFiles(files, dryRun, showProgress);
    print(importing, report, describeImport(report));
  });

  const exporting = facility
    .command('export [folder]')
    .description('write programmes, slots and appointments as lists (default: into this folder)')
    .addOption(new Option('--format <format>', 'xlsx is the one for editing').choices(FILE_FORMATS).default('csv'))
    .addOption(new Option('--language <language>', 'of the headers and file names').choices(LANGUAGES).default('de'))
    .option('--force', 'replace files that exist');
  exporting.action(async (folder: string | undefined, options: ExportOptions) => {
    const { exportFiles } = await import('../sheets/export-files');
    const files = await exportFiles(folder ?? '.', options);
    print(
      exporting,
      { files },
      files.map(({ rows, ...place }) => `${showPlace(place)}: ${rows} rows`),
    );
  });
}
