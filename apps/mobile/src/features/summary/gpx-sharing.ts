import type { Activity } from '@streetglow/api/contracts/activities';
import { generateGpxChunks } from '@streetglow/core/gpx';
import { getTrimSettings } from '../../data/account.ts';
import type { UserServices } from '../../data/services.ts';
import { convertToLocalTime } from '../../ui/date-format.ts';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { loadTrackPoints } from '../activities/track-point-loading.ts';
import { yieldToEventLoop } from '../activities/yield-to-event-loop.ts';
import { buildRoute, computeCurrentVisibleRanges } from '../activities/activity-route.ts';

export type GpxScope = 'trimmed' | 'full';

/** At four bytes a character, the name stays below the file systems' limit of 255 bytes. */
const MAX_FILE_TITLE_CHARACTERS = 50;

/** Returns a name such as `2027-01-09-Morning-run.gpx`. Only the title's letters and digits are kept, in any script. */
export function buildGpxFileName(activity: Activity): string {
  const day = new Date(convertToLocalTime(activity.startedAt, activity.timeZone)).toISOString().slice(0, 10);
  const shortTitle = Array.from(getActivityTitle(activity)).slice(0, MAX_FILE_TITLE_CHARACTERS).join('');
  const words = shortTitle.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [activity.type];
  return `${[day, ...words].join('-')}.gpx`;
}

export async function shareActivityAsGpx(services: UserServices, activity: Activity, scope: GpxScope): Promise<void> {
  const { type, stepCount } = activity;
  const points = await loadTrackPoints(services, activity);
  const visibleRanges =
    scope === 'full'
      ? undefined
      : computeCurrentVisibleRanges(activity, await buildRoute(type, points), getTrimSettings(services));

  const chunks: string[] = [];
  for (const chunk of generateGpxChunks(
    { title: getActivityTitle(activity), type, points, stepCount },
    visibleRanges,
  )) {
    chunks.push(chunk);
    await yieldToEventLoop();
  }

  const { fileStore, shareSheet } = services.platform;
  const uri = await fileStore.writeTemporaryFile(buildGpxFileName(activity), chunks.join(''));
  await shareSheet.shareFile(uri, 'gpx');
}
