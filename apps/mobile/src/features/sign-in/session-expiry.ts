import { subscribeToLocalChanges } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { isSessionExpiredAtom } from '../../data/token-manager.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';

/** Signs out when the session has expired, but only once the current activity is saved or discarded. */
export function watchSessionExpiry(services: UserServices): Unsubscribe {
  function endExpiredSession(): void {
    if (services.store.get(isSessionExpiredAtom) && !findUnsavedActivity(services)) endSession(services);
  }

  const unsubscribeFromExpiry = services.store.sub(isSessionExpiredAtom, endExpiredSession);
  const unsubscribeFromActivities = subscribeToLocalChanges(services, 'activities', endExpiredSession);
  return () => {
    unsubscribeFromExpiry();
    unsubscribeFromActivities();
  };
}
