import { isOpen } from '@rehab-sport/contract';
import type { ListedAppointment } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { listAll, serverNow } from '../client';
import { edit, find, zerosHint } from '../edits';
import { Failure } from '../failure';
import { print, section, showTime } from '../output';
import { warningLines } from '../sheets/outcome';

interface Named {
  except: string[];
  came: string[];
}

/** Naming someone also corrects what is recorded. Whoever excused herself is not charged a unit unless she is named. */
function attendanceOf({ participantRef, status, excused }: ListedAppointment, { except, came }: Named) {
  if (status === 'cancelled') return status;
  if (except.includes(participantRef)) return 'missed';
  if (came.includes(participantRef)) return 'attended';
  if (!isOpen(status)) return status;
  return excused ? 'missed' : 'attended';
}

/** A mistyped exception would count as present, so nothing is stored then. */
function checkNamed(slotRef: string, appointments: ListedAppointment[], { except, came }: Named) {
  const booked = appointments.map(({ participantRef }) => participantRef);
  for (const ref of [...except, ...came]) {
    if (!booked.includes(ref))
      throw new Failure('not_found', `"${ref}" is not booked into ${slotRef}${zerosHint(ref, booked)}`);
  }
  for (const ref of came) {
    if (except.includes(ref)) throw new Failure('usage', `${ref} stands after both --except and --came.`);
    const hers = appointments.filter(({ participantRef }) => participantRef === ref);
    if (hers.every(({ status }) => status === 'cancelled')) {
      throw new Failure(
        'not_open',
        `The appointment of ${ref} is cancelled. Bring it back first: move "${hers[0]?.ref}" --slot "${slotRef}"`,
      );
    }
  }
}

async function findStartedSlot(ref: string) {
  const slot = await find('slots', ref);
  if (slot.cancelled) throw new Failure('not_open', `${ref} is cancelled.`);
  if (Date.parse(slot.startsAt) > (await serverNow())) {
    throw new Failure('not_started', `${ref} starts on ${showTime(slot.startsAt)}. Record who came after that.`);
  }
  return slot;
}

export function addAttendCommand(facility: Command) {
  const attend = facility
    .command('attend <slot>')
    .description('record that everyone who was expected came to a session')
    .option('--except <participants...>', 'but these missed it')
    .option('--came <participants...>', 'these came, though excused or recorded as missing');
  attend.action(async (ref: string, { except = [], came = [] }: Partial<Named>) => {
    const slot = await findStartedSlot(ref);
    const stored = await listAll('appointments', { slotRef: ref });
    checkNamed(ref, stored, { except, came });

    const appointments = stored.map((one) => ({ ...one, attendance: attendanceOf(one, { except, came }) }));
    const changed = appointments.filter(({ status, attendance }) => status !== attendance);
    const outcome = await edit('appointments', changed, ({ attendance }) => ({ status: attendance }));

    const attended = appointments.filter(({ attendance }) => attendance === 'attended');
    const missed = appointments.filter(({ attendance }) => attendance === 'missed');
    const refs = (group: ListedAppointment[]) => group.map(({ participantRef }) => participantRef);
    print(attend, { slotRef: ref, attended: refs(attended), missed: refs(missed), warnings: outcome.warnings }, [
      `${ref} on ${showTime(slot.startsAt)}: ${attended.length} attended, ${missed.length} missed.`,
      ...section(
        'Missed',
        missed.map(({ participantRef, excused }) => `${participantRef}${excused ? ' (excused)' : ''}`),
      ),
      ...warningLines(outcome),
    ]);
  });
}
