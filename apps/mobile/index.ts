import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from './src/AppRoot.tsx';
import { createServices } from './src/create-services.ts';
import type { Services } from './src/data/services.ts';
import { handleLocationUpdate } from './src/handle-location-update.ts';
import { defineLocationTask, defineUploadTask, scheduleUploadTask } from './src/platform/native/background-tasks.ts';
import { createNativePlatform } from './src/platform/native/create-native-platform.ts';
import { NativeRoot } from './src/platform/native/NativeRoot.tsx';
import { startServices } from './src/start-services.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (apiUrl === '') throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled");

let services: Services | null = null;

/** Creation throws on a full disk, so it happens on first use, where a task or the Retry button can repeat it. */
function getServices(): Services {
  if (services) return services;
  services = createServices({ platform: createNativePlatform(), apiUrl });
  startServices(services);
  return services;
}

// A headless launch mounts no component, and an event for an undefined task unregisters that task.
defineLocationTask((fixes) => handleLocationUpdate(getServices(), fixes));
defineUploadTask(() => getServices().uploadQueue.processUploads());
scheduleUploadTask();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(NativeRoot<Services>, { getServices, App: AppRoot }));
