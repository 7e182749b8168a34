import { beforeEach, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildTestAccount } from '../../../test/test-account.ts';
import { getAccount } from '../../data/account.ts';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ account: { avatarKey: '00000000-0000-4000-8000-0000000000dd' } });
  await renderApp(app, '/account');
  await pressButton('Edit profile');
});

it('returns to Account with the saved handle', async () => {
  app.fakeApi.setHandler('account.updateProfile', (profile) => buildTestAccount(profile));
  await fireEvent.changeText(await screen.findByLabelText('Handle'), 'sam_v');

  await pressButton('Save');

  expect(await screen.findByText('@sam_v')).toBeOnTheScreen();
});

it('leaves with unsaved changes only after a confirmation', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Samuel');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Sam Vidal' })).toBeOnTheScreen();
});

it('removes the photo after a confirmation', async () => {
  app.fakeApi.setHandler('media.removeAvatar', () => buildTestAccount());

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Remove');
  await screen.findByText('Photo removed');

  expect(getAccount(app).avatarKey).toBeNull();
});
