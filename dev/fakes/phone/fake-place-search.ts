import type { Place, PlaceSearch } from '@streetglow/mobile/data/place-search.ts';

export type FakePlaceSearch = PlaceSearch & {
  searchedTexts: string[];
  /** While false, `search` rejects. */
  setAvailable(isAvailable: boolean): void;
};

const PLACES: Place[] = [
  { name: 'Alexanderplatz', city: 'Berlin', country: 'Germany', lat: 52.52, lon: 13.404 },
  { name: 'Tiergarten', city: 'Berlin', country: 'Germany', lat: 52.5145, lon: 13.3501 },
  { name: 'Hyde Park', city: 'London', country: 'United Kingdom', lat: 51.5073, lon: -0.1657 },
  { name: 'Central Park', city: 'New York', country: 'United States', lat: 40.7826, lon: -73.9656 },
  { name: 'Parque Rodó', city: 'Montevideo', country: 'Uruguay', lat: -34.9127, lon: -56.1673 },
];

export function createFakePlaceSearch(): FakePlaceSearch {
  const searchedTexts: string[] = [];
  let isAvailable = true;
  return {
    searchedTexts,
    async search(text) {
      searchedTexts.push(text);
      if (!isAvailable) throw new Error('Place search is unavailable');
      const query = text.trim().toLowerCase();
      return PLACES.filter(({ name, city }) => `${name} ${city}`.toLowerCase().includes(query));
    },
    setAvailable(nextValue) {
      isAvailable = nextValue;
    },
  };
}
