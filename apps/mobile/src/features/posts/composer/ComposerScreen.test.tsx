import { beforeEach, describe, expect, it } from '@jest/globals';
import { computeDistanceMeters } from '@streetglow/core/geometry';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../../../../test/press-button.ts';
import { createSignedOutApp, createTestApp, renderApp, type TestApp } from '../../../../test/render-app.tsx';
import { createPickedPhoto, listQueuedDrafts } from '../../../../test/test-posts.ts';
import { buildFix, recordMovement, ROUTE_ORIGIN } from '../../../../test/test-recording.ts';
import { buildProfile } from '../../../../test/test-social.ts';
import { startRecording } from '../../recording/recording-actions.ts';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await startRecording(app, 'run');
});

async function openComposerAt(distanceMeters: number): Promise<void> {
  await recordMovement(app, { seconds: distanceMeters / 3 });
  await renderApp(app, '/record');
  await pressButton('Post Here');
}

async function setNoteText(text = 'Worth the alarm.'): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

async function restartApp(): Promise<void> {
  await screen.unmount();
  await renderApp(createSignedOutApp(app.platform));
}

function getQueuedDistanceMeters(): number {
  return computeDistanceMeters(ROUTE_ORIGIN, listQueuedDrafts(app)[0]!);
}

it('waits for a position before it opens', async () => {
  await renderApp(app, '/record');

  await pressButton('Post Here');

  expect(await screen.findByText(/^Waiting for GPS. Try again/)).toBeOnTheScreen();
});

describe('on the visible route', () => {
  beforeEach(() => openComposerAt(1500));

  it('queues a post for friends at the current position', async () => {
    await setNoteText();

    await pressButton('Post');

    const { lat, lon } = buildFix(app, 1500);
    expect(listQueuedDrafts(app)).toMatchObject([{ lat, lon, visibility: 'friends', locationState: 'visible' }]);
  });

  it.each([
    ['emoji and right-to-left text', '🏃‍♀️ صباح الخير'],
    ['500 emoji', '🌅'.repeat(500)],
  ])('queues %s unchanged', async (_description, text) => {
    await setNoteText(text);

    await pressButton('Post');

    expect(listQueuedDrafts(app)).toMatchObject([{ text }]);
  });

  it.each([
    ['a blank note', ' '],
    ['501 characters', 'a'.repeat(501)],
  ])('disables Post for %s', async (_description, text) => {
    await setNoteText(text);

    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it('queues the selected friends', async () => {
    const friend = buildProfile();
    app.fakeApi.setHandler('friends.list', () => ({ friends: [friend], incoming: [], outgoing: [] }));
    await setNoteText();

    await userEvent.press(screen.getByRole('radio', { name: 'Selected people' }));
    await userEvent.press(await screen.findByRole('checkbox', { name: /Lucía/ }));
    await pressButton('Done');
    await pressButton('Post');

    expect(listQueuedDrafts(app)).toMatchObject([{ visibility: 'selected', audienceIds: [friend.id] }]);
  });

  it('queues nothing while no friend is selected', async () => {
    await setNoteText();
    await userEvent.press(screen.getByRole('radio', { name: 'Selected people' }));
    await pressButton('Done');

    await pressButton('Post');

    expect(listQueuedDrafts(app)).toEqual([]);
  });

  describe('choosing a route point', () => {
    async function choosePointNear(distanceMeters: number): Promise<void> {
      const { lat, lon } = buildFix(app, distanceMeters);
      await setNoteText();
      await pressButton(/^Current location/);
      await screen.findByRole('adjustable');
      await act(() => app.platform.map.getProps().onPress?.({ lat: lat + 0.005, lon }));
      await pressButton('Use this point');
    }

    it('snaps a tap to the route', async () => {
      await choosePointNear(1000);

      await pressButton('Post');

      expect(getQueuedDistanceMeters()).toBeCloseTo(1000, -1);
    });

    it('moves a hidden point to the visible route on request', async () => {
      await choosePointNear(100);
      await pressButton('Post');

      await pressButton(/^Move to the visible route/);

      await waitFor(() => expect(listQueuedDrafts(app)).toMatchObject([{ locationState: 'visible' }]));
      expect(getQueuedDistanceMeters()).toBeGreaterThan(500);
    });
  });

  it('explains a refused camera permission', async () => {
    app.platform.permissions.setStatus('camera', 'denied');

    await pressButton('Take photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  it('refuses a file that is not an image, and keeps the note', async () => {
    await setNoteText();
    app.platform.photoPicker.setNextPhoto(new Error('cannot decode'));

    await pressButton('Choose photo');

    expect(await screen.findByText(/isn’t a photo we can use/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Worth the alarm.');
  });

  it('reopens the draft after a restart', async () => {
    await setNoteText();

    await restartApp();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Worth the alarm.');
  });

  it('recovers the photo when Android destroyed the activity during the capture', async () => {
    app.platform.photoPicker.setPendingPhoto(createPickedPhoto(app.platform));

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  it('does not reopen an unchanged draft that was closed by going back', async () => {
    await act(() => router.back());

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('asks before going back discards the note', async () => {
    await setNoteText();

    await act(() => router.back());

    expect(await screen.findByText('Discard this pin?')).toBeOnTheScreen();
  });

  it('returns to the recording after a discard', async () => {
    await setNoteText();
    await pressButton('Close');

    await pressButton('Discard pin');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('near the start', () => {
  beforeEach(async () => {
    await openComposerAt(300);
    await setNoteText();
    await pressButton('Post');
  });

  it('queues nothing before the author has chosen', () => {
    expect(listQueuedDrafts(app)).toEqual([]);
  });

  it.each([
    [/^Keep it to only me/, { visibility: 'only_me', locationState: 'hidden' }],
    [/^Post here anyway/, { visibility: 'friends', locationState: 'confirmed' }],
  ])('applies the choice %s', async (choice, expectedFields) => {
    await pressButton(choice);

    await waitFor(() => expect(listQueuedDrafts(app)).toMatchObject([expectedFields]));
  });
});
