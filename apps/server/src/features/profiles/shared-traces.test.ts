import { DAY_MS } from '@streetglow/core/clock';
import { beforeEach, expect, it } from 'vitest';
import { uploadTestActivity } from '../../../test/test-activities.ts';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

let owner: TestUser;
let friend: TestUser;

beforeEach(async () => {
  [owner, friend] = await createUserPair(server);
  await createFriendship(owner, friend);
});

async function listTraces(viewer: TestUser) {
  return (await viewer.api.profiles.listTraces({ userId: owner.id })).traces;
}

it.each([
  ['everyone', 1],
  ['friends', 1],
  ['only_me', 0],
] as const)('with visibility %s shows a friend %i traces', async (traceVisibility, expectedCount) => {
  await uploadTestActivity(owner, { traceVisibility });

  expect(await listTraces(friend)).toHaveLength(expectedCount);
});

it('shows a stranger no trace, even one for everyone', async () => {
  await uploadTestActivity(owner, { traceVisibility: 'everyone' });

  expect(await listTraces(await createTestUser(server))).toEqual([]);
});

it('gives no totals and no times', async () => {
  await uploadTestActivity(owner);

  const [trace] = await listTraces(friend);

  expect(Object.keys(trace!).sort()).toEqual(['activityId', 'day', 'encodedLines', 'title', 'type', 'visibleMeters']);
});

it.each([
  ['America/Montevideo', '2027-01-07'],
  ['+02:00', '2027-01-08'],
])('dates a trace in the time zone %s', async (timeZone, expectedDay) => {
  await uploadTestActivity(owner, { timeZone, startedAt: Date.parse('2027-01-08T01:00:00Z') });

  expect(await listTraces(friend)).toMatchObject([{ day: expectedDay }]);
});

it('continues with the oldest trace after a page of 20', async () => {
  for (let dayNumber = 0; dayNumber < 21; dayNumber++) {
    await uploadTestActivity(owner, {
      type: 'ride',
      startedAt: Date.parse('2026-12-01T12:00:00Z') + dayNumber * DAY_MS,
    });
  }
  const { nextCursor } = await friend.api.profiles.listTraces({ userId: owner.id });

  const page = await friend.api.profiles.listTraces({ userId: owner.id, cursor: nextCursor! });

  expect(page).toMatchObject({ traces: [{ day: '2026-12-01' }], nextCursor: null });
});
