import { useState } from 'react';
import type { MapProps } from '../../map.ts';
import { reconcilePolylines, type OrderedPolyline } from './polyline-order.ts';

type Overlays = Pick<MapProps, 'circles' | 'polylines' | 'markers'>;
type MountedOverlays = Overlays & { orderedLines: OrderedPolyline[] };

/**
 * Returns the overlays as they were when the map was last visible. A recording keeps rendering behind the lock screen,
 * and Android keeps the children of a detached map in a separate list that is restored asynchronously.
 */
export function useMountedOverlays({ circles, polylines, markers }: Overlays, isVisible: boolean): MountedOverlays {
  const [mounted, setMounted] = useState<MountedOverlays>({
    circles: [],
    polylines: [],
    markers: [],
    orderedLines: [],
  });
  const hasChanged = circles !== mounted.circles || polylines !== mounted.polylines || markers !== mounted.markers;
  if (isVisible && hasChanged) {
    setMounted({ circles, polylines, markers, orderedLines: reconcilePolylines(mounted.orderedLines, polylines) });
  }
  return mounted;
}
