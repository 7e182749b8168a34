import type { ActivityAnalysis } from '@streetglow/core/activity-analysis';
import { computeSplits } from '@streetglow/core/splits';
import { computeSpeed, formatDistance, METERS_PER_DISTANCE_UNIT, type UnitSystem } from '@streetglow/core/units';

export type SplitBar = {
  /** The distance at the end of the split, in kilometres or miles. */
  label: string;
  metersPerSecond: number;
  /** From 0 to 1. */
  lengthFraction: number;
  isFastest: boolean;
};

const MAX_SPLIT_COUNT = 60;
/** In kilometres or miles. The shortest length that gives at most `MAX_SPLIT_COUNT` splits applies. */
const SPLIT_LENGTHS = [1, 5, 10, 25, 50, 100];
const MAX_SPLIT_LENGTH = 1000;
/** The axis starts at this fraction of the lowest speed, because an axis from zero hides the differences. */
const AXIS_START_RATIO = 0.8;

export function buildSplitBars(route: Pick<ActivityAnalysis, 'routePoints'>, unitSystem: UnitSystem): SplitBar[] {
  const unitMeters = METERS_PER_DISTANCE_UNIT[unitSystem];
  const totalMeters = route.routePoints.at(-1)?.distanceMeters ?? 0;
  const splitLength =
    SPLIT_LENGTHS.find((length) => totalMeters <= length * unitMeters * MAX_SPLIT_COUNT) ?? MAX_SPLIT_LENGTH;
  const splits = computeSplits(route, splitLength * unitMeters).map((split) => ({
    isPartial: split.isPartial,
    metersPerSecond: computeSpeed(split.distanceMeters, split.movingSeconds) ?? 0,
  }));

  const speeds = splits.map((split) => split.metersPerSecond);
  const axisStart = Math.min(...speeds) * AXIS_START_RATIO;
  const axisExtent = Math.max(...speeds) - axisStart;
  const fullSplitSpeeds = splits.filter((split) => !split.isPartial).map((split) => split.metersPerSecond);
  const fastestIndex = fullSplitSpeeds.length > 1 ? fullSplitSpeeds.indexOf(Math.max(...fullSplitSpeeds)) : null;

  return splits.map(({ isPartial, metersPerSecond }, index) => ({
    label: isPartial ? formatDistance(totalMeters, unitSystem).value : String((index + 1) * splitLength),
    metersPerSecond,
    lengthFraction: axisExtent > 0 ? (metersPerSecond - axisStart) / axisExtent : 0,
    isFastest: index === fastestIndex,
  }));
}
