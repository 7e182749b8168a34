import { expect, it } from 'vitest';
import { parseWayAttributes } from './way-attributes.ts';

it.each([
  { highway: 'motorway' },
  { highway: 'construction' },
  { highway: 'service', access: 'private' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'footway', indoor: 'yes' },
  { highway: 'primary', foot: 'no', bicycle: 'no' },
])('skips %o', (tags) => {
  expect(parseWayAttributes(tags)).toBeNull();
});

it.each([
  [{ highway: 'footway' }, { wayClass: 'path', isWalkable: true, rideDirection: 'none' }],
  [{ highway: 'footway', bicycle: 'yes' }, { rideDirection: 'both' }],
  [{ highway: 'footway', footway: 'sidewalk' }, { wayClass: 'sidewalk' }],
  [
    { highway: 'steps', bicycle: 'yes' },
    { wayClass: 'steps', rideDirection: 'none' },
  ],
  [{ highway: 'cycleway', foot: 'no' }, { isWalkable: false }],
  [
    { highway: 'track', access: 'no', foot: 'yes' },
    { isWalkable: true, rideDirection: 'none' },
  ],
  [{ highway: 'residential', oneway: 'yes' }, { rideDirection: 'forward' }],
  [{ highway: 'residential', oneway: '-1' }, { rideDirection: 'backward' }],
  [{ highway: 'residential', oneway: 'yes', 'oneway:bicycle': 'no' }, { rideDirection: 'both' }],
  [{ highway: 'tertiary', junction: 'roundabout' }, { rideDirection: 'forward' }],
  [
    { highway: 'primary', foot: 'use_sidepath', bicycle: 'use_sidepath' },
    { isWalkable: false, rideDirection: 'none' },
  ],
  [{ highway: 'primary', bridge: 'yes' }, { layer: 1 }],
  [{ highway: 'primary', tunnel: 'yes', layer: '-2' }, { layer: -2 }],
])('reads %o as %o', (tags, expectedAttributes) => {
  expect(parseWayAttributes(tags)).toMatchObject(expectedAttributes);
});
