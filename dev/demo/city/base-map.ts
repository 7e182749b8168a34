import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { OsmTags } from '@streetglow/street-graph/map-records';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import { readCityFeatures, type CityFeature } from './city-features.ts';
import { computeLandMask } from './land-mask.ts';

export type BaseMap = {
  /** Returns a Mapbox Vector Tile, which is empty outside the demo city. */
  encodeTile(zoom: number, x: number, y: number): Uint8Array;
};

function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function getStreetClass({ highway = '' }: OsmTags): 'major' | 'minor' | 'path' {
  if (/^(trunk|primary|secondary)/.test(highway)) return 'major';
  return /^(footway|path|cycleway|steps|track|service)$/.test(highway) ? 'path' : 'minor';
}

function isGreenArea({ leisure, landuse = '' }: OsmTags): boolean {
  return leisure === 'park' || leisure === 'golf_course' || /^(forest|grass|recreation_ground)$/.test(landuse);
}

function readAreas(isIncluded: (tags: OsmTags) => boolean): Feature[] {
  return readCityFeatures(isIncluded)
    .filter(({ geometry }) => geometry.type.endsWith('Polygon'))
    .map(({ geometry }) => createFeature(geometry));
}

function readStreets(): CityFeature[] {
  return readCityFeatures(({ highway }) => highway !== undefined && highway !== 'proposed').filter(({ geometry }) =>
    geometry.type.endsWith('LineString'),
  );
}

function readFeaturesByLayer(): Record<string, Feature[]> {
  const streets = readStreets();
  const { sea, land, shoreStreets } = computeLandMask(streets);
  return {
    sea: [createFeature(sea)],
    land: land.map((rectangle) => createFeature(rectangle)),
    shore: shoreStreets.map(({ geometry }) => createFeature(geometry)),
    parks: readAreas(isGreenArea),
    lakes: readAreas((tags) => tags.natural === 'water'),
    streets: streets.map(({ geometry, properties }) =>
      createFeature(geometry, { streetClass: getStreetClass(properties), name: properties.name }),
    ),
    districts: readCityFeatures((tags) => tags.place === 'suburb').map(({ geometry, properties }) =>
      createFeature(geometry, { name: properties.name }),
    ),
  };
}

export function createBaseMap(): BaseMap {
  const layers = Object.entries(readFeaturesByLayer()).map(([name, features]) => ({
    name,
    // Simplification would drop the thin land rectangles at low zoom levels.
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { tolerance: name === 'land' ? 0 : 3, buffer: 256 }),
  }));
  return {
    encodeTile(zoom, x, y) {
      const tilesByLayer: Record<string, GeoJSONVTTile> = {};
      for (const { name, index } of layers) {
        const tile = index.getTile(zoom, x, y);
        if (tile?.features.length) tilesByLayer[name] = tile;
      }
      return fromGeojsonVt(tilesByLayer, { version: 2, extent: 4096 });
    },
  };
}
