import { SECOND_MS } from '@streetglow/core/clock';
import { atom, useAtomValue } from 'jotai';
import { userServicesAtom, type Services, type UserServices } from '../../data/services.ts';
import { applyClockCorrection } from './clock-corrections.ts';
import { readRecording, writeRecording } from './recording-storage.ts';
import type { Recording } from './recording.ts';

/** Each retry writes the whole backlog, so it does not run for every fix. */
const WRITE_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Holds one atom per sign-in, initialized from SQLite on first use, so a headless launch needs no restore step. */
const sessionRecordingAtom = atom((get) => {
  const services = get(userServicesAtom);
  return atom(services && readRecording(services));
});

/** The signed-in user's recording from the countdown until Finish or Discard, and otherwise null. */
export const recordingAtom = atom((get) => get(get(sessionRecordingAtom)));

const isRecordingAtom = atom((get) => get(recordingAtom) !== null);

export function getRecording({ store }: Services): Recording | null {
  return store.get(recordingAtom);
}

/** Renders again for each batch of fixes. */
export function useRecording(): Recording | null {
  return useAtomValue(recordingAtom);
}

/** True during the countdown and pauses too. */
export function useIsRecording(): boolean {
  return useAtomValue(isRecordingAtom);
}

/** Writes the recording to SQLite, and then publishes it to the screens. */
export function setRecording(services: UserServices, recording: Recording): void {
  const { store } = services;
  store.set(store.get(sessionRecordingAtom), persistRecording(services, recording));
}

export function clearRecording({ store }: Services): void {
  store.set(store.get(sessionRecordingAtom), null);
}

/** Does nothing without a recording. `nowMs` is never earlier than the time of a previous change. */
export function updateRecording(
  services: UserServices,
  computeChanges: (recording: Recording, nowMs: number) => Partial<Recording>,
): void {
  const currentRecording = getRecording(services);
  if (!currentRecording) return;
  const nowMs = Math.floor(services.platform.clock.getTimeMs());
  const recording = applyClockCorrection(currentRecording, nowMs);
  setRecording(services, { ...recording, ...computeChanges(recording, nowMs), updatedAt: nowMs });
}

/** After a failed write, as on a full disk, the recording continues in memory and a later change retries. */
function persistRecording(services: UserServices, recording: Recording): Recording {
  const { writeFailedAt, updatedAt } = recording;
  if (writeFailedAt !== null && Math.abs(updatedAt - writeFailedAt) < WRITE_RETRY_DELAY_MS) return recording;
  try {
    return { ...recording, checkpoint: writeRecording(services, recording), writeFailedAt: null };
  } catch (error) {
    if (writeFailedAt === null) {
      console.warn(`writing activity ${recording.activityId} failed`, error);
      services.platform.haptics.triggerHaptic('warning');
    }
    return { ...recording, writeFailedAt: updatedAt };
  }
}
