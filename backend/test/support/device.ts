import { caller, DAY, HOUR, newBooking, ok, times } from './client';
import { START } from './test-server';

export const JUNE_8 = START + 7 * DAY;
export const ALL_ON = { enabled: true, reminderHours: 3, changes: true, messages: true };

/** A booking on 8 June at 10:00 whose participant has notifications on. */
export async function newDevice(server, prefs = {}, platform = 'android', language = 'en') {
  const booking = await newBooking(server, JUNE_8, { cancelDeadlineHours: 0, rescheduleDeadlineHours: 0 });
  const token = `device-${booking.id}`;
  await ok(booking.participant.put('/prefs', { ...ALL_ON, ...prefs }));
  await ok(
    caller(server.url, booking.participant.token, { 'accept-language': language }).post('/devices', {
      token,
      platform,
    }),
  );
  async function kindsAt(instant = server.now) {
    server.now = instant;
    await server.runJobs();
    return server.relay.to(token).map(({ data }) => data.body.kind);
  }
  const message = () => ok(booking.facility.post('/facility/messages', { title: 'Geheim', body: 'Geheim' }));
  const change = () => booking.facility.edit('slots', 'S1', times(JUNE_8 + HOUR));
  return { ...booking, token, kindsAt, message, change };
}
