import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { getAccount, updateSetting } from '../../data/account.ts';
import { startRecording } from '../recording/recording-actions.ts';

it('shows the totals in the units chosen under Units and voice', async () => {
  await renderApp(await createTestApp(), '/account');
  await pressButton('Units and voice');

  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));

  await pressButton('Back');
  expect(screen.getByLabelText('This week: 0.0 mi')).toBeOnTheScreen();
});

it('switches voice updates on', async () => {
  const app = await createTestApp();
  await renderApp(app, '/units');

  await userEvent.press(screen.getByRole('switch', { name: 'Voice updates' }));

  expect(getAccount(app).settings.isVoiceEnabled).toBe(true);
});

it('warns about unsynced items before signing out', async () => {
  const app = await createTestApp();
  app.platform.connectivity.setOnline(false);
  updateSetting(app, 'endTrimMeters', 600);
  await renderApp(app, '/account');

  await pressButton('Sign out');

  expect(screen.getByText('1 item isn’t uploaded yet')).toBeOnTheScreen();
});

it('stops a recording on sign-out', async () => {
  const app = await createTestApp();
  await startRecording(app, 'run');
  await renderApp(app, '/account');
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(app.platform.location.isRecordingUpdatesActive()).toBe(false);
});
