import type { SharedTrace } from '@streetglow/api/contracts/profiles';
import { formatRelativeLongDay, type DateContext } from '../../ui/date-format.ts';
import { ACTIVITY_TYPE_LABELS } from '../activities/activity-labels.ts';

/** The owner's default title, such as "Morning run", would reveal the time of day. */
export function getSharedTraceTitle({ title, type }: SharedTrace): string {
  return title ?? ACTIVITY_TYPE_LABELS[type];
}

export function formatSharedTraceDay({ day }: SharedTrace, dateContext: DateContext): string {
  return formatRelativeLongDay(Date.parse(day), dateContext);
}
