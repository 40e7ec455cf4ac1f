// What the server holds at the start of each test. German time is two hours ahead of these.
import { allowedActions, DAY_MS, HOUR_MS, SLOT_DETAILS } from '@rehab-sport/contract';

export const PASSWORD = 'correct horse';

const LONG_AGO = '2027-05-03T08:00:00.000Z';
const OWNER = { facilityId: 'facility-1', participantRef: 'P-4711' };

export const LINK = {
  id: 'link-1',
  participantRef: OWNER.participantRef,
  label: null,
  createdAt: LONG_AGO,
  facility: {
    id: OWNER.facilityId,
    name: 'Reha am Park',
    address: 'Parkweg 3, 04109 Leipzig',
    phonePublic: '0341 555 0100',
    allowsCancel: true,
    allowsReschedule: true,
    allowsRebooking: false,
    acceptsLateNotice: false,
    cancelDeadlineHours: 24,
    rescheduleDeadlineHours: 24,
    expiryWarnDays: 28,
  },
};

export const hourFrom = (start) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(new Date(start).getTime() + HOUR_MS).toISOString(),
});

export const withActions = (record, facility = LINK.facility) => ({
  ...record,
  actions: allowedActions(
    { ...record, hasAlternative: true, hasUnitsLeft: true, programmeEndsAt: '2028-09-07T22:00:00.000Z' },
    facility,
    Date.now(),
  ),
});

const FACTS = [...SLOT_DETAILS, 'status', 'cancelReason', 'excused', 'excuseReason'];

export function withHistory(stored, edited, about) {
  const { version, changedBy, status, history, seenVersions } = edited;
  const changed = FACTS.filter((name) => stored[name] !== edited[name]);
  const [before, after] = [stored, edited].map((side) => Object.fromEntries(changed.map((name) => [name, side[name]])));
  const hers = changedBy === 'participant';
  const what = hers ? { kind: about ?? status, note: null } : { kind: 'edited', note: about ?? null };
  return {
    ...edited,
    history: [...history, { version, ...what, changedAt: new Date().toISOString(), changedBy, before, after }],
    seenVersions: hers ? [...seenVersions, version] : seenVersions,
  };
}

const PLACE = { trainerName: 'Jana Vogt', locationName: 'Hall 2', locationAddress: LINK.facility.address };

export const appointment = (id, start, title = id) =>
  withActions({
    id,
    programmeId: 'programme-1',
    ...OWNER,
    slotId: null,
    ...hourFrom(start),
    title,
    ...PLACE,
    status: 'confirmed',
    previousStartsAt: null,
    movedBy: null,
    changedBy: null,
    cancelReason: null,
    excused: false,
    excuseReason: null,
    updatedAt: LONG_AGO,
    version: 1,
    history: [],
    seenVersions: [],
  });

export const startingSlots = () => [
  { id: 'slot-1', ...hourFrom('2027-06-11T12:00:00Z'), title: 'Water gym', ...PLACE, freePlaces: 3 },
];

export const startingData = () => ({
  config: { supportEmail: 'help@example.org', push: 'relay', mailbox: false },
  account: {
    id: 'account-1',
    email: 'erika@example.org',
    emailVerified: true,
    createdAt: LONG_AGO,
    hasCalendar: false,
  },
  prefs: { enabled: false, reminderHours: 3, changes: true, messages: true },
  links: [{ ...LINK, facility: { ...LINK.facility } }],
  endedLinks: [],
  removed: [],
  appointments: [
    appointment('water', '2027-06-09T08:00:00Z', 'Water gym'),
    appointment('back', '2027-06-15T08:00:00Z', 'Back school'),
    appointment('heart', '2027-06-29T15:30:00Z', 'Heart group'),
  ],
  programmes: [
    {
      id: 'programme-1',
      ...OWNER,
      type: 'rehab_sport',
      prescriptionNo: 'RX-56-001',
      issuedOn: '2027-03-01',
      validFrom: '2027-03-08',
      validUntil: '2028-09-07',
      unitsApproved: 50,
      unitsDone: 12,
      unitsReportedAt: '2027-06-04T12:00:00.000Z',
      remaining: 38,
      costBearer: 'AOK Plus',
      perWeek: 2,
      group: null,
      state: 'active',
      expiryWarning: false,
    },
  ],
  messages: [
    {
      id: 'pool',
      facilityId: OWNER.facilityId,
      participantRef: null,
      title: 'Pool closed in July',
      body: 'We meet in the hall instead.',
      sentAt: LONG_AGO,
      read: false,
    },
  ],
});

/** The app reads only the expiry, so the other two parts can be anything. */
export function tokenLasting(days) {
  const claims = JSON.stringify({ exp: Math.floor((Date.now() + days * DAY_MS) / 1000) });
  return `header.${btoa(claims)}.signature`;
}
