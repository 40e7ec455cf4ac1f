import type { CancelReason } from '@rehab-sport/contract';
import type { ListedAppointment } from '@rehab-sport/contract/schemas';
import { type Command, Option } from 'commander';
import { edit, type Fields, find } from '../edits';
import { Failure } from '../failure';
import { asOption, noteOption } from '../options';
import { print, showReason, showTime } from '../output';
import { wordReader } from '../sheets/cells';
import { warningLines } from '../sheets/outcome';
import { readTimeSpan } from '../sheets/times';
import type { Words } from '../sheets/words';

const REASON_WORDS: Words<CancelReason> = {
  illness: ['illness', 'Krankheit', 'krank', 'ill'],
  time_clash: ['time clash', 'Terminkonflikt', 'Terminüberschneidung', 'verhindert'],
  other: ['other', 'Sonstiges', 'anderer Grund'],
};

async function change(
  command: Command,
  ref: string,
  fields: Fields<'appointments'>,
  describe: (changed: ListedAppointment) => string,
) {
  const outcome = await edit('appointments', [await find('appointments', ref)], () => fields);
  const changed = await find('appointments', ref);
  print(command, { ...changed, warnings: outcome.warnings }, [describe(changed), ...warningLines(outcome)]);
}

interface MoveOptions {
  slot?: string;
  start?: ReturnType<typeof readTimeSpan>;
  note?: string;
}

interface CancelOptions {
  byParticipant?: boolean;
  reason?: CancelReason;
  note?: string;
}

export function addAppointmentCommands(facility: Command) {
  const move = facility
    .command('move <appointment>')
    .description('move one appointment, also a cancelled one')
    .addOption(new Option('--slot <slot>', 'into this group session').conflicts('start'))
    .option('--start <time>', 'or to a time of its own, such as "10.06.2027 14:00-14:45"', asOption(readTimeSpan))
    .addOption(noteOption());
  move.action(async (ref: string, { slot, start, note }: MoveOptions) => {
    if (!slot?.trim() && !start) throw new Failure('usage', 'Say where to, with --slot or --start.');
    const fields = { slotRef: slot, ...start, status: 'rescheduled', note } as const;
    await change(move, ref, fields, ({ startsAt }) => `${ref} is now on ${showTime(startsAt)}.`);
  });

  const cancel = facility
    .command('cancel <appointment>')
    .description('cancel one appointment')
    .option('--by-participant', "record it as the participant's own cancellation, as after a phone call")
    .option('--reason <illness|time-clash|other>', "the participant's reason", asOption(wordReader(REASON_WORDS)))
    .addOption(noteOption());
  cancel.action(async (ref: string, { byParticipant, reason, note }: CancelOptions) => {
    if (reason && !byParticipant) {
      throw new Failure('usage', '--reason goes with --by-participant. Give a reason of your own with --note.');
    }
    const hers = byParticipant ? ({ cancelledBy: 'participant', cancelReason: reason } as const) : {};
    await change(cancel, ref, { status: 'cancelled', note, ...hers }, ({ startsAt, changedBy, cancelReason }) => {
      const by = changedBy === 'participant' ? ` by the participant${showReason(cancelReason)}` : '';
      return `${ref} on ${showTime(startsAt)} is cancelled${by}.`;
    });
  });
}
