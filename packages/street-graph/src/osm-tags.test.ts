import { expect, it } from 'vitest';
import { listPlaceNames } from './osm-tags.ts';

it.each([
  [{ place: 'suburb', name: 'Plagwitz' }, [{ kind: 'locality', name: 'Plagwitz' }]],
  [{ highway: 'residential', name: 'Elm Street' }, [{ kind: 'street', name: 'Elm Street' }]],
  [{ railway: 'station', name: 'Central' }, [{ kind: 'point_of_interest', name: 'Central' }]],
  [{ 'addr:street': 'Elm Street', 'addr:housenumber': '7a' }, [{ kind: 'address', name: 'Elm Street 7a' }]],
  [{ highway: 'bus_stop', name: 'Elm Street' }, []],
  [{ building: 'yes' }, []],
])('finds %o under %j', (tags, expectedNames) => {
  expect(listPlaceNames(tags)).toEqual(expectedNames);
});
