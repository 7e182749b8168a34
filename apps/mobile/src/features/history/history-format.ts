import { DAY_MS } from '@streetglow/core/clock';
import type { Measurement } from '@streetglow/core/units';
import { formatLocalTime, WEEK_MS, type LocalTime } from '../../ui/date-format.ts';

/** Returns "45 min" or "2:06 h". */
export function formatTotalTime(seconds: number): Measurement {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return { value: String(minutes), unit: 'min' };
  return { value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`, unit: 'h' };
}

/** Returns "This week", "Last week" or "14 Dec – 20 Dec". */
export function formatWeek(weekStart: LocalTime, currentWeekStart: LocalTime, languageTag: string): string {
  if (weekStart === currentWeekStart) return 'This week';
  if (weekStart === currentWeekStart - WEEK_MS) return 'Last week';
  const firstDay = formatLocalTime(weekStart, 'dayMonth', languageTag);
  const lastDay = formatLocalTime(weekStart + WEEK_MS - DAY_MS, 'dayMonth', languageTag);
  return `${firstDay} – ${lastDay}`;
}

/** Returns the short name of the month that begins in the week, if one does. */
export function findMonthLabel(weekStart: LocalTime, languageTag: string): string | null {
  const lastDay = weekStart + WEEK_MS - DAY_MS;
  return new Date(lastDay).getUTCDate() <= 7 ? formatLocalTime(lastDay, 'shortMonth', languageTag) : null;
}
