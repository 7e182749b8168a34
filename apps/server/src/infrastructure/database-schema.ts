import type { ActivityStatistics, PointRange } from '@streetglow/core/activity';
import type { TrimAreas } from '@streetglow/core/privacy';
import type { JSONColumnType } from 'kysely';
import type { Activities, DB, TrackPointBatches, Users } from './database-types.ts';

type Override<Base, Replacements> = Omit<Base, keyof Replacements> & Replacements;

type NullableNumbers = (number | null)[];

/**
 * The generated table types, with the column types that the catalogue cannot express. A JSON column is written as
 * text, because `pg` would serialize a JavaScript array as a PostgreSQL array.
 */
export type Tables = Override<
  DB,
  {
    activities: Override<
      Activities,
      {
        statistics: JSONColumnType<ActivityStatistics | null, string | undefined>;
        visibleRanges: JSONColumnType<PointRange[]>;
      }
    >;
    trackPointBatches: Override<
      TrackPointBatches,
      {
        accuracyMeters: NullableNumbers;
        speedMetersPerSecond: NullableNumbers;
        elevationMeters: NullableNumbers;
        cumulativeStepCount: NullableNumbers;
      }
    >;
    users: Override<Users, { pendingTrim: JSONColumnType<TrimAreas | null, undefined, string | null> }>;
  }
>;
