import type { ActivityType } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import type { UserServices } from '../../data/services.ts';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import { colors, type LineStyle } from '../../ui/tokens.ts';
import { findActivity } from '../activities/local-activities.ts';
import { hasRegionOverlap, fitRegionToCircle, fitRegionToLines } from './map-region.ts';
import { buildLineOverlays } from './trace-overlays.ts';

/** Locates a route without decoding it: an unpaused route stays within `distanceMeters` of its start. */
export type TraceExtent = { activityId: string; type: ActivityType; start: Coordinate; distanceMeters: number };

const MAX_EXTENT_COUNT = 3000;
const MAX_DECODED_TRACE_COUNT = 50;
const MAX_TRACE_COUNT = 5;
const MAX_OVERLAY_COUNT = 30;
/** The first coordinate of an encoded polyline is never longer. */
const ENCODED_COORDINATE_LENGTH = 12;

/** Thinner than a single activity's trace, so that several routes do not dominate the glow. */
const LINE_STYLE: LineStyle = { color: colors.ownTrace, width: 1.5 };

/** Returns the extents of the newest `limit` saved activities that have a route. */
export function listTraceExtents({ platform, userId }: UserServices, limit = MAX_EXTENT_COUNT): TraceExtent[] {
  const rows = platform.database.getRows<Omit<TraceExtent, 'start'> & { encodedStart: string }>(
    `select id as activityId, type, activity_json ->> '$.statistics.distanceMeters' as distanceMeters,
       substr(activity_json ->> '$.routePreview[0]', 1, ?) as encodedStart
     from activities where user_id = ? and state = 'saved' and encodedStart <> ''
     order by started_at desc limit ?`,
    [ENCODED_COORDINATE_LENGTH, userId, limit],
  );
  return rows.map(({ encodedStart, ...row }) => ({ ...row, start: decodePolyline(encodedStart)[0]! }));
}

/** Returns the lines of the first routes among `extents` that are in view. */
export function buildOwnTraceOverlays(
  services: UserServices,
  extents: readonly TraceExtent[],
  region: MapRegion,
): MapPolyline[] {
  const nearbyExtents = extents
    .filter(({ start, distanceMeters }) => hasRegionOverlap(fitRegionToCircle(start, distanceMeters), region))
    .slice(0, MAX_DECODED_TRACE_COUNT);

  const traces: MapPolyline[][] = [];
  for (const { activityId } of nearbyExtents) {
    if (traces.length === MAX_TRACE_COUNT) break;
    const lines = findActivity(services, activityId)?.routePreview.map(decodePolyline) ?? [];
    const traceRegion = fitRegionToLines(lines);
    if (traceRegion && hasRegionOverlap(traceRegion, region)) {
      traces.push(buildLineOverlays(`own-trace:${activityId}`, lines, LINE_STYLE));
    }
  }
  return traces.flat().slice(0, MAX_OVERLAY_COUNT);
}
