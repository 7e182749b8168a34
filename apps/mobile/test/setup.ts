import { jest } from '@jest/globals';
import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';
import 'react-native-gesture-handler/jestSetup';

// Each library's own Jest mock replaces its native code.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// expo-linking reads the URL scheme from the native app manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  addEventListener: () => ({ remove() {} }),
  createURL: (path: string) => `streetglow://${path}`,
  getLinkingURL: jest.fn(() => null),
}));

// expo-router's testing library implements Metro's `require.context` over the file system.
jest.mock('../src/route-context.ts', () => {
  const { getMockContext } =
    jest.requireActual<typeof import('expo-router/testing-library')>('expo-router/testing-library');
  return { routeContext: getMockContext(`${__dirname}/../src/app`) };
});

// A query can settle between two steps of a test. `waitFor` clears the flag, and `act` must not be called then.
notifyManager.setNotifyFunction((notifyObserver) => {
  if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT'))
    act(() => {
      notifyObserver();
    });
  else notifyObserver();
});
