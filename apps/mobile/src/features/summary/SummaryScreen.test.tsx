import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { sliceBatch } from '@streetglow/api/contracts/activities';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { colors } from '../../ui/tokens.ts';
import { findActivity, findActivityState } from '../activities/local-activities.ts';

type StorageOptions = Parameters<typeof storeTestActivity>[1];

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  app.platform.connectivity.setOnline(false);
});

async function renderSummary(options?: StorageOptions) {
  const { activity, points } = storeTestActivity(app, options);
  await renderApp(app, `/activity/${activity.id}`);
  await waitFor(() => expect(screen.queryByLabelText('Loading splits')).not.toBeOnTheScreen());
  return { id: activity.id, points };
}

describe('a finished activity', () => {
  it('is saved on the device while offline', async () => {
    await renderSummary({ state: 'finished' });

    await pressButton('Save');

    expect(await screen.findByText('Saved on device')).toBeOnTheScreen();
  });

  it('shows an error when Save fails on a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderSummary({ state: 'finished' });
    app.platform.database.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space/);
  });

  it.each<[string[], string | null]>([
    [['Back'], 'finished'],
    [['Discard', 'Cancel'], 'finished'],
    [['Discard', 'Discard run'], null],
  ])('after pressing %j has the state %s', async (buttonNames, expectedState) => {
    const { id } = await renderSummary({ state: 'finished' });

    for (const name of buttonNames) await pressButton(name);

    expect(findActivityState(app, id)).toBe(expectedState);
  });
});

describe('editing', () => {
  it('stores a new title', async () => {
    await renderSummary();

    await pressButton('Edit title');
    await userEvent.paste(screen.getByLabelText('Title'), 'Beach <3 🏖');
    await pressButton('Save title');

    expect(screen.getByRole('heading', { name: 'Beach <3 🏖' })).toBeOnTheScreen();
  });

  it('asks before dropping a typed title', async () => {
    await renderSummary();

    await pressButton('Edit title');
    await userEvent.paste(screen.getByLabelText('Title'), 'Beach');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Save this title?' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Beach');
  });

  it('changes the visibility', async () => {
    const { id } = await renderSummary();

    await pressButton(/Visibility/);
    await userEvent.press(screen.getByRole('radio', { name: /Only me/ }));

    expect(findActivity(app, id)?.traceVisibility).toBe('only_me');
  });
});

describe('a rejected upload', () => {
  beforeEach(async () => {
    app.platform.connectivity.setOnline(true);
    app.fakeApi.setError('activities.upsertActivity', 'FORBIDDEN');
    await renderSummary({ state: 'finished' });
    await pressButton('Save');
  });

  it('shows its reason', async () => {
    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    await pressButton('Retry upload');

    await waitFor(() => expect(app.fakeApi.getInputs('activities.upsertActivity')).toHaveLength(2));
  });
});

describe('notices', () => {
  it.each<[string, StorageOptions]>([
    ['Verified by steps', {}],
    ['No step data', { stepCount: null }],
    ['Too few steps for the distance', { stepCount: 10 }],
    ['More steps than expected', { stepCount: 50_000 }],
    ['Too fast for a run', { movement: 'drive' }],
    ['Moved like a motor vehicle', { type: 'ride', movement: 'drive' }],
    ['Too short to check', { lengthMeters: 30 }],
    ['600 m adds no glow', { statistics: { unverifiedMeters: 600 } }],
    ['GPS signal lost 2 times', { statistics: { signalGapCount: 2, signalGapMeters: 300 } }],
    ['This whole route is hidden', { lengthMeters: 700 }],
    ['Indoor run', { lengthMeters: 0, source: 'imported' }],
    ['No route was recorded', { lengthMeters: 0 }],
  ])('shows "%s" for %j', async (expectedText, options) => {
    await renderSummary(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not suggest driving when step data is missing', async () => {
    await renderSummary({ stepCount: null });

    expect(screen.getByText(/couldn’t be checked/)).not.toHaveTextContent(/vehicle|car|driv/);
  });

  it('offers the system settings when motion access is refused', async () => {
    app.platform.permissions.setStatus('motion', 'denied');
    await renderSummary({ stepCount: null });

    await pressButton('Open Settings');

    expect(app.platform.permissions.getSettingsOpenCount()).toBe(1);
  });
});

it('marks only the distances over which no other run was faster', async () => {
  storeTestActivity(app, { statistics: { bestEfforts: [{ distanceMeters: 1000, durationSeconds: 180 }] } });
  await renderSummary({ lengthMeters: 5500 });
  expect(screen.getByText(/^Fastest/)).toHaveTextContent('Fastest 5 km');
});

describe('route', () => {
  it('draws the start and the finish in grey', async () => {
    await renderSummary();

    expect(app.platform.map.getProps().polylines.filter(({ color }) => color === colors.hiddenTrace)).toHaveLength(2);
  });

  it('opens an interactive full-screen map', async () => {
    await renderSummary();

    await pressButton('Open full-screen map');

    expect(app.platform.map.getProps().isInteractive).toBe(true);
  });

  it('shares a GPX file while offline', async () => {
    await renderSummary();

    await pressButton('Share as GPX');
    await pressButton(/Without hidden parts/);

    await waitFor(() => expect(app.platform.shareSheet.sharedFiles).toMatchObject([{ fileType: 'gpx' }]));
  });

  it('offers no trimmed file of an entirely hidden route', async () => {
    await renderSummary({ lengthMeters: 700 });

    await pressButton('Share as GPX');

    expect(screen.getByRole('button', { name: /Without hidden parts/ })).toBeDisabled();
  });
});

describe('a restored activity without local points', () => {
  it('shows its statistics and route preview while offline', async () => {
    await renderSummary({ hasLocalPoints: false, statistics: { distanceMeters: 3000, movingSeconds: 900 } });

    expect(screen.getByLabelText('Avg pace: 5:00 /km')).toBeOnTheScreen();
    expect(app.platform.map.getProps().polylines).toMatchObject([{ id: 'preview:0' }]);
  });

  it('loads its splits when the connection returns', async () => {
    const { points } = await renderSummary({ hasLocalPoints: false });
    app.fakeApi.setHandler('activities.getTrackPoints', ({ batchIndex }) => sliceBatch(points, batchIndex));

    await act(() => app.platform.connectivity.setOnline(true));

    expect(await screen.findByLabelText(/^Split to 1 km/)).toBeOnTheScreen();
  });
});
