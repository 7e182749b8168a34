import {
  computeBearingDegrees,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import { traceStyles, type LineStyle } from '../../ui/tokens.ts';
import { computeRegionWidthMeters, isInsideRegion } from '../map/map-region.ts';
import { buildLineOverlays } from '../map/trace-overlays.ts';

/** `width` is in screen points. */
type Viewport = { region: MapRegion; width: number };

const ARROW_ARM_POINTS = 10;
/** Bounds the number of samples of a long route at the highest zoom. */
const MIN_ARROW_ARM_METERS = 4;
const ARROW_ARM_DEGREES = 140;
const ARROW_LINE_WIDTH = 3;
const ARM_LENGTHS_BETWEEN_ARROWS = 10;
const MAX_ARROW_COUNT = 20;

function buildArrow(tail: Coordinate, tip: Coordinate, armMeters: number): Coordinate[] {
  const bearingDegrees = computeBearingDegrees(tail, tip);
  function computeArmEnd(angleDegrees: number): Coordinate {
    const angle = (bearingDegrees + angleDegrees) * RADIANS_PER_DEGREE;
    return offsetCoordinate(tip, armMeters * Math.sin(angle), armMeters * Math.cos(angle));
  }
  return [computeArmEnd(-ARROW_ARM_DEGREES), { lat: tip.lat, lon: tip.lon }, computeArmEnd(ARROW_ARM_DEGREES)];
}

/** Rounds to half a zoom level, so that arrows stay in place while the map pans. */
export function computeArrowArmMeters({ region, width }: Viewport): number {
  const armMeters = (ARROW_ARM_POINTS * computeRegionWidthMeters(region)) / width;
  return Math.max(MIN_ARROW_ARM_METERS, 2 ** (Math.round(2 * Math.log2(armMeters)) / 2));
}

/** Returns arrowheads that point along `line`. */
export function buildArrows(line: readonly Coordinate[], armMeters: number): Coordinate[][] {
  const samples = resampleLine(line, armMeters);
  const arrows: Coordinate[][] = [];
  const margin = ARM_LENGTHS_BETWEEN_ARROWS / 2;
  for (let index = margin; index < samples.length - margin; index += ARM_LENGTHS_BETWEEN_ARROWS) {
    arrows.push(buildArrow(samples[index - 1]!, samples[index]!, armMeters));
  }
  return arrows;
}

/** Returns the casing, the line and the arrows inside `region`, in draw order. */
export function buildRouteOverlays(
  line: readonly Coordinate[],
  arrows: readonly Coordinate[][],
  region: MapRegion | null,
  style: LineStyle,
): MapPolyline[] {
  const arrowOverlays = buildLineOverlays('route:arrow', arrows, { color: style.color, width: ARROW_LINE_WIDTH });
  const visibleArrows = arrowOverlays.filter(({ coordinates }) => region && isInsideRegion(coordinates[1]!, region));
  return [
    ...buildLineOverlays('route:casing', [line], traceStyles.casing),
    ...buildLineOverlays('route:line', [line], style),
    ...visibleArrows.slice(0, MAX_ARROW_COUNT),
  ];
}
