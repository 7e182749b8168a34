import type { Coordinate } from '@streetglow/core/geometry';
import type { MapMarker } from '../../platform/map.ts';
import { MapDot } from './MapDot.tsx';

export function createPositionMarker({ lat, lon }: Coordinate): MapMarker {
  return {
    id: 'position',
    coordinate: { lat, lon },
    content: <MapDot color="ownTrace" />,
    contentKey: 'position',
    accessibilityLabel: 'Your location',
  };
}

export function createSelectionMarker({ lat, lon }: Coordinate, accessibilityLabel: string): MapMarker {
  return {
    id: 'selection',
    coordinate: { lat, lon },
    content: <MapDot color="accent" />,
    contentKey: 'selection',
    accessibilityLabel,
  };
}
