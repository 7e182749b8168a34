import type { Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters, decodePolyline } from '@streetglow/core/polyline';
import { atom, useAtomValue } from 'jotai';
import { userServicesAtom, type UserServices } from '../../data/services.ts';
import { readStoredValue, writeStoredValue, type StorageKey } from '../../data/stored-values.ts';
import { getRecording } from '../recording/recording-state.ts';

type StoredRoute = {
  /** An encoded polyline. */
  geometry: string;
  /** Set for a route chosen during a recording, whose earlier points are no progress along it. */
  firstPoint: { activityId: string; pointIndex: number } | null;
};

export type FollowedRoute = StoredRoute & { line: Coordinate[]; lengthMeters: number };

const ROUTE_KEY: StorageKey<StoredRoute> = { name: 'followedRoute' };

/** Holds one atom per sign-in, initialized from SQLite on first use. */
const sessionRouteAtom = atom((get) => {
  const services = get(userServicesAtom);
  return atom(services && readStoredValue(services, ROUTE_KEY));
});

/** The route for the current or the next recording. */
export const followedRouteAtom = atom((get): FollowedRoute | null => {
  const route = get(get(sessionRouteAtom));
  if (!route) return null;
  const line = decodePolyline(route.geometry);
  return { ...route, line, lengthMeters: computeLineLengthMeters(line) };
});

export function useFollowedRoute(): FollowedRoute | null {
  return useAtomValue(followedRouteAtom);
}

export function setFollowedRoute(services: UserServices, geometry: string): void {
  const recording = getRecording(services);
  const firstPoint = recording && { activityId: recording.activityId, pointIndex: recording.track.points.length };
  storeRoute(services, { geometry, firstPoint });
}

export function clearFollowedRoute(services: UserServices): void {
  storeRoute(services, null);
}

function storeRoute(services: UserServices, route: StoredRoute | null): void {
  const { store } = services;
  writeStoredValue(services, ROUTE_KEY, route);
  store.set(store.get(sessionRouteAtom), route);
}
