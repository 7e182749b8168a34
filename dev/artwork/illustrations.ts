import { computeDistanceMeters, interpolateCoordinate } from '@streetglow/core/geometry';
import { colors, glowStyles, mapColors, traceStyles } from '@streetglow/mobile/ui/tokens.ts';
import type { CityScene } from './city-scene.ts';
import { createMapCanvas, type Line, type MapCanvas } from './map-canvas.ts';

/** The data has no coastline, so streets drawn this wide form the land. */
const LAND_WIDTH_METERS = 190;
const ZONE_RADIUS_METERS = 520;
const LOOP_CENTER_LON = -56.1596;

const POSITION_MARKER = `<circle r="22" fill="${colors.ownTrace}" opacity="0.22"/>
  <circle r="8.5" fill="${colors.ownTrace}" stroke="${colors.text}" stroke-width="3"/>`;
const HOME_MARKER = `<circle r="21" fill="${colors.text}"/>
  <path d="M-8 -2L0 -9L8 -2V8H-8ZM-2.5 8V1H2.5V8" stroke="${colors.background}" stroke-width="1.8"/>`;
const FRIEND_MARKER = `<circle r="44" fill="${colors.success}" opacity="0.1"/>
  <circle r="26" fill="${colors.success}" opacity="0.2"/>
  <circle r="10" fill="${colors.success}" stroke="${colors.text}" stroke-width="3"/>`;

function drawBaseMap(canvas: MapCanvas, { streets, parks }: CityScene): string {
  return [
    canvas.drawLines(streets, { color: mapColors.land, width: LAND_WIDTH_METERS / canvas.metersPerPoint }),
    canvas.drawAreas(parks, mapColors.park),
    canvas.drawLines(streets, { color: mapColors.street, width: 0.9 }),
  ].join('');
}

function drawGlow(canvas: MapCanvas, { glowLinesByLevel }: CityScene, opacity: number): string {
  const bloomLayers = glowLinesByLevel.map((lines, level) =>
    canvas.drawLines(lines, { color: colors.accent, width: level * 2.2 }),
  );
  const lineLayers = glowStyles.map(({ line }, level) =>
    canvas.drawLines(glowLinesByLevel[level]!, { color: line.color, width: line.width * 0.8 }),
  );
  return `<filter id="bloom"><feGaussianBlur stdDeviation="5"/></filter>
    <g opacity="${opacity}"><g filter="url(#bloom)">${bloomLayers.join('')}</g>${lineLayers.join('')}</g>`;
}

/** Inserts a point every metre, so that a line can be cut at a circle's edge. */
function resampleLine(line: Line): Line {
  return line.slice(1).flatMap((end, index) => {
    const start = line[index]!;
    const stepCount = Math.ceil(computeDistanceMeters(start, end));
    return Array.from({ length: stepCount }, (_value, step) => interpolateCoordinate(start, end, step / stepCount));
  });
}

export function drawSignInIllustration(scene: CityScene): string {
  const canvas = createMapCanvas({ lat: -34.9115, lon: -56.161 }, 9.6);
  return canvas.createDocument([drawBaseMap(canvas, scene), drawGlow(canvas, scene, 1)]);
}

export function drawLocationIllustration(scene: CityScene): string {
  const canvas = createMapCanvas({ lat: -34.9208, lon: LOOP_CENTER_LON }, 7.4);
  const recordedPart = scene.homeLoop.slice(0, Math.round(scene.homeLoop.length * 0.88));
  return canvas.createDocument([
    drawBaseMap(canvas, scene),
    drawGlow(canvas, scene, 0.35),
    canvas.drawLines([recordedPart], traceStyles.casing),
    canvas.drawLines([recordedPart], traceStyles.own),
    canvas.drawAt(recordedPart.at(-1)!, POSITION_MARKER),
  ]);
}

export function drawMotionIllustration(scene: CityScene): string {
  const canvas = createMapCanvas({ lat: -34.9125, lon: -56.1495 }, 5.5);
  return canvas.createDocument([drawBaseMap(canvas, scene), drawGlow(canvas, scene, 1)]);
}

export function drawNotificationsIllustration(scene: CityScene): string {
  const friendPosition = scene.homeLoop[Math.round(scene.homeLoop.length * 0.4)]!;
  const canvas = createMapCanvas({ lat: friendPosition.lat, lon: friendPosition.lon + 0.003 }, 4);
  return canvas.createDocument([
    drawBaseMap(canvas, scene),
    drawGlow(canvas, scene, 1),
    canvas.drawAt(friendPosition, FRIEND_MARKER),
  ]);
}

export function drawZonesIllustration(scene: CityScene): string {
  const canvas = createMapCanvas({ lat: -34.918, lon: LOOP_CENTER_LON }, 7);
  const home = scene.homeLoop[0]!;
  const visiblePart = resampleLine(scene.homeLoop).filter(
    (position) => computeDistanceMeters(position, home) > ZONE_RADIUS_METERS,
  );
  const zoneCircle = `<circle r="${ZONE_RADIUS_METERS / canvas.metersPerPoint}" fill="${colors.textSecondary}"
    fill-opacity="0.14" stroke="${colors.textSecondary}" stroke-width="1.5"/>`;
  return canvas.createDocument([
    drawBaseMap(canvas, scene),
    canvas.drawAt(home, zoneCircle),
    canvas.drawLines([scene.homeLoop], traceStyles.casing),
    canvas.drawLines([scene.homeLoop], traceStyles.hidden),
    canvas.drawLines([visiblePart], traceStyles.own),
    canvas.drawAt(home, HOME_MARKER),
  ]);
}
