import type { PrivacyZone, PrivacyZoneKind } from '@streetglow/core/privacy';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { MapCircle, MapMarker } from '../../platform/map.ts';
import { mapColors } from '../../ui/tokens.ts';
import { MapIconBadge } from './MapIconBadge.tsx';

export const NO_CIRCLES: readonly MapCircle[] = [];

export const ZONE_ICONS: Record<PrivacyZoneKind, LucideIcon> = { home: House, work: Briefcase, other: MapPin };

const ZONE_MARKER_LABELS: Record<PrivacyZoneKind, string> = {
  home: 'Home zone',
  work: 'Work zone',
  other: 'Hidden zone',
};

export function createZoneCircle({ id, lat, lon, radiusMeters }: PrivacyZone): MapCircle {
  return {
    id: `zone:${id}`,
    center: { lat, lon },
    radiusMeters,
    fillColor: mapColors.zoneFill,
    strokeColor: mapColors.zoneStroke,
  };
}

export function createZoneMarker({ id, kind, lat, lon }: PrivacyZone): MapMarker {
  return {
    id: `zone-center:${id}`,
    coordinate: { lat, lon },
    content: <MapIconBadge icon={ZONE_ICONS[kind]} />,
    contentKey: kind,
    accessibilityLabel: ZONE_MARKER_LABELS[kind],
  };
}
