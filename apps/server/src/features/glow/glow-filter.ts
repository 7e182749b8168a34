import { ACTIVITY_TYPES } from '@streetglow/core/activity';

export const GLOW_FILTERS = ['all', ...ACTIVITY_TYPES] as const;
export type GlowFilter = (typeof GLOW_FILTERS)[number];

/** The unit of publication: each filter of a street tile has its own segments and must reach the threshold itself. */
export type TileFilter = { tileId: number; filter: GlowFilter };
