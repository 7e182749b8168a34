import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';
import { startRecording } from './recording.ts';
import { buildStreetRoute } from './routes.ts';

export function getLiveShareSwitch({ page }: Phone) {
  return page.getByRole('switch', { name: 'Share live location' });
}

export function getLiveShareStatus({ page }: Phone, label: string) {
  return page.getByRole('button', { name: `Live location: ${label}` });
}

export function getFriendDot({ page }: Phone, friend: { displayName: string }) {
  return page.getByRole('button', { name: `${friend.displayName}: ` });
}

/** Starts a run with live share on the Record screen, and leaves the hidden start with the screen locked. */
export async function startSharedRun(phone: Phone) {
  await getLiveShareSwitch(phone).click();
  await startRecording(phone);
  await phone.setLocked(true);
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 1100, bearingDegrees: 290 }));
  await phone.setLocked(false);
  await expect(getLiveShareStatus(phone, 'Sharing live')).toBeVisible();
}
