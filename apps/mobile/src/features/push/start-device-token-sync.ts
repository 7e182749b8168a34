import { QueryObserver } from '@tanstack/react-query';
import { getPermissionQuery } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';
import { runOnSyncTriggers } from '../../data/sync-triggers.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import type { DeviceToken } from '../../platform/notifications.ts';

/** Registers the device token once per launch when notifications are permitted, and again when it changes. */
export function startDeviceTokenSync(services: UserServices): Unsubscribe {
  const { notifications, permissions } = services.platform;
  let sentToken: string | null = null;

  async function isPermitted(): Promise<boolean> {
    return (await permissions.getStatus('notifications')) === 'granted';
  }

  async function registerToken(deviceToken: DeviceToken): Promise<void> {
    // Reading the token also reports it as a change.
    if (deviceToken.token === sentToken) return;
    sentToken = deviceToken.token;
    try {
      await services.api.push.registerDeviceToken(deviceToken);
    } catch (error) {
      sentToken = null;
      throw error;
    }
  }

  async function registerCurrentToken(): Promise<void> {
    if (await isPermitted()) await registerToken(await notifications.getDeviceToken());
  }

  async function registerChangedToken(deviceToken: DeviceToken): Promise<void> {
    if (await isPermitted()) await registerToken(deviceToken);
  }

  const permissionObserver = new QueryObserver(services.queryClient, {
    ...getPermissionQuery(services, 'notifications'),
    notifyOnChangeProps: ['data'],
  });
  const subscriptions = [
    notifications.subscribeToTokenChanges((deviceToken) => {
      registerChangedToken(deviceToken).catch(logBackgroundError);
    }),
    permissionObserver.subscribe(() => {
      registerCurrentToken().catch(logBackgroundError);
    }),
    runOnSyncTriggers(services, registerCurrentToken),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
