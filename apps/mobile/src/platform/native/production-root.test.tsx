import { getProductionServices, loadProductionEntry } from '../../../test/native/production-entry.ts';
import { afterEach, expect, it, jest } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hasStartedLocationUpdatesAsync } from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { setAppState } from '../../../test/native/app-state.ts';
import * as SecureStore from '../../../test/native/expo-secure-store-mock.ts';
import { signInTestAccount } from '../../../test/test-account.ts';
import { userServicesAtom } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { discardRecording } from '../../features/recording/recording-actions.ts';

jest.useFakeTimers();
setAppState('active');
loadProductionEntry();

// The entry's services last as long as the process, so each test restores the signed-out state.
afterEach(async () => {
  const userServices = getProductionServices().store.get(userServicesAtom);
  if (!userServices) return;
  await discardRecording(userServices);
  SecureStore.items.clear();
  endSession(userServices);
});

async function renderProductionRoot() {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  await render(<Root />);
  await screen.findByRole('button', { name: 'Send me a code' });
}

async function renderSignedInRoot() {
  await renderProductionRoot();
  await act(() => signInTestAccount(getProductionServices()));
}

it('hides the splash screen when Sign-in has rendered', async () => {
  await renderProductionRoot();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('mounts MapView after sign-in on iOS, and only the grid on Android without a key', async () => {
  await renderSignedInRoot();

  const maps = await screen.findAllByTestId(/^(tile|grid)-map$/);
  expect(maps.map(({ props }) => props.testID)).toEqual(
    Platform.select({ ios: ['tile-map', 'grid-map'], android: ['grid-map'] }),
  );
});

it('starts the location task from the Record screen', async () => {
  await renderSignedInRoot();
  await userEvent.press(await screen.findByRole('tab', { name: 'Record' }));

  await userEvent.press(await screen.findByRole('button', { name: /^Start/ }));

  expect(await hasStartedLocationUpdatesAsync('record-location')).toBe(true);
});
