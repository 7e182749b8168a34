import type { Server } from '@streetglow/server/create-server';
import { importRegion } from '@streetglow/server/features/streets/import-region';
import { readCityRecords } from './city/city-records.ts';

export async function importDemoCity(server: Server, reportProgress?: (ratio: number) => void): Promise<void> {
  await importRegion(server.context.database, {
    regionName: 'montevideo',
    records: readCityRecords(),
    onProgress(progress) {
      if (progress.stage === 'segments') reportProgress?.(progress.completedCount / progress.totalCount);
    },
  });
  await server.runDueJobs();
}
