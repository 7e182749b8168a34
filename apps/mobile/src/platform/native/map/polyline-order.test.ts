import { expect, it } from '@jest/globals';
import { createPolyline } from '../../../../test/native/map-props.tsx';
import { reconcilePolylines } from './polyline-order.ts';

const [dim, bright, trace] = [createPolyline('dim'), createPolyline('bright'), createPolyline('trace')];
const previousLines = reconcilePolylines([], [dim, bright, trace]);

it.each([
  ['only the last line when it grows', [dim, bright, createPolyline('trace', 3)], ['trace']],
  ['a restyled line and the lines after it', [dim, { ...bright, width: 9 }, trace], ['bright', 'trace']],
  ['the lines after an inserted line', [dim, bright, createPolyline('route'), trace], ['trace']],
  ['the lines from the first one that is out of order', [bright, dim, trace], ['dim', 'trace']],
  ['no line when one is removed', [dim, trace], []],
])('increases the revision of %s', (_description, polylines, expectedIds) => {
  const revisedLines = reconcilePolylines(previousLines, polylines).filter(({ revision }) => revision > 0);

  expect(revisedLines.map(({ polyline }) => polyline.id)).toEqual(expectedIds);
});

it('keeps the previous object for a line with equal values', () => {
  const [line] = reconcilePolylines(previousLines, [createPolyline('dim')]);

  expect(line?.polyline).toBe(dim);
});
