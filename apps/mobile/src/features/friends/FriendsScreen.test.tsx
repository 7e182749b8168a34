import { beforeEach, describe, expect, it } from '@jest/globals';
import type { FriendLists } from '@streetglow/api/contracts/friends';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, remountApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildProfile, OTHER_USER_ID } from '../../../test/test-social.ts';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  setFriendLists({});
});

function setFriendLists(lists: Partial<FriendLists>) {
  app.fakeApi.setHandler('friends.list', () => ({ friends: [], incoming: [], outgoing: [], ...lists }));
}

async function searchHandle(text: string) {
  await renderApp(app, '/friends');
  await fireEvent.changeText(await screen.findByRole('searchbox', { name: 'Search by handle' }), text);
}

function expectCallAboutUser(procedureName: string) {
  return waitFor(() => expect(app.fakeApi.getInputs(procedureName)).toEqual([{ userId: OTHER_USER_ID }]));
}

it('shares the own handle as an invitation', async () => {
  await renderApp(app, '/friends');

  await pressButton('Invite a friend');

  expect(app.platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('@samruns')]);
});

it('opens the incoming requests from their count on Account', async () => {
  setFriendLists({ incoming: [buildProfile({ relationship: 'request_received' })] });

  await renderApp(app, '/account');

  await pressButton(/^Friends\s*1 new/);

  expect(await screen.findByRole('tab', { name: /^Incoming/ })).toBeSelected();
});

it.each([
  ['Accept', 'incoming', 'request_received', 'friends.acceptRequest'],
  ['Decline', 'incoming', 'request_received', 'friends.declineRequest'],
  ['Cancel request to', 'outgoing', 'request_sent', 'friends.cancelRequest'],
] as const)('sends "%s" from the %s tab', async (labelPrefix, tab, relationship, procedureName) => {
  setFriendLists({ [tab]: [buildProfile({ relationship })] });
  await renderApp(app, `/friends?tab=${tab}`);

  await pressButton(`${labelPrefix} Lucía P.`);

  await expectCallAboutUser(procedureName);
});

it.each([
  ['Remove friend', 'Remove', 'friends.removeFriend'],
  ['Block', 'Block', 'friends.blockUser'],
])('drops a friend from the list after "%s" is confirmed', async (menuLabel, confirmLabel, procedureName) => {
  setFriendLists({ friends: [buildProfile()] });
  app.fakeApi.setHandler(procedureName, () => setFriendLists({}));
  await renderApp(app, '/friends');
  await pressButton('Options for Lucía P.');
  await pressButton(menuLabel);
  await screen.findByRole('heading', { name: `${confirmLabel} Lucía P.?` });

  await pressButton(confirmLabel);

  expect(await screen.findByRole('heading', { name: 'No friends yet' })).toBeOnTheScreen();
});

it('lists the last known friends after a launch without a network', async () => {
  setFriendLists({ friends: [buildProfile()] });
  await renderApp(app, '/friends');
  await screen.findByText('Lucía P.');
  await act(() => app.platform.connectivity.setOnline(false));

  await remountApp(app, '/friends');

  expect(await screen.findByRole('button', { name: 'Message Lucía P.' })).toBeOnTheScreen();
});

it('unblocks a user from the blocked list', async () => {
  app.fakeApi.setHandler('friends.listBlocked', () => [buildProfile()]);
  await renderApp(app, '/blocked');

  await pressButton('Unblock Lucía P.');

  await expectCallAboutUser('friends.unblockUser');
});

describe('search', () => {
  it('asks for three characters', async () => {
    await searchHandle('@lu');

    expect(screen.getByText('Type at least 3 characters of a handle.')).toBeOnTheScreen();
  });

  it('finds a friend by name, whatever the accents', async () => {
    setFriendLists({ friends: [buildProfile({ handle: 'speedy' })] });

    await searchHandle('lucia');

    expect(await screen.findByRole('button', { name: 'Message Lucía P.' })).toBeOnTheScreen();
  });

  it('sends a request to a found user', async () => {
    app.fakeApi.setHandler('profiles.search', () => [buildProfile({ relationship: 'none' })]);
    await searchHandle('luc');

    await pressButton('Add friend Lucía P.');

    await expectCallAboutUser('friends.sendRequest');
  });

  it('says when searches are rate-limited', async () => {
    app.fakeApi.setError('profiles.search', 'TOO_MANY_REQUESTS');

    await searchHandle('luc');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});
