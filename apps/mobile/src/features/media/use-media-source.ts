import { MEDIA_PATH, type MediaSize } from '@streetglow/api/contracts/media';
import { MINUTE_MS } from '@streetglow/core/clock';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useUserServices } from '../../data/services.ts';

/** Below the five minutes for which `getSessionToken` guarantees a token. */
const TOKEN_READ_INTERVAL_MS = 4 * MINUTE_MS;

/** Returns an authenticated source that expo-image caches on disk. Null without a key, and until the token is read. */
export function useMediaSource(key: string | null, size: MediaSize): ImageSource | null {
  const { apiUrl, userId, tokenManager } = useUserServices();
  // Offline, reading the token can fail. The source then still finds a cached image.
  const { data: sessionToken = '', isFetched } = useQuery({
    queryKey: ['mediaSessionToken'],
    queryFn: () => tokenManager.getSessionToken(),
    enabled: key !== null,
    staleTime: TOKEN_READ_INTERVAL_MS,
    refetchInterval: TOKEN_READ_INTERVAL_MS,
  });

  return useMemo(() => {
    if (key === null || !isFetched) return null;
    return {
      uri: `${apiUrl}${MEDIA_PATH}/${key}?size=${size}`,
      headers: { Authorization: `Bearer ${sessionToken}` },
      cacheKey: `${userId}.${key}.${size}`,
    };
  }, [apiUrl, userId, key, size, sessionToken, isFetched]);
}
