import { atom, useAtomValue } from 'jotai';
import { recordingAtom } from '../recording/recording-state.ts';
import { followedRouteAtom } from './followed-route.ts';
import { createRouteTracker, type RouteProgress } from './route-tracker.ts';

const activityIdAtom = atom((get) => get(recordingAtom)?.activityId);
const trackAtom = atom((get) => get(recordingAtom)?.track);

/** One tracker lasts until the route or the track is replaced, as the track is when the clock is set back. */
const trackerAtom = atom((get) => {
  const activityId = get(activityIdAtom);
  const route = get(followedRouteAtom);
  if (!activityId || !route || !get(trackAtom)) return null;
  return createRouteTracker(route.line, route.firstPoint?.activityId === activityId ? route.firstPoint.pointIndex : 0);
});

/** Null without a recording or a route. It is derived from the stored points, so a restart needs no state of its own. */
export const routeProgressAtom = atom((get): RouteProgress | null => {
  const recording = get(recordingAtom);
  const tracker = get(trackerAtom);
  return recording && tracker && tracker.computeProgress(recording.track.points);
});

export function useRouteProgress(): RouteProgress | null {
  return useAtomValue(routeProgressAtom);
}
