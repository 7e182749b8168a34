import { createReadStream } from 'node:fs';
import type { Coordinate } from '@streetglow/core/geometry';
import type { OsmTags } from '@streetglow/street-graph/map-records';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';
import { ConfigurationError } from '../../infrastructure/command.ts';

type OsmElement = { id: number; tags?: OsmTags } & (
  | ({ type: 'node' } & Coordinate)
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: 'node' | 'way' | 'relation'; ref: number }[] }
);

/** The type of the first block, which follows a length prefix and a field header. */
const FILE_SIGNATURE = { offset: 6, text: 'OSMHeader' };

/** Yields the file's blocks of elements. Throws `ConfigurationError` for a missing, foreign or damaged file. */
export async function* readOsmBlocks(filePath: string, withTags: OSMOptions['withTags']): AsyncGenerator<OsmElement[]> {
  // The parser throws synchronously from `write`. In a pipeline that would be an uncaught exception.
  const parser = new OSMTransform({ withTags });
  let byteCount = 0;
  try {
    for await (const chunk of createReadStream(filePath)) {
      if (byteCount === 0 && chunk.indexOf(FILE_SIGNATURE.text) !== FILE_SIGNATURE.offset) break;
      byteCount += chunk.length;
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    if (byteCount === 0) throw new Error('the file has no OpenStreetMap PBF header');
    yield* parser.end();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new ConfigurationError(`Cannot read ${filePath} (${error.message}): pass a complete .osm.pbf extract.`);
  }
}
