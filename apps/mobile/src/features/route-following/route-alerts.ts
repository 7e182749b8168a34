import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { speakCue } from '../voice/speak-cue.ts';
import { routeProgressAtom } from './route-progress.ts';
import type { RouteStatus } from './route-tracker.ts';

function announceStatusChange(services: UserServices, previousStatus?: RouteStatus, status?: RouteStatus): void {
  if (status === 'off_route') {
    services.platform.haptics.triggerHaptic('warning');
    speakCue(services, 'You’re off the route.');
  }
  if (status === 'on_route' && previousStatus === 'off_route') speakCue(services, 'Back on the route.');
  if (status === 'completed') speakCue(services, 'Route complete.');
}

/**
 * Alerts as the location task stores the fix that changes the status. The status at this call counts as announced, so a
 * relaunch repeats nothing.
 */
export function startRouteAlerts(services: UserServices): Unsubscribe {
  const { store } = services;
  let previousStatus = store.get(routeProgressAtom)?.status;
  return store.sub(routeProgressAtom, () => {
    const status = store.get(routeProgressAtom)?.status;
    if (status !== previousStatus) announceStatusChange(services, previousStatus, status);
    previousStatus = status;
  });
}
