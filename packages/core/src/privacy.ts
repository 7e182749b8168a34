import type { Coordinate } from './geometry.ts';

export const PRIVACY_ZONE_KINDS = ['home', 'work', 'other'] as const;
export type PrivacyZoneKind = (typeof PRIVACY_ZONE_KINDS)[number];

export const POST_VISIBILITIES = ['everyone', 'friends', 'selected', 'only_me'] as const;
export type PostVisibility = (typeof POST_VISIBILITIES)[number];

/** The range and default of both a zone's `radiusMeters` and `endTrimMeters`. */
export const MIN_HIDDEN_RADIUS_METERS = 200;
export const MAX_HIDDEN_RADIUS_METERS = 1000;
export const DEFAULT_HIDDEN_RADIUS_METERS = 400;

export type PrivacyZone = Coordinate & { id: string; kind: PrivacyZoneKind; radiusMeters: number };

/** The settings that decide which parts of a user's routes are hidden. */
export type TrimAreas = { zones: readonly PrivacyZone[]; hideEnds: boolean; endTrimMeters: number };

export type TrimSettings = TrimAreas & {
  /** The hex-encoded HMAC key that displaces this user's hidden circles. */
  offsetSecret: string;
};

/** An enlarged, displaced circle that no public trace, glow contribution or live location enters. */
export type HiddenCircle = { center: Coordinate; radiusMeters: number };
