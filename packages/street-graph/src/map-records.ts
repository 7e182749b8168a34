import type { Coordinate } from '@streetglow/core/geometry';

export type OsmTags = Readonly<Record<string, string | undefined>>;

/** Ways connect where they share a node `id`, which is a non-negative safe integer. */
export type WayNode = Coordinate & { id: number };

/** A line with a `highway` tag. The importer skips those that nobody may walk or ride. */
export type WayRecord = { recordType: 'way'; nodes: WayNode[]; tags: OsmTags };

/** A park or wood. Its `boundaries` together form closed rings, in any order and direction; holes are rings too. */
export type ParkRecord = { recordType: 'park'; boundaries: Coordinate[][] };

export type PlaceKind = 'locality' | 'point_of_interest' | 'street' | 'address';

/** An entry for place search. */
export type PlaceRecord = Coordinate & {
  recordType: 'place';
  kind: PlaceKind;
  /** An address is named by its street followed by its house number. */
  name: string;
  /** The `addr:city` tag, which most elements lack. */
  city: string | null;
};

/** What the importer consumes, in any order. */
export type MapRecord = WayRecord | ParkRecord | PlaceRecord;
