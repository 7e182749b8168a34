import { useMutation, useQuery } from '@tanstack/react-query';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';
import type { LocationIssue } from './location-issues.ts';
import { useCurrentPosition } from './use-current-position.ts';

export type MapLocation = {
  position: LocationFix | null;
  /** Null until the user asks for their location, and again once the cause is gone or the issue is dismissed. */
  issue: LocationIssue | null;
  requestLocation(): void;
  dismissIssue(): void;
};

export function useMapLocation(): MapLocation {
  const services = useServices();
  const { location, permissions } = services.platform;
  const permissionStatus = usePermissionStatus('location');
  const serviceQuery = useQuery({
    queryKey: ['isLocationServiceEnabled'],
    queryFn: () => location.isLocationServiceEnabled(),
  });
  const isServiceDisabled = serviceQuery.data === false;
  const { position, hasError } = useCurrentPosition({ isEnabled: !isServiceDisabled });
  const request = useMutation({
    async mutationFn() {
      if ((await permissions.getStatus('location')) === 'undetermined') await requestPermission(services, 'location');
      await serviceQuery.refetch();
    },
  });

  function findIssue(): LocationIssue | null {
    if (request.isError) return 'unavailable';
    if (!request.isSuccess) return null;
    // iOS reports the permission as denied while the system-wide switch is off.
    if (isServiceDisabled) return 'serviceDisabled';
    if (permissionStatus === 'denied' || permissionStatus === 'undetermined') return 'permissionDenied';
    if (permissionStatus === 'approximate') return 'approximate';
    if (position) return null;
    return hasError ? 'unavailable' : 'awaitingFix';
  }

  return {
    position: isServiceDisabled ? null : position,
    issue: findIssue(),
    requestLocation: () => request.mutate(),
    dismissIssue: request.reset,
  };
}
