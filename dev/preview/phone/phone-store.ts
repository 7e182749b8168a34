import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { createPermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { createListenerSet } from '@streetglow/dev/fakes/phone/listener-set.ts';
import type { Unsubscribe } from '@streetglow/mobile/platform/device-state.ts';
import type { PhoneState } from './phone-controls.ts';

export type PhoneStore = {
  isFirstLaunch: boolean;
  getState(): PhoneState;
  updateState(changes: Partial<PhoneState>): void;
  subscribeToChanges(listener: () => void): Unsubscribe;
};

const STORAGE_KEY = 'phone-state';

function createDefaultState(): PhoneState {
  return {
    movement: 'stand',
    timeScale: 1,
    isOnline: true,
    isLocked: false,
    hasGpsSignal: true,
    isLocationServiceEnabled: true,
    isBatteryOptimizationEnabled: false,
    isStorageFull: false,
    unitSystem: 'metric',
    permissions: createPermissionStatuses('undetermined'),
    position: DEMO_HOME,
    clockOffsetMs: 0,
    stepCounterValue: 0,
    // An APNs token has 64 hexadecimal digits.
    deviceToken: `${crypto.randomUUID()}${crypto.randomUUID()}`.replaceAll('-', ''),
    appleUserId: crypto.randomUUID(),
  };
}

export function createPhoneStore(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
  firstLaunchState: Partial<PhoneState> = {},
): PhoneStore {
  const listeners = createListenerSet();
  const storedJson = storage.getItem(STORAGE_KEY);
  let state = createDefaultState();

  function updateState(changes: Partial<PhoneState>): void {
    state = { ...state, ...changes };
    storage.setItem(STORAGE_KEY, JSON.stringify(state));
    listeners.notifyListeners();
  }

  updateState(storedJson === null ? firstLaunchState : JSON.parse(storedJson));
  return {
    isFirstLaunch: storedJson === null,
    getState: () => state,
    updateState,
    subscribeToChanges: listeners.addListener,
  };
}
