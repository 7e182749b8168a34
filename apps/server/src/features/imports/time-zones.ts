import findTimeZone from '@photostructure/tz-lookup';
import { createTextSchema } from '@streetglow/api/schema';
import { isTimeZone } from '../activities/activity-validation.ts';
import type { ImportedActivity } from './parsers/imported-activity.ts';

const CANONICAL_TIME_ZONES = new Set(Intl.supportedValuesOf('timeZone'));

// The set avoids creating an `Intl` formatter for each activity of an export. It lacks aliases and UTC offsets.
export const timeZoneSchema = createTextSchema(64).narrow(
  (timeZone, context) =>
    CANONICAL_TIME_ZONES.has(timeZone) || isTimeZone(timeZone) || context.mustBe('an IANA name or a UTC offset'),
);

/** Prefers the file's own time zone, then the one at the first position, and last the phone's. */
export function resolveTimeZone({ timeZone, points }: ImportedActivity, phoneTimeZone: string): string {
  if (timeZone !== null) return timeZone;
  const [firstPoint] = points;
  return firstPoint ? findTimeZone(firstPoint.lat, firstPoint.lon) : phoneTimeZone;
}
