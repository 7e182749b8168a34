import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityType } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { router } from 'expo-router';
import { getAccount } from '../../../data/account.ts';
import type { UserServices } from '../../../data/services.ts';
import { toastAtom } from '../../../ui/toast.ts';
import { getGpsStatus } from '../../recording/gps-status.ts';
import type { Recording } from '../../recording/recording.ts';
import type { PostDraft } from '../post-draft.ts';
import { getComposer, setComposer } from './composer-state.ts';
import { findInitialPoint, loadPostRoute } from './post-route.ts';

/** An unfinished draft is never replaced: the Composer opens on it instead. */
export function openComposer(services: UserServices, draft: PostDraft, { isAtCurrentLocation = false } = {}): void {
  if (getComposer(services)?.hasChanges) {
    services.store.set(toastAtom, { message: 'Finish this pin first', tone: 'warning' });
  } else {
    setComposer(services, { draft, hasChanges: false, isAtCurrentLocation });
  }
  router.navigate('/compose');
}

/** Opens a new post at the current position or, without a usable fix, at the end of the route so far. */
export function openComposerAtPosition(services: UserServices, { activityId, type, lastFix, track }: Recording): void {
  const isAtCurrentLocation = getGpsStatus(lastFix, services.platform.clock.getTimeMs()) === 'ready';
  const position = isAtCurrentLocation ? lastFix : track.getAccumulator().routePoints.at(-1);
  if (position) openComposer(services, createDraft(services, activityId, type, position), { isAtCurrentLocation });
  else services.store.set(toastAtom, { message: 'Waiting for GPS. Try again in a moment.', tone: 'warning' });
}

/** Rejects when the activity's points cannot be downloaded. */
export async function openComposerOnRoute(services: UserServices, { id, type }: Activity): Promise<void> {
  const position = findInitialPoint(await loadPostRoute(services, id));
  if (!position) throw new Error(`activity ${id} has no route point`);
  openComposer(services, createDraft(services, id, type, position));
}

function createDraft(
  services: UserServices,
  activityId: string,
  activityType: ActivityType,
  { lat, lon }: Coordinate,
): PostDraft {
  const { clock, createUuid } = services.platform;
  return {
    id: createUuid(),
    activityId,
    activityType,
    lat,
    lon,
    locationState: 'visible',
    text: '',
    photoKey: null,
    photoFileName: null,
    visibility: getAccount(services).settings.defaultPostVisibility,
    audienceIds: [],
    createdAt: Math.round(clock.getTimeMs()),
    editedAt: 0,
    isNew: true,
  };
}
