import { computeBoundingBox } from '@streetglow/core/geometry';
import type { ParkRecord, WayRecord } from '../map-records.ts';
import { listTileIds } from '../tile-grid.ts';
import { parseWayAttributes } from './way-attributes.ts';
import { splitWayByTile } from './way-clipping.ts';

/** Lists the street tiles whose edges depend on the record: none for a way that nobody may walk or ride. */
export function listRecordTileIds(record: WayRecord | ParkRecord): number[] {
  if (record.recordType === 'park') {
    const bounds = computeBoundingBox(record.boundaries.flat());
    return bounds ? listTileIds(bounds) : [];
  }
  if (!parseWayAttributes(record.tags)) return [];
  return [...new Set(splitWayByTile(record.nodes).map((part) => part.tileId))];
}
