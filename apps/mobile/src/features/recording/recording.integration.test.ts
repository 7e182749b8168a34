import { DAY_MS, HOUR_MS } from '@streetglow/core/clock';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone } from '../../../test/connected-phone.ts';
import { restartProcess, type TestPhone } from '../../../test/test-phone.ts';
import { finishActivity, simulateMovement } from '../../../test/test-recording.ts';
import { handleLocationUpdate } from '../../handle-location-update.ts';
import { saveActivity } from '../activities/activity-actions.ts';
import { pauseRecording, resumeRecording, startRecording } from './recording-actions.ts';

const server = await startTestServer();

const timeOffsetArbitrary = fc.constantFrom(0, 0, 0, 1, -1, 20_000, -20_000, HOUR_MS, -HOUR_MS);

const eventArbitrary = fc.record({
  kind: fc.constantFrom('fixes', 'fixes', 'fixes', 'futureFix', 'pause', 'resume', 'kill', 'clockChange'),
  seconds: fc.integer({ min: 0, max: 60 }),
  offsetMs: timeOffsetArbitrary,
});

type RecordingEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function deliverFixes(phone: TestPhone, seconds: number, offsetMs: number) {
  const fixes = simulateMovement(phone, { seconds }).map((fix) => ({ ...fix, recordedAt: fix.recordedAt + offsetMs }));
  await handleLocationUpdate(phone, fixes);
}

async function applyEvent(phone: TestPhone, { kind, seconds, offsetMs }: RecordingEvent): Promise<TestPhone> {
  if (kind === 'fixes') await deliverFixes(phone, seconds, offsetMs);
  if (kind === 'futureFix') await deliverFixes(phone, 0, 7000 * DAY_MS);
  if (kind === 'pause') pauseRecording(phone);
  if (kind === 'resume') resumeRecording(phone);
  if (kind === 'clockChange') phone.platform.clock.advanceTime(offsetMs);
  return kind === 'kill' ? restartProcess(phone) : phone;
}

it('produces an activity that the server accepts and measures alike, after any sequence of events', async () => {
  const property = fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 20, size: 'max' }), async (events) => {
    const user = await createTestUser(server);
    let phone: TestPhone = await createConnectedPhone(server, user);
    await startRecording(phone, 'run', 3000);
    for (const event of events) phone = await applyEvent(phone, event);

    const { id, statistics, pointCount } = await finishActivity(phone);
    saveActivity(phone, id);
    await phone.uploadQueue.processUploads();

    const expectedStatistics = {
      verified: statistics.verified,
      distanceMeters: expect.closeTo(statistics.distanceMeters, 0),
    };
    const { activities } = await user.api.activities.listChanges({});
    expect(activities).toMatchObject([{ id, pointCount, statistics: expectedStatistics }]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
