import type { ActivityType } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { LANDMARKS, RAMBLA } from './city/landmarks.ts';

/** A loop from home through `waypoints`. Its repetitions take `titles` in turn, newest first. */
export type Workout = { type: ActivityType; speedMetersPerSecond: number; waypoints: Coordinate[]; titles: string[] };

const {
  barrioSur,
  buceo,
  carrasco,
  ciudadVieja,
  golfCourse,
  kibon,
  malvin,
  playaRamirez,
  pocitos,
  puntaCarretas,
  trouville,
} = RAMBLA;
const { lighthouse, obelisk, parqueBatlle, parqueRodo, plazaIndependencia, prado, stadium, villaBiarritz } = LANDMARKS;

const RAMBLA_RUN: Workout = {
  type: 'run',
  speedMetersPerSecond: 3.1,
  waypoints: [parqueRodo, playaRamirez, golfCourse, puntaCarretas, trouville, pocitos],
  titles: [
    'Sunrise on the Rambla',
    'Easy loop before work',
    'Headwind all the way round',
    'Around the point',
    'Flat calm on the river',
    'Beat the rain home',
  ],
};

const PARK_RUN: Workout = {
  type: 'run',
  speedMetersPerSecond: 3.45,
  waypoints: [obelisk, parqueBatlle, stadium, pocitos],
  titles: ['Parque Batlle tempo', 'Up to the Obelisk', 'Fast lap of the Centenario', 'Jacarandas in the park'],
};

const LIGHTHOUSE_RUN: Workout = {
  type: 'run',
  speedMetersPerSecond: 2.9,
  waypoints: [pocitos, trouville, puntaCarretas, lighthouse],
  titles: ['Out to the lighthouse', 'Recovery jog', 'Lighthouse and back, legs heavy'],
};

const OLD_TOWN_RUN: Workout = {
  type: 'run',
  speedMetersPerSecond: 2.95,
  waypoints: [obelisk, plazaIndependencia, ciudadVieja, barrioSur, golfCourse, puntaCarretas, trouville],
  titles: ['Long run to Ciudad Vieja', 'Down 18 de Julio, back by the sea', 'Old town and the harbour wall'],
};

const HALF_MARATHON: Workout = {
  type: 'run',
  speedMetersPerSecond: 3.05,
  waypoints: [barrioSur, golfCourse, puntaCarretas, trouville, kibon, malvin],
  titles: ['First half marathon!'],
};

const HARBOR_RUN: Workout = {
  type: 'run',
  speedMetersPerSecond: 3.25,
  waypoints: [golfCourse, puntaCarretas, trouville, kibon, buceo, stadium],
  titles: ['Buceo harbour progression', 'Steady to the yacht club', 'Three beaches'],
};

const PARK_WALK: Workout = {
  type: 'walk',
  speedMetersPerSecond: 1.4,
  waypoints: [parqueRodo, playaRamirez, golfCourse, villaBiarritz],
  titles: ['Mate by the lake', 'Walk through Parque Rodó', 'Sunset at Playa Ramírez', 'The long way to the market'],
};

const COAST_RIDE: Workout = {
  type: 'ride',
  speedMetersPerSecond: 6.8,
  waypoints: [puntaCarretas, trouville, kibon, malvin, carrasco, stadium],
  titles: ['Coast ride to Carrasco', 'Carrasco for coffee', 'Tailwind out, headwind home'],
};

const PRADO_RIDE: Workout = {
  type: 'ride',
  speedMetersPerSecond: 5.9,
  waypoints: [obelisk, prado, ciudadVieja, playaRamirez],
  titles: ['Rose garden in the Prado', 'Across town and round the bay'],
};

/** The demo account's workouts in each of the last twelve weeks, newest first. */
export const WEEKLY_WORKOUTS: Workout[][] = [
  [RAMBLA_RUN, PARK_WALK, PARK_RUN, COAST_RIDE, LIGHTHOUSE_RUN],
  [HALF_MARATHON, RAMBLA_RUN, PARK_WALK],
  [HARBOR_RUN, LIGHTHOUSE_RUN, RAMBLA_RUN],
  [OLD_TOWN_RUN, PARK_RUN, PRADO_RIDE, RAMBLA_RUN],
  [HARBOR_RUN, PARK_WALK, OLD_TOWN_RUN, RAMBLA_RUN],
  [COAST_RIDE, LIGHTHOUSE_RUN, PARK_RUN],
  [RAMBLA_RUN, PARK_WALK],
  [OLD_TOWN_RUN, PARK_RUN, RAMBLA_RUN],
  [PRADO_RIDE, HARBOR_RUN],
  [PARK_RUN, PARK_WALK, RAMBLA_RUN],
  [COAST_RIDE, LIGHTHOUSE_RUN],
  [RAMBLA_RUN, PARK_WALK],
];
