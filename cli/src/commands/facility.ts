import type { Command } from 'commander';
import { addChangeCommands } from './changes';
import { addCodeCommands } from './codes';
import { addDeskCommands } from './desk';
import { addSettingsCommands } from './settings';
import { addSheetCommands } from './sheets';

const HELP = `
Environment:
  REHAB_URL   the server's address (default: http://127.0.0.1:8001)
  REHAB_KEY   the facility's key; for "create", the operator key

Exit codes: 0 done, 1 refused (nothing was stored), 2 wrong usage, 3 server not reachable`;

export function addFacilityCommands(program: Command) {
  const facility = program
    .command('facility')
    .description("keep a facility's plan, codes and messages")
    .option('--json', 'print the result, or the error, as JSON')
    .configureHelp({ showGlobalOptions: true })
    .addHelpText('after', HELP);
  for (const add of [addSettingsCommands, addSheetCommands, addCodeCommands, addChangeCommands, addDeskCommands])
    add(facility);
  return facility;
}
