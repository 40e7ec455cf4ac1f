import { disk, fileSystem as mockFileSystem } from './disk';
import * as mockSystem from './phone';
import { answerRequest as mockAnswerRequest, openEventSocket as mockOpenEventSocket, server } from './server';

// The factories hand out the same stand-ins after `jest.resetModules`, so these outlive a restart of the app.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = mockAnswerRequest;
  return axios;
});
jest.mock('@/services/event-socket', () => ({ openEventSocket: mockOpenEventSocket }));
// jest-expo poses as Expo Go, which has no push.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-haptics', () => mockSystem.haptics);
jest.mock('expo-localization', () => mockSystem.localization);
jest.mock('expo-network', () => mockSystem.network);
jest.mock('expo-notifications', () => mockSystem.notifications);
jest.mock('expo-secure-store', () => mockSystem.secureStore);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.reset();
  mockSystem.phone.reset();
  server.reset();
});
