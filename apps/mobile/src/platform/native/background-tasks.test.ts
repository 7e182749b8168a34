import { expect, it, jest } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { runBackgroundTask } from '../../../test/native/background-tasks.ts';
import { createLocationObject } from '../../../test/native/expo-responses.ts';
import { defineLocationTask, defineUploadTask, scheduleUploadTask } from './background-tasks.ts';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.spyOn(console, 'warn').mockReturnValue();
jest.spyOn(console, 'error').mockReturnValue();

it('passes the valid fixes of a batch to the handler', async () => {
  const handleFixes = jest.fn(() => Promise.resolve());
  defineLocationTask(handleFixes);
  const locations = [createLocationObject({}, 1000), createLocationObject({ accuracy: -1 }, 2000)];

  await runBackgroundTask('record-location', { data: { locations } });

  expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ recordedAt: 1000 })]);
});

it('settles the location task with the outcome of the handler', async () => {
  defineLocationTask(() => Promise.reject(new Error('Disk full')));

  await expect(runBackgroundTask('record-location', { data: { locations: [] } })).rejects.toThrow('Disk full');
});

it('does not call the handler for an error event without data', async () => {
  const handleFixes = jest.fn(() => Promise.resolve());
  defineLocationTask(handleFixes);

  await runBackgroundTask('record-location', { error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(handleFixes).not.toHaveBeenCalled();
});

it('reports success after the uploads are processed', async () => {
  defineUploadTask(() => Promise.resolve());

  expect(await runBackgroundTask('process-uploads')).toBe(BackgroundTaskResult.Success);
});

it('reports failure when processing the uploads rejects', async () => {
  defineUploadTask(() => Promise.reject(new Error('Disk full')));

  expect(await runBackgroundTask('process-uploads')).toBe(BackgroundTaskResult.Failed);
});

it('schedules the upload task at an interval of 15 minutes', () => {
  jest.mocked(registerTaskAsync).mockResolvedValue();

  scheduleUploadTask();

  expect(registerTaskAsync).toHaveBeenCalledWith('process-uploads', { minimumInterval: 15 });
});
