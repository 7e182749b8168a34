import { DAY_MS, MINUTE_MS } from '@streetglow/core/clock';
import { describe, expect, it } from 'vitest';
import { TEST_ORIGIN } from '../../../test/test-activities.ts';
import { listLiveLocationRows } from '../../../test/test-live.ts';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate } from '../../../test/test-social.ts';
import { createApiWithToken, createTestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';
import { signInUser } from '../auth/sessions.ts';
import { expireLiveLocationsJob } from './live-jobs.ts';

const server = await startTestServer();

const NEXT_POSITION = { lat: 51.34, lon: 12.37 };

async function startShare() {
  const { sender, viewer } = await createFriendPair(server);
  const update = buildLiveUpdate({ recordedAt: 1000 });
  await sender.api.live.updateShare(update);
  return { sender, viewer, update };
}

describe('an update', () => {
  it('reaches a friend with its age', async () => {
    const { sender, viewer } = await startShare();
    server.clock.advanceTime(4000);
    expect(await viewer.api.live.listLocations()).toMatchObject([
      { user: { id: sender.id }, activityType: 'run', position: TEST_ORIGIN, ageMs: 4000 },
    ]);
  });

  it('replaces the previous position', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.updateShare({ ...update, position: NEXT_POSITION, recordedAt: 2000 });
    expect(await listLiveLocationRows(server, sender)).toEqual([NEXT_POSITION]);
  });

  it('is ignored when a newer one has overtaken it', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.updateShare({ ...update, position: NEXT_POSITION, recordedAt: 999 });
    expect(await listLiveLocationRows(server, sender)).toEqual([TEST_ORIGIN]);
  });

  it('is accepted 30 s after the clock of the phone was set back', async () => {
    const { sender, update } = await startShare();
    server.clock.advanceTime(30_000);
    await sender.api.live.updateShare({ ...update, position: NEXT_POSITION, recordedAt: 999 });
    expect(await listLiveLocationRows(server, sender)).toEqual([NEXT_POSITION]);
  });

  it('erases the stored position when it is a heartbeat', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.updateShare({ ...update, position: null, recordedAt: 2000 });
    expect(await listLiveLocationRows(server, sender)).toEqual([{ lat: null, lon: null }]);
  });

  it('stores no position inside a privacy zone', async () => {
    const user = await createTestUser(server);
    await user.api.account.savePrivacyZone(buildZoneEdit());
    await user.api.live.updateShare(buildLiveUpdate());
    expect(await listLiveLocationRows(server, user)).toEqual([{ lat: null, lon: null }]);
  });

  it('is refused after the end', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.endShare(update);
    await expect(sender.api.live.updateShare(update)).rejects.toMatchObject({ code: 'GONE' });
    expect(await listLiveLocationRows(server, sender)).toEqual([]);
  });

  it('is refused when the end has overtaken the first update', async () => {
    const user = await createTestUser(server);
    const update = buildLiveUpdate();
    await user.api.live.endShare(update);
    await expect(user.api.live.updateShare(update)).rejects.toMatchObject({ code: 'GONE' });
  });

  it('leaves no row when it is concurrent with the end', async () => {
    const user = await createTestUser(server);
    const updates = Array.from({ length: 10 }, () => buildLiveUpdate());
    await Promise.allSettled(
      updates.flatMap((update) => [user.api.live.updateShare(update), user.api.live.endShare(update)]),
    );
    expect(await listLiveLocationRows(server, user)).toEqual([]);
  });

  it('restores an expired location', async () => {
    const { sender, viewer, update } = await startShare();
    server.clock.advanceTime(5 * MINUTE_MS);
    await expireLiveLocationsJob.run(server.context, {});
    await sender.api.live.updateShare({ ...update, recordedAt: 2000 });
    expect(await viewer.api.live.listLocations()).toHaveLength(1);
  });
});

describe('the row', () => {
  it('is removed at the end', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.endShare(update);
    expect(await listLiveLocationRows(server, sender)).toEqual([]);
  });

  it('survives the delayed end of an earlier share', async () => {
    const { sender, update } = await startShare();
    await sender.api.live.updateShare(buildLiveUpdate({ position: NEXT_POSITION }));
    await sender.api.live.endShare(update);
    expect(await listLiveLocationRows(server, sender)).toEqual([NEXT_POSITION]);
  });

  it('cannot be removed by a friend', async () => {
    const { sender, viewer, update } = await startShare();
    await viewer.api.live.endShare(update);
    expect(await listLiveLocationRows(server, sender)).toHaveLength(1);
  });

  it('is removed at sign-out', async () => {
    const { sender } = await startShare();
    await server.signedOutApi.auth.signOut(sender.tokens);
    expect(await listLiveLocationRows(server, sender)).toEqual([]);
  });

  it('survives a sign-out on another phone', async () => {
    const { sender } = await startShare();
    await server.signedOutApi.auth.signOut((await signInUser(server.context, sender.id)).tokens);
    expect(await listLiveLocationRows(server, sender)).toHaveLength(1);
  });

  it.each([
    [299_999, 1],
    [300_000, 0],
  ])('count after %i ms without an update is %i', async (ageMs, expectedRowCount) => {
    const { sender } = await startShare();
    server.clock.advanceTime(ageMs);
    await expireLiveLocationsJob.run(server.context, {});
    expect(await listLiveLocationRows(server, sender)).toHaveLength(expectedRowCount);
  });

  it('is invisible after five minutes even before the job runs', async () => {
    const { viewer } = await startShare();
    server.clock.advanceTime(5 * MINUTE_MS);
    expect(await viewer.api.live.listLocations()).toEqual([]);
  });
});

it('deletes the record of a share after a week', async () => {
  await startShare();
  server.clock.advanceTime(7 * DAY_MS + 1);
  await expireLiveLocationsJob.run(server.context, {});
  expect(await server.database.selectFrom('liveShares').select('id').execute()).toEqual([]);
});

describe('with live_share_enabled false', async () => {
  const { databaseUrl, settings, clock } = server.context;
  const disabledServer = await startTestServer({
    databaseUrl,
    clock,
    settings: { ...settings, isLiveShareEnabled: false },
  });

  it('refuses an update', async () => {
    const { sender, update } = await startShare();
    const api = createApiWithToken(disabledServer, sender.tokens.sessionToken);
    await expect(api.live.updateShare(update)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it('hides an earlier location', async () => {
    const { viewer } = await startShare();
    expect(await createApiWithToken(disabledServer, viewer.tokens.sessionToken).live.listLocations()).toEqual([]);
  });

  it('shows nobody as recording', async () => {
    const { viewer } = await startShare();
    const { friends } = await createApiWithToken(disabledServer, viewer.tokens.sessionToken).friends.list();
    expect(friends).toMatchObject([{ presence: { isRecording: false } }]);
  });

  it('still accepts the end', async () => {
    const { sender, update } = await startShare();
    await createApiWithToken(disabledServer, sender.tokens.sessionToken).live.endShare(update);
    expect(await listLiveLocationRows(server, sender)).toEqual([]);
  });
});
