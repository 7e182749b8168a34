import type { MapPadding } from '../../map.ts';

export const CIRCLE_STROKE_WIDTH = 1.5;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
