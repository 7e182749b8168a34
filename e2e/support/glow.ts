import { expect } from '@playwright/test';
import type { Coordinate } from '@streetglow/core/geometry';
import { findNearestPolylinePoint } from '@streetglow/mobile/features/map/polyline-hit-test.ts';
import type { Phone } from './phone.ts';
import type { TestServer } from './test-server.ts';

const MAX_GLOW_OFFSET_METERS = 25;

/** Waits until no glow job is queued, running or awaiting a retry. A failure shows each remaining job's error. */
export async function waitForGlowJobs({ context }: TestServer): Promise<void> {
  const statement = "select task_identifier, last_error from graphile_worker.jobs where task_identifier ilike '%glow%'";
  await expect.poll(async () => (await context.pool.query(statement)).rows).toEqual([]);
}

export async function isGlowDrawnAt(phone: Phone, point: Coordinate): Promise<boolean> {
  const glowLines = (await phone.getMap()).polylines.filter(({ id }) => id.startsWith('glow:'));
  return findNearestPolylinePoint(glowLines, point, MAX_GLOW_OFFSET_METERS) !== null;
}

/** The Map fetches the glow again when its tab regains focus. */
export async function refreshGlow({ page }: Phone): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
}
