import type { Coordinate } from '@streetglow/core/geometry';

export const DEMO_TIME_ZONE = 'America/Montevideo';

export const DEMO_CITY_CENTER: Coordinate = { lat: -34.915, lon: -56.162 };

/** The demo account's home, where a new simulated phone starts. */
export const DEMO_HOME: Coordinate = { lat: -34.9143, lon: -56.1583 };

export const DEMO_ACCOUNT = { email: 'sam@example.com', displayName: 'Sam Vidal', handle: 'samruns' };
