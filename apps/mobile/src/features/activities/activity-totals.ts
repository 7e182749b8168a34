import type { ActivityType } from '@streetglow/core/activity';
import { DAY_MS } from '@streetglow/core/clock';
import { useCallback } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { convertToLocalTime, getDateContext, WEEK_MS, type LocalTime } from '../../ui/date-format.ts';

export type ActivityTotals = { activityCount: number; distanceMeters: number; movingSeconds: number };

/** Compared with each activity's start in its own time zone. `end` is exclusive. */
type LocalTimeRange = { start: LocalTime; end: LocalTime };

const ALL_TIME: LocalTimeRange = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

/** Returns midnight on the Monday of the week that contains `localTime`. */
export function getWeekStart(localTime: LocalTime): LocalTime {
  const daysSinceMonday = (new Date(localTime).getUTCDay() + 6) % 7;
  return (Math.floor(localTime / DAY_MS) - daysSinceMonday) * DAY_MS;
}

/** Sums the saved activities of `type`, or of every type when it is null. */
export function sumActivities(
  { platform, userId }: UserServices,
  { start, end }: LocalTimeRange,
  type: ActivityType | null,
): ActivityTotals {
  // An aggregate without `group by` returns exactly one row.
  return platform.database.getFirstRow<ActivityTotals>(
    `select count(*) as activityCount, total(distance_meters) as distanceMeters, total(moving_seconds) as movingSeconds
     from activities
     where user_id = ? and state = 'saved' and local_start_time >= ? and local_start_time < ?
       and type = coalesce(?, type)`,
    [userId, start, end, type],
  )!;
}

export function useCurrentWeekStart(): LocalTime {
  // Renders again on return to the foreground, which can be in a later week.
  useIsInForeground();
  const { nowMs, timeZone } = getDateContext(useUserServices().platform);
  return getWeekStart(convertToLocalTime(nowMs, timeZone));
}

export function useActivityTotals(): { thisWeek: ActivityTotals; allTime: ActivityTotals } {
  const weekStart = useCurrentWeekStart();
  const readTotals = useCallback(
    (services: UserServices) => ({
      thisWeek: sumActivities(services, { start: weekStart, end: weekStart + WEEK_MS }, null),
      allTime: sumActivities(services, ALL_TIME, null),
    }),
    [weekStart],
  );
  return useLocalData('activities', readTotals);
}
