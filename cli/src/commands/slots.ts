import type { ListedSlot } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { listAll, serverNow } from '../client';
import { byStart, onDays } from '../days';
import { edit, find } from '../edits';
import { Failure } from '../failure';
import { asOption, noteOption } from '../options';
import { counted, print, section, showDetails, showTime } from '../output';
import { sameWords } from '../sheets/cells';
import { warningLines } from '../sheets/outcome';
import { readDate } from '../sheets/times';

interface Choice {
  from?: string;
  to?: string;
  trainer?: string[];
  location?: string[];
}

/** A misspelt name is refused, or the desk would believe that those sessions were dealt with. */
function named(slots: ListedSlot[], field: 'trainerName' | 'locationName', names: string[] | undefined) {
  const known = [...new Set(slots.map((slot) => slot[field]))].sort();
  const unknown = names?.find((name) => !known.some((other) => sameWords(name, other)));
  if (unknown !== undefined) {
    throw new Failure('not_found', `No session on these days has "${unknown}". They have: ${known.join(', ')}.`);
  }
  return (slot: ListedSlot) => !names || names.some((name) => sameWords(name, slot[field]));
}

/** A period leaves out what has started: that took place, whether or not its attendance is recorded yet. */
async function choose(refs: string[], { from, to, trainer, location }: Choice) {
  if (refs.length > 0) {
    if (from ?? to ?? trainer ?? location) throw new Failure('usage', 'Name the sessions or give a period, not both.');
    return { chosen: await Promise.all([...new Set(refs)].map((ref) => find('slots', ref))), started: [] };
  }
  if (!from || !to) throw new Failure('usage', 'Name a session, or give the first and last day with --from and --to.');
  if (to < from) throw new Failure('usage', '--to must not be before --from.');

  const [slots, now] = await Promise.all([listAll('slots', onDays(from, to)), serverNow()]);
  if (slots.length === 0) throw new Failure('not_found', 'There is no session on these days.');
  const matching = slots
    .sort(byStart)
    .filter(named(slots, 'trainerName', trainer))
    .filter(named(slots, 'locationName', location));
  if (matching.length === 0) throw new Failure('not_found', 'No session on these days has that trainer at that place.');
  const hasStarted = ({ startsAt }: ListedSlot) => Date.parse(startsAt) <= now;
  return { chosen: matching.filter((slot) => !hasStarted(slot)), started: matching.filter(hasStarted) };
}

const listed = (heading: string, slots: ListedSlot[]) =>
  section(
    heading,
    slots.map((slot) => `${slot.ref} on ${showTime(slot.startsAt)}  ${showDetails(slot)}`),
  );

function setsCancelled(command: Command, cancelled: boolean) {
  const done = cancelled ? 'cancelled' : 'reopened';
  command
    .argument('[slots...]')
    .option('--from <date>', 'or all that have not started, from this day', asOption(readDate))
    .option('--to <date>', 'to this day, included', asOption(readDate))
    .option('--trainer <names...>', 'of those, only the ones with this trainer')
    .option('--location <names...>', 'of those, only the ones at this place')
    .addOption(noteOption())
    .option('--dry-run', 'show what would change, and store nothing');

  command.action(async (refs: string[], { note, dryRun, ...choice }: Choice & { note?: string; dryRun?: boolean }) => {
    const { chosen, started } = await choose(refs, choice);
    const changing = chosen.filter((slot) => slot.cancelled !== cancelled);
    const already = chosen.filter((slot) => slot.cancelled === cancelled);
    const outcome = await edit('slots', changing, () => ({ cancelled, note }), { dryRun });

    const { peopleAffected, warnings } = outcome;
    const [only, ...more] = refs;
    const slot = only && more.length === 0 ? await find('slots', only) : {};
    const refsOf = (slots: ListedSlot[]) => slots.map(({ ref }) => ref);
    const result = { changed: refsOf(changing), unchanged: refsOf([...already, ...started]), peopleAffected, warnings };
    const summary = `${counted(changing.length, 'session')} ${done}, ${counted(peopleAffected, 'person', 'people')} affected.`;
    print(command, { ...slot, ...result }, [
      dryRun ? `Dry run, nothing stored. It would be: ${summary}` : summary,
      ...listed('Sessions', changing),
      ...listed(`${cancelled ? 'Cancelled' : 'Open'} already${note ? ', so they do not get the note' : ''}`, already),
      ...listed('Left as they are, since they have started', started),
      ...warningLines(outcome),
    ]);
  });
}

export function addSlotCommands(facility: Command) {
  setsCancelled(facility.command('cancel-slot').description('cancel group sessions, with their appointments'), true);
  setsCancelled(
    facility
      .command('reopen-slot')
      .description('reopen cancelled sessions, and bring back those who have no replacement'),
    false,
  );
}
