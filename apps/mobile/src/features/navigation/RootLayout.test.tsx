import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createSignedOutApp, createTestApp, renderApp } from '../../../test/render-app.tsx';
import { endSession } from '../../data/session.ts';
import { startRecording } from '../recording/recording-actions.ts';

describe('route guards', () => {
  it('opens Sign-in for a signed-out link to a guarded screen', async () => {
    await renderApp(createSignedOutApp(), '/privacy');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('leaves a guarded screen when the session ends', async () => {
    const app = await createTestApp();
    await renderApp(app, '/privacy');

    await act(() => endSession(app));

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('goes back to the Map tab from a screen that a link opened', async () => {
    await renderApp(await createTestApp(), '/privacy');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('leads a signed-out user from an unknown link to Sign-in', async () => {
    await renderApp(createSignedOutApp(), '/no-such-screen');

    await pressButton('Back to Streetglow');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('the tab bar during a recording', () => {
  async function renderDuringRecording(path: string) {
    const app = await createTestApp();
    await startRecording(app, 'run');
    await renderApp(app, path);
  }

  it('is hidden on the Record tab', async () => {
    await renderDuringRecording('/record');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

  it('returns to the recording from another tab', async () => {
    await renderDuringRecording('/account');

    await pressButton(/Return to your run/);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderWithFailingMap() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapView = jest.fn((): null => {
      throw new Error('simulated render error');
    });
    const app = await createTestApp({ platform: { MapView } });
    await startRecording(app, 'run');
    await renderApp(app, '/record');
    return { app, MapView };
  }

  it('shows the recovery screen while the recording continues', async () => {
    const { app } = await renderWithFailingMap();

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(app.platform.location.isRecordingUpdatesActive()).toBe(true);
  });

  it('returns to the recording after recovery', async () => {
    const { MapView } = await renderWithFailingMap();
    await screen.findByRole('heading', { name: 'Something went wrong' });
    MapView.mockReturnValue(null);

    await pressButton('Back to Streetglow');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
