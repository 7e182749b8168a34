import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { getTrimSettings } from '../../data/account.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { subscribeToLocalChanges } from '../../data/local-data.ts';
import { isSignedIn, type UserServices } from '../../data/services.ts';
import { listUploads } from '../../data/uploads.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { deleteLocalPhotos } from '../media/local-photos.ts';
import { getRecording, recordingAtom } from '../recording/recording-state.ts';
import type { Recording } from '../recording/recording.ts';
import { hideActivityPosts } from './activity-posts.ts';
import { composerAtom, getComposer } from './composer/composer-state.ts';
import { evictAuthorPosts, invalidatePosts } from './post-cache.ts';
import { postUploadHandler } from './post-uploads.ts';

export function startPostSync(services: UserServices): Unsubscribe {
  const subscriptions = [
    services.realtime.subscribeToEvents((event) => {
      if (event.type === 'relationshipChanged') evictAuthorPosts(services, event.userId).catch(logBackgroundError);
      if (event.type === 'resync') invalidatePosts(services);
    }),
    subscribeToRecordingEnd(services, (recording) => hidePostsNearFinish(services, recording)),
    subscribeToLocalChanges(services, 'uploads', () => deleteUnusedPhotos(services)),
    services.store.sub(composerAtom, () => deleteUnusedPhotos(services)),
  ];
  deleteUnusedPhotos(services);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function subscribeToRecordingEnd(services: UserServices, listener: (recording: Recording) => void): Unsubscribe {
  let recording = getRecording(services);
  return services.store.sub(recordingAtom, () => {
    const previousRecording = recording;
    recording = getRecording(services);
    // Sign-out empties the atom too.
    if (previousRecording && !recording && isSignedIn(services)) listener(previousRecording);
  });
}

/** The server learns the finish circle only when the activity is saved, and never when it is discarded. */
function hidePostsNearFinish(services: UserServices, { activityId, track }: Recording): void {
  const accumulator = track.getAccumulator();
  const route = { routePoints: accumulator.routePoints, lastPosition: accumulator.getLastPosition() };
  try {
    hideActivityPosts(services, activityId, computeHiddenCircles(route, getTrimSettings(services)));
  } catch (error) {
    // This runs inside Finish, which must succeed regardless.
    logBackgroundError(error);
  }
}

function deleteUnusedPhotos(services: UserServices): void {
  // Sign-out empties `composerAtom`, although the draft stays on the phone.
  if (!isSignedIn(services)) return;
  const queuedDrafts = listUploads(services, postUploadHandler).map(({ payload }) => payload.draft);
  const usedFileNames = [getComposer(services)?.draft, ...queuedDrafts].flatMap((draft) => draft?.photoFileName ?? []);
  deleteLocalPhotos(services, usedFileNames).catch(logBackgroundError);
}
