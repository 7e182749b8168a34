import type { Services } from './data/services.ts';
import type { LocationFix } from './platform/location-provider.ts';

/** The background location task's handler. It runs with or without a screen. */
export async function handleLocationUpdate(_services: Services, _fixes: LocationFix[]): Promise<void> {}
