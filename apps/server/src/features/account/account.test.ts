import { describe, expect, it } from 'vitest';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';

const server = await startTestServer();

describe('GET /me', () => {
  it('gives a new account the private defaults', async () => {
    const { api } = await createTestUser(server);

    const { settings } = await api.account.getAccount();

    expect(settings).toMatchObject({ hideEnds: true, endTrimMeters: 400, defaultPostVisibility: 'friends' });
  });
});

describe('PUT /me/profile', () => {
  it('stores the handle in lower case', async () => {
    const { api } = await createTestUser(server);

    const account = await api.account.updateProfile({ handle: 'SamRuns', displayName: 'Sam Vidal' });

    expect(account.handle).toBe('samruns');
  });

  it('refuses a handle that differs from a taken one only in letter case', async () => {
    await createTestUser(server, { handle: 'lucia' });
    const { api } = await createTestUser(server);

    const result = api.account.updateProfile({ handle: 'LUCIA', displayName: 'Lucía' });

    await expect(result).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  it.each(['ab', 'a'.repeat(21), 'sam runs'])('refuses the handle %j', async (handle) => {
    const { api } = await createTestUser(server);

    const result = api.account.updateProfile({ handle, displayName: 'Sam' });

    await expect(result).rejects.toThrow('handle must be 3 to 20 letters, digits or underscores');
  });
});

describe('PATCH /me/settings', () => {
  it('ignores a delayed edit of the same setting', async () => {
    const { api } = await createTestUser(server);
    await api.account.updateSettings({ settings: { hideEnds: true }, editedAt: 2 });

    const { settings } = await api.account.updateSettings({ settings: { hideEnds: false }, editedAt: 1 });

    expect(settings.hideEnds).toBe(true);
  });

  it('applies a delayed edit of another setting', async () => {
    const { api } = await createTestUser(server);
    await api.account.updateSettings({ settings: { unitSystem: 'imperial' }, editedAt: 2 });

    const { settings } = await api.account.updateSettings({ settings: { endTrimMeters: 800 }, editedAt: 1 });

    expect(settings).toMatchObject({ unitSystem: 'imperial', endTrimMeters: 800 });
  });
});

describe('/me/privacy-zones/{id}', () => {
  it('replaces a zone with its newer edit', async () => {
    const { api } = await createTestUser(server);
    const zone = buildZoneEdit();
    await api.account.savePrivacyZone(zone);

    const { zones } = await api.account.savePrivacyZone({ ...zone, radiusMeters: 1000, editedAt: 2 });

    expect(zones).toEqual([{ id: zone.id, kind: 'home', lat: 51.335, lon: 12.362, radiusMeters: 1000 }]);
  });

  it.each([199, 1001])('refuses a radius of %i m', async (radiusMeters) => {
    const { api } = await createTestUser(server);

    await expect(api.account.savePrivacyZone(buildZoneEdit({ radiusMeters }))).rejects.toThrow('radiusMeters must be');
  });

  it('does not restore a deleted zone from a delayed request', async () => {
    const { api } = await createTestUser(server);
    const zone = buildZoneEdit();
    await api.account.deletePrivacyZone({ id: zone.id, editedAt: 2 });

    const { zones } = await api.account.savePrivacyZone(zone);

    expect(zones).toEqual([]);
  });

  it("does not delete another user's zone", async () => {
    const [owner, stranger] = await createUserPair(server);
    const zone = buildZoneEdit();
    await owner.api.account.savePrivacyZone(zone);

    await stranger.api.account.deletePrivacyZone({ id: zone.id, editedAt: 2 });

    expect((await owner.api.account.getAccount()).zones).toHaveLength(1);
  });

  it('refuses a 21st zone', async () => {
    const { api } = await createTestUser(server);
    for (let index = 0; index < 20; index++) await api.account.savePrivacyZone(buildZoneEdit());

    await expect(api.account.savePrivacyZone(buildZoneEdit())).rejects.toThrow('at most 20 privacy zones');
  });
});
