import { offsetCoordinate, wrapLongitude, type Coordinate } from '@streetglow/core/geometry';
import type { MapCircle, MapPolyline } from '@streetglow/mobile/platform/map.ts';
import type { Feature, FeatureCollection, Position } from 'geojson';

const CIRCLE_EDGE_COUNT = 72;
const CIRCLE_STROKE_WIDTH = 2;

/** Unwraps longitudes, so that a line across the antimeridian does not circle the Earth. */
function convertToPositions(coordinates: readonly Coordinate[]): Position[] {
  let unwrappedLon = coordinates[0]?.lon ?? 0;
  return coordinates.map(({ lat, lon }) => {
    unwrappedLon += wrapLongitude(lon - unwrappedLon);
    return [unwrappedLon, lat];
  });
}

function createCircleFeature({ center, radiusMeters, fillColor, strokeColor }: MapCircle, drawIndex: number): Feature {
  const ring = Array.from({ length: CIRCLE_EDGE_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_EDGE_COUNT;
    return offsetCoordinate(center, radiusMeters * Math.cos(angle), radiusMeters * Math.sin(angle));
  });
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [convertToPositions(ring)] },
    properties: { drawIndex, fillColor, color: strokeColor, width: CIRCLE_STROKE_WIDTH },
  };
}

function createLineFeature({ coordinates, color, width }: MapPolyline, drawIndex: number): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: convertToPositions(coordinates) },
    properties: { drawIndex, color, width },
  };
}

export function createOverlayFeatures(
  circles: readonly MapCircle[],
  polylines: readonly MapPolyline[],
): FeatureCollection {
  const lineFeatures = polylines
    .filter((polyline) => polyline.coordinates.length >= 2)
    .map((polyline, index) => createLineFeature(polyline, circles.length + index));
  return { type: 'FeatureCollection', features: [...circles.map(createCircleFeature), ...lineFeatures] };
}
