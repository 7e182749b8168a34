import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from './src/AppRoot.tsx';
import { createServices } from './src/create-services.ts';
import type { Services } from './src/data/services.ts';
import { handleLocationUpdate } from './src/handle-location-update.ts';
import { defineLocationTask, defineUploadTask, scheduleUploadTask } from './src/platform/native/background-tasks.ts';
import { createNativePlatform, type NativePlatform } from './src/platform/native/create-native-platform.ts';
import { NativeRoot } from './src/platform/native/NativeRoot.tsx';
import { startServices } from './src/start-services.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (apiUrl === '') throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled");

type NativeServices = Services & { platform: NativePlatform };

let services: NativeServices | null = null;

/** Creation throws on a full disk, so it happens on first use, where a task or the Retry button can repeat it. */
function getServices(): NativeServices {
  if (services) return services;
  const platform = createNativePlatform();
  services = { ...createServices({ platform, apiUrl }), platform };
  startServices(services);
  return services;
}

async function processUploads(): Promise<void> {
  const { platform, uploadQueue } = getServices();
  // A process that was suspended while offline still holds that state, in which the queue sends nothing.
  await platform.connectivity.refreshNetworkState();
  await uploadQueue.processUploads();
}

// A headless launch mounts no component, and an event for an undefined task unregisters that task.
defineLocationTask((fixes) => handleLocationUpdate(getServices(), fixes));
defineUploadTask(processUploads);
scheduleUploadTask();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(NativeRoot<Services>, { getServices, App: AppRoot }));
