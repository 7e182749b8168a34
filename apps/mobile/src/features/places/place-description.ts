import type { Place } from '../../data/place-search.ts';

/** Returns the text under a place's name, such as "Berlin, Germany". */
export function formatPlaceArea({ name, city, country }: Place): string {
  return [city === name ? '' : city, country].filter((part) => part !== '').join(', ');
}
