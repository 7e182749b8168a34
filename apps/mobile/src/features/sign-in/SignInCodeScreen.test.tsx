import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createSignedOutApp, renderApp } from '../../../test/render-app.tsx';
import { buildTestAccount, TEST_TOKENS } from '../../../test/test-account.ts';
import { signInEmailAtom } from './use-send-code.ts';

async function renderCodeScreen() {
  const app = createSignedOutApp();
  app.store.set(signInEmailAtom, 'sam@example.com');
  await renderApp(app, '/sign-in/code');
  return app;
}

function pasteCode(code: string) {
  return userEvent.paste(screen.getByLabelText('Sign-in code'), code);
}

it('opens the Map tab for a returning user', async () => {
  const { fakeApi } = await renderCodeScreen();
  fakeApi.setHandler('auth.verifyCode', () => ({ tokens: TEST_TOKENS, account: buildTestAccount() }));

  await pasteCode('123456');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

it('asks a new user for a name and handle', async () => {
  const { fakeApi } = await renderCodeScreen();
  const account = buildTestAccount({ handle: null, displayName: null });
  fakeApi.setHandler('auth.verifyCode', () => ({ tokens: TEST_TOKENS, account }));

  await pasteCode('123456');

  expect(await screen.findByLabelText('Handle')).toBeOnTheScreen();
});

it('submits only the digits of a pasted code', async () => {
  const { fakeApi } = await renderCodeScreen();

  await pasteCode(' 012 345\n');

  await screen.findByRole('alert');
  expect(fakeApi.getInputs('auth.verifyCode')).toEqual([{ email: 'sam@example.com', code: '012345' }]);
});

it.each([
  ['UNAUTHORIZED', 'Code invalid or expired'],
  ['TOO_MANY_REQUESTS', 'Too many attempts. Try again later.'],
  ['FORBIDDEN', 'This account has been suspended.'],
])('explains the error %s', async (errorCode, expectedMessage) => {
  const { fakeApi } = await renderCodeScreen();
  fakeApi.setError('auth.verifyCode', errorCode);

  await pasteCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('starts a new code when a digit is typed after a refused one', async () => {
  await renderCodeScreen();
  await pasteCode('123456');
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('Sign-in code'), '9');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('9');
});

it('offers no new code at first', async () => {
  await renderCodeScreen();

  expect(screen.getByText(/ask for a new code in 0:30/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('sends a new code after 30 seconds', async () => {
  const { fakeApi, platform } = await renderCodeScreen();
  fakeApi.setHandler('auth.sendCode', () => undefined);
  platform.clock.advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByRole('alert')).toHaveTextContent('New code sent');
});
