import type { Facility } from '@rehab-sport/contract';
import type { FacilityKey } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { call } from '../client';
import { asOption } from '../options';
import { print } from '../output';
import { readCount, readYesNo } from '../sheets/cells';

const withRuleOptions = (command: Command) =>
  command
    .option('--phone-public <number>', 'the number that participants may call; "" removes it')
    .option('--allows-cancel <yes|no>', 'whether participants may cancel in the app', asOption(readYesNo))
    .option('--cancel-deadline-hours <hours>', 'cancelling closes this long before the start', asOption(readCount))
    .option('--reschedule-deadline-hours <hours>', 'moving closes this long before the start', asOption(readCount))
    .option('--expiry-warn-days <days>', 'warn this long before a prescription ends', asOption(readCount));

const DEFAULT_RULES = { allowsCancel: true, cancelDeadlineHours: 24, rescheduleDeadlineHours: 24 };

const asBody = (options: Partial<Facility>) =>
  options.phonePublic === '' ? { ...options, phonePublic: null } : options;

const describe = (facility: Facility) => [
  `${facility.name}, ${facility.address}`,
  `Phone:      ${facility.phonePublic ?? 'none'}`,
  `Cancelling: ${facility.allowsCancel ? `until ${facility.cancelDeadlineHours} h before the start` : 'not in the app'}`,
  `Moving:     until ${facility.rescheduleDeadlineHours} h before the start`,
  `Warning:    ${facility.expiryWarnDays} days before a prescription ends`,
];

const printKey = (command: Command, issued: FacilityKey) =>
  print(command, issued, [`Facility ${issued.id}. Its key is shown only this once:`, `REHAB_KEY=${issued.key}`]);

export function addSettingsCommands(facility: Command) {
  const create = facility
    .command('create')
    .description('create a facility and print its key (default rules: cancel and move until 24 h before)')
    .requiredOption('--name <name>')
    .requiredOption('--address <address>');
  withRuleOptions(create).action(async (options: Partial<Facility>) =>
    printKey(
      create,
      await call(
        'POST',
        '/operator/facilities',
        { ...DEFAULT_RULES, ...asBody(options) },
        'Look for it with `list` before you create it again.',
      ),
    ),
  );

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
  replaceKey.action(async ({ id }: { id?: string }) =>
    printKey(
      replaceKey,
      await call(
        'POST',
        id ? `/operator/facilities/${encodeURIComponent(id)}/key` : '/facility/key',
        undefined,
        'If the old key no longer works, the operator makes a new one with `replace-key --id`.',
      ),
    ),
  );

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
