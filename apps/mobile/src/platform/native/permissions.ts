import type { PermissionResponse } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions.ts';
import { createNotificationChannel } from './notifications.ts';

type PermissionAdapter = { getStatus(): Promise<PermissionStatus>; requestPermission(): Promise<PermissionStatus> };

function convertResponse(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  // Android prompts again after a first refusal.
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function convertLocationResponse(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'approximate' : convertResponse(response);
}

const foregroundLocationAdapter: PermissionAdapter = {
  getStatus: () => Location.getForegroundPermissionsAsync().then(convertLocationResponse),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertLocationResponse),
};

const alwaysLocationAdapter: PermissionAdapter = {
  getStatus: () => Location.getBackgroundPermissionsAsync().then(convertResponse),
  requestPermission: () => Location.requestBackgroundPermissionsAsync().then(convertResponse),
};

const ADAPTERS_BY_NAME: Record<PermissionName, PermissionAdapter> = {
  location: foregroundLocationAdapter,
  // Android records through a foreground service, which needs the foreground permission only.
  backgroundLocation: Platform.OS === 'ios' ? alwaysLocationAdapter : foregroundLocationAdapter,
  motion: {
    getStatus: () => Pedometer.getPermissionsAsync().then(convertResponse),
    requestPermission: () => Pedometer.requestPermissionsAsync().then(convertResponse),
  },
  notifications: {
    getStatus: () => Notifications.getPermissionsAsync().then(convertResponse),
    async requestPermission() {
      await createNotificationChannel();
      return convertResponse(await Notifications.requestPermissionsAsync());
    },
  },
  camera: {
    getStatus: () => ImagePicker.getCameraPermissionsAsync().then(convertResponse),
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync().then(convertResponse),
  },
};

export const permissions: Permissions = {
  getStatus: (name) => ADAPTERS_BY_NAME[name].getStatus(),
  requestPermission: (name) => ADAPTERS_BY_NAME[name].requestPermission(),
  openSettings: () => Linking.openSettings(),
};
