import { expect, it, jest } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createSignedOutApp, renderApp } from '../../../test/render-app.tsx';
import { isSessionExpiredAtom } from '../../data/token-manager.ts';

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
}

it('asks for the code that was sent to the normalized address', async () => {
  const app = createSignedOutApp();
  app.fakeApi.setHandler('auth.sendCode', () => undefined);
  await renderApp(app);

  await submitEmail(' Sam@Example.com ');

  expect(await screen.findByText(/Enter the code we sent to sam@example\.com/)).toBeOnTheScreen();
});

it.each(['', 'sam', 'sam@example'])('rejects the address %j', async (email) => {
  await renderApp(createSignedOutApp());

  await submitEmail(email);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
});

it('keeps the address when the phone is offline', async () => {
  const app = createSignedOutApp();
  app.platform.connectivity.setOnline(false);
  await renderApp(app);

  await submitEmail('sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
});

it('lets a rate-limited user enter a code that already arrived', async () => {
  const app = createSignedOutApp();
  app.fakeApi.setError('auth.sendCode', 'TOO_MANY_REQUESTS');
  await renderApp(app);
  await submitEmail('sam@example.com');

  await pressButton('I already have a code');

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'https://api.streetglow.test/terms'],
  ['Privacy Policy', 'https://api.streetglow.test/privacy'],
])('opens the %s link', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(createSignedOutApp());

  await userEvent.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('explains an expired session', async () => {
  const app = createSignedOutApp();
  app.store.set(isSessionExpiredAtom, true);

  await renderApp(app);

  expect(screen.getByText('Please sign in again. Nothing was lost.')).toBeOnTheScreen();
});
