import { atom } from 'jotai';
import { logBackgroundError } from '../../data/errors.ts';
import type { Services } from '../../data/services.ts';
import { getRecording } from './recording-state.ts';

const lastReconciliationAtom = atom(Promise.resolve());

/**
 * Starts location updates and the step counter if a recording exists, and otherwise stops them. Calls run in sequence,
 * so a slow stop cannot undo a later start. Rejects when location updates cannot start.
 */
export function reconcileSensors(services: Services): Promise<void> {
  const { store } = services;
  const applyState = (): Promise<void> => (getRecording(services) ? startSensors(services) : stopSensors(services));
  const reconciliation = store.get(lastReconciliationAtom).then(applyState, applyState);
  store.set(lastReconciliationAtom, reconciliation);
  return reconciliation;
}

async function startSensors({ platform }: Services): Promise<void> {
  await platform.location.startRecordingUpdates();
  // Without steps, the activity is still recorded, as unverified.
  await platform.stepCounter.startCounting().catch(logBackgroundError);
}

async function stopSensors({ platform }: Services): Promise<void> {
  const nowMs = platform.clock.getTimeMs();
  await Promise.all([
    platform.location.stopRecordingUpdates(),
    platform.stepCounter.stopCounting({ startedAt: nowMs, endedAt: nowMs }).catch(logBackgroundError),
  ]);
}
