import { DAY_MS } from '@rehab-sport/contract';
import { fire, happen, launch, press, screen, signedInBefore, wait } from './support/app';
import { phone } from './support/phone';
import { appointment, withActions } from './support/records';
import { server } from './support/server';

const button = (name) => screen.queryByRole('button', { name });

async function start() {
  signedInBefore();
  await launch();
}

async function returnAfter(days) {
  await happen(() => phone.setAppState('background'));
  jest.setSystemTime(Date.now() + days * DAY_MS);
  await happen(() => phone.setAppState('active'));
}

test('a swiped week holds for the day, and a later day opens on the current one', async () => {
  await start();
  const strip = screen.getByTestId('week-strip.list');
  const { length: width, offset: x } = strip.props.getItemLayout(undefined, strip.props.initialScrollIndex + 1);
  const [layoutMeasurement, contentSize] = [1, strip.props.data.length].map((pages) => ({
    width: pages * width,
    height: 50,
  }));
  await fire(strip, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  await fire(strip, 'scroll', { nativeEvent: { contentOffset: { x, y: 0 }, layoutMeasurement, contentSize } });
  expect(screen.getByText('14 – 20 June')).toBeOnTheScreen();
  expect(phone.spoken).toEqual(['14 – 20 June']);

  await returnAfter(0.5);
  expect(button(/^Tuesday 15 June, 10:00 to/)).toBeOnTheScreen();
  await returnAfter(0.5);
  expect(screen.getByText('7 – 13 June')).toBeOnTheScreen();
});

test("this week's past days are folded while a coming appointment follows them", async () => {
  server.data.appointments.push({ ...appointment('early', '2027-06-07T08:00Z'), status: 'attended' });
  await start();
  const monday = () => button(/^Monday 7 June, 10:00 to/);
  await returnAfter(1);
  expect(button(/^Earlier this week: 1 attended/)).toBeCollapsed();
  expect(monday()).toBeNull();
  await press('Monday 7 June, with appointment');
  expect(monday()).toBeOnTheScreen();

  await returnAfter(2);
  expect(button(/^Earlier this week/)).toBeNull();
  expect(monday()).toBeOnTheScreen();
});

test('a first sync that is overdue says so, and the change that it brings is announced', async () => {
  signedInBefore();
  server.cancelAsFacility('heart');
  const deliver = await server.delayRepliesTo(launch);
  expect(screen.queryByText('Still checking for changes …')).toBeNull();
  await wait(2000);
  expect(screen.getByText('Still checking for changes …')).toBeOnTheScreen();
  await happen(deliver);
  expect(screen.queryByText('Still checking for changes …')).toBeNull();
  expect(phone.spoken).toEqual(['Still checking for changes …', 'Cancelled: Tue 29 June, 17:30, Heart group']);
});

test('the next card names two lost times, and counts the rest apart from them', async () => {
  for (const id of ['water', 'back', 'heart']) server.cancelAsFacility(id);
  await start();
  expect(button('Cancelled by the facility: Tue 15 June, 10:00, Back school')).toBeOnTheScreen();
  expect(screen.getByText('and 1 more change')).toBeOnTheScreen();
});

test('a prescription that ends marks what it does not cover, and its line stays closed', async () => {
  server.data.programmes[0].validUntil = '2027-06-14';
  await start();
  expect(button(/^Wednesday 9 June.*Confirmed$/)).toBeOnTheScreen();
  await press('Next week');
  await press(/^Tuesday 15 June.*Not covered by your prescription$/);
  expect(screen.getByText(/^Please ask your doctor/)).toBeOnTheScreen();
  await press('Back');

  expect(button(/^Prescription ends in 7 days/)).toBeOnTheScreen();
  await press('Close');
  await launch();
  expect(button(/^Next appointment/)).toBeOnTheScreen();
  expect(button(/^Prescription ends/)).toBeNull();
});

test('a future appointment marked missed is next, says so, and is not called over', async () => {
  server.edit('water', 'facility', { status: 'missed' });
  await start();
  await press(/^Next appointment, Wednesday 9 June.*Missed$/);
  expect(screen.getByText('10:00 – 11:00')).toBeOnTheScreen();
  expect(screen.queryByText(/is over/)).toBeNull();
});

test("a status from a newer server shows in the server's word", async () => {
  server.data.appointments[0] = withActions({ ...server.data.appointments[0], status: 'waitlisted' });
  await start();
  expect(button(/^Wednesday 9 June.*waitlisted$/)).toBeOnTheScreen();
});
