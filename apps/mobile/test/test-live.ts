import type { LiveUpdate } from '@streetglow/api/contracts/live';
import { isLiveShareRequestedAtom } from '../src/features/live/live-share.ts';
import { startLiveShareLifecycle } from '../src/features/live/start-live-share-lifecycle.ts';
import { startRecording } from '../src/features/recording/recording-actions.ts';
import type { FakeApi } from './fake-api.ts';
import type { TestPhone } from './test-phone.ts';

/** Switches live share on and presses Start. */
export async function startSharedRecording(phone: TestPhone, countdownMs = 0) {
  startLiveShareLifecycle(phone);
  phone.store.set(isLiveShareRequestedAtom, true);
  await startRecording(phone, 'run', countdownMs);
}

export function acceptLiveRequests(fakeApi: FakeApi) {
  fakeApi.setHandler('live.updateShare', () => {});
  fakeApi.setHandler('live.endShare', () => {});
}

export function listLiveUpdates({ fakeApi }: { fakeApi: FakeApi }) {
  return fakeApi.getInputs('live.updateShare') as LiveUpdate[];
}
