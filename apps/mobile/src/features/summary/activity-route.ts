import type { Activity } from '@streetglow/api/contracts/activities';

/** False for an indoor import, and for a recording without two connected points. */
export function hasRoute(activity: Activity): boolean {
  return activity.routePreview.length > 0;
}
