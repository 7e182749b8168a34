import path from 'node:path';
import { readDatabaseUrl } from '../environment.ts';
import { importRegion } from '../features/streets/import-region.ts';
import { readOsmRecords } from '../features/streets/osm-reader.ts';
import type { ImportProgress } from '../features/streets/tile-building.ts';
import { ConfigurationError, runCommand } from '../infrastructure/command.ts';
import { createDatabase, createPool } from '../infrastructure/database.ts';
import { createLogger } from '../infrastructure/logger.ts';
import { migrateDatabase } from '../infrastructure/migrations.ts';

const PROGRESS_INTERVAL_MS = 1000;

function createProgressPrinter(): (progress: ImportProgress) => void {
  let lastPrintedAtMs = -Infinity;
  return (progress) => {
    if (performance.now() - lastPrintedAtMs < PROGRESS_INTERVAL_MS) return;
    lastPrintedAtMs = performance.now();
    if (progress.stage === 'records') console.log(`Reading: ${progress.completedCount} ways and places`);
    else console.log(`Building ${progress.stage}: tile ${progress.completedCount} of ${progress.totalCount}`);
  };
}

await runCommand(async () => {
  const [fileName, ...otherArguments] = process.argv.slice(2);
  if (!fileName || fileName.startsWith('-') || otherArguments.length > 0) {
    throw new ConfigurationError('Usage: npm run import-osm -- FILE.osm.pbf');
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  const regionName = path.basename(filePath, '.osm.pbf');

  const databaseUrl = readDatabaseUrl();
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    const { wayCount, placeCount } = await importRegion(createDatabase(pool), {
      regionName,
      records: readOsmRecords(filePath),
      onProgress: createProgressPrinter(),
    });
    console.log(`Imported region "${regionName}": ${wayCount} ways and ${placeCount} places.`);
    console.log("The server's worker rematches the region's activities of the last 90 days.");
  } finally {
    await pool.end();
  }
});
