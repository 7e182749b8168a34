import damerauLevenshtein from 'damerau-levenshtein';
import { splitSearchWords } from './search-words.ts';

/** One word of a query. */
export type SearchTerm = {
  text: string;
  /** A word that the term misspells starts with one of these. */
  typoPrefixes: string[];
  /** Returns 1 for an equal word, less for a prefix or a typo, and 0 for no match. */
  getMatchQuality(word: string): number;
};

const MAX_TERM_COUNT = 8;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 10;
/** A shorter term with a typo would be a prefix of too many words, so it must match a whole word. */
const MIN_LENGTH_FOR_PREFIX_TYPO = 6;
/** Candidates have at most one typo within this many leading letters, which costs about 400 index probes. */
const TYPO_PREFIX_LENGTH = 8;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const MATCH_QUALITY = { exact: 1, prefix: 0.8, typo: 0.55, prefixTypo: 0.35, none: 0 };

function getMaxTypoCount(text: string): number {
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(text)) return 0;
  return text.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** Applies every deletion, transposition, substitution and insertion of one letter. */
function listTypoPrefixes(text: string): string[] {
  if (getMaxTypoCount(text) === 0) return [];
  const spellings: string[] = [];
  for (let index = 0; index < Math.min(text.length, TYPO_PREFIX_LENGTH); index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    spellings.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) spellings.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return [...new Set(spellings.map((spelling) => spelling.slice(0, TYPO_PREFIX_LENGTH)))];
}

function computeMatchQuality(text: string, word: string): number {
  if (word === text) return MATCH_QUALITY.exact;
  if (word.startsWith(text)) return MATCH_QUALITY.prefix;
  const maxTypoCount = getMaxTypoCount(text);
  if (maxTypoCount === 0) return MATCH_QUALITY.none;
  const isSimilar = (otherText: string): boolean =>
    Math.abs(otherText.length - text.length) <= maxTypoCount &&
    damerauLevenshtein(text, otherText).steps <= maxTypoCount;
  if (isSimilar(word)) return MATCH_QUALITY.typo;
  if (text.length < MIN_LENGTH_FOR_PREFIX_TYPO) return MATCH_QUALITY.none;
  const wordPrefixes = [-1, 0, 1].map((lengthOffset) => word.slice(0, text.length + lengthOffset));
  return wordPrefixes.some(isSimilar) ? MATCH_QUALITY.prefixTypo : MATCH_QUALITY.none;
}

function createSearchTerm(text: string): SearchTerm {
  const qualityByWord = new Map<string, number>();
  return {
    text,
    typoPrefixes: listTypoPrefixes(text),
    getMatchQuality(word) {
      const quality = qualityByWord.get(word) ?? computeMatchQuality(text, word);
      qualityByWord.set(word, quality);
      return quality;
    },
  };
}

export function parseSearchTerms(query: string): SearchTerm[] {
  return [...new Set(splitSearchWords(query))].slice(0, MAX_TERM_COUNT).map(createSearchTerm);
}
