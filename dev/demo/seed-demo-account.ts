import { randomUUID } from 'node:crypto';
import type { ActivityType } from '@streetglow/core/activity';
import { DAY_MS, HOUR_MS } from '@streetglow/core/clock';
import type { Server } from '@streetglow/server/create-server';
import { savePrivacyZone } from '@streetglow/server/features/account/account-edits';
import { createRandomGenerator } from '../simulation/random.ts';
import { getStreetCostFactor } from './city/street-popularity.ts';
import { getCityRouteGenerator } from './city/street-routes.ts';
import { createDemoActivity } from './demo-activities.ts';
import { DEMO_ACCOUNT, DEMO_HOME } from './demo-constants.ts';
import { createDemoUser } from './demo-users.ts';
import { WEEKLY_WORKOUTS, type Workout } from './training-plan.ts';

/** Montevideo is three hours behind UTC all year. */
const START_HOUR_UTC_BY_TYPE: Record<ActivityType, number> = { run: 9, ride: 12, walk: 22 };
/** The newest workout is a morning run, which has ended by this hour. */
const NEWEST_WORKOUT_END_HOUR_UTC = 11;
const WEEKLY_SPEED_GAIN_RATIO = 0.005;

function getWorkoutTitle(workout: Workout, weekIndex: number): string | undefined {
  const newerRepetitions = WEEKLY_WORKOUTS.slice(0, weekIndex).filter((workouts) => workouts.includes(workout));
  return workout.titles[newerRepetitions.length % workout.titles.length];
}

/** Creates the demo account with a home zone and twelve weeks of history. */
export async function seedDemoAccount({ context }: Server, reportProgress: (ratio: number) => void): Promise<void> {
  const seededAt = context.clock.getTimeMs();
  const userId = await createDemoUser(context, DEMO_ACCOUNT);
  await savePrivacyZone(context.database, userId, {
    id: randomUUID(),
    kind: 'home',
    ...DEMO_HOME,
    radiusMeters: 400,
    editedAt: seededAt,
  });

  const random = createRandomGenerator(2);
  const newestDayNumber = Math.floor((seededAt - NEWEST_WORKOUT_END_HOUR_UTC * HOUR_MS) / DAY_MS);
  for (const [weekIndex, workouts] of WEEKLY_WORKOUTS.entries()) {
    for (const [workoutIndex, workout] of workouts.entries()) {
      const dayNumber = newestDayNumber - Math.floor(7 * (weekIndex + workoutIndex / workouts.length));
      await createDemoActivity(context, userId, {
        route: getCityRouteGenerator().findRoute([DEMO_HOME, ...workout.waypoints, DEMO_HOME], getStreetCostFactor),
        type: workout.type,
        title: getWorkoutTitle(workout, weekIndex),
        startedAt:
          dayNumber * DAY_MS + START_HOUR_UTC_BY_TYPE[workout.type] * HOUR_MS + random.sampleInteger(0, HOUR_MS),
        speedMetersPerSecond: workout.speedMetersPerSecond * (1 - weekIndex * WEEKLY_SPEED_GAIN_RATIO),
        seed: random.sampleInteger(1, 2 ** 31),
      });
    }
    reportProgress((weekIndex + 1) / WEEKLY_WORKOUTS.length);
  }
}
