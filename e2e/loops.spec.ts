import { expect } from '@playwright/test';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { test } from './support/fixtures.ts';
import { buildDetour, followSelectedLoop } from './support/loops.ts';
import { startRecording } from './support/recording.ts';
import { splitRoute } from './support/routes.ts';

test('finds a loop and follows it offline, through a detour and a restart', async ({ user, openPhone }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  await page.getByRole('button', { name: 'Loops' }).click();
  await page.getByRole('radio', { name: '3 km', exact: true }).click();
  await page.getByRole('radio', { name: /^Loop 2, (2\.9|3\.[01]) km/ }).click();
  const loop = await followSelectedLoop(phone);
  await phone.setOnline(false);
  await page.getByRole('switch', { name: 'Voice' }).click();
  await startRecording(phone);

  const [firstPart, lastPart] = splitRoute(loop, computeLineLengthMeters(loop) - 1500);
  await phone.moveAlongRoute(firstPart);
  await expect(page.getByRole('button', { name: 'On route, 1.5 km left' })).toBeVisible();

  const detour = buildDetour(loop, lastPart[0]!);
  await phone.setLocked(true);
  await phone.moveAlongRoute(detour);
  const { hapticPatterns, spokenTexts } = await phone.getSnapshot();
  expect(hapticPatterns.filter((pattern) => pattern === 'warning')).toHaveLength(1);
  expect(spokenTexts).toEqual([
    'Voice updates on.',
    expect.stringMatching(/^1 kilometre in /),
    'You’re off the route.',
  ]);

  await phone.setLocked(false);
  await phone.launchApp('/record');
  await expect(page.getByRole('button', { name: 'Off route, 1.5 km left' })).toBeVisible();
  await phone.moveAlongRoute([...detour.toReversed(), ...lastPart]);
  await expect(page.getByRole('button', { name: 'Route complete' })).toBeVisible();
});
