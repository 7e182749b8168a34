import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlatform, type FakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { createServices } from '../src/create-services.ts';
import { userServicesAtom, type UserServices } from '../src/data/services.ts';
import { createFakeApi } from './fake-api.ts';
import { createFakeSocketServer } from './fake-socket-server.ts';
import { buildTestAccount, signInTestAccount, TEST_API_URL, type TestAccountOverrides } from './test-account.ts';

export type TestPhone = UserServices & { platform: FakePlatform };

/** Creates the services of a signed-in phone that is offline, for tests that need no server. */
export async function createOfflinePhone(account = buildTestAccount(), platform: FakePlatform = createFakePlatform()) {
  platform.connectivity.setOnline(false);
  const services = await signInTestAccount(createServices({ platform, apiUrl: TEST_API_URL }), account);
  return { ...services, platform };
}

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

/** Creates new services over the same storage, as a launch after a kill does. */
export function restartProcess({ platform, apiUrl }: TestPhone): TestPhone {
  return { ...createServices({ platform, apiUrl }).store.get(userServicesAtom)!, platform };
}
