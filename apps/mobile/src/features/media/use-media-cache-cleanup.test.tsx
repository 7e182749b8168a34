import { expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { endSession } from '../../data/session.ts';

it('keeps the cached photos until sign-out', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const app = await createTestApp();
  await renderApp(app);
  expect(clearDiskCache).not.toHaveBeenCalled();

  await act(() => endSession(app));

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
