import { expect, it, jest } from '@jest/globals';
import * as ExpoNetwork from 'expo-network';
import { setAppState } from '../../../test/native/app-state.ts';
import { flushPromises } from '../../../test/native/flush-promises.ts';
import { appLifecycle } from './app-lifecycle.ts';
import { createConnectivity } from './connectivity.ts';

jest.mock('expo-network');
const Network = jest.mocked(ExpoNetwork);

async function createTestContext(initialState: ExpoNetwork.NetworkState) {
  Network.getNetworkStateAsync.mockResolvedValue(initialState);
  const connectivity = createConnectivity(appLifecycle);
  await flushPromises();
  const listener = jest.fn();
  connectivity.subscribeToChanges(listener);
  const [emitNetworkState] = Network.addNetworkStateListener.mock.lastCall!;
  return { connectivity, listener, emitNetworkState };
}

it('is offline after a launch without a network', async () => {
  const { connectivity } = await createTestContext({ isConnected: false });

  expect(connectivity.isOnline()).toBe(false);
});

it('is online on a network that fails the system probe', async () => {
  const { connectivity } = await createTestContext({ isConnected: true, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});

it('notifies once for repeated events of a reconnection', async () => {
  const { listener, emitNetworkState } = await createTestContext({ isConnected: false });

  emitNetworkState({ isConnected: true });
  emitNetworkState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reads the network state again on returning to the foreground', async () => {
  setAppState('background');
  const { connectivity } = await createTestContext({ isConnected: false });
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  setAppState('active');
  await flushPromises();

  expect(connectivity.isOnline()).toBe(true);
});
