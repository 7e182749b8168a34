import { expect } from '@playwright/test';
import type { TestServer } from './test-server.ts';

/** Waits until no glow job is queued, running or awaiting a retry. A failure shows each remaining job's error. */
export async function waitForGlowJobs({ context }: TestServer): Promise<void> {
  const statement = "select task_identifier, last_error from graphile_worker.jobs where task_identifier ilike '%glow%'";
  await expect.poll(async () => (await context.pool.query(statement)).rows).toEqual([]);
}
