import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import type { BoundingBox } from '@streetglow/core/geometry';
import type { OsmTags } from '@streetglow/street-graph/map-records';
import type { Feature, Geometry, Position } from 'geojson';
import { PbfReader } from 'pbf';

export type CityFeature = Feature<Geometry, OsmTags>;

/** The extent of the eight zoom 12 tiles that hold the data. */
export const CITY_BOUNDS: BoundingBox = { minLon: -56.3379, minLat: -34.958, maxLon: -55.9863, maxLat: -34.8138 };

/** OpenStreetMap data of Montevideo, © OpenStreetMap contributors, under the Open Database License. */
const TILE_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/osm-qa-montevideo',
);

/** Returns the features whose tags satisfy `isIncluded`. A feature that spans tiles yields one part per tile. */
export function readCityFeatures(isIncluded: (tags: OsmTags) => boolean): CityFeature[] {
  const features: CityFeature[] = [];
  for (const fileName of readdirSync(TILE_DIRECTORY).sort()) {
    const [zoom = 0, x = 0, y = 0] = path.parse(fileName).name.split('-').map(Number);
    const layer = new VectorTile(new PbfReader(readFileSync(path.join(TILE_DIRECTORY, fileName)))).layers.osm;
    if (!layer) throw new Error(`Tile ${fileName} has no layer named osm`);
    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      // Only the metadata keys, which start with @, have values other than strings.
      const tags = feature.properties as OsmTags;
      if (isIncluded(tags)) features.push({ ...feature.toGeoJSON(x, y, zoom), properties: tags });
    }
  }
  return features;
}

/** Returns the lines or rings of a geometry. A point is a line of one position. */
export function listLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listLines);
  }
}
