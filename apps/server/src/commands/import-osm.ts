import path from 'node:path';
import { importRegion } from '../features/streets/import-region.ts';
import { readOsmRecords } from '../features/streets/osm-reader.ts';
import type { ImportProgress } from '../features/streets/tile-building.ts';
import { ConfigurationError, runCommand } from '../infrastructure/command.ts';
import { resolveArgumentPath } from './argument-path.ts';
import { runWithDatabase } from './command-database.ts';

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
  const filePath = resolveArgumentPath(fileName);
  const regionName = path.basename(filePath, '.osm.pbf');

  const { wayCount, placeCount } = await runWithDatabase((database) =>
    importRegion(database, { regionName, records: readOsmRecords(filePath), onProgress: createProgressPrinter() }),
  );
  console.log(`Imported region "${regionName}": ${wayCount} ways and ${placeCount} places.`);
  console.log("The server's worker rematches the region's activities of the last 90 days.");
});
