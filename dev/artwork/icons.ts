import { colors, glowStyles, mapColors } from '@streetglow/mobile/ui/tokens.ts';

const CANVAS_SIZE = 1024;
const BLOCK_HEIGHT = 220;
/** Aligns the streets with the left and right extremes of `ROUTE_PATH`. */
const BLOCK_ASPECT_RATIO = 0.864;
/** The letter S as a route along the street grid, in coordinates relative to the canvas centre. */
const ROUTE_PATH = 'M-190 220H80a110 110 0 0 0 0-220H-80a110 110 0 0 1 0-220H170';
const ROUTE_END = 'cx="176" cy="-220"';
const GRID_ROTATION_DEGREES = -14;

function createCanvas(scale: number, content: string, background = ''): string {
  const center = CANVAS_SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${background}
    <g transform="translate(${center} ${center}) scale(${scale}) rotate(${GRID_ROTATION_DEGREES})"
      fill="none" stroke-linecap="round">${content}</g>
  </svg>`;
}

function drawStreetGrid(): string {
  const offsets = [-3, -2, -1, 0, 1, 2, 3].map((index) => index * BLOCK_HEIGHT);
  const path = offsets.map((offset) => `M-900 ${offset}H900M${offset * BLOCK_ASPECT_RATIO} -900V900`).join('');
  return `<path d="${path}" stroke="${mapColors.street}" stroke-width="12" opacity="0.75"/>`;
}

function drawGlowingRoute(): string {
  const [, dimStyle, brightStyle, brightestStyle] = glowStyles;
  return `<defs>
      <linearGradient id="glow" gradientUnits="userSpaceOnUse" x1="-120" y1="260" x2="120" y2="-260">
        <stop stop-color="${dimStyle.line.color}"/>
        <stop offset="0.5" stop-color="${brightStyle.line.color}"/>
        <stop offset="1" stop-color="${brightestStyle.line.color}"/>
      </linearGradient>
      <filter id="blur" x="-100%" y="-100%" width="300%" height="300%"><feGaussianBlur stdDeviation="46"/></filter>
    </defs>
    <path d="${ROUTE_PATH}" stroke="${colors.accent}" stroke-width="130" opacity="0.62" filter="url(#blur)"/>
    <path d="${ROUTE_PATH}" stroke="url(#glow)" stroke-width="88"/>
    <circle ${ROUTE_END} r="76" fill="${brightestStyle.line.color}"/>
    <circle ${ROUTE_END} r="40" fill="${colors.accent}"/>`;
}

export function drawAppIcon(): string {
  const background = `<rect width="100%" height="100%" fill="${colors.background}"/>`;
  return createCanvas(1.08, drawStreetGrid() + drawGlowingRoute(), background);
}

/** Android's launcher masks keep only the central 61% of the foreground layer. */
export function drawAdaptiveIcon(): string {
  return createCanvas(0.72, drawStreetGrid() + drawGlowingRoute());
}

export function drawSplashIcon(): string {
  return createCanvas(0.9, drawGlowingRoute());
}

/** Android uses only the alpha channel of a notification icon. */
export function drawNotificationIcon(): string {
  return createCanvas(
    1.36,
    `<path d="${ROUTE_PATH}" stroke="white" stroke-width="96"/><circle ${ROUTE_END} r="84" fill="white"/>`,
  );
}
