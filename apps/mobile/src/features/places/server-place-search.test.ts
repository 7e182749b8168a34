import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { expect, it } from 'vitest';
import { createFakeApi } from '../../../test/fake-api.ts';
import { signInTestAccount, TEST_API_URL } from '../../../test/test-account.ts';
import { createServices } from '../../create-services.ts';
import { searchCenterAtom } from './search-center.ts';

it('sends the search center rounded to two decimals', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setHandler('places.search', () => []);
  const platform = createFakePlatform({ connectivity: createFakeConnectivity({ sendRequest: fakeApi.sendRequest }) });
  const services = await signInTestAccount(createServices({ platform, apiUrl: TEST_API_URL }));
  services.store.set(searchCenterAtom, { lat: -34.91437, lon: -56.15831 });

  await services.placeSearch.search('Rodó & 21');

  expect(fakeApi.getInputs('places.search')).toEqual([{ q: 'Rodó & 21', limit: 5, lat: -34.91, lon: -56.16 }]);
});
