import { beforeEach, expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { endSession } from '../../data/session.ts';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

beforeEach(() => void clearDiskCache.mockClear());

it('keeps the cached photos at a signed-in launch', async () => {
  await renderApp(await createTestApp());

  expect(clearDiskCache).not.toHaveBeenCalled();
});

it('deletes the cached photos at sign-out', async () => {
  const app = await createTestApp();
  await renderApp(app);

  await act(() => endSession(app));

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
