import { systemClock } from '@streetglow/core/clock';
import { parseModerationCommand, runModerationCommand } from '../features/reports/moderation-command.ts';
import { runCommand } from '../infrastructure/command.ts';
import { runWithDatabase } from './command-database.ts';

await runCommand(async () => {
  const command = parseModerationCommand(process.argv.slice(2));
  console.log(await runWithDatabase((database) => runModerationCommand({ database, clock: systemClock }, command)));
});
