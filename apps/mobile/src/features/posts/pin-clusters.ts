import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Coordinate } from '@streetglow/core/geometry';
import Supercluster from 'supercluster';
import type { Pin } from './pins.ts';

/** One or more pins that share a marker, newest first. */
export type PinCluster = { center: Coordinate; pins: Pin[] };

const TILE_SIZE_POINTS = 256;
/** The width of a marker with its count. */
const CLUSTER_RADIUS_POINTS = 52;
/** Above the maps' greatest zoom, so that pins at one position never separate into markers that cover each other. */
const MAX_CLUSTER_ZOOM = 22;

/** Returns the whole Web Mercator zoom at or below the given scale. */
export function computeClusterZoom(lat: number, metersPerPoint: number): number {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  const zoom = Math.floor(Math.log2(parallelMeters / metersPerPoint / TILE_SIZE_POINTS));
  return Math.max(0, Math.min(MAX_CLUSTER_ZOOM, zoom));
}

/** `pins` must be ordered newest first. */
export function clusterPins(pins: readonly Pin[], zoom: number): PinCluster[] {
  const index = new Supercluster<{ pinIndex: number }>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    minZoom: zoom,
    maxZoom: zoom,
  });
  index.load(
    pins.map(({ lat, lon }, pinIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { pinIndex },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map((feature) => {
    const { geometry, properties } = feature;
    const leaves = 'cluster' in properties ? index.getLeaves(properties.cluster_id, Infinity) : [feature];
    const pinIndexes = new Set(leaves.map((leaf) => leaf.properties.pinIndex));
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { center: { lat, lon }, pins: pins.filter((_pin, pinIndex) => pinIndexes.has(pinIndex)) };
  });
}
