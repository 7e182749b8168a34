import type { ActivityType } from '@streetglow/core/activity';
import type { UserServices } from '../../data/services.ts';
import type { LocalTime } from '../../ui/date-format.ts';

/** An activity item holds no content: its row reads the activity, so only the rendered ones are parsed. */
export type HistoryItem =
  { kind: 'month'; id: string; monthStart: LocalTime } | { kind: 'activity'; id: string; localStartTime: LocalTime };

export type HistoryItems = { items: HistoryItem[]; hasMore: boolean };

export function getMonthStart(localTime: LocalTime, monthOffset = 0): LocalTime {
  const date = new Date(localTime);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
}

export function hasSavedActivities({ platform, userId }: UserServices): boolean {
  const sql = "select 1 from activities where user_id = ? and state = 'saved' limit 1";
  return platform.database.getFirstRow(sql, [userId]) !== null;
}

/** Lists the newest `limit` saved activities of `type`, or of every type when it is null, under month headings. */
export function listHistoryItems(
  { platform, userId }: UserServices,
  type: ActivityType | null,
  limit: number,
): HistoryItems {
  const rows = platform.database.getRows<{ id: string; localStartTime: LocalTime }>(
    `select id, local_start_time as localStartTime from activities
     where user_id = ? and state = 'saved' and type = coalesce(?, type)
     order by local_start_time desc limit ?`,
    [userId, type, limit + 1],
  );

  const items: HistoryItem[] = [];
  let previousMonthStart: LocalTime | null = null;
  for (const { id, localStartTime } of rows.slice(0, limit)) {
    const monthStart = getMonthStart(localStartTime);
    if (monthStart !== previousMonthStart) items.push({ kind: 'month', id: `month-${monthStart}`, monthStart });
    items.push({ kind: 'activity', id, localStartTime });
    previousMonthStart = monthStart;
  }
  return { items, hasMore: rows.length > limit };
}
