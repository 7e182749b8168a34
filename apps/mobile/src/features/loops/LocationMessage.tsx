import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useServices } from '../../data/services.ts';
import { findSettingsAction, LOCATION_ISSUE_TITLES, type LocationIssue } from '../map/location-issues.ts';
import { LoopsMessage } from './LoopsMessage.tsx';

const HINT_BY_ISSUE: Record<LocationIssue, string> = {
  awaitingFix: 'This is quickest outdoors.',
  permissionDenied: 'Allow it to start where you are.',
  approximate: 'Turn it on to start where you are.',
  serviceDisabled: 'Turn it on to start where you are.',
  unavailable: 'Try again outdoors.',
};

/** Explains why the loops cannot start at the user's position. */
export function LocationMessage({ issue, onRetry }: { issue: LocationIssue; onRetry: () => void }): ReactNode {
  const services = useServices();
  const title = LOCATION_ISSUE_TITLES[issue];
  const message = `${HINT_BY_ISSUE[issue]} You can also move the map and pick a start.`;
  if (issue === 'awaitingFix') return <LoopsMessage icon={Locate} title={title} message={message} />;

  const action = findSettingsAction(services, issue) ?? { label: 'Retry', onPress: onRetry };
  return <LoopsMessage icon={LocateOff} tone="warning" title={title} message={message} action={action} />;
}
