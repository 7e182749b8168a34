import type { Unsubscribe } from '@streetglow/mobile/platform/device-state.ts';
import type { PermissionName, Permissions, PermissionStatus } from '@streetglow/mobile/platform/permissions.ts';
import { createListenerSet } from './listener-set.ts';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type FakePermissions = Permissions & {
  /** The permissions for which the system prompt appeared, in order. */
  promptedNames: PermissionName[];
  getStatuses(): PermissionStatuses;
  /** Changes a status as the system settings do. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's response to the system prompt, which defaults to `granted`. */
  setPromptResponse(name: PermissionName, status: PermissionStatus): void;
  getSettingsOpenCount(): number;
  subscribeToChanges(listener: () => void): Unsubscribe;
};

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return { location: status, backgroundLocation: status, motion: status, notifications: status, camera: status };
}

export function createFakePermissions(initialStatuses = createPermissionStatuses('granted')): FakePermissions {
  const listeners = createListenerSet();
  const promptResponses = createPermissionStatuses('granted');
  const promptedNames: PermissionName[] = [];
  let statuses = initialStatuses;
  let settingsOpenCount = 0;

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    statuses = { ...statuses, [name]: status };
    listeners.notifyListeners();
  }

  return {
    promptedNames,
    setStatus,
    getStatuses: () => statuses,
    getStatus: async (name) => statuses[name],
    async requestPermission(name) {
      // The system prompts once. Later requests return the stored status.
      if (statuses[name] === 'undetermined') {
        promptedNames.push(name);
        setStatus(name, promptResponses[name]);
      }
      return statuses[name];
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    setPromptResponse(name, status) {
      promptResponses[name] = status;
    },
    getSettingsOpenCount: () => settingsOpenCount,
    subscribeToChanges: listeners.addListener,
  };
}
