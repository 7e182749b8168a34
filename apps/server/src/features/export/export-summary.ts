import type { ExportSummary } from '@streetglow/api/contracts/export';
import type { Database } from '../../infrastructure/database.ts';

/** The compressed size of a point in the GPX file and the JSON file together. */
const ESTIMATED_BYTES_PER_POINT = 55;
const ESTIMATED_BYTES_PER_PHOTO = 500_000;
const ESTIMATED_BASE_BYTES = 2000;

export async function getExportSummary(database: Database, userId: string): Promise<ExportSummary> {
  const { activityCount, pointCount } = await database
    .selectFrom('activities')
    .select(({ fn }) => [fn.countAll().as('activityCount'), fn.sum<string | null>('pointCount').as('pointCount')])
    .where('userId', '=', userId)
    .where('statistics', 'is not', null)
    .executeTakeFirstOrThrow();
  const { postCount, photoCount } = await database
    .selectFrom('posts')
    .select(({ fn }) => [fn.countAll().as('postCount'), fn.count('photoKey').as('photoCount')])
    .where('authorId', '=', userId)
    .executeTakeFirstOrThrow();

  const pointBytes = Number(pointCount ?? 0) * ESTIMATED_BYTES_PER_POINT;
  const photoBytes = Number(photoCount) * ESTIMATED_BYTES_PER_PHOTO;
  return {
    activityCount: Number(activityCount),
    postCount: Number(postCount),
    estimatedBytes: ESTIMATED_BASE_BYTES + pointBytes + photoBytes,
  };
}
