import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createSignedOutApp, renderApp } from '../../../test/render-app.tsx';
import { buildTestAccount } from '../../../test/test-account.ts';

const CREDENTIAL = { identityToken: 'identity-token', authorizationCode: 'code', fullName: 'Alex Rivera' };

const findAppleButton = () => screen.findByRole('button', { name: 'Sign in with Apple' });

async function renderSignIn() {
  const app = createSignedOutApp();
  app.platform.appleSignIn.setCredential(CREDENTIAL);
  app.fakeApi.setHandler('apple.createNonce', () => ({ nonce: 'nonce-1' }));
  app.fakeApi.setHandler('apple.signIn', buildSignInResult);
  await renderApp(app);
  return app;
}

function buildSignInResult({ fullName }: { fullName: string | null }) {
  return {
    tokens: { sessionToken: 'session-token', refreshToken: 'refresh-token' },
    account: { ...buildTestAccount(), handle: null, displayName: fullName },
  };
}

it('opens the profile step with the name from Apple', async () => {
  await renderSignIn();

  await userEvent.press(await findAppleButton());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alex Rivera');
});

it('keeps the name for a retry, for which Apple no longer supplies it', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.signIn', 'SERVICE_UNAVAILABLE');
  await userEvent.press(await findAppleButton());
  await screen.findByRole('alert');
  app.platform.appleSignIn.setCredential({ ...CREDENTIAL, fullName: null });
  app.fakeApi.setHandler('apple.signIn', buildSignInResult);

  await userEvent.press(await findAppleButton());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alex Rivera');
});

it('shows no error after a cancellation', async () => {
  const app = await renderSignIn();
  app.platform.appleSignIn.setCredential(null);

  await userEvent.press(await findAppleButton());

  await findAppleButton();
  expect(app.platform.appleSignIn.receivedNonces).toEqual(['nonce-1']);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('suggests e-mail when the sheet fails', async () => {
  const app = await renderSignIn();
  app.platform.appleSignIn.setCredential(new Error('authorization failed'));

  await userEvent.press(await findAppleButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Apple sign-in failed/);
});

it('explains a server without Apple settings before opening the sheet', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.createNonce', 'NOT_IMPLEMENTED');

  await userEvent.press(await findAppleButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t available yet/);
  expect(app.platform.appleSignIn.receivedNonces).toEqual([]);
});

it('explains a suspended account', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.signIn', 'FORBIDDEN');

  await userEvent.press(await findAppleButton());

  expect(await screen.findByRole('alert')).toHaveTextContent('This account has been suspended.');
});

it('has no Apple button on Android', async () => {
  const app = createSignedOutApp();

  await renderApp({ ...app, platform: { ...app.platform, appleSignIn: null } });

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});
