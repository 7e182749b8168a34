import { systemClock } from '@streetglow/core/clock';
import { readDatabaseUrl } from '../environment.ts';
import { parseModerationCommand, runModerationCommand } from '../features/reports/moderation-command.ts';
import { runCommand } from '../infrastructure/command.ts';
import { createDatabase, createPool } from '../infrastructure/database.ts';
import { createLogger } from '../infrastructure/logger.ts';
import { migrateDatabase } from '../infrastructure/migrations.ts';

await runCommand(async () => {
  const command = parseModerationCommand(process.argv.slice(2));
  const databaseUrl = readDatabaseUrl();
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    console.log(await runModerationCommand({ database: createDatabase(pool), clock: systemClock }, command));
  } finally {
    await pool.end();
  }
});
