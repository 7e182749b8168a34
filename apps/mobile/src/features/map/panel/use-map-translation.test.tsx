import { expect, it } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useMapTranslation } from './use-map-translation.ts';

it.each([
  [80, 0],
  [136, 0],
  [200, -64],
])('translates the map under a sheet of %d points by %d points', async (sheetHeight, expectedTranslateY) => {
  const { result } = await renderHook(useMapTranslation);
  await act(() => result.current.setSheetHeight(sheetHeight));
  expect(result.current.style).toEqual({ transform: [{ translateY: expectedTranslateY }] });
});
