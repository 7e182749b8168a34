import { expect, it, jest } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useModalVisibility } from './use-modal-visibility.ts';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

it.each([
  ['hides an open modal when its screen loses focus', [true, false], false],
  ['shows it again when focus returns', [true, false, true], true],
  ['shows a modal that opens on an unfocused screen', [false], true],
])('%s', async (_title, focusStates, expectedVisibility) => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const { result, rerender } = await renderHook(useModalVisibility, { initialProps: false });

  for (const isFocused of focusStates) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    await rerender(true);
  }

  expect(result.current).toBe(expectedVisibility);
});
