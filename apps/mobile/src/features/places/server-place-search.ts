import type { PlaceSearch } from '../../data/place-search.ts';
import type { Services } from '../../data/services.ts';

export function createServerPlaceSearch(_store: Services['store']): PlaceSearch {
  return { search: async () => [] };
}
