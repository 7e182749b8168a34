import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { usePermissionStatus, useSettingsAction } from '../../data/device-hooks.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { LocateResult } from './locate-device.ts';

/** Renders nothing unless the last attempt to locate the device failed. */
export function LocateErrorBanner({ status }: { status: LocateResult['status'] | undefined }): ReactNode {
  const settingsAction = useSettingsAction();
  const permissionStatus = usePermissionStatus('location');

  if (status === 'unavailable') {
    return <Banner icon={LocateOff} message="Couldn’t find you" />;
  }
  if (status !== 'notPermitted' || permissionStatus === 'granted') return null;
  return (
    <Banner
      icon={LocateOff}
      message={permissionStatus === 'approximate' ? 'Precise location is off' : 'Location is off'}
      action={settingsAction}
    />
  );
}
