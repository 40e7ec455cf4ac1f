import type { ChangesPage, ParticipantChange } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { setTimeout as sleep } from 'node:timers/promises';
import { call } from '../client';
import { Failure } from '../failure';
import { print, showReason, showTime } from '../output';

const POLL_MS = 1000;

function whatHappened({ kind, appointmentRef, startsAt, previousStartsAt, slotRef, cancelReason }: ParticipantChange) {
  const it = `${appointmentRef} on ${showTime(startsAt)}`;
  const fromTo = `${appointmentRef} from ${showTime(previousStartsAt ?? startsAt)} to ${showTime(startsAt)}`;
  return {
    rescheduled: `moved ${fromTo} (${slotRef})`,
    rebooked: `rebooked ${previousStartsAt === startsAt ? it : fromTo} (${slotRef})`,
    cancelled: `cancelled ${it}${showReason(cancelReason)}`,
    excused: `is excused from ${it}${showReason(cancelReason)}`,
    excuse_withdrawn: `withdrew the excuse, and comes to ${it}`,
  }[kind];
}

const describe = (change: ParticipantChange) =>
  `#${change.number}  ${showTime(change.changedAt)}  ${change.participantRef} ${whatHappened(change)}`;

async function readAll(after: string): Promise<ChangesPage> {
  const page = await call<ChangesPage>('GET', `/facility/changes?after=${encodeURIComponent(after)}`);
  if (page.changes.length === 0) return page;
  const rest = await readAll(page.next);
  return { changes: [...page.changes, ...rest.changes], next: rest.next };
}

async function follow(command: Command, first: ChangesPage) {
  for (let page = first, reachable = true; ;) {
    for (const change of page.changes) print(command, change, [describe(change)]);
    await sleep(POLL_MS);
    try {
      page = await readAll(page.next);
      reachable = true;
    } catch (error) {
      if (!(error instanceof Failure && error.code === 'unreachable')) throw error;
      if (reachable) console.error(`${error.message} Trying on; no change is missed.`);
      page = { changes: [], next: page.next };
      reachable = false;
    }
  }
}

export function addChangeCommands(facility: Command) {
  const changes = facility
    .command('changes')
    .description("list participants' moves, cancellations, rebookings and excuses, oldest first")
    .option('--after <number>', 'only those after this change', '0')
    .option('--follow', 'keep running and print each new one');
  changes.action(async (options: { after: string; follow?: boolean }) => {
    const page = await readAll(options.after);
    if (options.follow) return follow(changes, page);
    print(changes, page, page.changes.length > 0 ? page.changes.map(describe) : ['No changes.']);
  });
}
