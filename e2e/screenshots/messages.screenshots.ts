import { expect } from '@playwright/test';
import { DEMO_FRIENDS, getDemoUserId } from '@streetglow/dev/demo/demo-people.ts';
import { removeMessage } from '@streetglow/server/features/messages/messages';
import { recordConnection } from '@streetglow/server/features/presence/presence';
import { createFriendship, sendTestMessage } from '../../apps/server/test/test-social.ts';
import { getComposer, sendMessage } from '../support/messages.ts';
import { test } from './support/fixtures.ts';

const LONG_NAME = 'Maximiliana Fernández de la Cuadra-Salce';

test('inbox and conversation', async ({ user, server, openPhone, captureScreen }) => {
  const luciaId = await getDemoUserId(server.context, DEMO_FRIENDS.lucia);
  const phone = await openPhone(user, { path: '/inbox' });
  const { page } = phone;
  await recordConnection(server.context, crypto.randomUUID(), await getDemoUserId(server.context, DEMO_FRIENDS.mateo));
  const luciaRow = page.getByRole('button', { name: 'Lucía P., Online, Recording now' });
  await expect(luciaRow).toBeVisible();
  await captureScreen('inbox', 'filled');

  await luciaRow.click();
  await expect(page.getByText('Perfect morning for it')).toBeVisible();
  await captureScreen('conversation', 'filled');
  await page.getByText('Perfect morning for it').click();
  await captureScreen('conversation', 'message-details');
  await page.getByRole('button', { name: 'Report message' }).click();
  await expect(page.getByText('Spam or a scam')).toBeVisible();
  await captureScreen('report', 'reasons');
  await page.getByText('Spam or a scam').click();
  await page.getByRole('textbox', { name: 'Details' }).fill('I think this account was taken over.');
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('report', 'error');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard report' }).click();

  await sendMessage(page, 'Two minutes behind you');
  await expect(page.getByText('Waiting to send')).toBeInViewport();
  await captureScreen('conversation', 'offline');
  await phone.launchApp('/inbox');
  await expect(page.getByText('You: Two minutes behind you')).toBeVisible();
  await captureScreen('inbox', 'offline');

  await page.routeWebSocket(/\/realtime$/, (socket) => socket.close());
  await phone.failRequests(/^PUT \/messages/, 403);
  await phone.launchApp(`/conversation/${luciaId}`);
  await phone.setOnline(true);
  await expect(page.getByText('Perfect morning for it')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry message' })).toBeInViewport();
  await captureScreen('conversation', 'reconnecting-failed');
  await page.getByRole('button', { name: 'Delete message' }).click();
  await captureScreen('conversation', 'delete');
});

test('message requests', async ({ user, openPhone, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/inbox' });
  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByText('@ana_k')).toBeVisible();
  await captureScreen('new-message', 'filled');

  await page.getByRole('searchbox', { name: 'Search by handle' }).fill('elena_a');
  await page.getByRole('button', { name: 'Elena Acosta' }).click();
  await expect(page.getByText('You can send one message')).toBeVisible();
  await captureScreen('conversation', 'new-request');
  await sendMessage(page, 'Hi! Which fountain was that in your pin?');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await captureScreen('conversation', 'request-sent');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('Dani T.')).toBeVisible();
  await captureScreen('inbox', 'requests');
  await page.getByText('Dani T.').click();
  await expect(page.getByRole('button', { name: 'Dani: Hi!' })).toBeVisible();
  await captureScreen('conversation', 'request-received');
});

test('messages of a new account', async ({ server, createUser, openPhone, captureScreen }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: LONG_NAME })];
  const phone = await openPhone(user, { path: '/account' });
  const { page } = phone;
  const restoreInbox = await phone.failRequests(/^GET \/threads$/, 503);
  const releaseInbox = await phone.holdRequests(/^GET \/threads$/);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await captureScreen('inbox', 'loading');
  releaseInbox();
  await expect(page.getByText('Couldn’t load your messages')).toBeVisible();
  await captureScreen('inbox', 'error');
  restoreInbox();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No messages')).toBeVisible();
  await captureScreen('inbox', 'empty');

  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('No requests')).toBeVisible();
  await captureScreen('inbox', 'requests-empty');
  await page.getByRole('tab', { name: 'Accepted' }).click();
  await page.getByRole('button', { name: 'Start a conversation' }).click();
  await expect(page.getByText('Who’s it for?')).toBeVisible();
  await captureScreen('new-message', 'empty');

  await createFriendship(user, friend);
  const restoreThread = await phone.failRequests(/^GET .*\/thread$/, 503);
  const releaseThread = await phone.holdRequests(/^GET .*\/thread$/);
  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen('conversation', 'loading');
  releaseThread();
  await expect(page.getByText('Couldn’t load this conversation')).toBeVisible();
  await captureScreen('conversation', 'error');
  restoreThread();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Say hi')).toBeVisible();
  await captureScreen('conversation', 'empty');

  await sendTestMessage(friend, user, 'נתראה מחר בשבע ליד המגדלור? אני מביאה מים 🏃🏽‍♀️');
  await removeMessage(server.context.database, (await sendTestMessage(friend, user)).id);
  await sendMessage(page, `Ye${'s'.repeat(60)}`);
  await getComposer(page).fill('One more lap of the park. '.repeat(78));
  await expect(page.getByText('Sent', { exact: true })).toBeInViewport();
  await captureScreen('conversation', 'longest-text');

  await friend.api.friends.blockUser({ userId: user.id });
  await expect(page.getByText('Account not available')).toBeVisible();
  await captureScreen('conversation', 'unavailable');
});
