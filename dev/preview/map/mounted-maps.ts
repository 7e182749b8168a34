import type { PhoneControls } from '../phone/phone-controls.ts';
import type { MapController } from './map-controller.ts';

/** A canvas has no elements to query, so browser tests inspect the maps through this registry. */
export const mountedMaps = new Set<MapController>();

function listVisibleMaps(): MapController[] {
  return [...mountedMaps].filter((controller) => controller.isVisible());
}

export const mapControls: Pick<PhoneControls, 'areMapsIdle' | 'getMapSnapshot' | 'projectCoordinate'> = {
  areMapsIdle: () => listVisibleMaps().every((controller) => controller.isIdle()),
  getMapSnapshot: () => listVisibleMaps().at(-1)?.getSnapshot() ?? null,
  projectCoordinate: (coordinate) => listVisibleMaps().at(-1)?.projectCoordinate(coordinate) ?? null,
};
