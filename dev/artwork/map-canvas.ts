import { createLocalProjection, type Coordinate } from '@streetglow/core/geometry';
import { mapColors, type LineStyle } from '@streetglow/mobile/ui/tokens.ts';

export type Line = readonly Coordinate[];

/** Draws geographic shapes as SVG fragments. Lengths are in the points of a phone screen. */
export type MapCanvas = {
  metersPerPoint: number;
  drawLines(lines: readonly Line[], style: LineStyle): string;
  drawAreas(rings: readonly Line[], color: string): string;
  /** Moves a fragment that is centred on the origin to `position`. */
  drawAt(position: Coordinate, fragment: string): string;
  createDocument(fragments: string[]): string;
};

/** The canvas is wider than a phone, so that a short screen scales it down instead of cropping its subject. */
const WIDTH = 780;
const HEIGHT = 520;
const PIXELS_PER_POINT = 2.5;

export function createMapCanvas(center: Coordinate, metersPerPoint: number): MapCanvas {
  const projection = createLocalProjection(center);

  function formatPoint(position: Coordinate): string {
    const { x, y } = projection.project(position);
    return `${(WIDTH / 2 + x / metersPerPoint).toFixed(1)} ${(HEIGHT / 2 - y / metersPerPoint).toFixed(1)}`;
  }

  function formatPath(lines: readonly Line[]): string {
    return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
  }

  return {
    metersPerPoint,
    drawLines: (lines, { color, width }) =>
      `<path d="${formatPath(lines)}" stroke="${color}" stroke-width="${width}"/>`,
    drawAreas: (rings, color) => `<path d="${formatPath(rings)}" fill="${color}"/>`,
    drawAt: (position, fragment) => `<g transform="translate(${formatPoint(position)})">${fragment}</g>`,
    createDocument: (fragments) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
        width="${WIDTH * PIXELS_PER_POINT}" height="${HEIGHT * PIXELS_PER_POINT}"
        fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect width="100%" height="100%" fill="${mapColors.water}"/>
      ${fragments.join('')}
    </svg>`,
  };
}
