import { getProductionServices, loadProductionEntry } from '../../../test/native/production-entry.ts';
import { afterEach, expect, it, jest } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hasStartedLocationUpdatesAsync } from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { setAppState } from '../../../test/native/app-state.ts';
import { runBackgroundTask } from '../../../test/native/background-tasks.ts';
import * as Notifications from '../../../test/native/expo-notifications-mock.ts';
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
}

async function renderSignedOutRoot() {
  await renderProductionRoot();
  await screen.findByRole('button', { name: 'Send me a code' });
}

async function renderSignedInRoot() {
  await renderSignedOutRoot();
  await act(() => signInTestAccount(getProductionServices()));
}

it('hides the splash screen when Sign-in has rendered', async () => {
  await renderSignedOutRoot();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it("mounts Apple's sign-in button on iOS only", async () => {
  await renderSignedOutRoot();

  const appleButtons = screen.container.queryAll(({ type }) => type.includes('ExpoAppleAuthentication'));
  expect(appleButtons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('opens the screen of the notification that launched the app', async () => {
  // The task creates the services without mounting the root.
  await runBackgroundTask('process-uploads');
  await signInTestAccount(getProductionServices());
  const data = { kind: 'friend_request', senderId: '00000000-0000-4000-8000-000000000002' };
  const response = { notification: { date: 1, request: { identifier: 'friend-request', content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

  await renderProductionRoot();

  expect(await screen.findByRole('tab', { name: 'Incoming' })).toBeSelected();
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
