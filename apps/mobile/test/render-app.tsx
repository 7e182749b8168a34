import { jest } from '@jest/globals';
import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlaceSearch } from '@streetglow/dev/fakes/phone/fake-place-search.ts';
import { createFakePlatform, type FakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { configure, render, screen } from '@testing-library/react-native';
import { createURL, getLinkingURL } from 'expo-linking';
import { AppRoot } from '../src/AppRoot.tsx';
import { createServices } from '../src/create-services.ts';
import { connectQueryManagers } from '../src/data/query-client.ts';
import type { Services } from '../src/data/services.ts';
import { createFakeApi } from './fake-api.ts';
import { buildTestAccount, signInTestAccount, TEST_API_URL, type TestAccountOverrides } from './test-account.ts';

// A route's modules are transformed on first navigation, which exceeds the default of one second.
configure({ asyncUtilTimeout: 10_000 });

type TestAppOptions = { account?: TestAccountOverrides; platform?: Partial<FakePlatform> };

/** Creates the services of a signed-out phone whose requests reach `fakeApi`. No background work is started. */
export function createSignedOutApp(platformOverrides?: Partial<FakePlatform>) {
  const fakeApi = createFakeApi();
  const placeSearch = createFakePlaceSearch();
  const connectivity = createFakeConnectivity({ sendRequest: fakeApi.sendRequest });
  const platform = createFakePlatform({ connectivity, ...platformOverrides });
  const services = createServices({ platform, apiUrl: TEST_API_URL, placeSearch });
  connectQueryManagers(platform);

  // A finite `gcTime` leaves timers that keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { ...services, platform, placeSearch, fakeApi };
}

/** Creates the `UserServices` of a signed-in phone, with the controls of its fakes. */
export async function createTestApp({ account, platform }: TestAppOptions = {}) {
  const app = createSignedOutApp(platform);
  const userServices = await signInTestAccount(app, buildTestAccount(account));
  return Object.assign(userServices, app);
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Renders the whole app, as if a link to `path` had launched it. */
export async function renderApp(services: Services, path = '/') {
  jest.mocked(getLinkingURL).mockReturnValue(createURL(path));
  await render(<AppRoot services={services} />);
}

/** Discards the screens and the query cache, so only stored data survives. */
export async function remountApp(services: Services, path?: string) {
  await screen.unmount();
  services.queryClient.clear();
  await renderApp(services, path);
}
