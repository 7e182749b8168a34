import { getGlowLevel, type GlowLevel, type GlowPolyline } from '@streetglow/api/contracts/glow';
import type { Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters, decodePolyline } from '@streetglow/core/polyline';
import type { MapPolyline } from '../../platform/map.ts';
import { glowStyles } from '../../ui/tokens.ts';

/** Native maps slow down beyond about 400 overlays, and traces need the remainder. */
const MAX_GLOW_OVERLAY_COUNT = 370;
/** The alpha channel of a #RRGGBBAA colour: 40%. */
const DIMMED_ALPHA_HEX = '66';

type GlowLine = { segmentId: string; level: GlowLevel; coordinates: Coordinate[]; lengthMeters: number };

/** Returns the lines in draw order: by level, then by length. */
function decodeGlowLines(polylines: readonly GlowPolyline[]): GlowLine[] {
  const lines = polylines.map(({ segmentId, intensity, geometry }) => {
    const coordinates = decodePolyline(geometry);
    return {
      segmentId,
      level: getGlowLevel(intensity),
      coordinates,
      lengthMeters: computeLineLengthMeters(coordinates),
    };
  });
  return lines.sort((first, second) => first.level - second.level || first.lengthMeters - second.lengthMeters);
}

/** Returns halos, then lines. Over the overlay limit, the dimmest and shortest lines lose their halos. */
export function buildGlowOverlays(polylines: readonly GlowPolyline[]): MapPolyline[] {
  const halos: MapPolyline[] = [];
  const lines: MapPolyline[] = [];
  for (const { segmentId, level, coordinates } of decodeGlowLines(polylines)) {
    const { line, halo } = glowStyles[level];
    lines.push({ id: `glow:${segmentId}`, coordinates, ...line });
    if (halo) halos.push({ id: `glow-halo:${segmentId}`, coordinates, ...halo });
  }
  const excessCount = Math.max(0, halos.length + lines.length - MAX_GLOW_OVERLAY_COUNT);
  return [...halos.slice(excessCount), ...lines];
}

/** Returns translucent lines without halos, as the background of a route. */
export function buildDimmedGlowOverlays(polylines: readonly GlowPolyline[]): MapPolyline[] {
  return decodeGlowLines(polylines).map(({ segmentId, level, coordinates }) => {
    const { color, width } = glowStyles[level].line;
    return { id: `glow:${segmentId}`, coordinates, color: `${color}${DIMMED_ALPHA_HEX}`, width };
  });
}

/** Orders `overlays` above the dim glow and below the levels that have a halo, so popular streets stay visible. */
export function insertBelowBrightGlow(
  glowOverlays: readonly MapPolyline[],
  overlays: readonly MapPolyline[],
): MapPolyline[] {
  const isBright = ({ color }: MapPolyline): boolean =>
    glowStyles.some(({ line, halo }) => halo && line.color === color);
  return [...glowOverlays.filter((overlay) => !isBright(overlay)), ...overlays, ...glowOverlays.filter(isBright)];
}
