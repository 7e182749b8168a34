import type { Place } from '@streetglow/api/contracts/places';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import type { PlaceKind } from '@streetglow/street-graph/map-records';
import type { SearchTerm } from './search-terms.ts';
import { isNumberWord } from './search-words.ts';

export type PlaceCandidate = {
  place: Place;
  kind: PlaceKind | 'city';
  nameWords: string[];
  /** The words of the city and country. */
  areaWords: string[];
  /** Score points: about 1 for a village, 3 for a large town and 6 for a large capital. */
  importance: number;
};

const TERM_MATCH_WEIGHT = 10;
const NAME_COVERAGE_WEIGHT = 3;
/** Points lost for each tenfold increase in distance. A capital outranks a nearby street of its name; a village does not. */
const DISTANCE_WEIGHT = 1.2;
const AREA_MATCH_FACTOR = 0.9;

/** Two results of one name are the same place when they are closer than this for either kind. */
const DUPLICATE_DISTANCE_METERS: Record<PlaceCandidate['kind'], number> = {
  city: 3000,
  locality: 1000,
  street: 3000,
  point_of_interest: 200,
  address: 200,
};

function computeBestQuality(term: SearchTerm, words: readonly string[]): number {
  return Math.max(0, ...words.map((word) => term.getMatchQuality(word)));
}

/** Returns null unless every term matches. A number may stay unmatched, so an unknown address still finds its street. */
function computeTextScore({ nameWords, areaWords }: PlaceCandidate, terms: readonly SearchTerm[]): number | null {
  let qualitySum = 0;
  for (const term of terms) {
    const quality = Math.max(
      computeBestQuality(term, nameWords),
      AREA_MATCH_FACTOR * computeBestQuality(term, areaWords),
    );
    if (quality === 0 && !isNumberWord(term.text)) return null;
    qualitySum += quality;
  }
  const matchedWordCount = nameWords.filter((word) => terms.some((term) => term.getMatchQuality(word) > 0)).length;
  if (matchedWordCount === 0) return null;
  const nameCoverage = Math.min(matchedWordCount, terms.length) / nameWords.length;
  return (TERM_MATCH_WEIGHT * qualitySum) / terms.length + NAME_COVERAGE_WEIGHT * nameCoverage;
}

function computeDistancePenalty(place: Place, center: Coordinate | null): number {
  return center ? DISTANCE_WEIGHT * Math.log10(1 + computeDistanceMeters(center, place) / 1000) : 0;
}

function areDuplicates(first: PlaceCandidate, second: PlaceCandidate): boolean {
  if (first.place === second.place) return true;
  if (first.nameWords.join(' ') !== second.nameWords.join(' ')) return false;
  const maxDistanceMeters = Math.max(DUPLICATE_DISTANCE_METERS[first.kind], DUPLICATE_DISTANCE_METERS[second.kind]);
  return computeDistanceMeters(first.place, second.place) < maxDistanceMeters;
}

export function rankPlaces(
  candidates: readonly PlaceCandidate[],
  { terms, center, limit }: { terms: readonly SearchTerm[]; center: Coordinate | null; limit: number },
): Place[] {
  const scoredCandidates = candidates.flatMap((candidate) => {
    const textScore = computeTextScore(candidate, terms);
    if (textScore === null) return [];
    return [{ candidate, score: textScore + candidate.importance - computeDistancePenalty(candidate.place, center) }];
  });
  scoredCandidates.sort((first, second) => second.score - first.score);

  const places: Place[] = [];
  // Skipped candidates are compared too, so that the cells of a long street form one chain of duplicates.
  const previousCandidates: PlaceCandidate[] = [];
  for (const { candidate } of scoredCandidates) {
    if (places.length === limit) break;
    if (!previousCandidates.some((previous) => areDuplicates(previous, candidate))) places.push(candidate.place);
    previousCandidates.push(candidate);
  }
  return places;
}
