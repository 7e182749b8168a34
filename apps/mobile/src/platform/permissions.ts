/** `backgroundLocation` is "Always" on iOS. Android needs none, so there it has the status of `location`. */
export type PermissionName = 'location' | 'backgroundLocation' | 'motion' | 'notifications' | 'camera';

/** `approximate` applies to location only. After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'approximate' | 'denied';

export type Permissions = {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};
