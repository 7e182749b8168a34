import { logBackgroundError } from '../../data/errors.ts';
import { userServicesAtom, type Services } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { pauseInterruptedRecording } from './recording-actions.ts';
import { reconcileSensors } from './recording-sensors.ts';

/**
 * Reconciles the sensors with the stored recording at launch, at sign-in and sign-out, and on entering the foreground,
 * when the user may have restored a permission.
 */
export function startRecorder(services: Services): Unsubscribe {
  const { store, platform } = services;
  function runReconciliation(): void {
    reconcileSensors(services).catch(logBackgroundError);
  }

  const userServices = store.get(userServicesAtom);
  // A headless launch can deliver delayed fixes, which a pause would exclude.
  if (userServices && platform.appLifecycle.isInForeground()) pauseInterruptedRecording(userServices);

  const unsubscribeFromUser = store.sub(userServicesAtom, runReconciliation);
  const unsubscribeFromLifecycle = platform.appLifecycle.subscribeToChanges(() => {
    if (platform.appLifecycle.isInForeground()) runReconciliation();
  });
  runReconciliation();
  return () => {
    unsubscribeFromUser();
    unsubscribeFromLifecycle();
  };
}
