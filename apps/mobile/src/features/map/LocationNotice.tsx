import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useSettingsAction } from '../../data/device-hooks.ts';
import { MapNotice } from './MapNotice.tsx';
import type { LocationIssue } from './use-map-location.ts';

const TEXT_BY_ISSUE: Record<LocationIssue, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Location isn’t allowed',
    message: 'Allow it to see where you are on the map. You can still search for a place.',
  },
  approximate: {
    title: 'Approximate location',
    message: 'The dot can be far from where you are. Turn on precise location for Streetglow.',
  },
  serviceDisabled: {
    title: 'Location is turned off',
    message: 'Turn on location in your phone’s settings, then try again.',
  },
  unavailable: { title: 'Can’t find your location', message: 'Try again outdoors, or search for a place.' },
  awaitingFix: { title: 'Finding your location…', message: 'This is quickest outdoors.' },
};

export function LocationNotice({ issue, onDismiss }: { issue: LocationIssue; onDismiss: () => void }): ReactNode {
  const settingsAction = useSettingsAction(issue === 'serviceDisabled' ? 'locationService' : 'app');
  const isAwaitingFix = issue === 'awaitingFix';
  return (
    <MapNotice
      {...TEXT_BY_ISSUE[issue]}
      icon={isAwaitingFix ? Locate : LocateOff}
      iconColor={isAwaitingFix ? 'ownTrace' : 'warning'}
      action={isAwaitingFix || issue === 'unavailable' ? undefined : settingsAction}
      onDismiss={onDismiss}
    />
  );
}
