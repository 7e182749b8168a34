import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { useUnitSystem } from '../../../data/account.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import type { Composer } from './composer-state.ts';
import { findNearestPoint, type PostRoute } from './post-route.ts';

export function LocationRow({ composer, route }: { composer: Composer; route: PostRoute }): ReactNode {
  const unitSystem = useUnitSystem();
  const { lat, lon } = composer.draft;
  const routePoint = useMemo(() => findNearestPoint(route.routePoints, { lat, lon }), [route, lat, lon]);

  if (!routePoint || route.routePoints.length < 2) {
    return (
      <RowGroup>
        <ListRow icon={MapPin} title={composer.isAtCurrentLocation ? 'Current location' : 'Where you pinned it'} />
      </RowGroup>
    );
  }

  const distanceText = joinMeasurement(formatDistance(routePoint.distanceMeters, unitSystem));
  const labels = composer.isAtCurrentLocation
    ? { title: 'Current location', subtitle: 'Or choose a point on your route' }
    : { title: `${distanceText} into your route`, subtitle: 'Choose another point' };
  return (
    <RowGroup>
      <ListRow icon={MapPin} {...labels} onPress={() => router.navigate('/compose/location')} />
    </RowGroup>
  );
}
