import { ACTIVITY_TYPES, type ActivityType } from '@streetglow/core/activity';
import { formatPace, formatSpeed, type Measurement, type UnitSystem } from '@streetglow/core/units';
import { convertToLocalTime } from '../../ui/date-format.ts';

export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = { run: 'Run', walk: 'Walk', ride: 'Ride' };

export const ACTIVITY_TYPE_OPTIONS = ACTIVITY_TYPES.map((type) => ({ value: type, label: ACTIVITY_TYPE_LABELS[type] }));

export const ACTIVITY_FILTER_OPTIONS = [{ value: 'all' as const, label: 'All' }, ...ACTIVITY_TYPE_OPTIONS];

type TitleSource = { title: string | null; type: ActivityType; startedAt: number; timeZone: string };

function getDayPeriodName(hour: number): string {
  if (hour < 4 || hour >= 21) return 'Night';
  if (hour < 12) return 'Morning';
  if (hour < 14) return 'Lunch';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

/** Returns the user's title, or a default such as "Morning run". */
export function getActivityTitle({ title, type, startedAt, timeZone }: TitleSource): string {
  if (title !== null) return title;
  const hour = new Date(convertToLocalTime(startedAt, timeZone)).getUTCHours();
  return `${getDayPeriodName(hour)} ${type}`;
}

/** Formats a speed for rides, and a pace for runs and walks. */
export function formatPaceOrSpeed(
  type: ActivityType,
  metersPerSecond: number | null,
  unitSystem: UnitSystem,
): Measurement {
  return type === 'ride' ? formatSpeed(metersPerSecond, unitSystem) : formatPace(metersPerSecond, unitSystem);
}

export function formatActivityCount(count: number): string {
  return count === 1 ? '1 activity' : `${count} activities`;
}
