import { Platform } from 'react-native';
import { happen, launch, press, screen, signedInBefore, signInOnScreen } from './support/app';
import { notifications, phone } from './support/phone';
import { server } from './support/server';

const { OS } = Platform;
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

describe('a tap', () => {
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
