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
  let hasEnteredForeground = false;

  function runReconciliation(): void {
    reconcileSensors(services).catch(logBackgroundError);
  }

  // The pause waits for the first foreground, because it would exclude the delayed fixes of a headless launch.
  function handleForeground(): void {
    const userServices = store.get(userServicesAtom);
    if (userServices && !hasEnteredForeground) pauseInterruptedRecording(userServices);
    hasEnteredForeground = true;
    runReconciliation();
  }

  const unsubscribeFromUser = store.sub(userServicesAtom, runReconciliation);
  const unsubscribeFromLifecycle = platform.appLifecycle.subscribeToChanges(() => {
    if (platform.appLifecycle.isInForeground()) handleForeground();
  });
  if (platform.appLifecycle.isInForeground()) handleForeground();
  else runReconciliation();
  return () => {
    unsubscribeFromUser();
    unsubscribeFromLifecycle();
  };
}
