import { expect } from '@playwright/test';
import { computeDistanceMeters } from '@streetglow/core/geometry';
import { RAMBLA } from '@streetglow/dev/demo/city/landmarks.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from '../apps/server/test/test-social.ts';
import { test } from './support/fixtures.ts';
import { getFriendDot, startSharedRun } from './support/live.ts';
import { finishRecording } from './support/recording.ts';

test('acceptance 8: an unaccepted message request reveals no presence or live location', async ({
  user,
  createUser,
  openPhone,
}) => {
  const runner = await createUser({ displayName: 'Bea Runner' });
  await sendTestMessage(user, runner, 'Run together?');
  await startSharedRun(await openPhone(runner, { path: '/record' }));

  const phone = await openPhone(user, { path: `/conversation/${runner.id}` });
  const { page } = phone;
  await expect(page.getByText('You can write again once Bea accepts.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Online' })).toBeHidden();
  await expect(page.getByText(/Recording now|Sharing live location/)).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Nearby: No pins yet', exact: true })).toBeVisible();
  await expect(getFriendDot(phone, runner)).toBeHidden();
  expect(await user.api.live.listLocations()).toEqual([]);

  // The same screens show both to a friend, so the relationship is the only cause of their absence.
  await createFriendship(user, runner);
  await getFriendDot(phone, runner).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Online' })).toBeVisible();
});

test('acceptance 9: the dot disappears for a friend within 15 s of Finish', async ({ user, createUser, openPhone }) => {
  const runner = await createUser({ displayName: 'Bea Runner' });
  await createFriendship(user, runner);
  const phone = await openPhone(user);
  const runnerPhone = await openPhone(runner, { path: '/record' });
  await startSharedRun(runnerPhone);
  await expect(getFriendDot(phone, runner)).toBeVisible();

  await finishRecording(runnerPhone);

  await expect(getFriendDot(phone, runner)).toBeHidden({ timeout: 15_000 });
});

test('a live-share push opens the Map at the friend', async ({ user, createUser, openPhone, server }) => {
  const runner = await createUser({ displayName: 'Bea Runner' });
  await createFriendship(user, runner);
  const phone = await openPhone(user, { path: '/account' });
  await phone.page.getByRole('button', { name: 'History' }).click();
  await expect.poll(() => server.context.database.selectFrom('deviceTokens').select('token').execute()).toHaveLength(1);
  await phone.setLocked(true);
  await runner.api.live.updateShare(buildLiveUpdate({ position: RAMBLA.malvin }));
  await expect.poll(() => phone.listPushes()).toMatchObject([{ title: 'Bea Runner' }]);

  await phone.tapNotification((await phone.listPushes())[0]!.routingData);

  await expect(phone.page.getByRole('heading', { name: 'Bea Runner' })).toBeVisible();
  await expect.poll(async () => computeDistanceMeters((await phone.getMap()).region, RAMBLA.malvin)).toBeLessThan(50);
});
