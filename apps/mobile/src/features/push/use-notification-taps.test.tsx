import { expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createSignedOutApp, createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { signInTestAccount } from '../../../test/test-account.ts';
import { storeTestActivity } from '../../../test/test-activities.ts';

const SENDER_ID = '00000000-0000-4000-8000-000000000002';

async function tapNotification({ platform }: Pick<TestApp, 'platform'>, kind: string, senderId = SENDER_ID) {
  await act(async () => {
    platform.notifications.tapNotification({ kind, senderId });
    await new Promise((resolve) => setTimeout(resolve));
  });
}

it('opens the incoming requests for a friend request', async () => {
  const app = await createTestApp();
  await renderApp(app);
  await tapNotification(app, 'friend_request');
  expect(await screen.findByRole('tab', { name: /^Incoming/ })).toBeSelected();
});

it('opens the conversation for a message that launched the app', async () => {
  const app = await createTestApp();
  await tapNotification(app, 'message');
  await renderApp(app);
  await waitFor(() => expect(app.fakeApi.getInputs('messages.findThread')).toContainEqual({ userId: SENDER_ID }));
});

it.each(['/', '/account', '/history'])('opens the Map at the friend from %s', async (path) => {
  const app = await createTestApp();
  await renderApp(app, path);
  await tapNotification(app, 'live_share');
  expect(await screen.findByRole('heading', { name: 'Live location' })).toBeOnTheScreen();
});

it('hides the sheet of the screen that it leaves', async () => {
  const app = await createTestApp();
  await renderApp(app);
  await pressButton('Map layers');
  const sheetTitle = screen.getByRole('heading', { name: 'Show on the map' });
  await tapNotification(app, 'message');
  await waitFor(() => expect(sheetTitle).not.toBeOnTheScreen());
});

it('prefers the launching tap to an unsaved activity', async () => {
  const app = await createTestApp();
  storeTestActivity(app, { state: 'finished' });
  await tapNotification(app, 'live_share');
  await renderApp(app);
  expect(await screen.findByRole('heading', { name: 'Live location' })).toBeOnTheScreen();
});

it('ignores invalid routing data', async () => {
  const app = await createTestApp();
  await renderApp(app);
  await tapNotification(app, 'message', '../delete-account');
  expect(screen.getByRole('button', { name: 'Map layers' })).toBeOnTheScreen();
});

it('does not follow a tap from before the sign-in', async () => {
  const app = createSignedOutApp();
  await renderApp(app);
  await tapNotification(app, 'message');
  await act(() => signInTestAccount(app));
  await screen.findByRole('button', { name: 'Map layers' });
  expect(app.fakeApi.getInputs('messages.findThread')).toEqual([]);
});
