import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useServices } from '../../../data/services.ts';
import { findSettingsAction, LOCATION_ISSUE_TITLES, type LocationIssue } from '../location-issues.ts';
import { MapNotice } from './MapNotice.tsx';

const MESSAGE_BY_ISSUE: Record<LocationIssue, string> = {
  permissionDenied: 'Allow it to see where you are on the map. You can still search for a place.',
  approximate: 'The dot can be far from where you are.',
  serviceDisabled: 'Turn it on to see where you are on the map.',
  unavailable: 'Try again outdoors, or search for a place.',
  awaitingFix: 'This is quickest outdoors.',
};

export function LocationNotice({ issue, onDismiss }: { issue: LocationIssue; onDismiss: () => void }): ReactNode {
  const services = useServices();
  const isAwaitingFix = issue === 'awaitingFix';

  return (
    <MapNotice
      icon={isAwaitingFix ? Locate : LocateOff}
      iconColor={isAwaitingFix ? 'ownTrace' : 'warning'}
      title={LOCATION_ISSUE_TITLES[issue]}
      message={MESSAGE_BY_ISSUE[issue]}
      action={findSettingsAction(services, issue)}
      onDismiss={onDismiss}
    />
  );
}
