import * as BackgroundTask from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationFix } from '../location-provider.ts';
import { convertLocationsToFixes } from './location-fixes.ts';
import { LOCATION_TASK_NAME } from './location-provider.ts';

const UPLOAD_TASK_NAME = 'process-uploads';

// The shortest interval that Android's WorkManager accepts. iOS chooses its own, often overnight.
const UPLOAD_INTERVAL_MINUTES = 15;

export function defineLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // An error event has no locations. Updates continue after it, and the recorder reports the gap.
    if (error) {
      console.warn(`Task ${LOCATION_TASK_NAME} received error ${error.code}: ${error.message}`);
      return;
    }
    await handleFixes(convertLocationsToFixes(data.locations));
  });
}

export function defineUploadTask(processUploads: () => Promise<void>): void {
  TaskManager.defineTask(UPLOAD_TASK_NAME, async () => {
    try {
      await processUploads();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Task ${UPLOAD_TASK_NAME} failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function scheduleUploadTask(): void {
  BackgroundTask.registerTaskAsync(UPLOAD_TASK_NAME, { minimumInterval: UPLOAD_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.error(`Registering task ${UPLOAD_TASK_NAME} failed`, error),
  );
}
