import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';
import { startRecording } from './recording.ts';
import { buildStreetRoute } from './routes.ts';

/** Starts a run on the Record screen, and opens the Composer after `distanceMeters`. */
export async function openComposerMidRun(phone: Phone, distanceMeters = 1400) {
  await startRecording(phone);
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: distanceMeters }));
  await phone.page.getByRole('button', { name: 'Post Here' }).click();
  await expect(phone.page.getByRole('textbox', { name: 'Note' })).toBeVisible();
}

export function choosePhoto(phone: Phone, buffer: Buffer) {
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  return phone.pickFiles(phone.page.getByRole('button', { name: 'Choose photo' }), file);
}
