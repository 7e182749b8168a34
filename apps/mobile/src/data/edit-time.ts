import type { Services } from './services.ts';

/** The server keeps the edit with the greatest time, so a new edit must exceed the last even on a slow clock. */
export function computeEditTime({ platform }: Services, lastEditedAt: number): number {
  return Math.max(Math.round(platform.clock.getTimeMs()), lastEditedAt + 1);
}
