import { expect, it } from 'vitest';
import { createOnlinePhone } from '../../../test/test-phone.ts';
import { searchCenterAtom } from './search-center.ts';

it('sends the search center rounded to two decimals', async () => {
  const services = await createOnlinePhone();
  const { fakeApi } = services;
  fakeApi.setHandler('places.search', () => []);
  services.store.set(searchCenterAtom, { lat: -34.91437, lon: -56.15831 });

  await services.placeSearch.search('Rodó & 21');

  expect(fakeApi.getInputs('places.search')).toEqual([{ q: 'Rodó & 21', limit: 5, lat: -34.91, lon: -56.16 }]);
});
