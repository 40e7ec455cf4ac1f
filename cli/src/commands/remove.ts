import { RECORD_KINDS } from '@rehab-sport/contract/schemas';
import { Argument, type Command } from 'commander';
import { call } from '../client';
import { print } from '../output';

const KINDS = [...RECORD_KINDS.map((kind) => kind.slice(0, -1)), 'participant', 'message'];

export function addRemoveCommand(facility: Command) {
  const remove = facility
    .command('remove')
    .description(
      'remove a mistake, withdraw a message, or erase a participant with all their records; there is no undo',
    )
    .addArgument(new Argument('<kind>').choices(KINDS))
    .argument('<ref>', "its name or number; a message's id");
  remove.action(async (kind: string, ref: string) => {
    await call('DELETE', `/facility/${kind}s/${encodeURIComponent(ref)}`);
    print(remove, { removed: ref }, ['Removed.']);
  });
}
