import { interpolateCoordinate } from '@streetglow/core/geometry';
import type { MapRecord, OsmTags, WayNode } from '@streetglow/street-graph/map-records';
import { appendToMultimap } from '@streetglow/street-graph/multimap';
import { createPlaceRecords, isPark, listPlaceNames } from '@streetglow/street-graph/osm-tags';
import { readOsmBlocks } from './osm-elements.ts';

/** A way, or a multipolygon's member ways, whose node positions are not known yet. */
type PendingShape = { tags: OsmTags; nodeIdLists: number[][]; isMultipolygon: boolean };

type Multipolygon = { shape: PendingShape; memberCount: number };

/** Bounds memory. Each batch of this many node references costs one more pass over the file. */
const MAX_PENDING_NODE_COUNT = 1_500_000;

async function readMultipolygonsByWayId(filePath: string): Promise<Map<number, Multipolygon[]>> {
  const multipolygonsByWayId = new Map<number, Multipolygon[]>();
  for await (const block of readOsmBlocks(filePath, { node: false, way: false })) {
    for (const element of block) {
      if (element.type !== 'relation' || element.tags?.type !== 'multipolygon') continue;
      if (!isPark(element.tags) && listPlaceNames(element.tags).length === 0) continue;
      const wayIds = new Set(element.members.filter((member) => member.type === 'way').map((member) => member.ref));
      const shape = { tags: element.tags, nodeIdLists: [], isMultipolygon: true };
      for (const wayId of wayIds) appendToMultimap(multipolygonsByWayId, wayId, { shape, memberCount: wayIds.size });
    }
  }
  return multipolygonsByWayId;
}

/** Returns the way's own shape if it is needed, and the multipolygons that it completes. */
function collectShapes(nodeIds: number[], tags: OsmTags, multipolygons: readonly Multipolygon[]): PendingShape[] {
  const shapes: PendingShape[] = [];
  if (tags.highway || isPark(tags) || listPlaceNames(tags).length > 0) {
    shapes.push({ tags, nodeIdLists: [nodeIds], isMultipolygon: false });
  }
  for (const { shape, memberCount } of multipolygons) {
    shape.nodeIdLists.push(nodeIds);
    if (shape.nodeIdLists.length === memberCount) shapes.push(shape);
  }
  return shapes;
}

/** Maps the ids of nodes outside the extract to null. */
async function readNodes(filePath: string, shapes: readonly PendingShape[]): Promise<Map<number, WayNode | null>> {
  const nodeById = new Map<number, WayNode | null>();
  for (const shape of shapes) {
    for (const id of shape.nodeIdLists.flat()) nodeById.set(id, null);
  }
  for await (const block of readOsmBlocks(filePath, false)) {
    for (const element of block) {
      if (element.type !== 'node' || !nodeById.has(element.id)) continue;
      nodeById.set(element.id, { id: element.id, lat: element.lat, lon: element.lon });
    }
  }
  return nodeById;
}

/** An extract omits the nodes outside its boundary. Joining the remaining ones would invent a street. */
function splitAtMissingNodes(nodes: readonly (WayNode | null)[]): WayNode[][] {
  const parts: WayNode[][] = [[]];
  for (const node of nodes) {
    if (node) parts.at(-1)!.push(node);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

function* generateShapeRecords(shape: PendingShape, nodeById: Map<number, WayNode | null>): Generator<MapRecord> {
  const { tags, nodeIdLists, isMultipolygon } = shape;
  const lines = nodeIdLists.flatMap((ids) => splitAtMissingNodes(ids.map((id) => nodeById.get(id) ?? null)));
  const nodes = lines.flat();
  const [firstNode] = nodes;
  if (!firstNode) return;

  if (tags.highway && !isMultipolygon) {
    for (const line of lines) yield { recordType: 'way', nodes: line, tags };
  }
  const isArea = isMultipolygon || firstNode === nodes.at(-1);
  const isComplete = nodes.length === nodeIdLists.flat().length;
  if (isArea && isComplete && isPark(tags)) {
    yield { recordType: 'park', boundaries: lines.map((line) => line.map(({ lat, lon }) => ({ lat, lon }))) };
  }
  const middleNode = nodes[Math.floor(nodes.length / 2)]!;
  yield* createPlaceRecords(tags, isArea ? interpolateCoordinate(firstNode, middleNode, 0.5) : middleNode);
}

async function* resolveShapes(filePath: string, shapes: readonly PendingShape[]): AsyncGenerator<MapRecord> {
  const nodeById = await readNodes(filePath, shapes);
  for (const shape of shapes) yield* generateShapeRecords(shape, nodeById);
}

/** Reads an `.osm.pbf` extract. Ways hold only the ids of their nodes, so the file is read several times. */
export async function* readOsmRecords(
  filePath: string,
  maxPendingNodeCount = MAX_PENDING_NODE_COUNT,
): AsyncGenerator<MapRecord> {
  const multipolygonsByWayId = await readMultipolygonsByWayId(filePath);
  let pendingShapes: PendingShape[] = [];
  let pendingNodeCount = 0;

  for await (const block of readOsmBlocks(filePath, { relation: false })) {
    for (const element of block) {
      if (element.type === 'node' && element.tags) yield* createPlaceRecords(element.tags, element);
      if (element.type !== 'way') continue;

      for (const shape of collectShapes(element.refs, element.tags ?? {}, multipolygonsByWayId.get(element.id) ?? [])) {
        pendingShapes.push(shape);
        pendingNodeCount += shape.nodeIdLists.flat().length;
      }
      multipolygonsByWayId.delete(element.id);
      if (pendingNodeCount < maxPendingNodeCount) continue;

      yield* resolveShapes(filePath, pendingShapes);
      pendingShapes = [];
      pendingNodeCount = 0;
    }
  }
  yield* resolveShapes(filePath, pendingShapes);
}
