import { memo, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolyline } from '../../map.ts';
import { convertToLatLng, splitAtAntimeridian } from './map-conversions.ts';

type TileMapLineProps = { polyline: MapPolyline; zIndex?: number };

export const TileMapLine = memo(function TileMapLine({ polyline, zIndex }: TileMapLineProps): ReactNode {
  return splitAtAntimeridian(polyline.coordinates).map((part, partIndex) => (
    <Polyline
      key={partIndex}
      coordinates={part.map(convertToLatLng)}
      strokeColor={polyline.color}
      strokeWidth={polyline.width}
      lineCap="round"
      lineJoin="round"
      tappable={false}
      zIndex={zIndex}
    />
  ));
});
