import { atom, useAtomValue } from 'jotai';
import { recordingAtom } from '../recording/recording-state.ts';
import { followedRouteAtom } from './followed-route.ts';
import { createRouteTracker, type RouteProgress } from './route-tracker.ts';

const activityIdAtom = atom((get) => get(recordingAtom)?.activityId);

/** One tracker lasts for as long as the recording and the route stay the same. */
const trackerAtom = atom((get) => {
  const activityId = get(activityIdAtom);
  const route = activityId && get(followedRouteAtom);
  if (!route) return null;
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
