import type { Coordinate } from '@streetglow/core/geometry';
import type { MapPadding, MapProps, MapRegion } from '@streetglow/mobile/platform/map.ts';
import { type GeoJSONSource, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import type { MapSnapshot } from '../phone/phone-controls.ts';
import { computeCamera, getVisibleRegion, NO_PADDING } from './map-camera.ts';
import { addGestureListeners } from './map-gestures.ts';
import { createMapStyle, OVERLAY_SOURCE_ID } from './map-style.ts';
import { createOverlayFeatures } from './overlay-features.ts';

export type MapController = {
  map: MapLibreMap;
  setProps(props: MapProps): void;
  animateToRegion(region: MapRegion): void;
  /** False while the navigator hides the map's screen. */
  isVisible(): boolean;
  isIdle(): boolean;
  /** Null until the map is ready. */
  getSnapshot(): MapSnapshot | null;
  projectCoordinate(coordinate: Coordinate): { x: number; y: number };
  removeMap(): void;
};

const ANIMATION_DURATION_MS = 300;
const MAX_ZOOM = 18;

setWorkerUrl('/_preview/libraries/maplibre-gl-worker.mjs');

export function createMapController(container: HTMLElement, initialProps: MapProps): MapController {
  const map = new MapLibreMap({
    container,
    style: createMapStyle(),
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    keyboard: false,
    touchPitch: false,
    fadeDuration: 0,
    // A hidden screen has no size, and a phone's map keeps its camera there.
    trackResize: false,
  });
  let props = initialProps;
  let pendingRegion: MapRegion | null = props.initialRegion;
  let isStyleLoaded = false;
  let overlayJson = '';

  function isVisible(): boolean {
    return container.clientWidth > 0 && container.clientHeight > 0;
  }

  function isReady(): boolean {
    return isVisible() && pendingRegion === null;
  }

  function getPadding(): MapPadding {
    return props.padding ?? NO_PADDING;
  }

  function updateViewport(): void {
    if (!isStyleLoaded || !isVisible()) return;
    map.resize();
    if (!pendingRegion) return;
    const camera = computeCamera(map, pendingRegion, getPadding());
    pendingRegion = null;
    map.jumpTo(camera);
  }

  function updateOverlays(): void {
    if (!isStyleLoaded) return;
    const features = createOverlayFeatures(props.circles, props.polylines);
    const json = JSON.stringify(features);
    // Software rendering makes a redraw far more expensive than this comparison.
    if (json === overlayJson) return;
    overlayJson = json;
    map.getSource<GeoJSONSource>(OVERLAY_SOURCE_ID)?.setData(features).catch(reportError);
  }

  const resizeObserver = new ResizeObserver(updateViewport);
  resizeObserver.observe(container);
  // A phone's map is not a focusable landmark.
  for (const name of ['role', 'aria-label', 'tabindex']) map.getCanvas().removeAttribute(name);
  map.touchZoomRotate.disableRotation();
  addGestureListeners(map, () => props);
  map.on('moveend', () => {
    if (isReady()) props.onRegionChange?.(getVisibleRegion(map, getPadding()));
  });
  map.on('style.load', () => {
    isStyleLoaded = true;
    updateOverlays();
    updateViewport();
  });

  return {
    map,
    isVisible,
    isIdle: () => isReady() && map.loaded() && !map.isMoving(),
    setProps(nextProps) {
      const previousProps = props;
      props = nextProps;
      if (props.circles !== previousProps.circles || props.polylines !== previousProps.polylines) updateOverlays();
    },
    animateToRegion(region) {
      if (isReady()) map.easeTo({ ...computeCamera(map, region, getPadding()), duration: ANIMATION_DURATION_MS });
      else pendingRegion = region;
    },
    getSnapshot() {
      if (!isReady()) return null;
      return { region: getVisibleRegion(map, getPadding()), circles: props.circles, polylines: props.polylines };
    },
    projectCoordinate({ lat, lon }) {
      const { x, y } = map.project([lon, lat]);
      const { left, top } = container.getBoundingClientRect();
      return { x: left + x, y: top + y };
    },
    removeMap() {
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
