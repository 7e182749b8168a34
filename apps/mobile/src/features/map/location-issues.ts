import { createSettingsAction } from '../../data/device-hooks.ts';
import type { Services } from '../../data/services.ts';
import type { ButtonProps } from '../../ui/Button.tsx';

export type LocationIssue = 'permissionDenied' | 'serviceDisabled' | 'approximate' | 'unavailable' | 'awaitingFix';

export const LOCATION_ISSUE_TITLES: Record<LocationIssue, string> = {
  permissionDenied: 'Location access is off',
  serviceDisabled: 'Location is turned off',
  approximate: 'Precise location is off',
  unavailable: 'Can’t find your location',
  awaitingFix: 'Finding your location…',
};

/** Returns the button that opens the system settings which resolve `issue`, if any do. */
export function findSettingsAction(services: Services, issue: LocationIssue): ButtonProps | undefined {
  if (issue === 'serviceDisabled') return createSettingsAction(services, 'locationService');
  if (issue === 'permissionDenied' || issue === 'approximate') return createSettingsAction(services);
  return undefined;
}
