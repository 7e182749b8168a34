export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Screens set the value and the unit in different type sizes. */
export type Measurement = { value: string; unit: string };

/** The length of a kilometre or a mile, which is also the split length. */
export const METERS_PER_DISTANCE_UNIT: Record<UnitSystem, number> = { metric: 1000, imperial: 1609.344 };
const METERS_PER_SHORT_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.3048 };
const UNIT_LABELS = {
  metric: { distance: 'km', short: 'm', pace: '/km', speed: 'km/h' },
  imperial: { distance: 'mi', short: 'ft', pace: '/mi', speed: 'mph' },
} as const;

const UNKNOWN_NUMBER = '–';
const UNKNOWN_TIME = '–:––';
const SECONDS_PER_HOUR = 3600;

function isKnown(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value >= 0;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "5.02 km". */
export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

/** Returns metres per second, or null when `seconds` is 0. */
export function computeSpeed(meters: number, seconds: number): number | null {
  return seconds > 0 ? meters / seconds : null;
}

export function formatDistance(meters: number | null, unitSystem: UnitSystem, fractionDigits = 2): Measurement {
  const unit = UNIT_LABELS[unitSystem].distance;
  if (!isKnown(meters)) return { value: UNKNOWN_NUMBER, unit };
  return { value: (meters / METERS_PER_DISTANCE_UNIT[unitSystem]).toFixed(fractionDigits), unit };
}

/** Formats an elevation gain in whole metres or feet. */
export function formatElevation(meters: number | null, unitSystem: UnitSystem): Measurement {
  const unit = UNIT_LABELS[unitSystem].short;
  if (!isKnown(meters)) return { value: UNKNOWN_NUMBER, unit };
  return { value: (meters / METERS_PER_SHORT_UNIT[unitSystem]).toFixed(0), unit };
}

/** Uses metres or feet, rounded to 10, below 1,000 of them, and otherwise kilometres or miles with one decimal. */
export function formatShortDistance(meters: number | null, unitSystem: UnitSystem): Measurement {
  const unit = UNIT_LABELS[unitSystem].short;
  if (!isKnown(meters)) return { value: UNKNOWN_NUMBER, unit };
  const roundedValue = Math.round(meters / METERS_PER_SHORT_UNIT[unitSystem] / 10) * 10;
  return roundedValue < 1000 ? { value: String(roundedValue), unit } : formatDistance(meters, unitSystem, 1);
}

/** Returns "4:05" or "1:04:05". */
export function formatDuration(seconds: number | null): string {
  if (!isKnown(seconds)) return UNKNOWN_TIME;
  const totalSeconds = Math.round(seconds);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}

/** Formats a speed as time per kilometre or mile. A pace of an hour or more is shown as unknown. */
export function formatPace(metersPerSecond: number | null, unitSystem: UnitSystem): Measurement {
  const unit = UNIT_LABELS[unitSystem].pace;
  if (!isKnown(metersPerSecond)) return { value: UNKNOWN_TIME, unit };
  const paceSeconds = Math.round(METERS_PER_DISTANCE_UNIT[unitSystem] / metersPerSecond);
  return { value: paceSeconds < SECONDS_PER_HOUR ? formatDuration(paceSeconds) : UNKNOWN_TIME, unit };
}

export function formatSpeed(metersPerSecond: number | null, unitSystem: UnitSystem): Measurement {
  const unit = UNIT_LABELS[unitSystem].speed;
  const metersPerHour = metersPerSecond === null ? null : metersPerSecond * SECONDS_PER_HOUR;
  return { value: formatDistance(metersPerHour, unitSystem, 1).value, unit };
}
