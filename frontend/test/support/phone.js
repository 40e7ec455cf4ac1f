// The phone's system, behind the Expo modules that reach it. It outlives a restart of the app.
import { Platform } from 'react-native';
import { disk } from './disk';

export const { OS } = Platform;

const FRESH = () => ({
  zone: 'Europe/Berlin',
  keychain: new Map(),
  /** Set by hand, it changes without an event, as when Android stops blocking an app in the background. */
  hasNetwork: true,
  /** What the person answers when asked to allow notifications. */
  allowsNotifications: true,
  permissionGranted: false,
  channels: new Set(),
  lastResponse: null,
  appState: 'active',
  /** What the screen reader was told to say. */
  spoken: [],
  /** Throws where no app takes the address. */
  openUrl: jest.fn(),
  listeners: { appState: new Set(), network: new Set(), received: new Set(), response: new Set() },
});

const emit = (name, value) => phone.listeners[name].forEach((listener) => listener(value));

const listenTo = (name) => (listener) => {
  phone.listeners[name].add(listener);
  return { remove: () => phone.listeners[name].delete(listener) };
};

const notification = ({ kind, id, title, message, date = 1 }) => ({
  date,
  request: { identifier: `${kind}-${id}`, content: { title, body: message, data: { kind, id } } },
});

export const phone = {
  ...FRESH(),
  reset: () => void Object.assign(phone, FRESH()),
  setNetwork(isConnected) {
    phone.hasNetwork = isConnected;
    emit('network', { isConnected });
  },
  deleteApp() {
    disk.reset();
    if (OS === 'android') phone.keychain.clear();
  },
  setAppState(state) {
    phone.appState = state;
    emit('appState', state);
  },
  receive: (push) => emit('received', notification(push)),
  tapNotification(push) {
    phone.lastResponse = { notification: notification(push) };
    emit('response', phone.lastResponse);
  },
};

/** React Native's own mocks do nothing, and each launch of the app has new ones. */
export function connectReactNative({ AccessibilityInfo, AppState, Linking }) {
  Linking.openURL = async (url) => phone.openUrl(url);
  AccessibilityInfo.announceForAccessibilityWithOptions = (text) => phone.spoken.push(text);
  AppState.addEventListener = (_change, listener) => listenTo('appState')(listener);
  Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
}

export const localization = {
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: phone.zone }],
};

export const secureStore = {
  getItem: (key) => phone.keychain.get(key) ?? null,
  setItem: (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.hasNetwork }),
  addNetworkStateListener: listenTo('network'),
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async (id) => void (OS === 'android' && phone.channels.add(id)),
  requestPermissionsAsync: jest.fn(async () => {
    const asks = OS === 'ios' || phone.channels.size > 0;
    return { granted: (phone.permissionGranted = asks && phone.allowsNotifications) };
  }),
  getPermissionsAsync: async () => ({ granted: phone.permissionGranted }),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  addNotificationReceivedListener: listenTo('received'),
  addNotificationResponseReceivedListener: listenTo('response'),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
