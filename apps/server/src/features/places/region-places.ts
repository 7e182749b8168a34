import type { PlaceRecord } from '@streetglow/street-graph/map-records';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { computeCellId, formatAddressKey } from './place-keys.ts';
import { splitSearchWords } from './search-words.ts';
import { findCityAndCountry, loadGazetteer } from './gazetteer.ts';

type KeyedPlace = PlaceRecord & { searchKey: string };

type PlaceRow = KeyedPlace & { country: string; searchWords: string; cellId: number };

/** Captures the street and the first house number of "18 de Julio 12a, 14". */
const ADDRESS_PATTERN = /^(.*[^-,;&/ ]) (\d+[a-z]?)/i;

/** An address is found through its street, so it also yields a street entry. */
function createKeyedPlaces(place: PlaceRecord): KeyedPlace[] {
  const addressMatch = place.kind === 'address' ? ADDRESS_PATTERN.exec(place.name) : null;
  const [, street, houseNumber] = addressMatch ?? [];
  if (!street || !houseNumber) {
    const kind = place.kind === 'address' ? 'point_of_interest' : place.kind;
    return [{ ...place, kind, searchKey: splitSearchWords(place.name).join(' ') }];
  }
  const streetKey = splitSearchWords(street).join(' ');
  return [
    { ...place, kind: 'street', name: street, searchKey: streetKey },
    { ...place, searchKey: formatAddressKey(streetKey, houseNumber) },
  ];
}

async function createPlaceRows(places: readonly PlaceRecord[]): Promise<PlaceRow[]> {
  const gazetteer = await loadGazetteer();
  const rows: PlaceRow[] = [];
  for (const [cellId, cellPlaces] of Map.groupBy(places.flatMap(createKeyedPlaces), computeCellId)) {
    const { city: nearestCity, country } = findCityAndCountry(gazetteer, cellPlaces[0]!);
    for (const place of cellPlaces) {
      const city = place.city ?? nearestCity;
      const searchTexts = place.kind === 'address' ? [] : [place.name, city, country];
      rows.push({ ...place, city, country, cellId, searchWords: searchTexts.flatMap(splitSearchWords).join(' ') });
    }
  }
  return rows;
}

/** Stores and indexes one batch of an import. Places of one name and kind within a grid cell are stored once. */
export async function insertRegionPlaces(
  database: Database,
  regionId: number,
  places: readonly PlaceRecord[],
): Promise<void> {
  const rows = await createPlaceRows(places);
  await sql`
    with new_places as (
      insert into places (region_id, kind, name, city, country, lat, lon, search_key, search_words, cell_id)
      select ${regionId}::integer, *
      from json_to_recordset(${JSON.stringify(rows)}::json) as place (
        kind place_kind, name text, city text, country text, lat float8, lon float8,
        "searchKey" text, "searchWords" tsvector, "cellId" integer
      )
      on conflict do nothing
      returning id, region_id, lat, lon, search_words
    ),
    new_words as (
      insert into place_words (word, position, place_id, region_id)
      select unnest(tsvector_to_array(search_words)), point(lon, lat), id, region_id from new_places
      returning word, region_id
    )
    insert into place_vocabulary (word, region_id, place_count)
    select word, region_id, count(*) from new_words group by word, region_id
    on conflict (word, region_id) do update set place_count = place_vocabulary.place_count + excluded.place_count
  `.execute(database);
}
