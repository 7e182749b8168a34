import type { LiveUpdate } from '@streetglow/api/contracts/live';
import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { createServices } from '../src/create-services.ts';
import { isLiveShareRequestedAtom } from '../src/features/live/live-share.ts';
import { startLiveShareLifecycle } from '../src/features/live/start-live-share-lifecycle.ts';
import { startRecording } from '../src/features/recording/recording-actions.ts';
import { createFakeApi, type FakeApi } from './fake-api.ts';
import { createFakeSocketServer } from './fake-socket-server.ts';
import { buildTestAccount, signInTestAccount, TEST_API_URL, type TestAccountOverrides } from './test-account.ts';
import type { TestPhone } from './test-recording.ts';

/** Creates the services of a signed-in phone whose requests and sockets reach fakes. */
export async function createOnlinePhone(account?: TestAccountOverrides) {
  const fakeApi = createFakeApi();
  const socketServer = createFakeSocketServer();
  const connectivity = createFakeConnectivity({
    sendRequest: fakeApi.sendRequest,
    openWebSocket: socketServer.openWebSocket,
  });
  const platform = createFakePlatform({ connectivity });
  const services = await signInTestAccount(
    createServices({ platform, apiUrl: TEST_API_URL }),
    buildTestAccount(account),
  );
  return { ...services, platform, fakeApi, socketServer };
}

/** Switches live share on and presses Start. */
export async function startSharedRecording(phone: TestPhone, countdownMs = 0) {
  startLiveShareLifecycle(phone);
  phone.store.set(isLiveShareRequestedAtom, true);
  await startRecording(phone, 'run', countdownMs);
}

export function acceptLiveRequests(fakeApi: FakeApi) {
  fakeApi.setHandler('live.updateShare', () => {});
  fakeApi.setHandler('live.endShare', () => {});
}

export function listLiveUpdates({ fakeApi }: { fakeApi: FakeApi }) {
  return fakeApi.getInputs('live.updateShare') as LiveUpdate[];
}
