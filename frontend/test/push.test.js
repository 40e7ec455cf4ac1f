import { happen, launch, press, quit, screen, signedInBefore, signInOnScreen } from './support/app';
import { notifications, OS, phone } from './support/phone';
import { server } from './support/server';

const MASTER = 'Allow notifications';
const HINT = 'Your phone does not allow notifications from this app.';
const CHANGE = { kind: 'change', id: 'back', title: 'Appointment changed', message: 'Open the app for details.' };

const masterSwitch = () => screen.getByRole('switch', { name: MASTER });

async function openNotificationSettings() {
  signedInBefore();
  await launch();
  await press('Settings', 'tab');
  await press('Notifications');
}

describe('permission', () => {
  test("is asked only on the master switch, and then the phone's own token is registered", async () => {
    await openNotificationSettings();
    expect(masterSwitch()).not.toBeChecked();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

    await press(MASTER, 'switch');
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(masterSwitch()).toBeChecked();
    expect(server.devices).toEqual([{ token: 'native-token', platform: OS }]);
    expect(server.data.prefs.enabled).toBe(true);
  });

  test('a denial leaves the switch off, with a hint that leads to the system settings', async () => {
    phone.allowsNotifications = false;
    await openNotificationSettings();
    await press(MASTER, 'switch');

    expect(masterSwitch()).not.toBeChecked();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
    expect(server.devices).toEqual([]);
    expect(server.data.prefs.enabled).toBe(false);
    await press('Open system settings');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is not asked on a second phone of an account that has notifications on', async () => {
    server.data.prefs.enabled = true;
    await openNotificationSettings();

    expect(masterSwitch()).not.toBeChecked();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(server.devices).toEqual([]);
  });
});

test('a new installation that needs no permission gets its channel, and registers once', async () => {
  server.data.prefs.enabled = phone.permissionGranted = true;
  await launch('/auth/sign-in');
  await signInOnScreen();

  expect([...phone.channels]).toEqual(OS === 'android' ? ['default'] : []);
  expect(server.devices).toEqual([{ token: 'native-token', platform: OS }]);
});

describe('the switches', () => {
  const [CHANGES, MESSAGES] = ['Changes by the facility', 'Messages'];
  const shown = () => [CHANGES, MESSAGES].map((name) => screen.queryByRole('switch', { name, checked: true }) !== null);

  beforeEach(() => {
    server.data.prefs.enabled = phone.permissionGranted = true;
    return openNotificationSettings();
  });

  test('all hold on a slow network, and the last tap on one counts', async () => {
    const deliver = await server.delayRepliesTo(async () => {
      for (const name of [CHANGES, MESSAGES, CHANGES, CHANGES]) await press(name, 'switch');
    });
    expect(shown()).toEqual([false, false]);
    await happen(deliver);
    expect(shown()).toEqual([false, false]);
    expect(server.data.prefs).toMatchObject({ changes: false, messages: false });
  });

  test('follow another device, and never undo its choice', async () => {
    server.data.prefs.changes = false;
    await happen(() => server.fire({ type: 'account.changed' }));
    expect(shown()).toEqual([false, true]);

    server.data.prefs.messages = false;
    await press('24 h', 'radio');
    expect(server.data.prefs).toEqual({ enabled: true, reminderHours: 24, changes: false, messages: false });
  });

  test('move back if saving fails, and say why', async () => {
    server.reachable = false;
    await press(CHANGES, 'switch');
    expect(shown()).toEqual([true, true]);
    expect(screen.getByText(/^The server cannot be reached/)).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('is not followed again when the system restores the killed app with it, but a new one is', async () => {
    signedInBefore();
    function launchBy(push) {
      quit();
      phone.tapNotification(push);
      return launch();
    }
    await launchBy(CHANGE);
    await happen(() => phone.tapNotification({ ...CHANGE, id: 'heart' }));
    expect(screen.getPathname()).toBe('/appointment/heart');

    await launchBy(CHANGE);
    expect(screen.getPathname()).toBe('/');
    await launchBy({ ...CHANGE, date: 2 });
    expect(screen.getPathname()).toBe('/appointment/back');
  });

  test('that starts the app and is reported twice navigates once', async () => {
    signedInBefore();
    phone.tapNotification(CHANGE);
    await launch();
    expect(screen.getPathname()).toBe('/appointment/back');
    await press('Back');

    await happen(() => phone.tapNotification(CHANGE));
    expect(screen.getPathname()).toBe('/');
  });

  test('that comes before navigation is ready opens the detail once signed in', async () => {
    phone.tapNotification(CHANGE);
    await launch();
    expect(screen.getPathname()).toBe('/auth/welcome');

    await press('Sign in');
    await signInOnScreen();
    expect(screen.getPathname()).toBe('/appointment/back');
    expect(screen.getByText('Back school')).toBeOnTheScreen();
  });

  test('on a message that arrives in the open app opens it', async () => {
    signedInBefore();
    await launch();
    await happen(() => phone.receive({ kind: 'message', id: 'pool', title: 'New message', message: 'Please read.' }));
    await press(/New message/);

    expect(screen.getByText('We meet in the hall instead.')).toBeOnTheScreen();
  });
});
