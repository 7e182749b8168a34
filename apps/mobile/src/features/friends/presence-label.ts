import type { Presence } from '@streetglow/api/contracts/profiles';
import { MINUTE_MS } from '@streetglow/core/clock';
import { formatAge, WEEK_MS, type DateContext } from '../../ui/date-format.ts';

/** Null without presence, and for a friend who was last seen over a week ago. */
export function formatPresence(presence: Presence | null, dateContext: DateContext): string | null {
  if (!presence) return null;
  if (presence.isRecording) return 'Recording now';
  if (presence.isOnline) return 'Online';
  if (presence.lastSeenAt === null) return null;

  const ageMs = dateContext.nowMs - presence.lastSeenAt;
  if (ageMs < MINUTE_MS) return 'Active just now';
  return ageMs < WEEK_MS ? `Active ${formatAge(presence.lastSeenAt, dateContext)}` : null;
}
