import { describe, expect, it } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { acceptLiveRequests, startSharedRecording } from '../../../test/test-live.ts';
import { recordMovement } from '../../../test/test-recording.ts';
import { downloadRemoteConfig } from '../../data/remote-config.ts';
import { startRecording } from '../recording/recording-actions.ts';
import { getLiveShare } from './live-share.ts';
import { startLiveShareLifecycle } from './start-live-share-lifecycle.ts';

function findSwitch() {
  return screen.findByRole('switch', { name: 'Share live location' });
}

function findStatus(label: string) {
  return screen.findByRole('button', { name: `Live location: ${label}` });
}

async function createSharingApp(seconds = 300) {
  const app = await createTestApp();
  acceptLiveRequests(app.fakeApi);
  await startSharedRecording(app);
  await recordMovement(app, { seconds });
  return app;
}

describe('before Start', () => {
  it('the switch is off', async () => {
    await renderApp(await createTestApp(), '/record');
    expect(await findSwitch()).not.toBeChecked();
  });

  it('the switch makes Start begin a share', async () => {
    const app = await createTestApp();
    startLiveShareLifecycle(app);
    await renderApp(app, '/record');
    await userEvent.press(await findSwitch());
    await pressButton('Start');
    await waitFor(() => expect(getLiveShare(app)).not.toBeNull());
  });

  it('the switch says that a user without friends has no audience', async () => {
    const app = await createTestApp();
    app.fakeApi.setHandler('friends.list', () => ({ friends: [], incoming: [], outgoing: [] }));
    await renderApp(app, '/record');
    await userEvent.press(await findSwitch());
    expect(await screen.findByText('No friends to see it yet')).toBeOnTheScreen();
  });

  it('there is no switch when live_share_enabled is false', async () => {
    const app = await createTestApp();
    app.fakeApi.setHandler('system.getConfig', () => ({ glow_min_users: 3, live_share_enabled: false }));
    await downloadRemoteConfig(app);
    await renderApp(app, '/record');
    await screen.findByRole('button', { name: 'Start' });
    expect(screen.queryByRole('switch', { name: 'Share live location' })).not.toBeOnTheScreen();
  });
});

describe('during a recording', () => {
  it('the status says that the start is hidden', async () => {
    await renderApp(await createSharingApp(30), '/record');
    expect(await findStatus('Live · hidden here')).toBeOnTheScreen();
  });

  it('the status reports a lost connection', async () => {
    const app = await createSharingApp();
    await renderApp(app, '/record');
    await act(() => app.platform.connectivity.setOnline(false));
    expect(await findStatus('Live · offline')).toBeOnTheScreen();
  });

  it('the status reports a lost GPS signal', async () => {
    const app = await createSharingApp();
    app.platform.clock.advanceTime(31_000);
    await renderApp(app, '/record');
    expect(await findStatus('Live · waiting')).toBeOnTheScreen();
  });

  it('switching on shares the position at once', async () => {
    const app = await createTestApp();
    acceptLiveRequests(app.fakeApi);
    await startRecording(app, 'run');
    await recordMovement(app, { seconds: 300 });
    await renderApp(app, '/record');
    await userEvent.press(await findStatus('Share live'));
    await userEvent.press(await findSwitch());
    expect(await screen.findByText('Your friends can see where you are right now.')).toBeOnTheScreen();
  });

  it('switching off sends the stop request', async () => {
    const app = await createSharingApp();
    await renderApp(app, '/record');
    await userEvent.press(await findStatus('Sharing live'));
    await userEvent.press(await findSwitch());
    await waitFor(() => expect(app.fakeApi.getInputs('live.endShare')).toHaveLength(1));
  });

  it('other tabs show that live share is on', async () => {
    await renderApp(await createSharingApp(), '/account');
    expect(await screen.findByRole('button', { name: /^Return to your run\. Sharing live/ })).toBeOnTheScreen();
  });
});
