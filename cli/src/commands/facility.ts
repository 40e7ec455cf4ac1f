import type { Command } from 'commander';
import { addAppointmentCommands } from './appointments';
import { addAttendCommand } from './attend';
import { addChangeCommands } from './changes';
import { addCodeCommands } from './codes';
import { addDayCommand } from './day';
import { addMessageCommands } from './messages';
import { addRemoveCommand } from './remove';
import { addSettingsCommands } from './settings';
import { addSheetCommands } from './sheets';
import { addSlotCommands } from './slots';

/** In the order in which `--help` lists them. */
const COMMANDS = [
  addSheetCommands,
  addCodeCommands,
  addDayCommand,
  addAttendCommand,
  addChangeCommands,
  addAppointmentCommands,
  addSlotCommands,
  addMessageCommands,
  addRemoveCommand,
  addSettingsCommands,
];

const HELP = `
Environment:
  REHAB_URL   the server's address (default: http://127.0.0.1:8001)
  REHAB_KEY   the facility's key; for "create", the operator key

Exit codes: 0 done, 1 refused (nothing was stored), 2 wrong usage, 3 server not reachable, busy or failing`;

export function addFacilityCommands(program: Command) {
  const facility = program
    .command('facility')
    .description("keep a facility's plan, codes and messages")
    .option('--json', 'print the result, or the error, as JSON')
    .configureHelp({ showGlobalOptions: true })
    .addHelpText('after', HELP);
  for (const add of COMMANDS) add(facility);
  return facility;
}
