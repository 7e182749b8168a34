import { describe, expect, it } from 'vitest';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

it('gives a stranger the public fields of a profile only', async () => {
  const [viewer, user] = await createUserPair(server);

  expect(await viewer.api.profiles.getProfile({ userId: user.id })).toEqual({
    id: user.id,
    handle: user.handle,
    displayName: 'Test Runner',
    avatarKey: null,
    relationship: 'none',
    presence: null,
  });
});

describe('handle search', async () => {
  const viewer = await createTestUser(server, { handle: 'lucas' });
  await createTestUser(server, { handle: 'lucia_p', displayName: 'Zoe', email: 'private@example.com' });

  it.each(['luc', 'LUCIA', ' @lucia_p '])('finds other users by the prefix "%s"', async (handle) => {
    expect(await viewer.api.profiles.search({ handle })).toMatchObject([{ handle: 'lucia_p' }]);
  });

  it.each(['cia_p', 'l_c', '%%%', 'Zoe', 'private@example.com'])('finds nobody for "%s"', async (handle) => {
    expect(await viewer.api.profiles.search({ handle })).toEqual([]);
  });

  it.each(['lu', '@lu', ' lu '])('refuses "%s", which has fewer than three characters', async (handle) => {
    await expect(viewer.api.profiles.search({ handle })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  it('returns at most ten users', async () => {
    for (let index = 0; index < 11; index++) await createTestUser(server, { handle: `club_${index}` });

    expect(await viewer.api.profiles.search({ handle: 'club' })).toHaveLength(10);
  });

  it('refuses the 121st search within ten minutes', async () => {
    const { api } = await createTestUser(server);
    await Promise.all(Array.from({ length: 120 }, () => api.profiles.search({ handle: 'luc' })));

    await expect(api.profiles.search({ handle: 'luc' })).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});
