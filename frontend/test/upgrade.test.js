// The fixture stands for what is on people's phones. Never make it anew: a new format gets a new file beside it.
import { factsAt, lastSeenVersion, unseenChanges } from '@rehab-sport/contract';
import { parseCache } from '@/stores/cache-format';
import versionOne from './fixtures/cache-v1.json';
import { happen, launch, press, screen, signedInBefore } from './support/app';
import { CACHE_FILE, disk } from './support/disk';
import { phone } from './support/phone';
import { hourFrom, LINK } from './support/records';
import { server } from './support/server';

const { data: old } = versionOne.synced;
const [moved] = old.appointments;

function migrate(appointment) {
  const synced = { ...versionOne.synced, seenVersions: {}, data: { ...old, appointments: [appointment] } };
  return parseCache(() => JSON.stringify({ version: 1, synced })).data.appointments[0];
}

test('every field of a version-1 cache is read', () => {
  expect(parseCache(() => JSON.stringify(versionOne))).toMatchObject({
    data: { ...old, links: [{ ...LINK, label: 'Erika' }], messages: [{ ...old.messages[0], read: true }] },
    syncedAt: versionOne.synced.syncedAt,
    clockOffset: -250,
    ownChanges: [{ appointmentId: 'water', version: 2, kind: 'cancel', state: 'open' }],
  });
});

const NEVER_MOVED = { previousStartsAt: null, movedBy: null };

test.each([
  ['left alone', { ...NEVER_MOVED, status: 'confirmed', changedBy: null }, [], {}],
  ['moved by the facility', {}, [2], hourFrom(moved.previousStartsAt)],
  ['moved by her', { movedBy: 'participant', changedBy: 'participant' }, [], { startsAt: moved.startsAt }],
  ['edited', { ...NEVER_MOVED, status: 'confirmed' }, [2], { startsAt: moved.startsAt }],
  [
    'moved, then cancelled',
    { status: 'cancelled', version: 3 },
    [2, 3],
    { startsAt: moved.previousStartsAt, status: 'rescheduled' },
  ],
])('an appointment that was %s keeps its news, and gains no action', (_, fields, unseenVersions, lastSeen) => {
  const appointment = migrate({ ...moved, ...fields });
  expect(unseenChanges(appointment).map(({ version }) => version)).toEqual(unseenVersions);
  expect(factsAt(appointment, lastSeenVersion(appointment))).toMatchObject({ ...lastSeen, excused: false });
  expect(appointment.actions).toMatchObject({
    ...moved.actions,
    rebook: { allowed: false },
    excuse: { allowed: false },
  });
});

test('what the old app had from an upgraded server is kept as it is', () => {
  const appointment = server.edit('water', 'facility', { trainerName: 'Ole Brandt' }, 'Jana is ill');
  expect(migrate(appointment)).toEqual(appointment);
});

test('after the update she is signed in and sees everything offline, and her marks then go to the account', async () => {
  server.moveAsFacility('water', moved.startsAt);
  signedInBefore({ cache: JSON.stringify(versionOne) });
  phone.hasNetwork = false;
  await launch();
  expect(screen.getByText(/^Offline · updated .*6 June/)).toBeOnTheScreen();
  await press(/^Thursday 10 June, 14:00 to 15:00, Water gym, .*Rescheduled/);
  expect(screen.getByText(/Moved from Wed 9 June, 10:00/)).toBeOnTheScreen();
  await press('Back');

  await press('Programmes', 'tab');
  expect(screen.getByText('12 of 50 done · 38 left')).toBeOnTheScreen();
  // Its one message was read offline, so the tab has no count.
  await press('Messages', 'tab');
  expect(screen.getByText('Pool closed in July')).toBeOnTheScreen();
  await press('Settings', 'tab');
  expect(screen.getByText('erika@example.org')).toBeOnTheScreen();

  await happen(() => phone.setNetwork(true));
  expect([server.find('water').seenVersions, server.data.messages[0].read]).toEqual([[2], true]);
  expect(JSON.parse(disk.files.get(CACHE_FILE))).toMatchObject({ version: 2, synced: { unsentMarks: [] } });
});

test('more marks than one request takes all arrive', async () => {
  server.moveAsFacility('water', moved.startsAt);
  const longGone = Array.from({ length: 600 }, (_, n) => [`gone-${n}`, 2]);
  const seenVersions = { ...Object.fromEntries(longGone), water: 2 };
  signedInBefore({ cache: JSON.stringify({ version: 1, synced: { ...versionOne.synced, seenVersions } }) });
  await launch();
  expect(server.find('water').seenVersions).toEqual([2]);
  expect(JSON.parse(disk.files.get(CACHE_FILE)).synced.unsentMarks).toEqual([]);
});
