import type { Coordinate } from '@streetglow/core/geometry';
import type { ComponentType, ReactElement, Ref } from 'react';

/** The centre and the extent, in degrees, of the area inside the map's padding. */
export type MapRegion = Coordinate & { latDelta: number; lonDelta: number };

export type MapPadding = { top: number; right: number; bottom: number; left: number };

/** A solid line with round caps and joins. */
export type MapPolyline = { id: string; coordinates: readonly Coordinate[]; color: string; width: number };

export type MapCircle = {
  id: string;
  center: Coordinate;
  radiusMeters: number;
  fillColor: string;
  strokeColor: string;
};

export type MapMarker = {
  id: string;
  coordinate: Coordinate;
  /** A static view of a fixed size, centred on the coordinate. Android draws it to a bitmap. */
  content: ReactElement;
  /** Changes whenever `content` looks different, so that Android redraws the bitmap. */
  contentKey: string;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type MapHandle = { animateToRegion(region: MapRegion): void };

/** The map fills its parent. It draws circles, then polylines, then markers, each in array order. */
export type MapProps = {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /** The edges that other views cover. */
  padding?: MapPadding;
  /** False disables all gestures. */
  isInteractive: boolean;
  circles: readonly MapCircle[];
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called when the user starts to drag the map. */
  onDragStart?: () => void;
  /** Called when the map is ready and each time the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
};

export type MapComponent = ComponentType<MapProps>;
