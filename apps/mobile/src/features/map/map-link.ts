import { coordinateSchema, type } from '@streetglow/api/schema';
import type { Coordinate } from '@streetglow/core/geometry';

export type MapLinkParameters = { lat?: string; lon?: string };

const linkedPointSchema = type({ lat: 'string.numeric.parse', lon: 'string.numeric.parse' }).to(coordinateSchema);

/** Returns the point of a link such as `/?lat=52.52&lon=13.404`, or null when it is absent or invalid. */
export function parseLinkedPoint(parameters: MapLinkParameters): Coordinate | null {
  const point = linkedPointSchema(parameters);
  return point instanceof type.errors ? null : point;
}
