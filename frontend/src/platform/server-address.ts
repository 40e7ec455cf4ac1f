import Constants from 'expo-constants';

const TRIAL_PORT = 8001;

/** A build names its server. In development it is the machine that Expo runs on. */
export const serverAddress: string =
  Constants.expoConfig?.extra?.serverUrl?.replace(/\/$/, '') ??
  `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${TRIAL_PORT}`;
