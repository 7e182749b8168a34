import type { Place, PlaceQuery } from '@streetglow/api/contracts/places';
import type { Coordinate } from '@streetglow/core/geometry';
import type { Database } from '../../infrastructure/database.ts';
import { findCityCandidates, findNamedCity } from './city-candidates.ts';
import { findImportedCandidates } from './imported-candidates.ts';
import { rankPlaces } from './place-ranking.ts';
import { parseSearchTerms } from './search-terms.ts';

/** Imported places are read in order of distance, so a query without any position needs an arbitrary origin. */
const DEFAULT_CENTER: Coordinate = { lat: 0, lon: 0 };

async function findPlaces(
  database: Database,
  text: string,
  center: Coordinate | null,
  limit: number,
): Promise<Place[]> {
  const terms = parseSearchTerms(text);
  const cityCandidates = await findCityCandidates(terms);
  const centers = [center ?? DEFAULT_CENTER, await findNamedCity(terms)].filter((item) => item !== null);
  const importedCandidates = await findImportedCandidates(database, terms, centers);
  return rankPlaces([...cityCandidates, ...importedCandidates], { terms, center, limit });
}

export async function searchPlaces(database: Database, { q: text, limit, lat, lon }: PlaceQuery): Promise<Place[]> {
  const center = lat === undefined || lon === undefined ? null : { lat, lon };
  const places = await findPlaces(database, text, center, limit);
  // A compound name is often typed as two words, as in "Alexander Platz".
  const compoundText = text.replace(/(?<=\p{L})[\s-]+(?=\p{L})/u, '');
  if (places.length > 0 || compoundText === text) return places;
  return findPlaces(database, compoundText, center, limit);
}
