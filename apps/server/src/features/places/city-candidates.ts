import type { PlaceCandidate } from './place-ranking.ts';
import type { SearchTerm } from './search-terms.ts';
import { isNumberWord, splitSearchWords } from './search-words.ts';
import { loadWorldCities, type WorldCity } from './world-cities.ts';

/** An inverted index over the words of each city's name. */
type CityIndex = { sortedWords: string[]; candidatesByWord: Map<string, PlaceCandidate[]> };

const CAPITAL_IMPORTANCE = 1.5;
const MIN_POPULATION = 1000;
/** The population whose importance is 0. Each tenfold increase adds 1. */
const REFERENCE_POPULATION = 100;
/** A shorter term matches whole words only, because it is a prefix of thousands. */
const MIN_PREFIX_LENGTH = 3;
const COUNTRY_ALIASES: Record<string, string> = { US: 'USA', GB: 'UK England Scotland Wales' };

let cityIndexPromise: Promise<CityIndex> | undefined;

function createCityCandidate(city: WorldCity, areaWords: string[]): PlaceCandidate {
  const { stateCode, country, lat, lon } = city;
  const name = stateCode ? `${city.name}, ${stateCode}` : city.name;
  const sizeImportance = Math.log10(Math.max(MIN_POPULATION, city.population) / REFERENCE_POPULATION);
  return {
    kind: 'city',
    place: { name, city: name, country, lat, lon },
    nameWords: splitSearchWords(city.name),
    areaWords,
    importance: sizeImportance + (city.isCapital ? CAPITAL_IMPORTANCE : 0),
  };
}

function formatAreaText({ stateCode, country, countryCode }: WorldCity): string {
  return [stateCode, country, countryCode, COUNTRY_ALIASES[countryCode]].join(' ');
}

async function buildCityIndex(): Promise<CityIndex> {
  const { cities } = await loadWorldCities();
  const candidatesByWord = new Map<string, PlaceCandidate[]>();
  for (const [areaText, areaCities] of Map.groupBy(cities, formatAreaText)) {
    const areaWords = splitSearchWords(areaText);
    for (const city of areaCities) {
      const candidate = createCityCandidate(city, areaWords);
      for (const word of candidate.nameWords) {
        const wordCandidates = candidatesByWord.get(word);
        if (wordCandidates) wordCandidates.push(candidate);
        else candidatesByWord.set(word, [candidate]);
      }
    }
  }
  return { sortedWords: [...candidatesByWord.keys()].sort(), candidatesByWord };
}

function findLowerBound(sortedWords: readonly string[], text: string): number {
  let lowIndex = 0;
  let highIndex = sortedWords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedWords[middleIndex]! < text) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function listMatchingWords({ sortedWords }: CityIndex, term: SearchTerm): string[] {
  if (term.text.length < MIN_PREFIX_LENGTH) return [term.text];
  // "~" sorts after every character of a search word.
  return [term.text, ...term.typoPrefixes]
    .flatMap((prefix) =>
      sortedWords.slice(findLowerBound(sortedWords, prefix), findLowerBound(sortedWords, `${prefix}~`)),
    )
    .filter((word) => term.getMatchQuality(word) > 0);
}

/** Returns the world's cities whose name matches at least one term. */
export async function findCityCandidates(terms: readonly SearchTerm[]): Promise<PlaceCandidate[]> {
  cityIndexPromise ??= buildCityIndex();
  const cityIndex = await cityIndexPromise;
  const textTerms = terms.filter(({ text }) => !isNumberWord(text));
  const words = new Set(textTerms.flatMap((term) => listMatchingWords(cityIndex, term)));
  return [...new Set([...words].flatMap((word) => cityIndex.candidatesByWord.get(word) ?? []))];
}
