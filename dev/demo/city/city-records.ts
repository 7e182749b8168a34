import { computeDistanceMeters, createLocalProjection, type Coordinate } from '@streetglow/core/geometry';
import type { MapRecord, ParkRecord, PlaceRecord, WayNode, WayRecord } from '@streetglow/street-graph/map-records';
import { createPlaceRecords, isPark, listPlaceNames } from '@streetglow/street-graph/osm-tags';
import type { Geometry } from 'geojson';
import { DEMO_CITY_CENTER } from '../demo-constants.ts';
import { listLines, readCityFeatures } from './city-features.ts';

/** The city has 200,000 addresses, and importing them all would dominate the seeding time. */
const ADDRESS_RADIUS_METERS = 1200;

export function listCoordinateLines(geometry: Geometry): Coordinate[][] {
  return listLines(geometry).map((line) => line.map(([lon = 0, lat = 0]) => ({ lat, lon })));
}

/** Vector tiles have no node ids, so vertices that round to the same metre become one node. */
export function readCityWays(): WayRecord[] {
  const projection = createLocalProjection(DEMO_CITY_CENTER);
  const nodesByCell = new Map<string, WayNode>();

  function getNode(coordinate: Coordinate): WayNode {
    const { x, y } = projection.project(coordinate);
    const cellKey = `${Math.round(x)},${Math.round(y)}`;
    const node = nodesByCell.get(cellKey) ?? { id: nodesByCell.size, ...coordinate };
    nodesByCell.set(cellKey, node);
    return node;
  }

  const ways: WayRecord[] = [];
  for (const { geometry, properties: tags } of readCityFeatures((tags) => tags.highway !== undefined)) {
    if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') continue;
    for (const line of listCoordinateLines(geometry)) {
      const nodes = line.map(getNode).filter((node, index, lineNodes) => node !== lineNodes[index - 1]);
      if (nodes.length >= 2) ways.push({ recordType: 'way', nodes, tags });
    }
  }
  return ways;
}

export function readCityParks(): ParkRecord[] {
  return readCityFeatures(isPark)
    .filter(({ geometry }) => geometry.type === 'Polygon' || geometry.type === 'MultiPolygon')
    .map(({ geometry }) => ({ recordType: 'park', boundaries: listCoordinateLines(geometry) }));
}

/** Returns the middle vertex of a line, or the mean vertex of an area. */
function computePlacePosition(geometry: Geometry): Coordinate {
  const vertices = listCoordinateLines(geometry).flat();
  if (geometry.type.endsWith('LineString')) return vertices[Math.floor(vertices.length / 2)]!;
  return {
    lat: vertices.reduce((sum, { lat }) => sum + lat, 0) / vertices.length,
    lon: vertices.reduce((sum, { lon }) => sum + lon, 0) / vertices.length,
  };
}

function readCityPlaces(): PlaceRecord[] {
  return readCityFeatures((tags) => listPlaceNames(tags).length > 0)
    .flatMap(({ geometry, properties }) => createPlaceRecords(properties, computePlacePosition(geometry)))
    .filter(
      (place) => place.kind !== 'address' || computeDistanceMeters(place, DEMO_CITY_CENTER) <= ADDRESS_RADIUS_METERS,
    );
}

export function readCityRecords(): MapRecord[] {
  return [...readCityWays(), ...readCityParks(), ...readCityPlaces()];
}
