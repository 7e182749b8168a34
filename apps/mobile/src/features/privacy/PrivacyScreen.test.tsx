import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { getAccount } from '../../data/account.ts';

async function renderPrivacyScreen() {
  const app = await createTestApp();
  await renderApp(app, '/privacy');
  return app;
}

function getHideEndsSwitch() {
  return screen.getByRole('switch', { name: 'Hide start and finish' });
}

it('disables the trim distance when start and finish hiding is switched off', async () => {
  await renderPrivacyScreen();

  await userEvent.press(getHideEndsSwitch());

  expect(screen.getByRole('adjustable', { name: 'Trim distance' })).toBeDisabled();
});

it('stores a new trim distance', async () => {
  const app = await renderPrivacyScreen();

  await fireEvent(screen.getByRole('adjustable', { name: 'Trim distance' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getAccount(app).settings.endTrimMeters).toBe(450);
});

it('stores a new default post visibility', async () => {
  const app = await renderPrivacyScreen();
  await pressButton(/Default visibility/);

  await userEvent.press(screen.getByRole('radio', { name: /Only me/ }));

  expect(getAccount(app).settings.defaultPostVisibility).toBe('only_me');
});

it('says that an offline change does not yet cover earlier routes', async () => {
  const app = await createTestApp();
  app.platform.connectivity.setOnline(false);
  await renderApp(app, '/privacy');

  await userEvent.press(getHideEndsSwitch());

  expect(await screen.findByText(/Earlier routes update when you’re connected/)).toBeOnTheScreen();
});

it('sends a refused change again on Retry', async () => {
  const { fakeApi } = await renderPrivacyScreen();
  fakeApi.setError('account.updateSettings', 'FORBIDDEN');
  await userEvent.press(getHideEndsSwitch());

  await pressButton('Retry');

  await waitFor(() => expect(fakeApi.getInputs('account.updateSettings')).toHaveLength(2));
});

it('reports a change that a full disk prevents', async () => {
  const { platform } = await renderPrivacyScreen();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  platform.database.setReadOnly(true);

  await userEvent.press(getHideEndsSwitch());

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t store this change/);
  expect(getHideEndsSwitch()).toBeChecked();
});

it('offers another place before home and work are set', async () => {
  await renderPrivacyScreen();

  await pressButton('Add other zone');

  expect(await screen.findByRole('heading', { name: 'Hidden zone' })).toBeOnTheScreen();
});
