import { ORPCError } from '@orpc/server';
import { countBatches } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import type { Selectable } from 'kysely';
import type { Tables } from '../../infrastructure/database-schema.ts';
import type { Database } from '../../infrastructure/database.ts';

/** A stored batch is immutable: repeating its upload changes nothing. */
export async function insertTrackPointBatch(
  database: Database,
  activityId: string,
  batchIndex: number,
  points: TrackPoint[],
): Promise<void> {
  await database
    .insertInto('trackPointBatches')
    .values({
      activityId,
      batchIndex,
      recordedAtDeltasMs: points.map((point, index) => point.recordedAt - (points[index - 1]?.recordedAt ?? 0)),
      lat: points.map((point) => point.lat),
      lon: points.map((point) => point.lon),
      accuracyMeters: points.map((point) => toSinglePrecision(point.accuracyMeters)),
      speedMetersPerSecond: points.map((point) => toSinglePrecision(point.speedMetersPerSecond)),
      elevationMeters: points.map((point) => toSinglePrecision(point.elevationMeters)),
      cumulativeStepCount: points.map((point) => point.cumulativeStepCount),
      recordingIntervalIndex: points.map((point) => point.recordingIntervalIndex),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findMissingBatchIndexes(
  database: Database,
  activity: { id: string; pointCount: number },
): Promise<number[]> {
  const batches = await database
    .selectFrom('trackPointBatches')
    .select('batchIndex')
    .where('activityId', '=', activity.id)
    .execute();
  const storedIndexes = new Set(batches.map(({ batchIndex }) => batchIndex));
  const expectedIndexes = Array.from({ length: countBatches(activity.pointCount) }, (_, index) => index);
  return expectedIndexes.filter((index) => !storedIndexes.has(index));
}

export async function loadTrackPoints(database: Database, activityId: string): Promise<TrackPoint[]> {
  const batches = await database
    .selectFrom('trackPointBatches')
    .selectAll()
    .where('activityId', '=', activityId)
    .orderBy('batchIndex')
    .execute();
  return batches.flatMap(toTrackPoints);
}

export async function loadTrackPointBatch(
  database: Database,
  activityId: string,
  batchIndex: number,
): Promise<TrackPoint[]> {
  const batch = await database
    .selectFrom('trackPointBatches')
    .selectAll()
    .where('activityId', '=', activityId)
    .where('batchIndex', '=', batchIndex)
    .executeTakeFirstOrThrow(() => new ORPCError('NOT_FOUND', { message: `batch ${batchIndex} not found` }));
  return toTrackPoints(batch);
}

function toTrackPoints(batch: Selectable<Tables['trackPointBatches']>): TrackPoint[] {
  const times: number[] = [];
  for (const deltaMs of batch.recordedAtDeltasMs) times.push((times.at(-1) ?? 0) + Number(deltaMs));

  return times.map((recordedAt, index) => ({
    recordedAt,
    lat: batch.lat[index]!,
    lon: batch.lon[index]!,
    accuracyMeters: batch.accuracyMeters[index] ?? null,
    speedMetersPerSecond: batch.speedMetersPerSecond[index] ?? null,
    elevationMeters: batch.elevationMeters[index] ?? null,
    cumulativeStepCount: batch.cumulativeStepCount[index] ?? null,
    recordingIntervalIndex: batch.recordingIntervalIndex[index]!,
  }));
}

/** PostgreSQL refuses a value that underflows `real` instead of rounding it to 0. */
function toSinglePrecision(value: number | null): number | null {
  return value === null ? null : Math.fround(value);
}
