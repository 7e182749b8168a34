import { expect, it } from '@jest/globals';
import { offsetCoordinate } from '@streetglow/core/geometry';
import {
  computePointsPerMeter,
  computeVisibleRegion,
  fitRegion,
  panCamera,
  projectCoordinate,
  unprojectOffset,
  zoomCamera,
} from './grid-camera.ts';

const CAMERA = { center: { lat: 60, lon: 25 }, scale: 10_000 };
const SIZE = { width: 400, height: 400 };

it('fits a region by its limiting dimension', () => {
  const camera = fitRegion({ lat: 60, lon: 25, latDelta: 0.01, lonDelta: 0.01 }, SIZE);

  expect(computeVisibleRegion(camera, SIZE)).toMatchObject({
    latDelta: expect.closeTo(0.01, 6),
    lonDelta: expect.closeTo(0.02, 6),
  });
});

it('fits a region without extent at the largest scale', () => {
  expect(fitRegion({ lat: 60, lon: 25, latDelta: 0, lonDelta: 0 }, SIZE).scale).toBe(1_000_000);
});

it('projects a point to the north above the centre, at the scale of circles', () => {
  const { y } = projectCoordinate(CAMERA, offsetCoordinate(CAMERA.center, 0, 400));

  expect(y).toBeCloseTo(-400 * computePointsPerMeter(CAMERA, 60), 1);
});

it('projects a point across the antimeridian next to the centre', () => {
  const camera = { center: { lat: 0, lon: 179.5 }, scale: 100 };

  expect(projectCoordinate(camera, { lat: 0, lon: -179.5 })).toEqual({ x: 100, y: 0 });
});

it('keeps the focal coordinate in position while zooming', () => {
  const focalCoordinate = unprojectOffset(CAMERA, { x: 80, y: -50 });

  const zoomedCamera = zoomCamera(CAMERA, 3, { x: 80, y: -50 });

  expect(projectCoordinate(zoomedCamera, focalCoordinate)).toEqual({ x: expect.closeTo(80), y: expect.closeTo(-50) });
});

it('stops panning at 85 degrees of latitude', () => {
  expect(panCamera(CAMERA, { x: 0, y: 1e7 }).center.lat).toBe(85);
});
