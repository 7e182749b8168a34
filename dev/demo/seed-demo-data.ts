import type { Server } from '@streetglow/server/create-server';
import ora from 'ora';
import { deleteDemoUsers } from './demo-users.ts';
import { importDemoCity } from './import-demo-city.ts';
import { publishDemoGlow } from './publish-demo-glow.ts';
import { seedCommunity } from './seed-community.ts';
import { seedDemoAccount } from './seed-demo-account.ts';
import { seedFriends } from './seed-friends.ts';
import { seedPosts } from './seed-posts.ts';
import { runWithServer, type SeedTarget } from './seed-target.ts';

type SeedStep = { label: string; run(server: Server, reportProgress: (ratio: number) => void): Promise<void> };

const SEED_STEPS: SeedStep[] = [
  { label: 'Importing the streets of Montevideo', run: importDemoCity },
  { label: 'Simulating runners, walkers and riders', run: seedCommunity },
  { label: 'Creating the demo account', run: seedDemoAccount },
  { label: 'Adding friends and conversations', run: seedFriends },
  { label: 'Pinning photos and notes', run: seedPosts },
  { label: 'Matching activities to streets', run: publishDemoGlow },
];

/** An empty schema that is created last, so its existence shows that seeding completed. */
const MARKER_SCHEMA = 'demo_data_seeded';

async function runSeedStep(server: Server, step: SeedStep, stepNumber: number): Promise<void> {
  const label = `[${stepNumber}/${SEED_STEPS.length}] ${step.label}`;
  const startTimeMs = performance.now();
  const spinner = ora({ text: label, discardStdin: false }).start();
  try {
    await step.run(server, (ratio) => {
      spinner.suffixText = `${Math.round(ratio * 100)}%`;
    });
    spinner.suffixText = `${Math.round((performance.now() - startTimeMs) / 1000)} s`;
    spinner.succeed();
  } finally {
    spinner.stop();
  }
}

/** Seeds a migrated database once. After an interruption it starts again. */
export function seedDemoData(target: SeedTarget): Promise<void> {
  return runWithServer(target, async (server) => {
    const { pool } = server.context;
    const { rowCount } = await pool.query('select from pg_namespace where nspname = $1', [MARKER_SCHEMA]);
    if (rowCount === 1) return;

    await deleteDemoUsers(server.context);
    for (const [index, step] of SEED_STEPS.entries()) await runSeedStep(server, step, index + 1);
    await pool.query('analyze');
    await pool.query(`create schema ${MARKER_SCHEMA}`);
  });
}
