import './mock-device-modules.ts';
import { jest } from '@jest/globals';
import type { Services } from '../../src/data/services.ts';

jest.mock('../../src/create-services.ts', () => {
  const { createServices } =
    jest.requireActual<typeof import('../../src/create-services.ts')>('../../src/create-services.ts');
  return { createServices: jest.fn(createServices) };
});

/** Evaluates index.ts on a phone without a network. */
export function loadProductionEntry(apiUrl = 'https://api.streetglow.test'): void {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.requireActual('../../index.ts');
  // Importing Expo installs its own `fetch`, so the replacement follows the import.
  globalThis.fetch = () => Promise.reject(new Error('fetch failed'));
  Object.assign(globalThis, { WebSocket: jest.fn(() => ({ addEventListener() {}, close() {} })) });
}

/** Returns the services that the entry created for its first task or render. */
export function getProductionServices(): Services {
  const { createServices } = jest.requireMock<{ createServices: jest.Mock<() => Services> }>(
    '../../src/create-services.ts',
  );
  const result = createServices.mock.results.at(-1);
  if (result?.type !== 'return') throw new Error('The production entry has not created its services');
  return result.value;
}
