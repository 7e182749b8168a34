import type { ActivityType } from '@streetglow/core/activity';
import type { UserServices } from '../../data/services.ts';
import { WEEK_MS, type LocalTime } from '../../ui/date-format.ts';
import { sumActivities, type ActivityTotals } from '../activities/activity-totals.ts';

export const WEEK_COUNT = 12;

export type WeekTotals = ActivityTotals & { weekStart: LocalTime };

/** Returns `WEEK_COUNT` weeks in time order, ending with the current one. */
export function listWeeklyTotals(
  services: UserServices,
  currentWeekStart: LocalTime,
  type: ActivityType | null,
): WeekTotals[] {
  const firstWeekStart = currentWeekStart - (WEEK_COUNT - 1) * WEEK_MS;
  return Array.from({ length: WEEK_COUNT }, (_value, index) => {
    const weekStart = firstWeekStart + index * WEEK_MS;
    return { weekStart, ...sumActivities(services, { start: weekStart, end: weekStart + WEEK_MS }, type) };
  });
}
