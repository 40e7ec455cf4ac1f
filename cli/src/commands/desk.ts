// Single changes. Each sends the record's current version, which makes it a deliberate edit that no old list undoes.
import { RECORD_KINDS, type RecordKind, type RecordsOutcome } from '@rehab-sport/contract/schemas';
import { Argument, type Command, Option } from 'commander';
import { call, listAll } from '../client';
import { Failure } from '../failure';
import { asOption } from '../options';
import { print, showTime } from '../output';
import { readInstant } from '../sheets/times';

async function find<Kind extends RecordKind>(kind: Kind, ref: string) {
  const [record] = await listAll(kind, { ref });
  if (!record) throw new Failure('not_found', `"${ref}" is not among the ${kind}.`);
  return record;
}

async function edit<Kind extends RecordKind>(
  kind: Kind,
  { ref, version }: { ref: string; version: number },
  fields: object,
) {
  const { kept } = await call<RecordsOutcome>('PUT', '/facility/records', { [kind]: [{ ref, version, ...fields }] });
  if (kept.length > 0)
    throw new Failure('appointment_changed', `${ref} changed at this very moment. Look at it and try again.`);
  return find(kind, ref);
}

export function addDeskCommands(facility: Command) {
  const move = facility
    .command('move <appointment>')
    .description('move one appointment, also a cancelled one')
    .addOption(new Option('--slot <slot>', 'into this group session').conflicts('start'))
    .option('--start <time>', 'or to a time of its own, such as "10.06.2027 14:00"', asOption(readInstant));
  move.action(async (ref: string, { slot, start }: { slot?: string; start?: string }) => {
    if (!slot && !start) throw new Failure('usage', 'Say where to, with --slot or --start.');
    const appointment = await find('appointments', ref);
    const length = Date.parse(appointment.endsAt) - Date.parse(appointment.startsAt);
    const target = start ? { startsAt: start, endsAt: new Date(Date.parse(start) + length) } : { slotRef: slot };
    const moved = await edit('appointments', appointment, { ...target, status: 'rescheduled' });
    print(move, moved, [`${ref} is now on ${showTime(moved.startsAt)}.`]);
  });

  const cancel = facility.command('cancel <appointment>').description('cancel one appointment');
  cancel.action(async (ref: string) => {
    const cancelled = await edit('appointments', await find('appointments', ref), { status: 'cancelled' });
    print(cancel, cancelled, [`${ref} on ${showTime(cancelled.startsAt)} is cancelled.`]);
  });

  const cancelSlot = facility
    .command('cancel-slot <slot>')
    .description('cancel a whole group session, with its appointments');
  cancelSlot.action(async (ref: string) => {
    const cancelled = await edit('slots', await find('slots', ref), { cancelled: true });
    print(cancelSlot, cancelled, [`${ref} on ${showTime(cancelled.startsAt)} is cancelled, with its appointments.`]);
  });

  const message = facility
    .command('message')
    .description('send a message to everyone who is linked, or to one participant')
    .requiredOption('--title <title>')
    .requiredOption('--body <text>')
    .option('--participant <number>');
  message.action(async ({ participant, ...text }: { title: string; body: string; participant?: string }) => {
    print(message, await call('POST', '/facility/messages', { ...text, participantRef: participant }), ['Sent.']);
  });

  const remove = facility
    .command('remove')
    .description('remove a record entered by mistake, or erase a participant with all their records; there is no undo')
    .addArgument(new Argument('<kind>').choices([...RECORD_KINDS.map((kind) => kind.slice(0, -1)), 'participant']))
    .argument('<ref>');
  remove.action(async (kind: string, ref: string) => {
    await call('DELETE', `/facility/${kind}s/${encodeURIComponent(ref)}`);
    print(remove, { removed: ref }, ['Removed.']);
  });
}
