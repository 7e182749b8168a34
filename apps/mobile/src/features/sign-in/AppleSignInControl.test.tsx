import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createSignedOutApp, renderApp } from '../../../test/render-app.tsx';
import { buildTestAccount, TEST_TOKENS } from '../../../test/test-account.ts';

const CREDENTIAL = { identityToken: 'identity-token', authorizationCode: 'code', fullName: 'Alex Rivera' };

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
    tokens: TEST_TOKENS,
    account: { ...buildTestAccount(), handle: null, displayName: fullName },
  };
}

it('opens the profile step with the name from Apple', async () => {
  await renderSignIn();

  await pressButton('Sign in with Apple');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alex Rivera');
});

it('keeps the name for a retry, for which Apple no longer supplies it', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.signIn', 'SERVICE_UNAVAILABLE');
  await pressButton('Sign in with Apple');
  await screen.findByRole('alert');
  app.platform.appleSignIn.setCredential({ ...CREDENTIAL, fullName: null });
  app.fakeApi.setHandler('apple.signIn', buildSignInResult);

  await pressButton('Sign in with Apple');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alex Rivera');
});

it('shows no error after a cancellation', async () => {
  const app = await renderSignIn();
  app.platform.appleSignIn.setCredential(null);

  await pressButton('Sign in with Apple');

  await screen.findByRole('button', { name: 'Sign in with Apple' });
  expect(app.platform.appleSignIn.receivedNonces).toEqual(['nonce-1']);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('suggests e-mail when the sheet fails', async () => {
  const app = await renderSignIn();
  app.platform.appleSignIn.setCredential(new Error('authorization failed'));

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Apple sign-in failed/);
});

it('explains a server without Apple settings before opening the sheet', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.createNonce', 'NOT_IMPLEMENTED');

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t available yet/);
  expect(app.platform.appleSignIn.receivedNonces).toEqual([]);
});

it('explains a suspended account', async () => {
  const app = await renderSignIn();
  app.fakeApi.setError('apple.signIn', 'FORBIDDEN');

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent('This account has been suspended.');
});

it('has no Apple button on Android', async () => {
  const app = createSignedOutApp();

  await renderApp({ ...app, platform: { ...app.platform, appleSignIn: null } });

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});
