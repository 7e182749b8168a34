import { logBackgroundError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { getRecording, recordingAtom } from '../recording/recording-state.ts';
import { clearFollowedRoute } from './followed-route.ts';

/** Clears the route when a recording finishes. A cancelled or discarded recording keeps it for the next attempt. */
export function startRouteCleanup(services: UserServices): Unsubscribe {
  let wasFinishing = false;
  return services.store.sub(recordingAtom, () => {
    const recording = getRecording(services);
    const hasFinished = wasFinishing && !recording;
    wasFinishing = recording?.pauseReason === 'finishing';
    if (!hasFinished) return;
    try {
      clearFollowedRoute(services);
    } catch (error) {
      // The activity is already stored, so a full disk must not make Finish fail.
      logBackgroundError(error);
    }
  });
}
