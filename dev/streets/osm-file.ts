import { deflateSync } from 'node:zlib';
import type { WayNode } from '@streetglow/street-graph/map-records';
import { PbfWriter } from 'pbf';

// Writes small `.osm.pbf` files for tests. The field numbers are those of OpenStreetMap's osmformat.proto.

type Tagged = { id: number; tags?: Record<string, string> };

export type OsmContent = {
  nodes: (WayNode & Tagged)[];
  ways?: (Tagged & { nodeIds: number[] })[];
  relations?: (Tagged & { wayIds: number[] })[];
};

const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(ids: number[]): number[] {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function encodeDataBlock({ nodes, ways = [], relations = [] }: OsmContent): Uint8Array {
  const strings = [''];

  function writeTags(writer: PbfWriter, { tags = {} }: Tagged): void {
    const addString = (text: string): number => strings.push(text) - 1;
    writer.writePackedVarint(2, Object.keys(tags).map(addString));
    writer.writePackedVarint(3, Object.values(tags).map(addString));
  }

  const group = encodeMessage((writer) => {
    for (const node of nodes) {
      const writeNode = (): void => {
        writer.writeSVarintField(1, node.id);
        writeTags(writer, node);
        writer.writeSVarintField(8, Math.round(node.lat * 1e7));
        writer.writeSVarintField(9, Math.round(node.lon * 1e7));
      };
      writer.writeMessage(1, writeNode, node);
    }
    for (const way of ways) {
      const writeWay = (): void => {
        writer.writeVarintField(1, way.id);
        writeTags(writer, way);
        writer.writePackedSVarint(8, encodeDeltas(way.nodeIds));
      };
      writer.writeMessage(3, writeWay, way);
    }
    for (const relation of relations) {
      const writeRelation = (): void => {
        writer.writeVarintField(1, relation.id);
        writeTags(writer, relation);
        writer.writePackedVarint(8, Array(relation.wayIds.length).fill(0));
        writer.writePackedSVarint(9, encodeDeltas(relation.wayIds));
        writer.writePackedVarint(10, Array(relation.wayIds.length).fill(WAY_MEMBER_TYPE));
      };
      writer.writeMessage(4, writeRelation, relation);
    }
  });
  const stringTable = encodeMessage((writer) => strings.forEach((text) => writer.writeStringField(1, text)));
  return encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
}

function encodeFileBlock(blockType: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, blockType);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

export function encodeOsmFile(content: OsmContent): Buffer {
  return Buffer.concat([
    encodeFileBlock('OSMHeader', new Uint8Array()),
    encodeFileBlock('OSMData', encodeDataBlock(content)),
  ]);
}
