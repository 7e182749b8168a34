import { placeSchema } from '@streetglow/api/contracts/places';
import type { Coordinate } from '@streetglow/core/geometry';
import type { PlaceSearch } from '../../data/place-search.ts';
import { userServicesAtom, type Services } from '../../data/services.ts';
import { searchCenterAtom } from './search-center.ts';

const MAX_RESULT_COUNT = 5;
/** Two decimals are about 1 km, so a request never reveals an exact position. */
const CENTER_FRACTION_DIGITS = 2;

const placeListSchema = placeSchema.array();

function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(CENTER_FRACTION_DIGITS)), lon: Number(lon.toFixed(CENTER_FRACTION_DIGITS)) };
}

export function createServerPlaceSearch(store: Services['store']): PlaceSearch {
  return {
    async search(text) {
      const userServices = store.get(userServicesAtom);
      if (!userServices) throw new Error('PlaceSearch.search was called while signed out');
      const center = store.get(searchCenterAtom);
      const query = { q: text, limit: MAX_RESULT_COUNT, ...(center && roundCoordinate(center)) };
      return placeListSchema.assert(await userServices.api.places.search(query));
    },
  };
}
