import type { Activity } from '@streetglow/api/contracts/activities';
import type { UserServices } from '../../data/services.ts';
import { convertToLocalTime } from '../../ui/date-format.ts';

export type LocalActivityState = 'recording' | 'paused' | 'finished' | 'saved' | 'deleted';

export function findActivityState({ platform, userId }: UserServices, activityId: string): LocalActivityState | null {
  const row = platform.database.getFirstRow<{ state: LocalActivityState }>(
    'select state from activities where id = ? and user_id = ?',
    [activityId, userId],
  );
  return row?.state ?? null;
}

/** Returns a finished or saved activity. */
export function findActivity({ platform, userId }: UserServices, activityId: string): Activity | null {
  const row = platform.database.getFirstRow<{ json: string | null }>(
    'select activity_json as json from activities where id = ? and user_id = ?',
    [activityId, userId],
  );
  return JSON.parse(row?.json ?? 'null');
}

/** Returns the activity that is being recorded or awaits Save or Discard. A user has at most one. */
export function findUnsavedActivity({
  platform,
  userId,
}: UserServices): { id: string; state: LocalActivityState } | null {
  return platform.database.getFirstRow(
    "select id, state from activities where user_id = ? and state in ('recording', 'paused', 'finished')",
    [userId],
  );
}

/** Returns the newest `limit` saved activities. */
export function listSavedActivities({ platform, userId }: UserServices, limit: number): Activity[] {
  const rows = platform.database.getRows<{ json: string }>(
    "select activity_json as json from activities where user_id = ? and state = 'saved' order by started_at desc limit ?",
    [userId, limit],
  );
  return rows.map(({ json }) => JSON.parse(json));
}

export function writeActivity(
  { platform, userId }: UserServices,
  activity: Activity,
  state: 'finished' | 'saved',
): void {
  const { id, type, startedAt, timeZone } = activity;
  platform.database.runStatement(
    `insert into activities (id, user_id, state, type, started_at, time_zone, local_start_time, activity_json)
     values (?, ?, ?, ?, ?, ?, ?, ?)
     on conflict do update set
       state = excluded.state, started_at = excluded.started_at, local_start_time = excluded.local_start_time,
       activity_json = excluded.activity_json`,
    [id, userId, state, type, startedAt, timeZone, convertToLocalTime(startedAt, timeZone), JSON.stringify(activity)],
  );
}

/** Removes the activity with its points. */
export function removeActivity({ platform, userId }: UserServices, activityId: string): void {
  platform.database.runStatement('delete from activities where id = ? and user_id = ?', [activityId, userId]);
}

/** The tombstone stops a download that was already under way from restoring the activity. */
export function replaceWithTombstone(services: UserServices, { id, type, startedAt, timeZone }: Activity): void {
  removeActivity(services, id);
  services.platform.database.runStatement(
    "insert into activities (id, user_id, state, type, started_at, time_zone) values (?, ?, 'deleted', ?, ?, ?)",
    [id, services.userId, type, startedAt, timeZone],
  );
}
