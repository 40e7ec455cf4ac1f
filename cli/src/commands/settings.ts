import type { Facility } from '@rehab-sport/contract';
import type { FacilityKey } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { call } from '../client';
import { asOption } from '../options';
import { print } from '../output';
import { readCount, readYesNo } from '../sheets/cells';

const REBOOKING = 'take a cancellation back, or book a replacement';
const LATE_NOTICE = "tell you that they can't come, where they may not cancel";

const withRuleOptions = (command: Command) =>
  command
    .option('--phone-public <number>', 'the number that participants may call; "" removes it')
    .option('--allows-cancel <yes|no>', 'whether participants may cancel in the app', asOption(readYesNo))
    .option('--cancel-deadline-hours <hours>', 'cancelling closes this long before the start', asOption(readCount))
    .option('--allows-reschedule <yes|no>', 'whether they may move an appointment in the app', asOption(readYesNo))
    .option('--reschedule-deadline-hours <hours>', 'moving closes this long before the start', asOption(readCount))
    .option('--allows-rebooking <yes|no>', `whether they may ${REBOOKING}`, asOption(readYesNo))
    .option('--accepts-late-notice <yes|no>', `whether they may ${LATE_NOTICE}`, asOption(readYesNo))
    .option('--expiry-warn-days <days>', 'warn this long before a prescription ends', asOption(readCount));

const DEFAULT_RULES = { allowsCancel: true, cancelDeadlineHours: 24, rescheduleDeadlineHours: 24 };

const asBody = (options: Partial<Facility>) =>
  options.phonePublic === '' ? { ...options, phonePublic: null } : options;

const until = (allowed: boolean, hours: number) => (allowed ? `until ${hours} h before the start` : 'not in the app');

/** A setting that is off says what it would give, since nobody looks for an option that they don't know. */
const offer = (allowed: boolean, option: string, what: string) =>
  allowed ? `yes, participants may ${what}` : `no. With \`set ${option} yes\`, participants may ${what}`;

const describe = (facility: Facility) => [
  `${facility.name}, ${facility.address}`,
  `Phone:       ${facility.phonePublic ?? 'none'}`,
  `Cancelling:  ${until(facility.allowsCancel, facility.cancelDeadlineHours)}`,
  `Moving:      ${until(facility.allowsReschedule, facility.rescheduleDeadlineHours)}`,
  `Rebooking:   ${offer(facility.allowsRebooking, '--allows-rebooking', REBOOKING)}`,
  `Late notice: ${offer(facility.acceptsLateNotice, '--accepts-late-notice', LATE_NOTICE)}`,
  `Warning:     ${facility.expiryWarnDays} days before a prescription ends`,
];

const keyLines = ({ id, key }: FacilityKey) => [`Facility ${id}. Its key is shown only this once:`, `REHAB_KEY=${key}`];

export function addSettingsCommands(facility: Command) {
  const create = facility
    .command('create')
    .description('create a facility and print its key (default rules: cancel and move until 24 h before)')
    .requiredOption('--name <name>')
    .requiredOption('--address <address>');
  withRuleOptions(create).action(async (options: Partial<Facility>) => {
    const created = await call<Facility & FacilityKey>(
      'POST',
      '/operator/facilities',
      { ...DEFAULT_RULES, ...asBody(options) },
      'Look for it with `list` before you create it again.',
    );
    print(create, created, [...describe(created), '', ...keyLines(created)]);
  });

  const set = facility
    .command('set')
    .description('change the details or rules, and show them')
    .option('--name <name>')
    .option('--address <address>');
  withRuleOptions(set).action(async (options: Partial<Facility>) => {
    const changed = await call<Facility>('PATCH', '/facility', asBody(options));
    print(set, changed, describe(changed));
  });

  const show = facility.command('show').description('show the details and rules');
  show.action(async () => {
    const current = await call<Facility>('GET', '/facility');
    print(show, current, describe(current));
  });

  const replaceKey = facility
    .command('replace-key')
    .description('make a new key; the old one stops working')
    .option('--id <facility>', 'for a lost key, with the operator key');
  replaceKey.action(async ({ id }: { id?: string }) => {
    const path = id ? `/operator/facilities/${encodeURIComponent(id)}/key` : '/facility/key';
    const ifUnsure = 'If the old key no longer works, the operator makes a new one with `replace-key --id`.';
    const issued = await call<FacilityKey>('POST', path, undefined, ifUnsure);
    print(replaceKey, issued, keyLines(issued));
  });

  const list = facility.command('list').description('list all facilities, with the operator key');
  list.action(async () => {
    const reply = await call<{ facilities: Facility[] }>('GET', '/operator/facilities');
    print(
      list,
      reply,
      reply.facilities.map(({ id, name }) => `${id}  ${name}`),
    );
  });
}
