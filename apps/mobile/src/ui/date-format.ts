import { DAY_MS, HOUR_MS, MINUTE_MS, type Clock } from '@streetglow/core/clock';
import type { DeviceLocale } from '../platform/device-state.ts';

/** A wall-clock reading, encoded as the Unix milliseconds that have the same date and time in UTC. */
export type LocalTime = number;

export type DateContext = {
  languageTag: string;
  /** An IANA name, or a UTC offset such as `+02:00`. */
  timeZone: string;
  nowMs: number;
};

export const WEEK_MS = 7 * DAY_MS;

const UTC_OFFSET_PATTERN = /^([+-])(\d\d):(\d\d)$/;

const DATE_STYLES = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'short' },
  weekdayDay: { weekday: 'short', day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  longDayYear: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

/** Constructing a formatter costs far more than using one. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(languageTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([languageTag, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Another phone can record a zone that is newer than this phone's database. This phone's zone then applies. */
function getNumericFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return getFormatter('en-US', { ...NUMERIC_FIELDS, timeZone });
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return getFormatter('en-US', NUMERIC_FIELDS);
  }
}

/** `timeZone` defaults to the phone's. */
export function getDateContext(
  { locale, clock }: { locale: DeviceLocale; clock: Clock },
  timeZone: string = locale.getTimeZone(),
): DateContext {
  return { languageTag: locale.getLanguageTag(), timeZone, nowMs: clock.getTimeMs() };
}

export function convertToLocalTime(timestamp: number, timeZone: string): LocalTime {
  // Hermes accepts only IANA names as the `timeZone` option.
  const offsetMatch = UTC_OFFSET_PATTERN.exec(timeZone);
  if (offsetMatch) {
    const [, sign, hours, minutes] = offsetMatch;
    const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return sign === '+' ? timestamp + offsetMs : timestamp - offsetMs;
  }

  const parts = getNumericFormatter(timeZone).formatToParts(timestamp);
  const getField = (name: string): number => Number(parts.find((part) => part.type === name)?.value);
  // `hour12: false` formats midnight as 24 in some engines.
  const hour = getField('hour') % 24;
  const minuteStart = Date.UTC(getField('year'), getField('month') - 1, getField('day'), hour, getField('minute'));
  return minuteStart + (timestamp % MINUTE_MS);
}

export function formatLocalTime(localTime: LocalTime, style: DateStyle, languageTag: string): string {
  return getFormatter(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(localTime);
}

export function formatDate(timestamp: number, style: DateStyle, { timeZone, languageTag }: DateContext): string {
  return formatLocalTime(convertToLocalTime(timestamp, timeZone), style, languageTag);
}

export function isInCurrentYear(localTime: LocalTime, { nowMs, timeZone }: DateContext): boolean {
  return new Date(localTime).getUTCFullYear() === new Date(convertToLocalTime(nowMs, timeZone)).getUTCFullYear();
}

export function findRelativeDayName(localTime: LocalTime, { nowMs, timeZone }: DateContext): string | null {
  const ageDays = Math.floor(convertToLocalTime(nowMs, timeZone) / DAY_MS) - Math.floor(localTime / DAY_MS);
  return ['Today', 'Yesterday'][ageDays] ?? null;
}

function formatLongLocalDay(localTime: LocalTime, context: DateContext): string {
  const style = isInCurrentYear(localTime, context) ? 'longDay' : 'longDayYear';
  return formatLocalTime(localTime, style, context.languageTag);
}

/** Returns "Saturday 9 January", or "Fri, 9 January 2026" in another year. */
export function formatLongDay(timestamp: number, context: DateContext): string {
  return formatLongLocalDay(convertToLocalTime(timestamp, context.timeZone), context);
}

/** Returns "Today", "Yesterday", or else the text of `formatLongDay`. */
export function formatRelativeLongDay(localTime: LocalTime, context: DateContext): string {
  return findRelativeDayName(localTime, context) ?? formatLongLocalDay(localTime, context);
}

/** Returns "Today", "Yesterday", "5 Jan", or "5 Jan 2026" in another year. */
export function formatDay(timestamp: number, context: DateContext): string {
  const localTime = convertToLocalTime(timestamp, context.timeZone);
  const style = isInCurrentYear(localTime, context) ? 'dayMonth' : 'dayMonthYear';
  return findRelativeDayName(localTime, context) ?? formatLocalTime(localTime, style, context.languageTag);
}

/** Returns "Just now", "12 min ago", "3 h ago" or "2 days ago", and the date from one week on. */
export function formatAge(timestamp: number, context: DateContext): string {
  const ageMs = context.nowMs - timestamp;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (ageMs < 2 * DAY_MS) return '1 day ago';
  if (ageMs < WEEK_MS) return `${Math.floor(ageMs / DAY_MS)} days ago`;
  return formatDay(timestamp, context);
}
