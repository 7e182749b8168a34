import { mapControls } from '../map/mounted-maps.ts';
import type { BrowserPlatform } from './browser-platform.ts';
import type { MovementSimulator } from './movement-simulator.ts';
import type { PhoneControls } from './phone-controls.ts';
import type { PhoneStore } from './phone-store.ts';

export function createPhoneControls(
  store: PhoneStore,
  platform: BrowserPlatform,
  simulator: MovementSimulator,
): PhoneControls {
  const { appLifecycle, permissions } = platform;
  return {
    ...simulator,
    ...mapControls,
    getSnapshot: () => ({
      ...store.getState(),
      isRecordingUpdatesActive: platform.location.isRecordingUpdatesActive(),
      spokenTexts: platform.speech.spokenTexts,
      hapticPatterns: platform.haptics.triggeredPatterns,
      settingsOpenCount: permissions.getSettingsOpenCount(),
    }),
    updateSettings: store.updateState,
    setPermission(name, status) {
      appLifecycle.setInForeground(false);
      permissions.setStatus(name, status);
      appLifecycle.setInForeground(!store.getState().isLocked);
    },
    setPromptResponse: permissions.setPromptResponse,
    resetClock: () => store.updateState({ clockOffsetMs: 0 }),
    tapNotification(routingData) {
      store.updateState({ isLocked: false });
      platform.notifications.tapNotification(routingData);
    },
    flushStorage: platform.flushStorage,
  };
}
