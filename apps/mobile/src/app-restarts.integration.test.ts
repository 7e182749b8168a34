import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../server/test/test-server.ts';
import { createTestUser } from '../../server/test/test-users.ts';
import { createConnectedPhone } from '../test/connected-phone.ts';
import { storeTestActivity } from '../test/test-activities.ts';
import { restartProcess, type TestPhone } from '../test/test-phone.ts';
import { recordMovement } from '../test/test-recording.ts';
import { createScheduledPhone, waitUntilAppIsIdle } from '../test/upload-schedules/scheduled-phone.ts';
import { saveActivity } from './features/activities/activity-actions.ts';
import { findUnsavedActivity } from './features/activities/local-activities.ts';
import { finishRecording } from './features/recording/finish-recording.ts';
import { pauseRecording, resumeRecording, startRecording } from './features/recording/recording-actions.ts';

const server = await startTestServer();

const RECORDING_STEPS: Record<string, (phone: TestPhone) => unknown> = {
  Start: (phone) => startRecording(phone, 'run'),
  'the first fixes': (phone) => recordMovement(phone, { seconds: 100 }),
  Pause: (phone) => pauseRecording(phone),
  'a minute of pause': (phone) => phone.platform.clock.advanceTime(60_000),
  Resume: (phone) => resumeRecording(phone),
  'the last fixes': (phone) => recordMovement(phone, { seconds: 100, startMeters: 400 }),
  Finish: (phone) => finishRecording(phone),
  Save: (phone) => saveActivity(phone, findUnsavedActivity(phone)!.id),
};

it.each(Object.keys(RECORDING_STEPS))('uploads every point when the app restarts after %s', async (restartStepName) => {
  const user = await createTestUser(server);
  let phone: TestPhone = await createConnectedPhone(server, user);
  phone.platform.connectivity.setOnline(false);

  for (const [stepName, runStep] of Object.entries(RECORDING_STEPS)) {
    await runStep(phone);
    await waitUntilAppIsIdle();
    if (stepName === restartStepName) phone = restartProcess(phone);
  }
  phone.platform.connectivity.setOnline(true);
  await phone.uploadQueue.processUploads();

  const { activities } = await user.api.activities.listChanges({});
  expect(activities).toMatchObject([{ pointCount: 202, statistics: { distanceMeters: expect.closeTo(600, 0) } }]);
});

const UPLOAD_REQUESTS = ['the metadata', 'the first batch', 'the second batch', 'the completion'];

describe.each(['before', 'after'])('a restart %s the server has processed', (timing) => {
  it.each(UPLOAD_REQUESTS)('%s leads to one complete activity', async (requestName) => {
    const user = await createTestUser(server);
    const phone = await createScheduledPhone(server, user);
    const { activity } = storeTestActivity(phone.getServices(), { state: 'finished', lengthMeters: 2000 });
    saveActivity(phone.getServices(), activity.id);
    await waitUntilAppIsIdle();
    for (let index = 0; index < UPLOAD_REQUESTS.indexOf(requestName); index++) {
      await phone.network.completeRequest();
      await waitUntilAppIsIdle();
    }
    if (timing === 'after') await phone.network.delayResponse();
    expect(phone.network.hasPendingRequests()).toBe(true);

    phone.restartApp();
    await phone.finishUploads();

    const { activities } = await user.api.activities.listChanges({});
    expect(activities).toMatchObject([{ id: activity.id, pointCount: activity.pointCount }]);
  });
});
