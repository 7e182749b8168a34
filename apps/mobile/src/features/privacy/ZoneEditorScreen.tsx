import { wrapLongitude, type Coordinate } from '@streetglow/core/geometry';
import { DEFAULT_HIDDEN_RADIUS_METERS } from '@streetglow/core/privacy';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { deletePrivacyZone, savePrivacyZone } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';
import type { MapHandle } from '../../platform/map.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { fitRegionToCircle } from '../map/map-region.ts';
import { HiddenRadiusSlider } from './HiddenRadiusSlider.tsx';
import { locateDevice } from './locate-device.ts';
import { LocateErrorBanner } from './LocateErrorBanner.tsx';
import { RemoveZoneButton } from './RemoveZoneButton.tsx';
import { useInitialZone } from './use-initial-zone.ts';
import { ZoneEditorMap } from './ZoneEditorMap.tsx';

const TITLES = { home: 'Home zone', work: 'Work zone', other: 'Hidden zone' };

export function ZoneEditorScreen(): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { runWrite, errorMessage } = useLocalWrite();
  const mapRef = useRef<MapHandle>(null);
  const { id, kind, savedZone } = useInitialZone();
  const [center, setCenter] = useState<Coordinate | null>(savedZone);
  const [radiusMeters, setRadiusMeters] = useState(savedZone?.radiusMeters ?? DEFAULT_HIDDEN_RADIUS_METERS);
  const locate = useMutation({ mutationFn: () => locateDevice(services) });
  const zone = center && { id, kind, lat: center.lat, lon: wrapLongitude(center.lon), radiusMeters };
  const hasChanges = center !== savedZone || (savedZone !== null && radiusMeters !== savedZone.radiusMeters);
  const discardGuard = useDiscardGuard(hasChanges);

  function moveZone(newCenter: Coordinate): void {
    locate.reset();
    setCenter(newCenter);
    services.platform.haptics.triggerHaptic('selection');
    mapRef.current?.animateToRegion(fitRegionToCircle(newCenter, radiusMeters));
  }

  function moveZoneToDevice(): void {
    locate.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'located') moveZone(result.position);
      },
    });
  }

  function applyEdit(writeEdit: () => void, successMessage: string): void {
    if (!runWrite(writeEdit)) return;
    showToast({ message: successMessage });
    discardGuard.closeScreen();
  }

  const locateProps = {
    label: 'Use my location',
    icon: LocateFixed,
    isPending: locate.isPending,
    onPress: moveZoneToDevice,
  };
  const removeButton = (
    <RemoveZoneButton onRemove={() => applyEdit(() => deletePrivacyZone(services, id), 'Zone removed')} />
  );
  const footer = (
    <>
      <LocateErrorBanner status={locate.isError ? 'unavailable' : locate.data?.status} />
      <ErrorText message={errorMessage} />
      {zone ? (
        <>
          <HiddenRadiusSlider
            label="Hide at least"
            radiusMeters={radiusMeters}
            onChange={setRadiusMeters}
            onChangeEnd={(meters) => mapRef.current?.animateToRegion(fitRegionToCircle(zone, meters))}
          />
          <Button label="Save zone" onPress={() => applyEdit(() => savePrivacyZone(services, zone), 'Zone saved')} />
        </>
      ) : (
        <>
          <Text variant="callout" color="textSecondary" align="center">
            {'Search, or press and hold the map.\nOnly you ever see this spot.'}
          </Text>
          <Button {...locateProps} />
        </>
      )}
    </>
  );
  return (
    <Screen
      header={<Header title={TITLES[kind]} trailing={savedZone && removeButton} />}
      footer={footer}
      isKeyboardAvoiding={false}
    >
      <ZoneEditorMap
        mapRef={mapRef}
        zone={zone}
        locateButton={zone && <IconButton {...locateProps} />}
        onSelectCenter={moveZone}
      />
      <ConfirmDialog
        {...discardGuard.dialogProps}
        title={savedZone ? 'Discard changes?' : 'Discard this zone?'}
        message={savedZone ? 'The zone stays as it was.' : 'It hides nothing until you save it.'}
      />
    </Screen>
  );
}
