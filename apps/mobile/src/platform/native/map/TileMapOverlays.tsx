import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Circle } from 'react-native-maps';
import type { MapProps } from '../../map.ts';
import { convertToLatLng } from './map-conversions.ts';
import { CIRCLE_STROKE_WIDTH } from './map-defaults.ts';
import type { OrderedPolyline } from './polyline-order.ts';
import { TileMapLine } from './TileMapLine.tsx';
import { TileMapMarker } from './TileMapMarker.tsx';
import { useMountedOverlays } from './use-mounted-overlays.ts';

type TileMapOverlaysProps = Pick<MapProps, 'circles' | 'polylines' | 'markers'> & { isVisible: boolean };

/** Apple Maps draws in mount order. Google Maps draws by zIndex, where circles have 0. */
function renderLine({ polyline, revision }: OrderedPolyline, index: number): ReactElement {
  if (Platform.OS === 'ios') return <TileMapLine key={`${polyline.id}:${revision}`} polyline={polyline} />;
  return <TileMapLine key={polyline.id} polyline={polyline} zIndex={index + 1} />;
}

/** On Apple Maps an added or changed circle lies above the lines. Its fill is translucent, so they are not remounted. */
export function TileMapOverlays({ isVisible, ...overlays }: TileMapOverlaysProps): ReactElement {
  const { circles, orderedLines, markers } = useMountedOverlays(overlays, isVisible);
  return (
    <>
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={convertToLatLng(circle.center)}
          radius={circle.radiusMeters}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      ))}
      {orderedLines.map(renderLine)}
      {markers.map((marker, index) => (
        <TileMapMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </>
  );
}
