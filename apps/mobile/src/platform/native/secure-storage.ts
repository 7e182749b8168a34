import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../secure-storage.ts';

// The default, WHEN_UNLOCKED, makes reads throw behind the lock screen, where live share needs the session token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
