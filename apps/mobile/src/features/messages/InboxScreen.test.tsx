import { beforeEach, expect, it } from '@jest/globals';
import type { Thread } from '@streetglow/api/contracts/messages';
import { act, screen, userEvent } from '@testing-library/react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, remountApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildProfile, buildThread } from '../../../test/test-social.ts';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

function setThreads(threadsByCategory: Record<string, Thread[]>) {
  app.fakeApi.setHandler('messages.listThreads', ({ category }) => ({
    threads: threadsByCategory[category] ?? [],
    nextCursor: null,
  }));
}

it('says "No messages" once Retry has loaded an empty inbox', async () => {
  await renderApp(app, '/inbox');
  await screen.findByRole('heading', { name: 'Couldn’t load your messages' });
  setThreads({});

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'No messages' })).toBeOnTheScreen();
});

it('lists a thread with its unread count, time and last message', async () => {
  setThreads({ accepted: [buildThread({ unreadCount: 2 })] });

  await renderApp(app, '/inbox');
  await layOutList('Conversations');

  expect(await screen.findByRole('button', { name: 'Lucía P., 2 unread, 06:00, Easy 5k tomorrow?' })).toBeOnTheScreen();
});

it('lists requests on their own tab', async () => {
  setThreads({
    requests: [buildThread({ state: 'request_received', otherUser: buildProfile({ displayName: 'Dani T.' }) })],
  });
  await renderApp(app, '/inbox');

  await userEvent.press(await screen.findByRole('tab', { name: 'Requests' }));
  await layOutList('Conversations');

  expect(await screen.findByRole('button', { name: /^Dani T\./ })).toBeOnTheScreen();
});

it('adds unread messages and requests up in the tab badge', async () => {
  app.fakeApi.setHandler('messages.getUnreadCounts', () => ({ messageCount: 2, requestCount: 1 }));

  await renderApp(app, '/account');

  expect(await screen.findByRole('tab', { name: 'Inbox, 3 new' })).toBeOnTheScreen();
});

it('lists the last known threads after a launch without a network', async () => {
  setThreads({ accepted: [buildThread()] });
  await renderApp(app, '/inbox');
  await screen.findByLabelText('Conversations');
  await act(() => app.platform.connectivity.setOnline(false));

  await remountApp(app, '/inbox');
  await layOutList('Conversations');

  expect(await screen.findByRole('button', { name: /^Lucía P\./ })).toBeOnTheScreen();
});
