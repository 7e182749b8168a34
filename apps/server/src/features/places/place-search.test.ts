import { randomUUID } from 'node:crypto';
import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { PlaceKind, PlaceRecord } from '@streetglow/street-graph/map-records';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { insertRegionPlaces } from './region-places.ts';

const BERLIN = { lat: 52.522, lon: 13.413 };
const LEIPZIG = { lat: 51.341, lon: 12.375 };

const server = await startTestServer();
const user = await createTestUser(server);

function buildPlace(name: string, position: Coordinate, kind: PlaceKind = 'street'): PlaceRecord {
  return { recordType: 'place', kind, name, city: null, ...position };
}

async function importPlaces(places: PlaceRecord[]): Promise<number> {
  const region = await server.database
    .insertInto('regions')
    .values({ name: randomUUID() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertRegionPlaces(server.database, region.id, places);
  return region.id;
}

async function searchNames(text: string, center: Coordinate = BERLIN): Promise<string[]> {
  const places = await user.api.places.search({ q: text, ...center });
  return places.map(({ name }) => name);
}

describe('world cities', () => {
  it('ranks the capital first without a position', async () => {
    const places = await user.api.places.search({ q: 'Paris' });

    expect(places[0]).toEqual({ name: 'Paris', city: 'Paris', country: 'France', lat: 48.85341, lon: 2.3488 });
  });

  it.each([
    ['sao paulo', 'São Paulo'],
    ['Amsterdma', 'Amsterdam'],
    ['montevi', 'Montevideo'],
    ['new york', 'New York City, NY'],
    ['München', 'Munich'],
    ['Москва', 'Moscow'],
    ['東京', 'Tokyo'],
    ['Paris TX', 'Paris, TX'],
  ])('finds "%s" as %s', async (text, expectedName) => {
    expect((await searchNames(text))[0]).toBe(expectedName);
  });

  it('narrows a name by its country', async () => {
    const places = await user.api.places.search({ q: 'London, Canada', ...BERLIN });

    expect(places[0]).toMatchObject({ name: 'London', country: 'Canada' });
  });

  it('ranks a capital above a nearby shop of the same name', async () => {
    await importPlaces([buildPlace('Madrid', BERLIN, 'point_of_interest')]);

    const places = await user.api.places.search({ q: 'Madrid', limit: 2, ...BERLIN });

    expect(places.map(({ country }) => country)).toEqual(['Spain', 'Germany']);
  });
});

describe('imported places', async () => {
  await importPlaces([
    buildPlace('Alexanderplatz', BERLIN, 'locality'),
    buildPlace('Karl-Liebknecht-Straße', BERLIN),
    buildPlace('Karl-Liebknecht-Straße 12B', BERLIN, 'address'),
    buildPlace('Karl-Liebknecht-Straße 12', BERLIN, 'address'),
    buildPlace('Karl-Liebknecht-Straße 31-33', BERLIN, 'address'),
    buildPlace('Straße des 17. Juni 135', BERLIN, 'address'),
    ...[
      'Café Schönbrunn',
      'St Mary’s Church',
      'Красная площадь',
      '新宿御苑',
      'شارع التحرير',
      'Πλατεία Συντάγματος',
    ].map((name) => buildPlace(name, BERLIN, 'point_of_interest')),
  ]);

  it.each([
    ['letter case', 'ALEXANDERPLATZ', 'Alexanderplatz'],
    ['a prefix', 'alexanderp', 'Alexanderplatz'],
    ['transposed letters', 'Alxeanderplatz', 'Alexanderplatz'],
    ['two typos in a long word', 'Alexandrplats', 'Alexanderplatz'],
    ['a split compound', 'Alexander Platz', 'Alexanderplatz'],
    ['the city and country', 'Alexanderplatz, Berlin, Germany', 'Alexanderplatz'],
    ['missing accents', 'cafe schonbrunn', 'Café Schönbrunn'],
    ['decomposed accents', 'Café Schönbrunn'.normalize('NFD'), 'Café Schönbrunn'],
    ['ss for ß', 'karl liebknecht strasse', 'Karl-Liebknecht-Straße'],
    ['word order', 'liebknecht karl', 'Karl-Liebknecht-Straße'],
    ['a missing apostrophe', 'st marys church', 'St Mary’s Church'],
    ['Cyrillic with a typo', 'КРАСНЯ площадь', 'Красная площадь'],
    ['a part of a Japanese name', '御苑', '新宿御苑'],
    ['Arabic', 'التحرير', 'شارع التحرير'],
    ['Greek without accents', 'συνταγματος', 'Πλατεία Συντάγματος'],
    ['a house number', 'Karl-Liebknecht-Str. 12', 'Karl-Liebknecht-Straße 12'],
    ['a house number with a letter', 'liebknecht 12b', 'Karl-Liebknecht-Straße 12B'],
    ['a leading house number', '12 Karl-Liebknecht-Straße', 'Karl-Liebknecht-Straße 12'],
    ['a postcode', 'Karl-Liebknecht-Str. 12, 10178 Berlin', 'Karl-Liebknecht-Straße 12'],
    ['the first number of a range', 'liebknecht 31', 'Karl-Liebknecht-Straße 31-33'],
    ['a number in the street name', '17. Juni 135', 'Straße des 17. Juni 135'],
    ['an unknown house number', 'liebknecht 999', 'Karl-Liebknecht-Straße'],
    ['query operators', "alexanderplatz' & !(%_:*) \\", 'Alexanderplatz'],
  ])('tolerates %s', async (_description, text, expectedName) => {
    expect((await searchNames(text))[0]).toBe(expectedName);
  });

  it('takes the city and country from the nearest world city', async () => {
    const places = await user.api.places.search({ q: 'Alexanderplatz' });

    expect(places).toEqual([{ name: 'Alexanderplatz', city: 'Berlin', country: 'Germany', ...BERLIN }]);
  });

  it('ranks the nearer of two equal names first', async () => {
    await importPlaces([buildPlace('Goetheweg', BERLIN), buildPlace('Goetheweg', LEIPZIG)]);

    const places = await user.api.places.search({ q: 'Goetheweg', ...LEIPZIG });

    expect(places.map(({ city }) => city)).toEqual(['Leipzig', 'Berlin']);
  });

  it('finds the nearest place of a name that exceeds the candidate limit', async () => {
    const positions = Array.from({ length: 500 }, (_, index) => offsetCoordinate(BERLIN, 0, (index - 250) * 2000));
    await importPlaces(positions.map((position) => buildPlace('Backhaus', position, 'point_of_interest')));

    const places = await user.api.places.search({ q: 'Backhaus', ...BERLIN });

    expect(places[0]).toMatchObject(BERLIN);
  });

  it('lists the ways of a long street once', async () => {
    const positions = Array.from({ length: 40 }, (_, index) => offsetCoordinate(BERLIN, index * 200, 0));
    await importPlaces(positions.map((position) => buildPlace('Landsberger Allee', position)));

    expect(await searchNames('Landsberger Allee')).toEqual(['Landsberger Allee']);
  });

  it('omits the places of a deleted region', async () => {
    const regionId = await importPlaces([buildPlace('Abrissgasse', BERLIN)]);

    await server.database.deleteFrom('regions').where('id', '=', regionId).execute();

    expect(await searchNames('Abrissgasse')).toEqual([]);
  });
});

describe('GET /places', () => {
  it('returns five places by default', async () => {
    const response = await user.sendRequest('/places?q=Springfield');

    expect(await response.json()).toHaveLength(5);
  });

  it.each(['', '  ', '?!', 'xqzvkw'])('returns no places for "%s"', async (text) => {
    expect(await searchNames(text)).toEqual([]);
  });

  it.each([`q=${'a'.repeat(121)}`, 'q=a%00', 'q=a&limit=21', 'q=a&lat=52', 'q=a&lat=91&lon=0', 'limit=5'])(
    'refuses %s',
    async (query) => {
      const response = await user.sendRequest(`/places?${query}`);

      expect(response.status).toBe(400);
    },
  );

  it('requires a session', async () => {
    await expect(server.signedOutApi.places.search({ q: 'Paris' })).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});
