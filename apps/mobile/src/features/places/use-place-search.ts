import type { Coordinate } from '@streetglow/core/geometry';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '../../data/place-search.ts';
import { useServices, type Services } from '../../data/services.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { searchCenterAtom } from './search-center.ts';

const DEBOUNCE_DELAY_MS = 300;

export type PlaceSearchState = {
  /** The results of the last completed search. Null before the first one. */
  places: Place[] | null;
  /** True while `places` belongs to an earlier text. */
  isSearching: boolean;
  isError: boolean;
  retry: () => void;
};

async function searchPlaces(services: Services, text: string, center: Coordinate | null): Promise<Place[] | null> {
  if (text === '') return null;
  services.store.set(searchCenterAtom, center);
  return services.placeSearch.search(text);
}

export function usePlaceSearch(text: string, center: Coordinate | null): PlaceSearchState {
  const services = useServices();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);

  // `center` is not part of the key, so that a moving position does not reorder the results under the user's finger.
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['places', debouncedText],
    queryFn: () => searchPlaces(services, debouncedText, center),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    places: data ?? null,
    isSearching: isFetching || text !== debouncedText,
    isError,
    retry: () => void refetch(),
  };
}
