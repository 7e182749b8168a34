import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { createFakePermissions, createPermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';

async function renderOnboarding(skippedStepCount = 0) {
  const permissions = createFakePermissions(createPermissionStatuses('undetermined'));
  const app = await createTestApp({
    account: { settings: { hasCompletedOnboarding: false } },
    platform: { permissions },
  });
  await renderApp(app);
  for (let stepIndex = 0; stepIndex < skippedStepCount; stepIndex += 1) await pressButton('Skip');
  return app.platform;
}

it('discloses recording with the screen off before any prompt', async () => {
  const { permissions } = await renderOnboarding();

  expect(await screen.findByText(/even with the screen off/)).toBeOnTheScreen();
  expect(permissions.promptedNames).toEqual([]);
});

it.each([
  { stepIndex: 0, expectedNames: ['location', 'backgroundLocation'] },
  { stepIndex: 1, expectedNames: ['motion'] },
  { stepIndex: 2, expectedNames: ['notifications'] },
])('advances after $expectedNames is granted', async ({ stepIndex, expectedNames }) => {
  const { permissions } = await renderOnboarding(stepIndex);

  await pressButton('Continue');

  expect(await screen.findByRole('progressbar', { name: `Step ${stepIndex + 2} of 4` })).toBeOnTheScreen();
  expect(permissions.promptedNames).toEqual(expectedNames);
});

it.each([
  { stepIndex: 0, name: 'location', status: 'denied', expectedText: /you can’t record/ },
  { stepIndex: 0, name: 'location', status: 'approximate', expectedText: /can’t measure your distance/ },
  { stepIndex: 0, name: 'backgroundLocation', status: 'denied', expectedText: /Recording may stop/ },
  { stepIndex: 1, name: 'motion', status: 'denied', expectedText: /saved as unverified/ },
  { stepIndex: 2, name: 'notifications', status: 'denied', expectedText: /only when you open Streetglow/ },
] as const)('explains the $status $name permission', async ({ stepIndex, name, status, expectedText }) => {
  const { permissions } = await renderOnboarding(stepIndex);
  permissions.setPromptResponse(name, status);

  await pressButton('Continue');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('removes the warning when the permission is granted in the system settings', async () => {
  const { permissions, appLifecycle } = await renderOnboarding(1);
  permissions.setPromptResponse('motion', 'denied');
  await pressButton('Continue');
  await pressButton('Open Settings');

  await act(() => appLifecycle.setInForeground(false));
  permissions.setStatus('motion', 'granted');
  await act(() => appLifecycle.setInForeground(true));

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('opens the Map tab without a prompt when every step is skipped', async () => {
  const { permissions } = await renderOnboarding(4);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(permissions.promptedNames).toEqual([]);
});

it('returns to a skipped step', async () => {
  await renderOnboarding(2);

  await pressButton('Previous step');

  expect(screen.getByRole('progressbar', { name: 'Step 2 of 4' })).toBeOnTheScreen();
});

describe('on Android', () => {
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('returns to the previous step on the back button', async () => {
    await renderOnboarding();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('Skip');
    const handleBackPress = addEventListener.mock.lastCall![1];

    await act(() => handleBackPress());

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
  });
});
