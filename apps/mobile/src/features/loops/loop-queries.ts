import type { Loop, LoopRequest } from '@streetglow/api/contracts/loops';
import type { Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserServices, type UserServices } from '../../data/services.ts';

export type DecodedLoop = Loop & { line: Coordinate[] };

type DecodedSuggestions = { hasStreetData: boolean; loops: DecodedLoop[] };

export type LoopsQuery = UseQueryResult<DecodedSuggestions>;

async function fetchLoops(
  { api }: UserServices,
  request: LoopRequest,
  signal: AbortSignal,
): Promise<DecodedSuggestions> {
  const { hasStreetData, loops } = await api.loops.search(request, { signal });
  return { hasStreetData, loops: loops.map((loop) => ({ ...loop, line: decodePolyline(loop.geometry) })) };
}

/** Waits while `request` is null. A result is never refetched, which would replace the loop that the user has selected. */
export function useLoops(request: LoopRequest | null): LoopsQuery {
  const services = useUserServices();
  return useQuery({
    queryKey: ['loops', request],
    queryFn: request ? ({ signal }) => fetchLoops(services, request, signal) : skipToken,
    staleTime: Infinity,
  });
}
