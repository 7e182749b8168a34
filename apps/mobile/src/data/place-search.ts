export type Place = { name: string; city: string; country: string; lat: number; lon: number };

export type PlaceSearch = { search(text: string): Promise<Place[]> };
