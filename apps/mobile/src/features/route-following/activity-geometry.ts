import type { Activity } from '@streetglow/api/contracts/activities';
import { decodePolyline, encodePolyline, simplifyLine } from '@streetglow/core/polyline';
import { NetworkError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';
import { buildRoute } from '../activities/activity-route.ts';
import { loadTrackPoints } from '../activities/track-point-loading.ts';

const SIMPLIFICATION_TOLERANCE_METERS = 3;

/**
 * Returns the activity's whole route as one encoded polyline, with straight lines across pauses. Offline and without
 * the points, it returns the preview, which cuts the corners of a long route.
 */
export async function loadActivityGeometry(services: UserServices, activity: Activity): Promise<string> {
  try {
    const { routePoints } = await buildRoute(activity.type, await loadTrackPoints(services, activity));
    return encodePolyline(simplifyLine(routePoints, SIMPLIFICATION_TOLERANCE_METERS));
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    return encodePolyline(activity.routePreview.flatMap(decodePolyline));
  }
}
