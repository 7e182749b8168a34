import type { ActivityType } from '@streetglow/core/activity';
import { DAY_MS } from '@streetglow/core/clock';
import type { Server } from '@streetglow/server/create-server';
import { createRandomGenerator } from '../simulation/random.ts';
import { generateCommunityRoute, pickNeighborhoodPosition } from './community-routes.ts';
import { createDemoActivity } from './demo-activities.ts';
import { createDemoUser } from './demo-users.ts';

const ATHLETE_COUNT = 160;
/** A fix about every 15 m is enough for matching, and shortens seeding. */
const FIX_INTERVAL_SECONDS_BY_TYPE: Record<ActivityType, number> = { walk: 9, run: 5, ride: 3 };
const MAX_ACTIVITY_AGE_DAYS = 14;

const FIRST_NAMES = [
  'Agustina',
  'Bruno',
  'Carolina',
  'Diego',
  'Elena',
  'Facundo',
  'Gabriela',
  'Hugo',
  'Inés',
  'Joaquín',
  'Karen',
  'Leandro',
  'Micaela',
  'Nicolás',
  'Olivia',
  'Pablo',
];
const LAST_NAMES = [
  'Acosta',
  'Bentancur',
  'Cabrera',
  'Duarte',
  'Etcheverry',
  'Ferreira',
  'Giménez',
  'Herrera',
  'Ibarra',
  'Techera',
];

/** Each athlete records one of these sets of activities. */
const ACTIVITY_SETS: ActivityType[][] = [
  ['run', 'run', 'run'],
  ['run', 'run', 'walk'],
  ['run', 'ride', 'ride'],
  ['run', 'walk', 'walk'],
  ['run', 'walk', 'ride'],
];

function createProfile(athleteIndex: number): { handle: string; displayName: string } {
  const firstName = FIRST_NAMES[athleteIndex % FIRST_NAMES.length];
  const lastName = LAST_NAMES[Math.floor(athleteIndex / FIRST_NAMES.length)];
  const handle = `${firstName}_${lastName}`.normalize('NFD').replaceAll(/\W/g, '').toLowerCase();
  return { handle, displayName: `${firstName} ${lastName}` };
}

/** Creates the athletes whose activities make the city glow. */
export async function seedCommunity({ context }: Server, reportProgress: (ratio: number) => void): Promise<void> {
  const random = createRandomGenerator(1);
  for (let athleteIndex = 0; athleteIndex < ATHLETE_COUNT; athleteIndex += 1) {
    const userId = await createDemoUser(context, createProfile(athleteIndex));
    const home = pickNeighborhoodPosition(random);
    for (const type of random.pickItem(ACTIVITY_SETS)) {
      await createDemoActivity(context, userId, {
        route: generateCommunityRoute(random, home, type),
        type,
        startedAt: context.clock.getTimeMs() - random.sampleInteger(DAY_MS, MAX_ACTIVITY_AGE_DAYS * DAY_MS),
        seed: random.sampleInteger(1, 2 ** 31),
        fixIntervalSeconds: FIX_INTERVAL_SECONDS_BY_TYPE[type],
      });
    }
    reportProgress((athleteIndex + 1) / ATHLETE_COUNT);
  }
}
