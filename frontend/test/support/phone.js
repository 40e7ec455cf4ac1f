// The phone's system, behind the Expo modules that reach it. It outlives a restart of the app.

const FRESH = () => ({
  zone: 'Europe/Berlin',
  keychain: new Map(),
  hasNetwork: true,
  /** What the person answers when asked to allow notifications. */
  allowsNotifications: true,
  permissionGranted: false,
  lastResponse: null,
  appState: 'active',
  /** What the screen reader was told to say. */
  spoken: [],
  listeners: { appState: new Set(), network: new Set(), received: new Set(), response: new Set() },
});

const emit = (name, value) => phone.listeners[name].forEach((listener) => listener(value));

const listenTo = (name) => (listener) => {
  phone.listeners[name].add(listener);
  return { remove: () => phone.listeners[name].delete(listener) };
};

const notification = ({ kind, id, title, message }) => ({
  request: { identifier: `${kind}-${id}`, content: { title, body: message, data: { kind, id } } },
});

export const phone = {
  ...FRESH(),
  reset: () => void Object.assign(phone, FRESH()),
  setNetwork(isConnected) {
    phone.hasNetwork = isConnected;
    emit('network', { isConnected });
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
export function connectReactNative({ AccessibilityInfo, AppState }) {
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
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: (phone.permissionGranted = phone.allowsNotifications) })),
  getPermissionsAsync: async () => ({ granted: phone.permissionGranted }),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  addNotificationReceivedListener: listenTo('received'),
  addNotificationResponseReceivedListener: listenTo('response'),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
