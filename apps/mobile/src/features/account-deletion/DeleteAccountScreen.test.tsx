import { expect, it, jest } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { buildTestDraft } from '../../../test/test-posts.ts';
import { enqueuePost } from '../posts/post-uploads.ts';

const getField = () => screen.getByLabelText('Type DELETE to confirm');
const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

async function createApp() {
  const app = await createTestApp();
  app.fakeApi.setHandler('accountDeletion.getContentCounts', () => ({ activityCount: 98, postCount: 14 }));
  app.fakeApi.setHandler('accountDeletion.deleteAccount', () => undefined);
  return app;
}

async function confirmDeletion() {
  await userEvent.paste(getField(), 'DELETE');
  await userEvent.press(getDeleteButton());
}

it('shows the counts of the server', async () => {
  await renderApp(await createApp(), '/delete-account');

  expect(await screen.findByText('98 activities')).toBeOnTheScreen();
  expect(screen.getByText('14 pins and their photos')).toBeOnTheScreen();
});

it('also counts a queued pin', async () => {
  const app = await createApp();
  enqueuePost(app, buildTestDraft({ isNew: true }));

  await renderApp(app, '/delete-account');

  expect(await screen.findByText('15 pins and their photos')).toBeOnTheScreen();
});

it('counts the activities on the phone when the server fails', async () => {
  const app = await createTestApp();
  storeTestActivity(app);

  await renderApp(app, '/delete-account');

  expect(await screen.findByText('1 activity')).toBeOnTheScreen();
});

it.each(['', 'DELET', 'delete'])('disables the button for the text %j', async (text) => {
  await renderApp(await createApp(), '/delete-account');

  await userEvent.paste(getField(), text);

  expect(getDeleteButton()).toBeDisabled();
});

it('explains the disabled button while offline', async () => {
  const app = await createApp();
  app.platform.connectivity.setOnline(false);
  await renderApp(app, '/delete-account');

  await userEvent.paste(getField(), 'DELETE');

  expect(screen.getByText('Offline. Connect to delete.')).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

it('confirms the deletion on Sign-in', async () => {
  await renderApp(await createApp(), '/delete-account');

  await confirmDeletion();

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});

it('clears cached images and temporary exports', async () => {
  const app = await createApp();
  await renderApp(app, '/delete-account');
  app.platform.fileStore.addFile('export.zip', new Uint8Array(1));
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

  await confirmDeletion();

  await screen.findByText('Your account was deleted.');
  expect(clearDiskCache).toHaveBeenCalled();
  expect(app.platform.fileStore.listFiles()).toEqual([]);
});

it('keeps the typed text after a server error', async () => {
  const app = await createApp();
  app.fakeApi.setError('accountDeletion.deleteAccount', 'SERVICE_UNAVAILABLE');
  await renderApp(app, '/delete-account');

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
  expect(getField()).toHaveDisplayValue('DELETE');
});

it('opens Export', async () => {
  await renderApp(await createApp(), '/delete-account');
  const navigate = jest.spyOn(router, 'navigate').mockReturnValueOnce();

  await pressButton('Export my data first');

  expect(navigate).toHaveBeenCalledWith('/export');
});
