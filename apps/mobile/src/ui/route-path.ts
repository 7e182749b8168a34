import { RADIANS_PER_DEGREE, wrapLongitude, type Coordinate } from '@streetglow/core/geometry';

type Range = { center: number; extent: number };

function computeRange(values: readonly number[]): Range {
  const min = values.reduce((result, value) => Math.min(result, value));
  const max = values.reduce((result, value) => Math.max(result, value));
  return { center: (min + max) / 2, extent: max - min };
}

/** Returns SVG path data that fits `lines`, undistorted and north up, into a square of `size` less `padding`. */
export function createRoutePath(lines: readonly (readonly Coordinate[])[], size: number, padding: number): string {
  const drawableLines = lines.filter((line) => line.length > 1);
  const origin = drawableLines[0]?.[0];
  if (!origin) return '';

  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const projectedLines = drawableLines.map((line) =>
    line.map(({ lat, lon }) => ({ x: wrapLongitude(lon - origin.lon) * longitudeScale, y: origin.lat - lat })),
  );
  const xRange = computeRange(projectedLines.flat().map((point) => point.x));
  const yRange = computeRange(projectedLines.flat().map((point) => point.y));
  const extent = Math.max(xRange.extent, yRange.extent);
  const scale = extent === 0 ? 0 : (size - 2 * padding) / extent;

  const formatPosition = (value: number, range: Range): string =>
    (size / 2 + (value - range.center) * scale).toFixed(1);
  return projectedLines
    .map((line) => `M${line.map(({ x, y }) => `${formatPosition(x, xRange)} ${formatPosition(y, yRange)}`).join('L')}`)
    .join('');
}
