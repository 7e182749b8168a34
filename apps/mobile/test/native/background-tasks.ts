import { jest } from '@jest/globals';
import type { TaskManagerTaskBody } from 'expo-task-manager';

/** Calls the newest executor of `taskName` as the system would. The test must mock expo-task-manager. */
export function runBackgroundTask(taskName: string, body: Partial<TaskManagerTaskBody> = {}): Promise<unknown> {
  // The module is required per call, because `jest.resetModules` replaces it.
  const { defineTask } = jest.requireMock<typeof import('expo-task-manager')>('expo-task-manager');
  const definition = jest.mocked(defineTask).mock.calls.findLast(([name]) => name === taskName);
  if (!definition) throw new Error(`Task ${taskName} is not defined`);
  const [, executeTask] = definition;
  return executeTask({ data: null, error: null, executionInfo: { eventId: 'event', taskName }, ...body });
}
