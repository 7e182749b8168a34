import { useLocalSearchParams } from 'expo-router';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { requestPermission, usePermissionStatus, useSettingsAction } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { findInitialRegion } from '../map/initial-region.ts';
import { parseLinkedPoint, type MapLinkParameters } from '../map/map-link.ts';
import { isLocationPermitted, useCurrentPosition } from '../map/use-current-position.ts';
import { NearbyFeed } from './NearbyFeed.tsx';
import { NearbySkeleton } from './NearbySkeleton.tsx';

export function NearbyScreen(): ReactNode {
  return (
    <Screen header={<Header title="Nearby" />}>
      <NearbyContent />
    </Screen>
  );
}

/** Without a position, the feed is centred where the Map was. */
function NearbyContent(): ReactNode {
  const services = useUserServices();
  const parameters = useLocalSearchParams<MapLinkParameters>();
  const [mapCenter] = useState(() => parseLinkedPoint(parameters) ?? findInitialRegion(services));
  const { position, hasError } = useCurrentPosition();
  const permissionStatus = usePermissionStatus('location');
  const isLocationOff = permissionStatus === 'undetermined' || permissionStatus === 'denied' || (hasError && !position);
  const center = position ?? mapCenter;

  const settingsAction = useSettingsAction(isLocationPermitted(permissionStatus) ? 'locationService' : 'app');
  const requestAction = {
    label: 'Allow location',
    onPress: () => requestPermission(services, 'location').catch(logBackgroundError),
  };
  const locationAction = permissionStatus === 'undetermined' ? requestAction : settingsAction;

  if (center) {
    return (
      <NearbyFeed center={center} position={position}>
        {isLocationOff && <Banner message="No location. Using the map’s centre." action={locationAction} />}
      </NearbyFeed>
    );
  }
  if (!isLocationOff) return <NearbySkeleton />;
  return (
    <EmptyState
      icon={LocateOff}
      title="Location is off"
      message="Turn it on to see pins around you. This search uses only your rough area."
      action={locationAction}
    />
  );
}
