import { setImmediate } from 'node:timers/promises';
import type { Place } from '@streetglow/api/contracts/places';
import { findLastIndexAtMost } from '@streetglow/core/interpolation';
import { appendToMultimap } from '@streetglow/street-graph/multimap';
import { CITY_ALIASES } from './city-aliases.ts';
import type { PlaceCandidate } from './place-ranking.ts';
import type { SearchTerm } from './search-terms.ts';
import { isNumberWord, splitSearchWords } from './search-words.ts';
import { loadGazetteer, type City } from './gazetteer.ts';

/** An inverted index over the words of each city's name. `areaWords` are those of all countries and states. */
type CityIndex = { sortedWords: string[]; candidatesByWord: Map<string, PlaceCandidate[]>; areaWords: string[] };

const CAPITAL_IMPORTANCE = 1.5;
const MIN_POPULATION = 1000;
/** The population whose importance is 0. Each tenfold increase adds 1. */
const REFERENCE_POPULATION = 100;
/** A shorter term matches whole words only, because it is a prefix of thousands. */
const MIN_PREFIX_LENGTH = 3;
const COUNTRY_ALIASES: Record<string, string> = { US: 'USA', GB: 'UK England Scotland Wales' };

let cityIndexPromise: Promise<CityIndex> | undefined;

function createCityCandidates(city: City, areaWords: string[]): PlaceCandidate[] {
  const { stateCode, country, lat, lon } = city;
  const name = stateCode ? `${city.name}, ${stateCode}` : city.name;
  const sizeImportance = Math.log10(Math.max(MIN_POPULATION, city.population) / REFERENCE_POPULATION);
  const place = { name, city: name, country, lat, lon };
  const aliases = CITY_ALIASES[`${city.countryCode}:${city.name}`] ?? [];
  return [city.name, ...aliases].map((searchName) => ({
    kind: 'city',
    place,
    nameWords: splitSearchWords(searchName),
    areaWords,
    importance: sizeImportance + (city.isCapital ? CAPITAL_IMPORTANCE : 0),
  }));
}

function formatAreaText({ stateCode, country, countryCode }: City): string {
  return [stateCode, country, countryCode, COUNTRY_ALIASES[countryCode]].join(' ');
}

async function buildCityIndex(): Promise<CityIndex> {
  const { cities } = await loadGazetteer();
  const candidatesByWord = new Map<string, PlaceCandidate[]>();
  const citiesByAreaText = Map.groupBy(cities, formatAreaText);
  for (const [areaText, areaCities] of citiesByAreaText) {
    // Yields to the event loop, so that other requests proceed while the index is built.
    await setImmediate();
    const areaWords = splitSearchWords(areaText);
    for (const candidate of areaCities.flatMap((city) => createCityCandidates(city, areaWords))) {
      for (const word of candidate.nameWords) appendToMultimap(candidatesByWord, word, candidate);
    }
  }
  const allAreaWords = new Set(citiesByAreaText.keys().flatMap(splitSearchWords));
  return { sortedWords: [...candidatesByWord.keys()].sort(), candidatesByWord, areaWords: [...allAreaWords] };
}

function loadCityIndex(): Promise<CityIndex> {
  cityIndexPromise ??= buildCityIndex();
  return cityIndexPromise;
}

/** May include the word before the first one with `prefix`. */
function listPrefixCandidates(sortedWords: readonly string[], prefix: string): string[] {
  const firstIndex = findLastIndexAtMost(sortedWords, (word) => word, prefix);
  // "~" sorts after every character of a search word.
  const lastIndex = findLastIndexAtMost(sortedWords, (word) => word, `${prefix}~`);
  return sortedWords.slice(Math.max(0, firstIndex), lastIndex + 1);
}

function listMatchingWords({ sortedWords }: CityIndex, term: SearchTerm): string[] {
  if (term.text.length < MIN_PREFIX_LENGTH) return [term.text];
  return [term.text, ...term.typoPrefixes]
    .flatMap((prefix) => listPrefixCandidates(sortedWords, prefix))
    .filter((word) => term.getMatchQuality(word) > 0);
}

function listTermCandidates(cityIndex: CityIndex, term: SearchTerm): PlaceCandidate[] {
  return [...new Set(listMatchingWords(cityIndex, term))].flatMap((word) => cityIndex.candidatesByWord.get(word) ?? []);
}

/** Returns a superset of the world's cities that match all `terms`. */
export async function findCityCandidates(terms: readonly SearchTerm[]): Promise<PlaceCandidate[]> {
  const cityIndex = await loadCityIndex();
  const textTerms = terms.filter(({ text }) => !isNumberWord(text));
  // A term that matches no country or state must match the name, so its cities alone are sufficient.
  const [fewestCandidates] = textTerms
    .filter((term) => cityIndex.areaWords.every((word) => term.getMatchQuality(word) === 0))
    .map((term) => listTermCandidates(cityIndex, term))
    .sort((first, second) => first.length - second.length);
  return fewestCandidates ?? textTerms.flatMap((term) => listTermCandidates(cityIndex, term));
}

/** Returns the most important city that the query names beside other terms, as in "Hauptstraße Leipzig". */
export async function findNamedCity(terms: readonly SearchTerm[]): Promise<Place | null> {
  const { candidatesByWord } = await loadCityIndex();
  const termTexts = terms.map(({ text }) => text);
  const [namedCity] = termTexts
    .flatMap((text) => candidatesByWord.get(text) ?? [])
    .filter(({ nameWords }) => nameWords.length < terms.length && nameWords.every((word) => termTexts.includes(word)))
    .sort((first, second) => second.importance - first.importance);
  return namedCity?.place ?? null;
}
