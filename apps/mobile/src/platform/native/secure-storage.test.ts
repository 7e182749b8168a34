import { expect, it, jest } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secure-storage.ts';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes items that stay readable behind the lock screen and never leave the device', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects a failed read instead of reporting a missing item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));

  await expect(secureStorage.getItem('session')).rejects.toThrow('Interaction not allowed');
});
