import { HOUR_MS } from '@streetglow/core/clock';
import { encodePolyline } from '@streetglow/core/polyline';
import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { describe, expect, it } from 'vitest';
import { restartProcess } from '../../../test/test-phone.ts';
import { createRecordingPhone, finishActivity, recordMovement, ROUTE_ORIGIN } from '../../../test/test-recording.ts';
import { updateSetting } from '../../data/account.ts';
import { discardRecording, pauseRecording } from '../recording/recording-actions.ts';
import { followedRouteAtom, setFollowedRoute } from './followed-route.ts';
import { startRouteAlerts } from './route-alerts.ts';
import { startRouteCleanup } from './route-cleanup.ts';
import { routeProgressAtom } from './route-progress.ts';

/** 3.5 km. Someone who keeps heading east leaves it at 300 m, rejoins it at 900 m and leaves it at 1,500 m. */
const GEOMETRY = encodePolyline(buildOffsetLine(ROUTE_ORIGIN, '0,0 300,0 300,500 900,500 900,0 1500,0 1500,1000'));

async function createFollowingPhone() {
  const phone = await createRecordingPhone();
  phone.platform.appLifecycle.setInForeground(false);
  startRouteAlerts(phone);
  startRouteCleanup(phone);
  setFollowedRoute(phone, GEOMETRY);
  return phone;
}

describe('with the screen locked and no network', () => {
  it('vibrates once per departure', async () => {
    const phone = await createFollowingPhone();
    for (let startMeters = 0; startMeters < 1800; startMeters += 30)
      await recordMovement(phone, { seconds: 10, startMeters });
    expect(phone.platform.haptics.triggeredPatterns).toEqual(['warning', 'warning']);
  });

  it('says nothing while voice is off', async () => {
    const phone = await createFollowingPhone();
    await recordMovement(phone, { seconds: 200 });
    expect(phone.platform.speech.spokenTexts).toEqual([]);
  });

  it('speaks the departure and the return while voice is on', async () => {
    const phone = await createFollowingPhone();
    updateSetting(phone, 'isVoiceEnabled', true);
    await recordMovement(phone, { seconds: 200 });
    await recordMovement(phone, { seconds: 200, startMeters: 600 });
    expect(phone.platform.speech.spokenTexts).toEqual(['You’re off the route.', 'Back on the route.']);
  });

  it('alerts after the clock was set back', async () => {
    const phone = await createFollowingPhone();
    await recordMovement(phone, { seconds: 50 });
    phone.platform.clock.advanceTime(-HOUR_MS);
    await recordMovement(phone, { seconds: 0, startMeters: 150 });
    await recordMovement(phone, { seconds: 150, startMeters: 150 });
    expect(phone.platform.haptics.triggeredPatterns).toEqual(['warning']);
  });

  it('gives no alert during a pause', async () => {
    const phone = await createFollowingPhone();
    await recordMovement(phone, { seconds: 50 });
    pauseRecording(phone);
    await recordMovement(phone, { seconds: 150, startMeters: 150 });
    expect(phone.platform.haptics.triggeredPatterns).toEqual([]);
  });

  it('ignores the points from before the route was chosen', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 200 });
    setFollowedRoute(phone, GEOMETRY);
    expect(phone.store.get(routeProgressAtom)?.status).toBe('approaching');
  });
});

describe('after a restart', () => {
  it('has the same progress', async () => {
    const phone = await createFollowingPhone();
    await recordMovement(phone, { seconds: 400 });
    const progress = restartProcess(phone).store.get(routeProgressAtom);
    expect(progress).toEqual({ status: 'on_route', remainingMeters: expect.closeTo(1300, -2) });
  });

  it('does not repeat the alert', async () => {
    const phone = await createFollowingPhone();
    await recordMovement(phone, { seconds: 200 });
    const restartedPhone = restartProcess(phone);
    startRouteAlerts(restartedPhone);
    await recordMovement(restartedPhone, { seconds: 30, startMeters: 600 });
    expect(phone.platform.haptics.triggeredPatterns).toEqual(['warning']);
  });
});

describe('the route', () => {
  it('is cleared at Finish', async () => {
    const phone = await createFollowingPhone();
    await finishActivity(phone);
    expect(restartProcess(phone).store.get(followedRouteAtom)).toBeNull();
  });

  it('is kept at Discard', async () => {
    const phone = await createFollowingPhone();
    await discardRecording(phone);
    expect(phone.store.get(followedRouteAtom)?.geometry).toBe(GEOMETRY);
  });
});
