import * as SecureStore from 'expo-secure-store';

const onThisPhoneOnly = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  getItem: (key: string) => SecureStore.getItem(key, onThisPhoneOnly),
  setItem: (key: string, value: string) => SecureStore.setItem(key, value, onThisPhoneOnly),
  removeItem: (key: string) => SecureStore.deleteItemAsync(key, onThisPhoneOnly),
};
