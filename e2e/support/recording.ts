import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';

/** Starts a recording on the Record screen, and returns after the countdown. */
export async function startRecording(phone: Phone, type: 'Run' | 'Walk' | 'Ride' = 'Run') {
  const { page } = phone;
  await page.getByRole('radiogroup', { name: 'Activity type' }).getByRole('radio', { name: type }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect.poll(async () => (await phone.getSnapshot()).isRecordingUpdatesActive).toBe(true);
  await phone.standStill(3000);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Holds Finish until the Summary opens. */
export async function finishRecording({ page }: Phone) {
  await page.getByRole('button', { name: 'Hold to finish' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
  await page.mouse.up();
}

async function readStatistic({ page }: Phone, label: string) {
  const accessibleName = await page.getByRole('group', { name: new RegExp(`^${label}: `) }).getAttribute('aria-label');
  return accessibleName!.replace(`${label}: `, '');
}

export async function readDistanceKilometers(phone: Phone) {
  return Number.parseFloat(await readStatistic(phone, 'Distance'));
}

export async function readDurationSeconds(phone: Phone, label: 'Time' | 'Moving time') {
  const fields = (await readStatistic(phone, label)).split(':');
  return fields.reduce((seconds, field) => seconds * 60 + Number(field), 0);
}
