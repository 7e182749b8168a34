import { beforeEach, describe, expect, it } from '@jest/globals';
import type { Activity } from '@streetglow/api/contracts/activities';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildTestActivity, storeTestActivity } from '../../../test/test-activities.ts';
import { saveActivity } from '../activities/activity-actions.ts';
import { findActivity } from '../activities/local-activities.ts';

const FIVE_KILOMETERS = { distanceMeters: 5000, movingSeconds: 1500 };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  setServerActivities([]);
});

function setServerActivities(activities: Activity[]): void {
  const changes = { activities, deletedActivityIds: [], lastChangeNumber: activities.length, hasMore: false };
  app.fakeApi.setHandler('activities.listChanges', () => changes);
}

async function renderList(): Promise<void> {
  await renderApp(app, '/history');
  await layOutList('Activities', 92);
}

describe('without activities', () => {
  it('shows the empty state', async () => {
    await renderApp(app, '/history');

    expect(await screen.findByRole('heading', { name: 'No activities yet' })).toBeOnTheScreen();
  });

  it('shows a skeleton while the history is being restored', async () => {
    const response = Promise.withResolvers<never>();
    app.fakeApi.setHandler('activities.listChanges', () => response.promise);

    await renderApp(app, '/history');

    expect(screen.getByRole('progressbar', { name: 'Loading your activities' })).toBeOnTheScreen();
  });

  it('restores the history on Retry after an error', async () => {
    app.fakeApi.setError('activities.listChanges', 'SERVICE_UNAVAILABLE');
    await renderApp(app, '/history');
    await screen.findByRole('heading', { name: 'Couldn’t load your history' });
    setServerActivities([buildTestActivity(app).activity]);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Activities: 1')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it.each<['metric' | 'imperial', string]>([
    ['metric', 'Distance: 5.0 km'],
    ['imperial', 'Distance: 3.1 mi'],
  ])('shows this week in %s units', async (unitSystem, expectedLabel) => {
    app.platform.locale.updateSettings({ unitSystem });
    storeTestActivity(app, { statistics: FIVE_KILOMETERS });

    await renderList();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('selects the previous week with the screen reader action', async () => {
    storeTestActivity(app, { startedAt: Date.parse('2027-01-02T08:00:00Z'), statistics: FIVE_KILOMETERS });
    await renderList();

    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Last week: 5.0 km' });
  });

  it('opens the run of a personal best', async () => {
    storeTestActivity(app, { statistics: FIVE_KILOMETERS });
    await renderList();

    await pressButton(/^Fastest 1 km/);

    expect(await screen.findByLabelText('Moving time: 25:00')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('describes an activity in its row', async () => {
    storeTestActivity(app, { statistics: FIVE_KILOMETERS });

    await renderList();

    const name = 'Morning run, 5.00 km, Today, 25:00, 5:00 /km, Synced';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('marks an activity that was saved offline', async () => {
    app.platform.connectivity.setOnline(false);
    saveActivity(app, storeTestActivity(app, { state: 'finished' }).activity.id);

    await renderList();

    expect(await screen.findByText('Saved on device')).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    storeTestActivity(app, { type: 'run' });
    storeTestActivity(app, { type: 'ride' });
    await renderList();

    await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));

    expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
    expect(screen.queryByText('Morning run')).not.toBeOnTheScreen();
  });

  it('downloads new activities on pull to refresh', async () => {
    storeTestActivity(app);
    await renderList();
    setServerActivities([buildTestActivity(app).activity]);

    await act(() => screen.getByLabelText('Activities').props.refreshControl.props.onRefresh());

    expect(await screen.findByLabelText('Activities: 2')).toBeOnTheScreen();
  });

  it('edits a title', async () => {
    storeTestActivity(app);
    await renderList();

    await pressButton('Options for Morning run');
    await pressButton('Edit title');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Park loop');
    await pressButton('Save title');

    expect(await screen.findByRole('button', { name: /^Park loop,/ })).toBeOnTheScreen();
  });

  it('deletes an activity after confirmation', async () => {
    const { activity } = storeTestActivity(app);
    await renderList();

    await pressButton('Options for Morning run');
    await pressButton('Delete activity');
    await pressButton('Delete run');

    expect(findActivity(app, activity.id)).toBeNull();
  });
});
