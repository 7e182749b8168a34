import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import type { PermissionStatus } from '../../platform/permissions.ts';

async function renderAccount(status: PermissionStatus) {
  const app = await createTestApp();
  app.platform.permissions.setStatus('notifications', status);
  await renderApp(app, '/account');
  return app.platform.permissions;
}

it('switches notifications on through the system prompt', async () => {
  await renderAccount('undetermined');

  await pressButton(/^Notifications.*Off$/);

  expect(await screen.findByRole('button', { name: /^Notifications\s*On$/ })).toBeOnTheScreen();
});

it.each([
  ['denied', /^Notifications.*Off$/],
  ['granted', /^Notifications\s*On$/],
] as const)('opens the system settings when the permission is %s', async (status, buttonName) => {
  const permissions = await renderAccount(status);

  await pressButton(buttonName);

  expect(permissions.getSettingsOpenCount()).toBe(1);
});
