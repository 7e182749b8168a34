import { computeDistanceMeters, offsetCoordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { describe, expect, it } from 'vitest';
import {
  allocateLocation,
  findSegmentAt,
  importStreet,
  listGlowAround,
  uploadActivitiesThrough,
} from '../../../test/test-glow.ts';
import { startSecondInstance, startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const STREET_CENTER = { lat: 51.3, lon: 12.3 };
const ANTIMERIDIAN_CENTER = { lat: -16.8, lon: 180 };

const server = await startTestServer();
const secondInstance = await startSecondInstance(server);
const viewer = await createTestUser(server);
await importStreet(server, STREET_CENTER);
await uploadActivitiesThrough(server, STREET_CENTER, 3, { type: 'ride' });
await uploadActivitiesThrough(server, ANTIMERIDIAN_CENTER, 3);
await server.runDueJobs();

describe('GET /glow', () => {
  it.each([
    ['block', '12.299,51.299,12.301,51.301'],
    ['city', '12.2,51.2,12.5,51.4'],
    ['country', '6,47,15,55'],
    ['world', '-180,-90,180,90'],
  ])('shows the street at the scale of a %s', async (_scale, bbox) => {
    expect(await viewer.api.glow.list({ bbox, type: 'ride' })).toHaveLength(1);
  });

  it('splits a line at the antimeridian', async () => {
    const polylines = await listGlowAround(viewer, ANTIMERIDIAN_CENTER);

    const signs = polylines.map(({ geometry }) => new Set(decodePolyline(geometry).map(({ lon }) => Math.sign(lon))));
    expect(signs).toHaveLength(2);
    expect(signs).toEqual(expect.arrayContaining([new Set([1]), new Set([-1])]));
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding %s with Content-Encoding %s', async (acceptedEncoding, expectedEncoding) => {
    const headers = { 'accept-encoding': acceptedEncoding };
    const response = await viewer.sendRequest('/glow?bbox=12.2,51.2,12.5,51.4&type=', { headers });

    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect(await response.json()).toHaveLength(1);
  });

  it('replaces a response that another instance has cached', async () => {
    const center = allocateLocation();
    const otherViewer = await createTestUser(secondInstance);
    await listGlowAround(otherViewer, center);

    await uploadActivitiesThrough(server, center, 3);
    await server.runDueJobs();

    await expect.poll(() => listGlowAround(otherViewer, center)).toHaveLength(1);
  });

  it.each(['', 'bbox=1,2,3', 'bbox=a,b,c,d', 'bbox=1,4,2,3', 'bbox=1,2,3,91', 'bbox=1,2,3,4&type=swim'])(
    'refuses the query "%s"',
    async (query) => {
      expect((await viewer.sendRequest(`/glow?${query}`)).status).toBe(400);
    },
  );

  it('requires a session', async () => {
    await expect(server.signedOutApi.glow.list({ bbox: '1,2,3,4' })).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});

describe('GET /glow/nearest', () => {
  it("returns the street's name and user count", async () => {
    expect(await findSegmentAt(viewer, STREET_CENTER)).toMatchObject({ name: 'Main Street', distinctUsers90d: 3 });
  });

  it('moves the position onto the street', async () => {
    const segment = await findSegmentAt(viewer, offsetCoordinate(STREET_CENTER, 0, 15));

    expect(computeDistanceMeters(segment!.position, STREET_CENTER)).toBeLessThan(1);
  });

  it('finds nothing beyond the radius', async () => {
    expect(await findSegmentAt(viewer, offsetCoordinate(STREET_CENTER, 0, 25))).toBeNull();
  });

  it('finds a segment at the antimeridian', async () => {
    expect(await findSegmentAt(viewer, ANTIMERIDIAN_CENTER)).toMatchObject({ name: null, distinctUsers90d: 3 });
  });

  it('finds nothing at a pole', async () => {
    expect(await findSegmentAt(viewer, { lat: 90, lon: 0 })).toBeNull();
  });
});
