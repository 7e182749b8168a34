import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { PermissionName, PermissionStatus } from '../platform/permissions.ts';
import { logBackgroundError } from './errors.ts';
import { useServices, type Services } from './services.ts';

/** `app` has the app's permissions, and `locationService` the system-wide location switch. */
type SettingsPage = 'app' | 'locationService';

type SettingsAction = { label: string; onPress: () => void };

export function useIsOnline(): boolean {
  const { connectivity } = useServices().platform;
  return useSyncExternalStore(connectivity.subscribeToChanges, connectivity.isOnline);
}

export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices().platform;
  return useSyncExternalStore(appLifecycle.subscribeToChanges, appLifecycle.isInForeground);
}

export function getPermissionQuery({ platform }: Services, name: PermissionName): UseQueryOptions<PermissionStatus> {
  return { queryKey: ['permissions', name], queryFn: () => platform.permissions.getStatus(name) };
}

/** Undefined until the first read. It is read again on return from the system settings. */
export function usePermissionStatus(name: PermissionName): PermissionStatus | undefined {
  return useQuery(getPermissionQuery(useServices(), name)).data;
}

/** Shows the system prompt if it still can, and updates every `usePermissionStatus`. */
export async function requestPermission(services: Services, name: PermissionName): Promise<PermissionStatus> {
  const status = await services.platform.permissions.requestPermission(name);
  await services.queryClient.invalidateQueries({ queryKey: ['permissions'] });
  return status;
}

/** Returns the props of a button that opens the system settings. */
export function createSettingsAction({ platform }: Services, page: SettingsPage = 'app'): SettingsAction {
  const openPage = page === 'app' ? platform.permissions.openSettings : platform.location.openServiceSettings;
  return { label: 'Open Settings', onPress: () => void openPage().catch(logBackgroundError) };
}

export function useSettingsAction(page?: SettingsPage): SettingsAction {
  return createSettingsAction(useServices(), page);
}
