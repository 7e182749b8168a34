import { computeDistanceMeters } from '@streetglow/core/geometry';
import { useMemo, useState } from 'react';
import type { MapMarker } from '../../platform/map.ts';
import { computeRegionWidthMeters, isInsideRegion } from '../map/map-region.ts';
import type { MapCamera } from '../map/use-map-camera.ts';
import type { MapFrame } from '../map/use-map-frame.ts';
import type { MapSettings } from '../map/use-map-settings.ts';
import { clusterPins, computeClusterZoom, type PinCluster } from './pin-clusters.ts';
import type { Pin } from './pins.ts';
import { useAreaPins } from './post-queries.ts';
import { useClusterMarkers } from './use-pin-markers.tsx';

type MapPins = {
  markers: MapMarker[];
  /** The pins of a pressed cluster that zooming would not separate. */
  listedPins: Pin[];
  closeList: () => void;
};

/** A cluster with a smaller radius is listed instead of zoomed into. */
const MIN_ZOOMABLE_RADIUS_METERS = 60;
const SPAN_TO_CLUSTER_RADIUS_RATIO = 4;
/** Markers are mounted for this multiple of the visible region, so that a short drag reveals no gap. */
const MARKER_REGION_FACTOR = 2;

/** The pin layer of the Map screen. */
export function useMapPins(frame: MapFrame, camera: MapCamera, { arePinsVisible, filter }: MapSettings): MapPins {
  const region = frame.visibleRegion;
  const [listedPinIds, setListedPinIds] = useState<string[]>([]);
  const pins = useAreaPins(arePinsVisible ? region : null, filter);
  const zoom = computeClusterZoom(region.lat, frame.metersPerPoint);
  const clusters = useMemo(() => clusterPins(pins, zoom), [pins, zoom]);
  const markerRegion = {
    ...region,
    latDelta: region.latDelta * MARKER_REGION_FACTOR,
    lonDelta: region.lonDelta * MARKER_REGION_FACTOR,
  };

  function expandCluster(cluster: PinCluster): void {
    const radiusMeters = Math.max(...cluster.pins.map((pin) => computeDistanceMeters(cluster.center, pin)));
    if (radiusMeters < MIN_ZOOMABLE_RADIUS_METERS) {
      setListedPinIds(cluster.pins.map(({ id }) => id));
      return;
    }
    const maxSpanMeters = computeRegionWidthMeters(region) / 3;
    camera.centerOn(cluster.center, Math.min(radiusMeters * SPAN_TO_CLUSTER_RADIUS_RATIO, maxSpanMeters));
  }

  const mountedClusters = clusters.filter(({ center }) => isInsideRegion(center, markerRegion));
  return {
    markers: useClusterMarkers(mountedClusters, expandCluster),
    listedPins: pins.filter(({ id }) => listedPinIds.includes(id)),
    closeList: () => setListedPinIds([]),
  };
}
