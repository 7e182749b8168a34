import type { SecureStorage } from '@streetglow/mobile/platform/secure-storage.ts';

const KEY_PREFIX = 'secure-storage:';

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
