// Facilities and accounts, made through the server's public routes.
import { expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { OPERATOR_KEY } from '../../testing/server-process';

export const PASSWORD = 'correct horse';
export const HOUR = 3_600_000;
export const serverUrl = () => process.env.SERVER_URL;
export const newEmail = () => `${crypto.randomUUID()}@example.org`;

const german = () => DateTime.now().setZone('Europe/Berlin').setLocale('en-GB');
export const dateIn = (days) => german().plus({ days }).toISODate();
export const fromNow = (ms) => german().plus(ms);
/** A time in the week `weeks` from this one. Two weeks on, no deadline is near, whatever today is. */
export const inWeek = (weeks, weekday, hour = 10) =>
  german()
    .startOf('week')
    .plus({ weeks, days: weekday - 1 })
    .set({ hour });
export const [TUESDAY, WEDNESDAY, FRIDAY] = [inWeek(2, 2), inWeek(2, 3, 17), inWeek(2, 5, 15)];

export function api(token?) {
  return async (method, path, body?) => {
    const response = await fetch(`${serverUrl()}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, text).toBe(true);
    return text && JSON.parse(text);
  };
}

export const times = (start) => ({ startsAt: start.toISO(), endsAt: start.plus({ minutes: 45 }).toISO() });
const details = (start) => ({
  ...times(start),
  title: 'Back training',
  trainerName: 'Mara Beispiel',
  locationName: 'Hall 2',
});
export const slot = (ref, start, fields = {}) => ({ ref, ...details(start), capacity: 15, ...fields });
export const appointment = (ref, start, fields = {}) => ({ ref, programmeRef: 'V', ...details(start), ...fields });

export const programme = (ref, participantRef, fields = {}) => ({
  ...{ ref, participantRef, type: 'rehab_sport', prescriptionNo: '56-0417', costBearer: 'Musterkasse', perWeek: 2 },
  ...{
    issuedOn: dateIn(-100),
    validFrom: dateIn(-90),
    validUntil: dateIn(400),
    unitsApproved: 50,
    unitsDone: 12,
    ...fields,
  },
});

const USUAL_PLAN = {
  slots: [slot('S1', TUESDAY), slot('S2', WEDNESDAY), slot('S3', FRIDAY)],
  appointments: [{ ref: 'A', programmeRef: 'V', slotRef: 'S1' }],
};

/** Participant P has programme V and, unless another plan is given, appointment A on TUESDAY. */
export async function newFacility(settings = {}, plan = USUAL_PLAN) {
  const { key } = await api(OPERATOR_KEY)('POST', '/operator/facilities', {
    ...{ name: 'Reha Lindenau', address: 'Musterweg 4, Leipzig', phonePublic: '030 23125 417' },
    ...{ allowsCancel: true, cancelDeadlineHours: 24, rescheduleDeadlineHours: 24, ...settings },
  });
  const call = api(key);
  const write = (records) => call('PUT', '/facility/records', records);
  const read = async (kind, ref) => (await call('GET', `/facility/${kind}?ref=${ref}`))[kind][0];
  await write({ programmes: [programme('V', 'P')], ...plan });
  return {
    call,
    write,
    read,
    edit: async (kind, ref, fields) =>
      write({ [kind]: [{ ref, version: (await read(kind, ref)).version, ...fields }] }),
    remove: (kind, ref) => call('DELETE', `/facility/${kind}/${ref}`),
    issueCode: (participantRef = 'P') => call('POST', '/facility/codes', { participantRef }),
    changes: async () => (await call('GET', '/facility/changes')).changes,
    message: (title, body = 'Please use the side door.') => call('POST', '/facility/messages', { title, body }),
  };
}

export async function mailedUrl(email, page) {
  const find = async () =>
    (await (await fetch(`${serverUrl()}/mailbox`)).text())
      .split('<article>')
      .find((mail) => mail.includes(email) && mail.includes(`/${page}?`))
      ?.match(/href="([^"]+)"/)[1];
  await expect.poll(find).toBeTruthy();
  return find();
}

/** Each link is a facility, or a facility and a participant number. */
export async function newAccount(...links) {
  const credentials = { email: newEmail(), password: PASSWORD };
  await api()('POST', '/auth/sign-up', { ...credentials, consent: true });
  await api()('POST', '/auth/verify', { token: (await mailedUrl(credentials.email, 'verify')).split('token=')[1] });
  const { token } = await api()('POST', '/auth/sign-in', credentials);
  const codes = [];
  for (const [facility, participantRef] of links.map((link) => [link].flat())) {
    codes.push(await facility.issueCode(participantRef));
    await api(token)('POST', '/links', { code: codes.at(-1).code });
  }
  return { ...credentials, call: api(token), codes };
}
