import { beforeEach, describe, expect, it } from '@jest/globals';
import type { Thread } from '@streetglow/api/contracts/messages';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildMessage, buildProfile, buildThread, OTHER_USER_ID, THREAD_ID } from '../../../test/test-social.ts';
import { isReconnectingAtom } from '../../data/realtime-client.ts';
import { countUploads } from '../../data/uploads.ts';

const PATH = `/conversation/${OTHER_USER_ID}`;
const STRANGER = buildProfile({ relationship: 'none' });

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function renderConversation(overrides: Partial<Thread> = {}) {
  app.fakeApi.setHandler('messages.findThread', () => ({ thread: buildThread(overrides) }));
  app.fakeApi.setHandler('messages.listMessages', () => [buildMessage()]);
  await renderApp(app, PATH);
  await layOutList('Messages');
}

async function setMessageText(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

function acceptSentMessages() {
  app.fakeApi.setHandler('messages.sendMessage', ({ id, body }) =>
    buildMessage({ id, body, senderId: app.userId, sequenceNumber: 2 }),
  );
}

describe('an accepted thread', () => {
  it('marks a received message as read', async () => {
    await renderConversation();

    await waitFor(() =>
      expect(app.fakeApi.getInputs('messages.markRead')).toEqual([{ threadId: THREAD_ID, sequenceNumber: 1 }]),
    );
  });

  it('marks nothing as read in the background', async () => {
    app.platform.appLifecycle.setInForeground(false);

    await renderConversation();
    await screen.findByText('Easy 5k tomorrow?');

    expect(app.fakeApi.getInputs('messages.markRead')).toEqual([]);
  });

  it('offers the map while the friend shares a live location', async () => {
    const friend = buildProfile({ presence: { isOnline: true, isRecording: true, lastSeenAt: null } });
    app.fakeApi.setHandler('friends.list', () => ({ friends: [friend], incoming: [], outgoing: [] }));

    await renderConversation();

    expect(await screen.findByRole('button', { name: 'View on map' })).toBeOnTheScreen();
  });

  it('says when the socket is reconnecting', async () => {
    await renderConversation();

    await act(() => app.store.set(isReconnectingAtom, true));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('reports a received message', async () => {
    await renderConversation();

    for (const name of ['Lucía: Easy 5k tomorrow?', 'Report message', 'Spam or a scam', 'Send report'])
      await pressButton(name);

    await waitFor(() =>
      expect(app.fakeApi.getInputs('reports.create')).toMatchObject([
        { targetKind: 'message', targetId: buildMessage().id, reason: 'spam' },
      ]),
    );
  });
});

describe('the composer', () => {
  beforeEach(() => renderConversation());

  it('shows a message as waiting while offline', async () => {
    await act(() => app.platform.connectivity.setOnline(false));
    await setMessageText('On my way');

    await pressButton('Send');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('allows 2,000 emoji', async () => {
    await setMessageText('🔥'.repeat(2000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('refuses 2,001 characters', async () => {
    await setMessageText('a'.repeat(2001));

    expect(screen.getByText('Too long by 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores a draft', async () => {
    await setMessageText('Half a thought');

    await screen.unmount();
    await renderApp(app, PATH);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});

describe('a failed message', () => {
  beforeEach(async () => {
    app.fakeApi.setError('messages.sendMessage', 'FORBIDDEN');
    await renderConversation();
    await setMessageText('On my way');
    await pressButton('Send');
  });

  it('is sent by Retry', async () => {
    await screen.findByText('Not sent. Not allowed');
    acceptSentMessages();

    await pressButton('Retry message');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete message');
    await pressButton('Delete');

    expect(countUploads(app)).toBe(0);
  });
});

describe('a request', () => {
  it.each(['request_sent', 'request_received'] as const)('has no composer in the state %s', async (state) => {
    await renderConversation({ state, otherUser: STRANGER });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it.each([
    ['Accept', 'messages.acceptThread'],
    ['Decline', 'messages.declineThread'],
  ])('%s calls %s', async (buttonName, procedureName) => {
    await renderConversation({ state: 'request_received', otherUser: STRANGER });

    await pressButton(buttonName);

    await waitFor(() => expect(app.fakeApi.getInputs(procedureName)).toEqual([{ threadId: THREAD_ID }]));
  });
});

it('says when the other account is not available', async () => {
  app.fakeApi.setHandler('messages.findThread', () => ({ thread: null }));
  app.fakeApi.setError('profiles.getProfile', 'NOT_FOUND');

  await renderApp(app, PATH);

  expect(await screen.findByRole('heading', { name: 'Account not available' })).toBeOnTheScreen();
});
