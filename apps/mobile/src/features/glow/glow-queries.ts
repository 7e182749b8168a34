import { formatBoundingBox, snapToGlowArea, type GlowPolyline, type GlowSegment } from '@streetglow/api/contracts/glow';
import type { ActivityType } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { useStoredValue, type StorageKey } from '../../data/stored-values.ts';
import type { MapRegion } from '../../platform/map.ts';
import { getRegionBounds } from '../map/map-region.ts';

export type GlowFilter = ActivityType | 'all';

export type GlowSnapshot = { filter: GlowFilter; polylines: GlowPolyline[]; fetchedAt: number };

export type Glow = {
  /** What to draw: the region's glow or, while that is loading or unavailable, the last-fetched glow. */
  snapshot: GlowSnapshot | null;
  /** True when `snapshot` comes from the device's storage, so it may cover another region. */
  isFromStorage: boolean;
  isError: boolean;
  isFetching: boolean;
  refetch: () => void;
};

export type SegmentSearchArea = Coordinate & { radiusMeters: number };

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function getGlowStorageKey(filter: GlowFilter): StorageKey<GlowSnapshot> {
  return { name: `lastGlow:${filter}` };
}

function getTypeParameter(filter: GlowFilter): ActivityType | '' {
  return filter === 'all' ? '' : filter;
}

async function fetchGlow({ api, platform }: UserServices, bbox: string, filter: GlowFilter): Promise<GlowSnapshot> {
  const polylines = await api.glow.list({ bbox, type: getTypeParameter(filter) });
  return { filter, polylines, fetchedAt: platform.clock.getTimeMs() };
}

/** Loads the tile-aligned area around `region`, and refreshes it while the route is focused. */
export function useGlow(region: MapRegion | null, filter: GlowFilter): Glow {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const storedSnapshot = useStoredValue(getGlowStorageKey(filter));
  const bbox = region && formatBoundingBox(snapToGlowArea(getRegionBounds(region)).bounds);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['glow', 'area', filter, bbox],
    queryFn: bbox ? () => fetchGlow(services, bbox, filter) : skipToken,
    enabled: isOnline && isFocused,
    // A disabled query keeps its placeholder indefinitely, so offline it must be glow of the same filter.
    placeholderData: (previous) =>
      isOnline || (previous?.filter === filter && previous.polylines.length > 0) ? previous : undefined,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return { snapshot: data ?? storedSnapshot, isFromStorage: !data, isError, isFetching, refetch: () => void refetch() };
}

/** The data is null when nothing glows inside `area`. */
export function useNearestSegment(
  area: SegmentSearchArea | null,
  filter: GlowFilter,
): UseQueryResult<GlowSegment | null> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['glow', 'nearestSegment', filter, area],
    queryFn: area ? () => api.glow.findNearestSegment({ ...area, type: getTypeParameter(filter) }) : skipToken,
    select: ({ segment }) => segment,
  });
}
