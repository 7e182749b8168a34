import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useSettingsAction } from '../../data/device-hooks.ts';
import type { LocationIssue } from '../map/location-issues.ts';
import { LoopsMessage } from './LoopsMessage.tsx';

const TEXT_BY_ISSUE: Record<LocationIssue, { title: string; advice: string }> = {
  awaitingFix: { title: 'Finding your location…', advice: 'This is quickest outdoors.' },
  permissionDenied: { title: 'Location isn’t allowed', advice: 'Allow it to start where you are.' },
  approximate: { title: 'Precise location is off', advice: 'Turn it on to start where you are.' },
  serviceDisabled: { title: 'Location is turned off', advice: 'Turn it on in your phone’s settings.' },
  unavailable: { title: 'Can’t find your location', advice: 'Try again outdoors.' },
};

/** Explains why the loops cannot start at the user's position. */
export function LocationMessage({ issue, onRetry }: { issue: LocationIssue; onRetry: () => void }): ReactNode {
  const settingsAction = useSettingsAction(issue === 'serviceDisabled' ? 'locationService' : 'app');
  const { title, advice } = TEXT_BY_ISSUE[issue];
  const message = `${advice} You can also move the map and pick a start.`;
  if (issue === 'awaitingFix') return <LoopsMessage icon={Locate} title={title} message={message} />;

  const action = issue === 'unavailable' ? { label: 'Retry', onPress: onRetry } : settingsAction;
  return <LoopsMessage icon={LocateOff} tone="warning" title={title} message={message} action={action} />;
}
