import type { SecureStorage } from '@streetglow/mobile/platform/secure-storage.ts';

export type FakeSecureStorage = SecureStorage & {
  items: Map<string, string>;
  /** While false, every method rejects, as before the first unlock after a boot. */
  setAccessible(isAccessible: boolean): void;
};

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  let isAccessible = true;

  function getAccessibleItems(): Map<string, string> {
    if (!isAccessible) throw new Error('Secure storage is inaccessible until the device is unlocked');
    return items;
  }

  return {
    items,
    getItem: async (key) => getAccessibleItems().get(key) ?? null,
    async setItem(key, value) {
      getAccessibleItems().set(key, value);
    },
    async deleteItem(key) {
      getAccessibleItems().delete(key);
    },
    setAccessible(nextValue) {
      isAccessible = nextValue;
    },
  };
}
