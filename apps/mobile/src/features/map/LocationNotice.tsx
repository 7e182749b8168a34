import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { logBackgroundError } from '../../data/errors.ts';
import { useServices } from '../../data/services.ts';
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
  const { permissions } = useServices().platform;
  const isPermissionIssue = issue === 'permissionDenied' || issue === 'approximate';
  const isAwaitingFix = issue === 'awaitingFix';
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => void permissions.openSettings().catch(logBackgroundError),
  };
  return (
    <MapNotice
      {...TEXT_BY_ISSUE[issue]}
      icon={isAwaitingFix ? Locate : LocateOff}
      iconColor={isAwaitingFix ? 'ownTrace' : 'warning'}
      action={isPermissionIssue ? settingsAction : undefined}
      onDismiss={onDismiss}
    />
  );
}
