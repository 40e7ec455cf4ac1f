import { launch, press, screen, signedInBefore } from './support/app';
import { appointment, LINK } from './support/records';
import { server } from './support/server';

const labelsOf = (name) => screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);

test('cards show their dates, the running prescription stands first, and an expired one has nothing left', async () => {
  const [running] = server.data.programmes;
  server.data.programmes = [
    { ...running, id: 'later', validFrom: '2028-09-08', validUntil: '2030-03-07', unitsDone: 0 },
    running,
    { ...running, id: 'old', validFrom: '2025-09-01', validUntil: '2027-02-28', unitsDone: 41 },
  ];
  signedInBefore();
  await launch('/programmes');

  expect(labelsOf(/ done/)).toEqual([
    'Rehab sport, Reha am Park, 8 March 2027 – 7 September 2028, 12 of 50 done · 38 left',
    'Rehab sport, Reha am Park, 8 September 2028 – 7 March 2030, 0 of 50 done · 50 left, Starts later',
    'Rehab sport, Reha am Park, 1 September 2025 – 28 February 2027, 41 of 50 done, Expired',
  ]);
  await press(/Expired$/);
  expect(screen.root).toHaveTextContent(/Completed41Not used9Cost/);
});

test.each([
  [12, /Remaining38Of these, booked3Cost/],
  [49, /Remaining1Of these, booked1Cost/],
])('with %d units done, the detail says how many of the rest are booked', async (unitsDone, facts) => {
  server.data.programmes[0].unitsDone = unitsDone;
  server.cancelAsFacility('back');
  server.data.appointments.push(
    appointment("in the facility's figure", '2027-06-03T08:00:00Z'),
    appointment('not yet recorded', '2027-06-05T08:00:00Z'),
    appointment('after its last day', '2028-09-08T08:00:00Z'),
  );
  signedInBefore();
  await launch('/programme/programme-1');
  expect(screen.root).toHaveTextContent(facts);
});

test('on a shared account, a personal message names whose it is, and one to both is shown once', async () => {
  const [toAll] = server.data.messages;
  server.data.links = [
    { ...LINK, label: 'Helga' },
    { ...LINK, id: 'link-2', participantRef: 'P-2', label: 'Werner' },
  ];
  const toBoth = { ...toAll, title: 'Bring a towel', sentAt: '2027-06-07T04:00:00Z' };
  server.data.messages.push(
    { ...toAll, id: 'card', participantRef: 'P-2', title: 'Bring your card', sentAt: '2027-06-07T05:00:00Z' },
    { ...toBoth, id: 'his', participantRef: 'P-2' },
    { ...toBoth, id: 'hers', participantRef: LINK.participantRef },
  );
  signedInBefore();
  await launch('/messages');

  expect(labelsOf(/^New/)).toEqual([
    'New, Bring your card, For Werner · Reha am Park · today, 07:00',
    'New, Bring a towel, For Helga and Werner · Reha am Park · today, 06:00',
    'New, Pool closed in July, Reha am Park · Mon 3 May, 10:00',
  ]);
  await press(/Bring a towel/);
  expect(screen.getByText(/^For Helga and Werner/)).toBeOnTheScreen();
  expect(server.data.messages.filter(({ read }) => read).map(({ id }) => id)).toEqual(['his', 'hers']);
});

test('a long list of messages is drawn a page at a time', async () => {
  server.data.messages = Array.from({ length: 35 }, (_, n) => ({ ...server.data.messages[0], id: `message-${n}` }));
  signedInBefore();
  await launch('/messages');
  expect(screen.getAllByText('Pool closed in July')).toHaveLength(30);
  await press('Show older messages');
  expect(screen.getAllByText('Pool closed in July')).toHaveLength(35);
});
