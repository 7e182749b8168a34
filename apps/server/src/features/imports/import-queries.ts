import { ORPCError } from '@orpc/server';
import type { ImportResultPage, ImportSummary } from '@streetglow/api/contracts/imports';
import type { Selectable } from 'kysely';
import type { Tables } from '../../infrastructure/database-schema.ts';
import type { Database } from '../../infrastructure/database.ts';

export type ImportRow = Selectable<Tables['imports']>;

const RESULT_PAGE_SIZE = 100;

/** Throws NOT_FOUND for a missing import and for another user's alike. */
export function getOwnImport(database: Database, userId: string, importId: string): Promise<ImportRow> {
  return database
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ORPCError('NOT_FOUND', { message: `import ${importId} not found` }));
}

/** Ignores an import of which no upload has arrived in full. */
export async function findLatestImport(database: Database, userId: string): Promise<ImportSummary | null> {
  const latestImport = await database
    .selectFrom('imports')
    .innerJoin('importUploads', 'importUploads.importId', 'imports.id')
    .select(({ eb, fn }) => [
      'imports.id',
      'traceVisibility',
      fn.sum<string>('fileCount').as('fileCount'),
      fn.agg<boolean>('bool_and', [eb('state', '=', 'finished')]).as('isFinished'),
    ])
    .where('userId', '=', userId)
    .where('state', '<>', 'receiving')
    .groupBy('imports.id')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latestImport) return null;

  // Counted second, so that a finished import never lacks a result.
  const resultCounts = await countResults(database, latestImport.id);
  return { ...latestImport, fileCount: Number(latestImport.fileCount), resultCounts };
}

export async function listImportResults(
  database: Database,
  userId: string,
  { id, offset }: { id: string; offset: number },
): Promise<ImportResultPage> {
  await getOwnImport(database, userId, id);
  const rows = await database
    .selectFrom('importResults')
    .select(['id', 'fileName', 'status', 'message', 'activityId'])
    .where('importId', '=', id)
    .orderBy('status')
    .orderBy('id')
    .offset(offset)
    .limit(RESULT_PAGE_SIZE + 1)
    .execute();
  const hasMore = rows.length > RESULT_PAGE_SIZE;
  return { results: rows.slice(0, RESULT_PAGE_SIZE), nextOffset: hasMore ? offset + RESULT_PAGE_SIZE : null };
}

async function countResults(database: Database, importId: string): Promise<ImportSummary['resultCounts']> {
  const rows = await database
    .selectFrom('importResults')
    .select(({ fn }) => ['status', fn.countAll<string>().as('resultCount')])
    .where('importId', '=', importId)
    .groupBy('status')
    .execute();
  const resultCounts = { imported: 0, duplicate: 0, skipped: 0, failed: 0 };
  for (const { status, resultCount } of rows) resultCounts[status] = Number(resultCount);
  return resultCounts;
}
