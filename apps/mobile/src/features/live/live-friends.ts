import { LIVE_LOCATION_LIFETIME_MS } from '@streetglow/api/contracts/live';
import type { ActivityType } from '@streetglow/core/activity';
import { MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import type { FriendLocation } from './friend-locations.ts';

/** `staleAgeText`, such as "2 min", is null while updates arrive. */
export type LiveFriend = FriendLocation & { staleAgeText: string | null };

const STALE_AGE_MS = 30 * SECOND_MS;
/** Every threshold of a dot's appearance is a multiple of this. */
const AGE_STEP_MS = 10 * SECOND_MS;

const MOVEMENT_LABELS: Record<ActivityType, string> = { run: 'Running', walk: 'Walking', ride: 'Riding' };

/** Returns the unexpired locations, ordered by name. */
export function listLiveFriends(locations: FriendLocation[], nowMs: number): LiveFriend[] {
  return locations
    .filter(({ updatedAt }) => nowMs - updatedAt < LIVE_LOCATION_LIFETIME_MS)
    .map((location) => ({ ...location, staleAgeText: formatStaleAge(nowMs - location.updatedAt) }))
    .sort((first, second) => first.user.displayName.localeCompare(second.user.displayName));
}

/** Returns the earliest time after `nowMs` at which a friend's appearance can change, or null without friends. */
export function findNextAgeStep(friends: LiveFriend[], nowMs: number): number | null {
  const stepTimes = friends.map(({ updatedAt }) => nowMs + AGE_STEP_MS - ((nowMs - updatedAt) % AGE_STEP_MS));
  return stepTimes.length > 0 ? Math.min(...stepTimes) : null;
}

export function describeLiveFriend({ activityType, position, staleAgeText }: LiveFriend): string {
  const movement = MOVEMENT_LABELS[activityType];
  if (staleAgeText) return `${movement} · ${staleAgeText} ago`;
  return position ? `${movement} now` : `${movement} · location hidden`;
}

function formatStaleAge(ageMs: number): string | null {
  if (ageMs < STALE_AGE_MS) return null;
  if (ageMs < MINUTE_MS) return `${(ageMs - (ageMs % AGE_STEP_MS)) / SECOND_MS} s`;
  return `${Math.floor(ageMs / MINUTE_MS)} min`;
}
