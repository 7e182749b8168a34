import { expect } from '@playwright/test';
import { buildDetour, followSelectedLoop } from '../support/loops.ts';
import { startRecording } from '../support/recording.ts';
import { splitRoute } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

test('loops: searching', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  const firstLoop = page.getByRole('radio', { name: /^Loop 1/ });
  const releaseRequests = await phone.holdRequests('/loops');
  await page.getByRole('button', { name: 'Loops' }).click();
  await expect(page.getByRole('progressbar', { name: 'Finding loops' })).toBeVisible();
  await captureScreen('loops', 'loading');
  releaseRequests();
  await expect(firstLoop).toBeVisible();
  await captureScreen('loops', 'filled');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: '0.5 km longer' }).click({ clickCount: 11 });
  await captureScreen('loops', 'custom-distance');
  await page.getByRole('button', { name: 'Find loops' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(firstLoop).toBeVisible();
  await page.mouse.move(150, 130);
  await page.mouse.down();
  await page.mouse.move(170, 150, { steps: 3 });
  await page.mouse.up();
  await captureScreen('loops', 'moving-start');
  await page.getByRole('button', { name: 'Start here' }).click();
  await expect(firstLoop).toBeVisible();
  await captureScreen('loops', 'chosen-start');

  const restoreRequests = await phone.failRequests('/loops');
  await page.getByRole('radio', { name: '3 km', exact: true }).click();
  await expect(page.getByText('Couldn’t find loops')).toBeVisible();
  await captureScreen('loops', 'error');
  restoreRequests();
  await phone.setOnline(false);
  await expect(page.getByText('Finding a loop needs a connection')).toBeVisible();
  await captureScreen('loops', 'offline');
});

test('loops: no result', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), {
    path: '/loops?lat=-34.936&lon=-56.15',
    hasGpsSignal: false,
    unitSystem: 'imperial',
  });
  const { page } = phone;
  await expect(page.getByText('No loop of that length')).toBeVisible();
  await captureScreen('loops', 'no-loop');
  await page.getByRole('button', { name: 'Start at my location' }).click();
  await expect(page.getByText('Finding your location…')).toBeVisible();
  await captureScreen('loops', 'no-position');
  await phone.setPermission('location', 'denied');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen('loops', 'permission-refused');

  await phone.setPermission('location', 'granted');
  await phone.launchApp('/loops?lat=-34.5&lon=-56.3');
  await expect(page.getByText('No street map here yet')).toBeVisible();
  await captureScreen('loops', 'no-street-data');
  await page.getByRole('button', { name: 'Record without a loop' }).click();
  await page.getByRole('button', { name: 'Route' }).click();
  await page.getByRole('button', { name: 'Repeat a past activity' }).click();
  await expect(page.getByText('No routes yet')).toBeVisible();
  await captureScreen('route-following', 'no-past-activities');
});

test('loops: following', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/loops' });
  const { page } = phone;
  const loop = await followSelectedLoop(phone);
  await page.getByRole('switch', { name: 'Voice' }).click();
  await captureScreen('route-following', 'ready');
  await page.getByRole('button', { name: /^Route, / }).click();
  await captureScreen('route-following', 'menu');
  await page.getByRole('button', { name: 'Repeat a past activity' }).click();
  await expect(page.getByRole('dialog', { name: 'Past activities' })).toBeVisible();
  await captureScreen('route-following', 'past-activities');
  await page.getByRole('button', { name: 'Close' }).click();

  const approach = buildDetour(loop, loop[0]!).toReversed();
  await phone.setPosition(approach[0]!);
  await startRecording(phone);
  await captureScreen('route-following', 'approaching');
  const [firstPart, lastPart] = splitRoute(loop, 1800);
  await phone.moveAlongRoute([...approach, ...firstPart]);
  await captureScreen('route-following', 'on-route');
  const detour = buildDetour(loop, lastPart[0]!);
  await phone.moveAlongRoute(detour);
  await expect(page.getByText('Off route')).toBeVisible();
  await captureScreen('route-following', 'off-route');
  await phone.moveAlongRoute([...detour.toReversed(), ...lastPart]);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByText('Route complete')).toBeVisible();
  await captureScreen('route-following', 'complete');
});
