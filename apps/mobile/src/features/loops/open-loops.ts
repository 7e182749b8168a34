import type { Coordinate } from '@streetglow/core/geometry';
import { router } from 'expo-router';

/** Without `start`, the loops start at the user's position. */
export function openLoops(start?: Coordinate): void {
  router.navigate({ pathname: '/loops', params: start && { lat: start.lat.toFixed(5), lon: start.lon.toFixed(5) } });
}
