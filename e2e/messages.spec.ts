import { expect } from '@playwright/test';
import { createFriendship, sendTestMessage } from '../apps/server/test/test-social.ts';
import { test } from './support/fixtures.ts';
import { sendMessage } from './support/messages.ts';

test('two users become friends and exchange messages', async ({ createUser, openPhone }) => {
  const sam = await createUser({ handle: 'samruns', displayName: 'Sam Vidal' });
  const lucia = await createUser({ handle: 'lucia_p', displayName: 'Lucía P.' });
  const { page: samPage } = await openPhone(sam, { path: '/friends' });
  const { page: luciaPage } = await openPhone(lucia, { path: '/account' });

  await samPage.getByRole('searchbox', { name: 'Search by handle' }).fill('@Luc');
  await samPage.getByRole('button', { name: 'Add friend Lucía P.' }).click();
  await luciaPage.getByRole('button', { name: 'Friends 1 new' }).click();
  await luciaPage.getByRole('tab', { name: 'Incoming' }).click();
  await luciaPage.getByRole('button', { name: 'Accept Sam Vidal' }).click();
  await luciaPage.getByRole('button', { name: 'Back' }).click();

  await samPage.getByRole('button', { name: 'Message Lucía P.' }).click();
  await sendMessage(samPage, 'Easy 5k tomorrow?');
  await luciaPage.getByRole('tab', { name: 'Inbox, 1 new' }).click();
  await luciaPage.getByRole('button', { name: 'Sam Vidal, Online, 1 unread' }).click();
  await sendMessage(luciaPage, '¡Sí! 🏃🏽‍♀️');

  await expect(samPage.getByRole('button', { name: 'Lucía: ¡Sí! 🏃🏽‍♀️' })).toBeVisible();
  await expect(samPage.getByText(/^Read /)).toBeVisible();
});

test('a long conversation opens at its end and pages back to its start', async ({ user, createUser, openPhone }) => {
  const friend = await createUser();
  await createFriendship(user, friend);
  for (let number = 1; number <= 110; number++) await sendTestMessage(friend, user, `Lap ${number}.`);
  const { page } = await openPhone(user, { path: `/conversation/${friend.id}` });
  await expect(page.getByText('Lap 110.')).toBeInViewport();

  await page.getByText('Lap 110.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Lap 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
