import { MAX_LOOP_METERS, MIN_LOOP_METERS } from '@streetglow/api/contracts/loops';
import type { ActivityType } from '@streetglow/core/activity';
import { METERS_PER_DISTANCE_UNIT, type UnitSystem } from '@streetglow/core/units';

// Every distance here is in kilometres or miles, so that the choices are round numbers in the user's units.

export type DistanceChoices = {
  presets: readonly number[];
  defaultDistance: number;
  min: number;
  max: number;
  step: number;
};

const PRESETS = {
  metric: { run: [3, 5, 10], walk: [2, 3, 5], ride: [10, 20, 40] },
  imperial: { run: [2, 3, 6], walk: [1, 2, 3], ride: [5, 10, 25] },
} as const;

export function getDistanceChoices(type: ActivityType, unitSystem: UnitSystem): DistanceChoices {
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[unitSystem];
  const presets = PRESETS[unitSystem][type];
  return {
    presets,
    defaultDistance: presets[1],
    min: Math.ceil(MIN_LOOP_METERS / metersPerUnit),
    max: Math.floor(MAX_LOOP_METERS[type] / metersPerUnit),
    step: type === 'ride' ? 1 : 0.5,
  };
}
