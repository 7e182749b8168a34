import type { GlowTile } from '@streetglow/street-graph/rendering/glow-tiles';
import type { Database } from '../../infrastructure/database.ts';
import type { GlowFilter } from './glow-filter.ts';

type PyramidLevel = { filter: GlowFilter; zoom: number };

/** Returns those of the tiles that have glow. */
export async function loadGlowTiles(
  database: Database,
  { filter, zoom }: PyramidLevel,
  tileIds: readonly number[],
): Promise<GlowTile[]> {
  const rows = await database
    .selectFrom('glowTiles')
    .select('tile')
    .where('filter', '=', filter)
    .where('zoom', '=', zoom)
    .where('tileId', 'in', tileIds)
    .orderBy('tileId')
    .execute();
  return rows.map((row): GlowTile => JSON.parse(row.tile));
}

export async function saveGlowTiles(
  transaction: Database,
  { filter, zoom }: PyramidLevel,
  tileById: ReadonlyMap<number, GlowTile>,
): Promise<void> {
  await transaction
    .deleteFrom('glowTiles')
    .where('filter', '=', filter)
    .where('zoom', '=', zoom)
    .where('tileId', 'in', [...tileById.keys()])
    .execute();
  const rows = [...tileById]
    .filter(([, tile]) => tile.lines.length > 0)
    .map(([tileId, tile]) => ({ filter, zoom, tileId, tile: JSON.stringify(tile) }));
  if (rows.length > 0) await transaction.insertInto('glowTiles').values(rows).execute();
}
