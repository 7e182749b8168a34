import { describe, expect, it, jest } from '@jest/globals';
import type { ActivityType } from '@streetglow/core/activity';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../../test/render-app.tsx';
import { dragMapTo, listPolylineIds, TEST_GLOW } from '../../../../test/test-map.ts';
import { buildFix, finishActivity, recordMovement } from '../../../../test/test-recording.ts';
import { findUnsavedActivity } from '../../activities/local-activities.ts';
import { pauseRecording, startRecording } from '../recording-actions.ts';

/** Creates an app that has recorded 1.8 km in ten minutes. */
async function createRecordingApp(type: ActivityType = 'run') {
  const app = await createTestApp();
  await startRecording(app, type);
  await recordMovement(app, { seconds: 600 });
  return app;
}

async function renderRecording(type?: ActivityType) {
  const app = await createRecordingApp(type);
  await renderApp(app, '/record');
  return app;
}

async function pressAndHoldFinishButton(duration = 1500) {
  await userEvent.longPress(screen.getByRole('button', { name: 'Hold to finish' }), { duration });
}

describe('metrics', () => {
  it.each<[ActivityType, string]>([
    ['run', 'Distance: 1.80 km'],
    ['run', 'Time: 10:00'],
    ['run', 'Moving time: 10:00'],
    ['run', 'Pace: 5:33'],
    ['run', 'Avg pace: 5:33'],
    ['ride', 'Avg km/h: 10.8'],
  ])('of a %s include "%s"', async (type, expectedLabel) => {
    await renderRecording(type);
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('follows the runner', async () => {
    const app = await renderRecording();
    await act(() => recordMovement(app, { seconds: 100, startMeters: 1800 }));
    expect(app.platform.map.animatedRegions.at(-1)?.lon).toBe(buildFix(app, 2100).lon);
  });

  it('keeps its glow when the runner enters another area offline', async () => {
    const app = await createTestApp();
    await startRecording(app, 'run');
    app.fakeApi.setHandler('glow.list', () => TEST_GLOW);
    await renderApp(app, '/record');
    await dragMapTo(app, buildFix(app, 0));
    await waitFor(() => expect(listPolylineIds(app)).toContain('glow:street'));
    await act(() => app.platform.connectivity.setOnline(false));
    await dragMapTo(app, buildFix(app, 20_000));
    expect(listPolylineIds(app)).toContain('glow:street');
  });

  it('stops following after a drag', async () => {
    const app = await renderRecording();
    await act(() => app.platform.map.getProps().onDragStart?.());
    await act(() => recordMovement(app, { seconds: 100, startMeters: 1800 }));
    expect(app.platform.map.animatedRegions.at(-1)?.lon).toBe(buildFix(app, 1800).lon);
  });

  it('follows again on request', async () => {
    const app = await renderRecording();
    await act(() => app.platform.map.getProps().onDragStart?.());
    await act(() => recordMovement(app, { seconds: 100, startMeters: 1800 }));
    await pressButton('Follow my location');
    expect(app.platform.map.animatedRegions.at(-1)?.lon).toBe(buildFix(app, 2100).lon);
  });
});

describe('pausing', () => {
  it('confirms Pause with a banner', async () => {
    await renderRecording();
    await pressButton('Pause');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('confirms Pause with a haptic', async () => {
    const app = await renderRecording();
    await pressButton('Pause');
    expect(app.platform.haptics.triggeredPatterns).toEqual(['impact']);
  });

  it('resumes', async () => {
    const app = await renderRecording();
    await act(() => pauseRecording(app));
    await pressButton('Resume');
    expect(findUnsavedActivity(app)?.state).toBe('recording');
  });

  it('reports an auto-pause', async () => {
    const app = await renderRecording();
    await act(() => recordMovement(app, { seconds: 15, startMeters: 1800, metersPerSecond: 0 }));
    expect(await screen.findByText('Auto-paused')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('opens the Summary after a hold', async () => {
    await renderRecording();
    await pressAndHoldFinishButton();
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('shows its progress until the activity is stored', async () => {
    const app = await renderRecording();
    jest.spyOn(app.platform.stepCounter, 'stopCounting').mockReturnValue(Promise.withResolvers<never>().promise);
    await pressAndHoldFinishButton();
    expect(await screen.findByText('Finishing your run…')).toBeOnTheScreen();
  });

  it('does nothing when the hold ends early', async () => {
    const app = await renderRecording();
    await pressAndHoldFinishButton(500);
    expect(findUnsavedActivity(app)?.state).toBe('recording');
  });

  it('works without holding, through a confirmation', async () => {
    await renderRecording();
    await pressButton('Hold to finish');
    await pressButton('Finish run');
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('offers to discard a recording without distance', async () => {
    const app = await createTestApp();
    await startRecording(app, 'walk');
    await renderApp(app, '/record');
    await pressAndHoldFinishButton();
    await pressButton('Discard walk');
    await waitFor(() => expect(findUnsavedActivity(app)).toBeNull());
  });

  it('reports a failed write and stays paused', async () => {
    jest.spyOn(console, 'warn').mockReturnValue();
    const app = await renderRecording();
    app.platform.database.setReadOnly(true);
    await pressAndHoldFinishButton();
    expect(await screen.findByText(/^Couldn’t finish/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });
});

describe('status', () => {
  it('reads "Saved on device" while offline', async () => {
    const app = await renderRecording();
    await act(() => app.platform.connectivity.setOnline(false));
    expect(await screen.findByText('Saved on device')).toBeOnTheScreen();
  });

  it('warns of a full disk instead of reading "Saved on device"', async () => {
    jest.spyOn(console, 'warn').mockReturnValue();
    const app = await createRecordingApp();
    app.platform.connectivity.setOnline(false);
    app.platform.database.setReadOnly(true);
    await recordMovement(app, { seconds: 1, startMeters: 1800 });
    await renderApp(app, '/record');
    expect(await screen.findByRole('button', { name: 'Your phone’s storage is full' })).toBeOnTheScreen();
    expect(screen.queryByText('Saved on device')).toBeNull();
  });

  it('warns when fixes stop', async () => {
    const app = await createRecordingApp();
    app.platform.clock.advanceTime(31_000);
    await renderApp(app, '/record');
    expect(await screen.findByRole('button', { name: 'No GPS signal' })).toBeOnTheScreen();
  });

  it('warns of a revoked location permission', async () => {
    const app = await createRecordingApp();
    app.platform.permissions.setStatus('location', 'denied');
    await renderApp(app, '/record');
    expect(await screen.findByRole('button', { name: 'Location access is off' })).toBeOnTheScreen();
  });

  it('lets the user dismiss the battery warning that follows a signal gap', async () => {
    const app = await createRecordingApp();
    app.platform.location.setBatteryOptimizationEnabled(true);
    app.platform.clock.advanceTime(100_000);
    await recordMovement(app, { seconds: 10, startMeters: 2100 });
    await renderApp(app, '/record');
    await pressButton('Battery saving may cause gaps');
    await pressButton('Not now');
    expect(screen.queryByRole('button', { name: 'Battery saving may cause gaps' })).toBeNull();
  });
});

describe('navigation', () => {
  it('returns from another tab through the recording bar', async () => {
    await renderRecording();
    await pressButton('Minimize');
    await pressButton('Return to your run. Recording, 1.80 km, 10:00');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('opens a recording at launch', async () => {
    await renderApp(await createRecordingApp());
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('opens an unsaved Summary at launch', async () => {
    const app = await createRecordingApp();
    await finishActivity(app);
    await renderApp(app);
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('stays on a screen that a link opened', async () => {
    await renderApp(await createRecordingApp(), '/account');
    expect(await screen.findByRole('button', { name: /^Return to your run/ })).toBeOnTheScreen();
  });
});
