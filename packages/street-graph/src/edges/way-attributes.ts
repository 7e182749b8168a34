import type { OsmTags } from '../map-records.ts';

/** A `path` is free of motor traffic and not part of a road. A `sidewalk` may also be a crossing. */
export type WayClass = 'major_road' | 'minor_road' | 'service_road' | 'path' | 'sidewalk' | 'steps';

/** `forward` follows the order of the way's nodes. */
type RideDirection = 'both' | 'forward' | 'backward' | 'none';

export type WayAttributes = {
  name: string | null;
  wayClass: WayClass;
  /** 0 on the ground, positive on bridges and negative in tunnels. */
  layer: number;
  isWalkable: boolean;
  rideDirection: RideDirection;
};

const HIGHWAYS_BY_CLASS: [WayClass, string[]][] = [
  ['major_road', ['trunk', 'primary', 'secondary']],
  ['minor_road', ['tertiary', 'residential', 'unclassified', 'living_street', 'road']],
  ['minor_road', ['trunk_link', 'primary_link', 'secondary_link', 'tertiary_link']],
  ['service_road', ['service']],
  ['path', ['pedestrian', 'cycleway', 'path', 'track', 'footway', 'bridleway']],
  ['steps', ['steps']],
];

const SIDEWALK_VALUES = new Set(['sidewalk', 'sidepath', 'crossing', 'traffic_island']);
const DENIED_ACCESS_VALUES = new Set(['no', 'private', 'military', 'use_sidepath', 'dismount']);
const PEDESTRIAN_ONLY_HIGHWAYS = new Set(['footway', 'pedestrian']);

function getWayClass(tags: OsmTags): WayClass | null {
  const wayClass = HIGHWAYS_BY_CLASS.find(([, highways]) => highways.includes(tags.highway ?? ''))?.[0] ?? null;
  const isSidewalk =
    tags.is_sidepath === 'yes' || SIDEWALK_VALUES.has(tags.footway ?? tags.path ?? tags.cycleway ?? '');
  return wayClass === 'path' && isSidewalk ? 'sidewalk' : wayClass;
}

function getLayer(tags: OsmTags): number {
  const layer = Number.parseInt(tags.layer ?? '', 10);
  if (!Number.isNaN(layer)) return layer;
  if (tags.bridge && tags.bridge !== 'no') return 1;
  return tags.tunnel === 'yes' ? -1 : 0;
}

function getRideDirection(tags: OsmTags): RideDirection {
  const generalAccess = PEDESTRIAN_ONLY_HIGHWAYS.has(tags.highway ?? '') ? 'no' : (tags.vehicle ?? tags.access);
  if (tags.highway === 'steps' || DENIED_ACCESS_VALUES.has(tags.bicycle ?? generalAccess ?? 'yes')) return 'none';
  if (tags.cycleway?.startsWith('opposite')) return 'both';

  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneway = tags['oneway:bicycle'] ?? tags.oneway ?? (isRoundabout ? 'yes' : 'no');
  if (oneway === '-1') return 'backward';
  return oneway === 'yes' ? 'forward' : 'both';
}

/** Returns null for a way that people may neither walk nor ride, and for one indoors, where GPS does not reach. */
export function parseWayAttributes(tags: OsmTags): WayAttributes | null {
  const wayClass = getWayClass(tags);
  if (!wayClass || tags.indoor === 'yes' || tags.motorroad === 'yes') return null;

  const isWalkable = !DENIED_ACCESS_VALUES.has(tags.foot ?? tags.access ?? 'yes');
  const rideDirection = getRideDirection(tags);
  // A road whose users must take its sidepaths still holds the segments that both sides share.
  const hasSidepaths = tags.foot === 'use_sidepath' || tags.bicycle === 'use_sidepath';
  if (!isWalkable && rideDirection === 'none' && !hasSidepaths) return null;
  return { name: tags.name ?? null, wayClass, layer: getLayer(tags), isWalkable, rideDirection };
}
