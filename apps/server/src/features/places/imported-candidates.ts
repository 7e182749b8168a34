import type { Coordinate } from '@streetglow/core/geometry';
import type { PlaceKind } from '@streetglow/street-graph/map-records';
import { sql, type Selectable } from 'kysely';
import type { Places } from '../../infrastructure/database-types.ts';
import type { Database } from '../../infrastructure/database.ts';
import { CELLS_PER_ROW, formatAddressKey } from './place-keys.ts';
import type { PlaceCandidate } from './place-ranking.ts';
import type { SearchTerm } from './search-terms.ts';
import { isNumberWord, splitSearchWords } from './search-words.ts';
import { expandTerm, type ExpandedTerm } from './term-expansion.ts';

type PlaceRow = Selectable<Places>;

/** Both budgets are divided among the words of the rarest term. They make the cost independent of the table size. */
const MAX_SCANNED_ROW_COUNT = 3000;
const MAX_CANDIDATE_COUNT = 60;
/** An address lies in a cell of its street, which can be some kilometres from the cell that the search found. */
const MAX_ADDRESS_ROW_OFFSET = 5;

const IMPORTANCE_BY_KIND: Record<PlaceKind, number> = {
  locality: 1,
  street: 0.5,
  point_of_interest: 0.4,
  address: 0.4,
};

/** Search words contain only `[a-z0-9]`, so none can be a tsquery operator. */
function formatTextQuery(terms: readonly ExpandedTerm[]): string {
  return terms.map(({ text, words }) => `(${[`${text}:*`, ...words].join('|')})`).join('&');
}

/** Reads the places of the rarest term in order of distance, and keeps those that match all terms. */
async function listNearestPlaces(
  database: Database,
  terms: readonly ExpandedTerm[],
  center: Coordinate,
): Promise<PlaceRow[]> {
  const [rarestTerm] = terms.toSorted(
    (first, second) => first.placeCount - second.placeCount || second.text.length - first.text.length,
  );
  const words = rarestTerm?.words ?? [];
  if (words.length === 0) return [];
  // `limit 1` keeps the planner from replacing the ordered scan with a join over all places.
  const { rows } = await sql<PlaceRow>`
    select matches.* from unnest(${words}::text[]) as term_word,
    lateral (
      select place.*
      from (
        select place_id, position <-> point(${center.lon}, ${center.lat}) as distance from place_words
        where word = term_word
        order by distance limit ${Math.ceil(MAX_SCANNED_ROW_COUNT / words.length)}
      ) as nearest,
      lateral (
        select * from places where id = nearest.place_id and search_words @@ ${formatTextQuery(terms)}::tsquery limit 1
      ) as place
      order by nearest.distance limit ${Math.ceil(MAX_CANDIDATE_COUNT / words.length)}
    ) as matches
  `.execute(database);
  return rows;
}

async function listAddresses(
  database: Database,
  streets: readonly PlaceRow[],
  houseNumber: string,
): Promise<PlaceRow[]> {
  const addressKeys = streets.map(({ searchKey }) => formatAddressKey(searchKey, houseNumber));
  const cellIds = streets.map(({ cellId }) => cellId);
  const cellIdRange = MAX_ADDRESS_ROW_OFFSET * CELLS_PER_ROW;
  const { rows } = await sql<PlaceRow>`
    select distinct places.*
    from unnest(${addressKeys}::text[], ${cellIds}::integer[]) as street (address_key, cell_id)
    join places on search_key = address_key
      and places.cell_id between street.cell_id - ${cellIdRange} and street.cell_id + ${cellIdRange}
  `.execute(database);
  return rows;
}

/** Each number can be a part of the name, a house number or a postcode. */
async function listPlacesAndAddresses(
  database: Database,
  terms: readonly ExpandedTerm[],
  center: Coordinate,
): Promise<PlaceRow[]> {
  const numberTerms = terms.filter(({ text }) => isNumberWord(text));
  const nameTermLists = [terms, ...numberTerms.map((numberTerm) => terms.filter((term) => term !== numberTerm))];
  if (numberTerms.length > 1) nameTermLists.push(terms.filter((term) => !numberTerms.includes(term)));

  const rows: PlaceRow[] = [];
  for (const nameTerms of nameTermLists) rows.push(...(await listNearestPlaces(database, nameTerms, center)));
  const streets = rows.filter(({ kind }) => kind === 'street');
  for (const { text } of numberTerms) rows.push(...(await listAddresses(database, streets, text)));
  return rows;
}

function createCandidate({ kind, name, city, country, lat, lon }: PlaceRow): PlaceCandidate {
  return {
    kind,
    place: { name, city, country, lat, lon },
    nameWords: splitSearchWords(name),
    areaWords: splitSearchWords(`${city} ${country}`),
    importance: IMPORTANCE_BY_KIND[kind],
  };
}

/** Returns the imported places that match `terms` and are nearest to each of `centers`. */
export async function findImportedCandidates(
  database: Database,
  terms: readonly SearchTerm[],
  centers: readonly Coordinate[],
): Promise<PlaceCandidate[]> {
  const expandedTerms = await Promise.all(terms.map((term) => expandTerm(database, term)));
  const rowLists = await Promise.all(centers.map((center) => listPlacesAndAddresses(database, expandedTerms, center)));
  const rowsById = new Map(rowLists.flat().map((row) => [row.id, row]));
  return [...rowsById.values()].map(createCandidate);
}
