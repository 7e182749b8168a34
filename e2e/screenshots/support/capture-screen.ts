import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');

/** A running timer or a spinner never settles, so the comparison of frames has a limit. */
const MAX_FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 60_000;

async function captureLoadedFrame(page: Page): Promise<Buffer> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || !image.checkVisibility()) &&
      phoneControls!.areMapsIdle(),
    null,
    { timeout: LOAD_TIMEOUT_MS },
  );
  return page.screenshot({ animations: 'disabled' });
}

/** Writes `<screen>.<state>.<width>.png` once maps and images have loaded and two successive frames are equal. */
export async function writeScreenshot(page: Page, screen: string, state: string): Promise<void> {
  let frame = await captureLoadedFrame(page);
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await captureLoadedFrame(page);
    if (frame.equals(previousFrame)) break;
  }
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  await writeFile(path.join(SCREENSHOT_DIRECTORY, `${screen}.${state}.${page.viewportSize()?.width}.png`), frame);
}
