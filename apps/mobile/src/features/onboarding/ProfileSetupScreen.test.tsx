import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { buildTestAccount } from '../../../test/test-account.ts';

const NEW_ACCOUNT = { handle: null, displayName: null, settings: { hasCompletedOnboarding: false } };

async function renderProfileSetup() {
  const app = await createTestApp({ account: NEW_ACCOUNT });
  await renderApp(app);
  return app;
}

async function submitProfile(displayName: string, handle: string) {
  await userEvent.paste(screen.getByLabelText('Name'), displayName);
  await userEvent.paste(screen.getByLabelText('Handle'), handle);
  await pressButton('Continue');
}

it('suggests a handle from the name', async () => {
  await renderProfileSetup();

  await userEvent.paste(screen.getByLabelText('Name'), 'Lucía O’Neil');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('luciaoneil');
});

it('keeps a typed handle when the name changes', async () => {
  await renderProfileSetup();
  await userEvent.paste(screen.getByLabelText('Handle'), 'lu_runs');

  await userEvent.paste(screen.getByLabelText('Name'), 'Lucía');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('lu_runs');
});

it.each([
  ['  ', 'lucia', 'Enter your name.'],
  ['L'.repeat(51), 'lucia', 'Use at most 50 characters.'],
  ['Lucía', 'lu', 'Use 3 to 20 letters (a–z), numbers or underscores.'],
  ['Lucía', 'lu runs', 'Use 3 to 20 letters (a–z), numbers or underscores.'],
])('rejects the name %j with the handle %j', async (displayName, handle, expectedMessage) => {
  await renderProfileSetup();

  await submitProfile(displayName, handle);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('reports a handle that is taken', async () => {
  const { fakeApi } = await renderProfileSetup();
  fakeApi.setError('account.updateProfile', 'CONFLICT');

  await submitProfile('Lucía', 'lucia');

  expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken. Try another.');
});

it('opens Onboarding once the profile is saved', async () => {
  const { fakeApi } = await renderProfileSetup();
  fakeApi.setHandler('account.updateProfile', (profile) => buildTestAccount({ ...NEW_ACCOUNT, ...profile }));

  await submitProfile('Lucía', '@Lucia');

  expect(await screen.findByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
});
