import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { getRecording, recordingAtom } from '../recording/recording-state.ts';
import { beginLiveShare, endLiveShare, getLiveShare, isLiveShareRequestedAtom } from './live-share.ts';

/** Begins a requested share at Start, and ends any share at Finish or Discard. */
export function startLiveShareLifecycle(services: UserServices): Unsubscribe {
  const { store } = services;

  function reconcileLiveShare(): void {
    const recording = getRecording(services);
    const activityId = recording?.pauseReason === 'finishing' ? undefined : recording?.activityId;
    if (getLiveShare(services)?.activityId !== activityId) endLiveShare(services);
    if (activityId && store.get(isLiveShareRequestedAtom)) {
      store.set(isLiveShareRequestedAtom, false);
      beginLiveShare(services, activityId);
    }
  }

  const unsubscribeFromRecording = store.sub(recordingAtom, reconcileLiveShare);
  reconcileLiveShare();
  return () => {
    unsubscribeFromRecording();
    store.set(isLiveShareRequestedAtom, false);
  };
}
