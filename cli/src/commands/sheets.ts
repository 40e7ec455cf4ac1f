import { LANGUAGES } from '@rehab-sport/contract';
import { type Command, Option } from 'commander';
import { asOption } from '../options';
import { print } from '../output';
import { describePlan } from '../plan/describe';
import type { PlanOptions } from '../plan/plan-files';
import type { ExportOptions } from '../sheets/export-files';
import { readDate } from '../sheets/times';
import { FILE_FORMATS } from '../sheets/write-table';

const showProgress = (text: string) => console.error(text);

export function addSheetCommands(facility: Command) {
  const planning = facility
    .command('plan <files...>')
    .description("make a period's sessions and appointments from a timetable, a member list and closures")
    .requiredOption('--from <date>', 'the first day', asOption(readDate))
    .requiredOption('--to <date>', 'the last day', asOption(readDate))
    .option('--dry-run', 'show what would change, and store nothing');
  planning.action(async (files: string[], options: PlanOptions) => {
    const { planFiles } = await import('../plan/plan-files');
    const report = await planFiles(files, options, showProgress);
    print(planning, report, describePlan(report));
  });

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
    const { describeExport, exportFiles } = await import('../sheets/export-files');
    const report = await exportFiles(folder ?? '.', options);
    print(exporting, report, describeExport(report));
  });
}
