import type { Coordinate } from '@streetglow/core/geometry';
import type { OsmTags, PlaceKind, PlaceRecord } from './map-records.ts';

const PARK_VALUES_BY_KEY = {
  leisure: ['park', 'nature_reserve', 'common', 'recreation_ground'],
  landuse: ['forest', 'recreation_ground', 'village_green'],
  natural: ['wood', 'heath', 'beach'],
};

const POINT_OF_INTEREST_KEYS = [
  'aeroway',
  'amenity',
  'building',
  'historic',
  'landuse',
  'leisure',
  'man_made',
  'natural',
  'office',
  'shop',
  'tourism',
];

/** Values of `highway` whose name repeats that of a nearby street or place. */
const UNSEARCHABLE_HIGHWAYS = new Set(['bus_stop', 'platform', 'motorway_junction', 'proposed', 'traffic_signals']);

export function isPark(tags: OsmTags): boolean {
  return Object.entries(PARK_VALUES_BY_KEY).some(([key, values]) => values.includes(tags[key] ?? ''));
}

function getNamedPlaceKind(tags: OsmTags): PlaceKind | null {
  if (tags.place) return 'locality';
  if (tags.highway) return UNSEARCHABLE_HIGHWAYS.has(tags.highway) ? null : 'street';
  const isStation = tags.railway === 'station' || tags.railway === 'halt';
  return isStation || POINT_OF_INTEREST_KEYS.some((key) => tags[key]) ? 'point_of_interest' : null;
}

/** Returns the names under which place search finds an element: its own name, its address, both or neither. */
export function listPlaceNames(tags: OsmTags): Pick<PlaceRecord, 'kind' | 'name'>[] {
  const names: Pick<PlaceRecord, 'kind' | 'name'>[] = [];
  if (tags.name) {
    const kind = getNamedPlaceKind(tags);
    if (kind) names.push({ kind, name: tags.name });
  }
  const street = tags['addr:street'] ?? tags['addr:place'];
  const houseNumber = tags['addr:housenumber'];
  if (street && houseNumber) names.push({ kind: 'address', name: `${street} ${houseNumber}` });
  return names;
}

export function createPlaceRecords(tags: OsmTags, { lat, lon }: Coordinate): PlaceRecord[] {
  const city = tags['addr:city'] ?? null;
  return listPlaceNames(tags).map(({ kind, name }) => ({ recordType: 'place', kind, name, city, lat, lon }));
}
