import { getGlowLevel, type GlowLevel, type GlowPolyline } from '@streetglow/api/contracts/glow';
import type { Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters, decodePolyline } from '@streetglow/core/polyline';
import type { MapPolyline } from '../../platform/map.ts';
import { glowStyles } from '../../ui/tokens.ts';

/** Native maps slow down beyond about 400 overlays, and traces need the remainder. */
const MAX_GLOW_OVERLAY_COUNT = 370;
/** Indexed by level. The highest level stays amber, because its translucent white would look like a grey road. */
const DIMMED_COLORS = ['#8F341880', '#E2571E73', '#FFA63D73', '#FFB85CA6'] as const;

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
  return decodeGlowLines(polylines).map(({ segmentId, level, coordinates }) => ({
    id: `glow:${segmentId}`,
    coordinates,
    color: DIMMED_COLORS[level],
    width: glowStyles[level].line.width,
  }));
}

function isPopularLine({ color }: MapPolyline): boolean {
  return glowStyles.some(({ line, halo }) => halo && line.color === color);
}

/** Orders `overlays` above the lower glow levels and below those that have a halo, so popular streets stay visible. */
export function insertBelowPopularLines(
  glowOverlays: readonly MapPolyline[],
  overlays: readonly MapPolyline[],
): MapPolyline[] {
  return [
    ...glowOverlays.filter((overlay) => !isPopularLine(overlay)),
    ...overlays,
    ...glowOverlays.filter(isPopularLine),
  ];
}
