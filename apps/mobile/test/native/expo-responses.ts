import { PermissionStatus, type PermissionResponse } from 'expo';
import type { LocationObject, LocationObjectCoords } from 'expo-location';

export function createLocationObject(
  coords: Partial<LocationObjectCoords> = {},
  timestamp = 1_800_000_000_000,
): LocationObject {
  return {
    coords: {
      latitude: 52.52,
      longitude: 13.4,
      accuracy: 5,
      altitude: 34,
      altitudeAccuracy: 3,
      heading: 0,
      speed: 3,
      ...coords,
    },
    timestamp,
  };
}

export const GRANTED_RESPONSE: PermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};

export const DENIED_RESPONSE: PermissionResponse = {
  status: PermissionStatus.DENIED,
  granted: false,
  canAskAgain: false,
  expires: 'never',
};
