import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import type { SearchTerm } from './search-terms.ts';

/** A term with the imported words that it matches. */
export type ExpandedTerm = {
  text: string;
  words: string[];
  /** The number of places with one of `words`. Infinity when the term matches more words than are listed. */
  placeCount: number;
};

type VocabularyEntry = { word: string; placeCount: number };

const MAX_WORDS_PER_TERM = 30;
const MAX_WORDS_PER_TYPO_PREFIX = 10;

async function listVocabularyEntries(database: Database, term: SearchTerm): Promise<VocabularyEntry[]> {
  // "~" sorts after every character of a search word.
  const { rows } = await sql<VocabularyEntry>`
    select distinct entry.word, entry.place_count
    from (
      select ${term.text}::text as prefix, ${MAX_WORDS_PER_TERM + 1}::integer as max_word_count
      union all
      select unnest(${term.typoPrefixes}::text[]), ${MAX_WORDS_PER_TYPO_PREFIX}::integer
    ) as prefixes,
    lateral (
      select word, sum(place_count)::integer as place_count from place_vocabulary
      where word >= prefix and word < prefix || '~'
      group by word order by word limit max_word_count
    ) as entry
    order by entry.word
  `.execute(database);
  return rows;
}

export async function expandTerm(database: Database, term: SearchTerm): Promise<ExpandedTerm> {
  const entries = (await listVocabularyEntries(database, term))
    .filter(({ word }) => term.getMatchQuality(word) > 0)
    .sort((first, second) => term.getMatchQuality(second.word) - term.getMatchQuality(first.word));
  const placeCount = entries.reduce((sum, entry) => sum + entry.placeCount, 0);
  return {
    text: term.text,
    words: entries.slice(0, MAX_WORDS_PER_TERM).map(({ word }) => word),
    placeCount: entries.length > MAX_WORDS_PER_TERM ? Infinity : placeCount,
  };
}
