import { getAccount } from '../../data/account.ts';
import type { UserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, type StorageKey } from '../../data/stored-values.ts';
import type { MapRegion } from '../../platform/map.ts';
import { createRegionAround } from './map-region.ts';
import { listTraceExtents } from './own-traces.ts';

export const NEIGHBORHOOD_SPAN_METERS = 3000;

export const GLOBAL_REGION: MapRegion = { lat: 25, lon: 0, latDelta: 100, lonDelta: 140 };

/** A wider region is not stored, so that the world view never takes precedence over a later activity or home. */
const MAX_STORED_LON_DELTA = 10;

const LAST_REGION_KEY: StorageKey<MapRegion> = { name: 'lastMapRegion' };

export function storeLastRegion(services: UserServices, region: MapRegion): void {
  if (region.lonDelta <= MAX_STORED_LON_DELTA) tryWriteStoredValue(services, LAST_REGION_KEY, region);
}

/** Returns the region to show until the position is known: the last region, the newest activity or home. */
export function findInitialRegion(services: UserServices): MapRegion | null {
  const lastRegion = readStoredValue(services, LAST_REGION_KEY);
  if (lastRegion) return lastRegion;
  const [newestTrace] = listTraceExtents(services, 1);
  const center = newestTrace?.start ?? getAccount(services).zones.find(({ kind }) => kind === 'home');
  return center ? createRegionAround(center, NEIGHBORHOOD_SPAN_METERS) : null;
}
