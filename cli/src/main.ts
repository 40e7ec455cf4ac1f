#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import { fileURLToPath } from 'node:url';
import { addFacilityCommands } from './commands/facility';
import { EXIT, Failure } from './failure';

const program = new Command('rehab-sport')
  .description('Rehab Sport Appointment')
  .exitOverride()
  .showHelpAfterError('(see --help)');

program
  .command('serve')
  .description('serve the API and the web app; settings come from the environment (docs/operators.md)')
  .action(async () => {
    const { serve, StartError } = await import('@rehab-sport/backend');
    try {
      await serve(fileURLToPath(new URL('../web', import.meta.url)));
    } catch (error) {
      throw error instanceof StartError ? new Failure('cannot_start', error.message) : error;
    }
  });

const facility = addFacilityCommands(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exitCode = error.exitCode === 0 ? 0 : EXIT.usage;
  else if (error instanceof Failure) error.report(facility.opts<{ json?: boolean }>().json);
  else throw error;
}
