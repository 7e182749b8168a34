import type { ActivityType } from '@streetglow/core/activity';
import type { Split } from '@streetglow/core/splits';
import { computeSpeed, formatSpeed, type UnitSystem } from '@streetglow/core/units';

// Units and durations are spelled out, because speech engines read "5:30" as a time of day.

const DISTANCE_UNIT_NAMES: Record<UnitSystem, string> = { metric: 'kilometre', imperial: 'mile' };

function formatQuantity(count: number, unitName: string): string {
  return count === 1 ? `1 ${unitName}` : `${count} ${unitName}s`;
}

function formatSpokenDuration(seconds: number): string {
  const totalSeconds = Math.max(1, Math.round(seconds));
  const parts = [
    { count: Math.floor(totalSeconds / 3600), unitName: 'hour' },
    { count: Math.floor(totalSeconds / 60) % 60, unitName: 'minute' },
    { count: totalSeconds % 60, unitName: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unitName }) => formatQuantity(count, unitName))
    .join(' ');
}

/** Describes the last of `completedSplits`, which must not be empty, and the totals up to it. */
export function formatSplitCue(completedSplits: readonly Split[], type: ActivityType, unitSystem: UnitSystem): string {
  const unitName = DISTANCE_UNIT_NAMES[unitSystem];
  const totalSeconds = completedSplits.reduce((sum, split) => sum + split.movingSeconds, 0);
  const totals = `${formatQuantity(completedSplits.length, unitName)} in ${formatSpokenDuration(totalSeconds)}.`;
  const { distanceMeters, movingSeconds } = completedSplits.at(-1)!;
  if (type === 'ride') {
    const speed = formatSpeed(computeSpeed(distanceMeters, movingSeconds), unitSystem);
    return `${totals} Last ${unitName}: ${speed.value} ${unitName}s per hour.`;
  }
  return completedSplits.length === 1 ? totals : `${totals} Last ${unitName}: ${formatSpokenDuration(movingSeconds)}.`;
}
