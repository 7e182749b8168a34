import { DAY_MS, HOUR_MS } from '@streetglow/core/clock';
import { describe, expect, it } from 'vitest';
import { restartProcess } from '../../../test/test-phone.ts';
import {
  createRecordingPhone,
  finishActivity,
  getMetrics,
  readStoredPoints,
  recordMovement,
  simulateMovement,
} from '../../../test/test-recording.ts';
import { handleLocationUpdate } from '../../handle-location-update.ts';

describe.each([20_000, HOUR_MS, 365 * DAY_MS])('when the clock is set back by %d ms', (jumpMs) => {
  async function createPhoneAfterJump() {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    phone.platform.clock.advanceTime(-jumpMs);
    return phone;
  }

  it('keeps the distance and steps of both sides', async () => {
    const phone = await createPhoneAfterJump();
    await recordMovement(phone, { seconds: 4, startMeters: 300 });
    await recordMovement(phone, { seconds: 96, startMeters: 312 });
    expect(await finishActivity(phone)).toMatchObject({
      stepCount: 600,
      statistics: { distanceMeters: expect.closeTo(600, 0), movingSeconds: 201 },
    });
  });

  it('stores no point in the future, also after a kill', async () => {
    const phone = restartProcess(await createPhoneAfterJump());
    await recordMovement(phone, { seconds: 4, startMeters: 300 });
    expect(readStoredPoints(phone)).toHaveLength(106);
    expect(readStoredPoints(phone).at(-1)?.recordedAt).toBe(phone.platform.clock.getTimeMs());
  });

  it('keeps the duration when Finish follows at once', async () => {
    const { startedAt, endedAt } = await finishActivity(await createPhoneAfterJump());
    expect(endedAt - startedAt).toBe(105_000);
  });
});

it('records fixes whose timestamps are an hour ahead of the clock', async () => {
  const phone = await createRecordingPhone();
  const fixes = simulateMovement(phone, { seconds: 100 });
  await handleLocationUpdate(
    phone,
    fixes.map((fix) => ({ ...fix, recordedAt: fix.recordedAt + HOUR_MS })),
  );
  expect(readStoredPoints(phone)).toMatchObject(fixes);
  expect(getMetrics(phone).movingSeconds).toBe(100);
});
