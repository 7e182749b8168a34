import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import { traceStyles } from '../../ui/tokens.ts';
import { createRegionAround } from '../map/map-region.ts';
import { buildArrows, buildRouteOverlays } from './route-overlays.ts';

const ORIGIN = { lat: 52.52, lon: 13.4 };
const EASTWARD_LINE = buildOffsetLine(ORIGIN, '0,0 10000,0');

it('arrows point along the line', () => {
  const [firstArm, tip, secondArm] = buildArrows(EASTWARD_LINE, 20)[0]!;
  expect(tip!.lon).toBeGreaterThan(Math.max(firstArm!.lon, secondArm!.lon));
});

it('only the arrows in view become overlays', () => {
  const arrows = buildArrows(EASTWARD_LINE, 20);
  const overlays = buildRouteOverlays(EASTWARD_LINE, arrows, createRegionAround(ORIGIN, 800), traceStyles.followed);
  expect(overlays.map(({ id }) => id)).toEqual(['route:casing:0', 'route:line:0', 'route:arrow:0', 'route:arrow:1']);
});
