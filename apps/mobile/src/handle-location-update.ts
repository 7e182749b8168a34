import type { Services } from './data/services.ts';
import { sendLiveUpdate } from './features/live/send-live-update.ts';
import { recordFixes } from './features/recording/record-fixes.ts';
import type { LocationFix } from './platform/location-provider.ts';

/** The background location task's handler. It runs with or without a screen. */
export async function handleLocationUpdate(services: Services, fixes: LocationFix[]): Promise<void> {
  await recordFixes(services, fixes);
  await sendLiveUpdate(services);
}
