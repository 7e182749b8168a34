import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { finishActivity, ROUTE_ORIGIN } from '../../../test/test-recording.ts';
import { startRecording } from './recording-actions.ts';
import { getRecording } from './recording-state.ts';

describe('before Start', () => {
  it('searches for GPS until the first fix', async () => {
    await renderApp(await createTestApp(), '/record');
    expect(await screen.findByText('Finding GPS…')).toBeOnTheScreen();
  });

  it.each([
    [30, 'GPS ready'],
    [31, 'Weak GPS'],
  ])('reports an accuracy of %d m as "%s"', async (accuracyMeters, expectedText) => {
    const app = await createTestApp();
    await renderApp(app, '/record');
    await waitFor(() => expect(app.platform.location.getWatcherCount()).toBe(1));
    await act(() => app.platform.location.setPosition({ ...ROUTE_ORIGIN, accuracyMeters }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Start once an undetermined location permission is granted', async () => {
    const app = await createTestApp();
    app.platform.permissions.setStatus('location', 'undetermined');
    await renderApp(app, '/record');
    await pressButton('Continue');
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it.each<['denied' | 'approximate', string]>([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
  ])('leads to the settings when location is %s', async (status, expectedHeading) => {
    const app = await createTestApp();
    app.platform.permissions.setStatus('location', status);
    await renderApp(app, '/record');
    await screen.findByRole('heading', { name: expectedHeading });
    await pressButton('Open Settings');
    expect(app.platform.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('leads to the location settings while the system switch is off', async () => {
    const app = await createTestApp();
    app.platform.location.setLocationServiceEnabled(false);
    const openServiceSettings = jest.spyOn(app.platform.location, 'openServiceSettings');
    await renderApp(app, '/record');
    await pressButton('Open Settings');
    expect(openServiceSettings).toHaveBeenCalledTimes(1);
  });

  it('offers no Start while the system switch is off', async () => {
    const app = await createTestApp();
    app.platform.location.setLocationServiceEnabled(false);
    await renderApp(app, '/record');
    await screen.findByRole('heading', { name: 'Location is turned off' });
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it.each<['backgroundLocation' | 'motion', string, RegExp]>([
    ['backgroundLocation', 'Recording may stop when locked', /“Always”/],
    ['motion', 'Motion access is off', /saved as unverified/],
  ])('explains the effect of a refused %s permission', async (name, warningTitle, expectedExplanation) => {
    const app = await createTestApp();
    app.platform.permissions.setStatus(name, 'denied');
    await renderApp(app, '/record');
    await pressButton(warningTitle);
    expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  });

  it('leads back to an unsaved activity', async () => {
    const app = await createTestApp();
    await startRecording(app, 'run');
    await renderApp(app, '/record');
    await act(() => finishActivity(app));
    await pressButton('Review activity');
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('before Start on a small screen', () => {
  const regularWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...regularWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it('shows the second warning only after the first is dismissed', async () => {
    const app = await createTestApp();
    app.platform.permissions.setStatus('backgroundLocation', 'denied');
    app.platform.permissions.setStatus('motion', 'denied');
    await renderApp(app, '/record');
    await screen.findByText('Recording may stop when locked');
    expect(screen.queryByText('Motion access is off')).toBeNull();

    await pressButton('Recording may stop when locked');
    await pressButton('Not now');
    expect(await screen.findByText('Motion access is off')).toBeOnTheScreen();
  });
});

describe('Start', () => {
  it('counts down to a recording of the chosen type', async () => {
    const app = await createTestApp();
    await renderApp(app, '/record');
    await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));
    await pressButton('Start');
    expect(await screen.findByRole('timer', { name: 'Starting in 3' })).toBeOnTheScreen();
    expect(getRecording(app)?.type).toBe('ride');
  });

  it('asks for an undetermined motion permission', async () => {
    const app = await createTestApp();
    app.platform.permissions.setStatus('motion', 'undetermined');
    await renderApp(app, '/record');
    await pressButton('Start');
    await screen.findByRole('timer');
    expect(app.platform.permissions.promptedNames).toEqual(['motion']);
  });

  it('reports location updates that fail to start', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const app = await createTestApp();
    jest.spyOn(app.platform.location, 'startRecordingUpdates').mockRejectedValue(new Error('start refused'));
    await renderApp(app, '/record');
    await pressButton('Start');
    expect(await screen.findByText(/^Couldn’t start/)).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  async function renderCountdown() {
    const app = await createTestApp();
    await startRecording(app, 'run', 3000);
    await renderApp(app, '/record');
    return app;
  }

  it('can be skipped', async () => {
    await renderCountdown();
    await pressButton('Start now');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const app = await renderCountdown();
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Start' });
    expect(app.platform.location.isRecordingUpdatesActive()).toBe(false);
  });
});
