import type { PrivacyZoneKind, TrimSettings } from '@streetglow/core/privacy';
import type { Measurement, UnitSystem } from '@streetglow/core/units';

export const ZONE_LABELS: Record<PrivacyZoneKind, string> = { home: 'Home', work: 'Work', other: 'Other place' };

const METERS_PER_FOOT = 0.3048;

/** Feet are rounded down to a multiple of 10, so the displayed distance is always hidden in full. */
export function formatHiddenRadius(meters: number, unitSystem: UnitSystem): Measurement {
  if (unitSystem === 'metric') return { value: meters.toLocaleString('en'), unit: 'm' };
  const feet = Math.floor(meters / METERS_PER_FOOT / 10) * 10;
  return { value: feet.toLocaleString('en'), unit: 'ft' };
}

/** Returns a summary such as "Home, start and finish hidden". */
export function summarizeTrimSettings({ zones, hideEnds }: Pick<TrimSettings, 'zones' | 'hideEnds'>): string {
  const [firstZone] = zones;
  if (!firstZone) return hideEnds ? 'Start and finish hidden' : 'Nothing hidden';

  const singleZoneLabel = firstZone.kind === 'other' ? '1 zone' : ZONE_LABELS[firstZone.kind];
  const zonesLabel = zones.length === 1 ? singleZoneLabel : `${zones.length} zones`;
  return hideEnds ? `${zonesLabel}, start and finish hidden` : `${zonesLabel} hidden`;
}
