import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeOsmFile, type OsmContent } from '@streetglow/dev/streets/osm-file.ts';
import { afterAll, expect, it } from 'vitest';
import { readOsmRecords } from './osm-reader.ts';

const PATH_TAGS = { highway: 'path' };
const PARK_TAGS = { type: 'multipolygon', leisure: 'park' };
const nodes = [1, 2, 3, 4].map((id) => ({ id, lat: 51 + id / 1000, lon: 12 }));

const directory = await mkdtemp(path.join(tmpdir(), 'streetglow-osm-'));
afterAll(() => rm(directory, { recursive: true }));

async function readBytes(bytes: Buffer, maxPendingNodeCount?: number) {
  const filePath = path.join(directory, `${randomUUID()}.osm.pbf`);
  await writeFile(filePath, bytes);
  return Array.fromAsync(readOsmRecords(filePath, maxPendingNodeCount));
}

async function readWayNodeIds(ways: OsmContent['ways'], maxPendingNodeCount?: number) {
  const records = await readBytes(encodeOsmFile({ nodes, ways }), maxPendingNodeCount);
  return records.filter((record) => record.recordType === 'way').map((way) => way.nodes.map((node) => node.id));
}

it('reads a named street as a way and as a place', async () => {
  const tags = { highway: 'residential', name: 'Straße 東京' };

  expect(await readBytes(encodeOsmFile({ nodes, ways: [{ id: 1, nodeIds: [1, 2, 3], tags }] }))).toEqual([
    { recordType: 'way', nodes: nodes.slice(0, 3), tags },
    { recordType: 'place', kind: 'street', name: 'Straße 東京', city: null, lat: 51.002, lon: 12 },
  ]);
});

it('splits a way where it leaves the extract', async () => {
  expect(await readWayNodeIds([{ id: 1, nodeIds: [1, 2, 99, 3, 4], tags: PATH_TAGS }])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it('reads every way when the node limit forces several passes', async () => {
  const nodeIdLists = [
    [1, 2],
    [2, 3],
    [3, 4],
  ];
  const ways = nodeIdLists.map((nodeIds, id) => ({ id, nodeIds, tags: PATH_TAGS }));

  expect(await readWayNodeIds(ways, 3)).toEqual(nodeIdLists);
});

it.each([
  ['reads a multipolygon park', [1, 2], ['park']],
  ['skips a multipolygon park with a member outside the extract', [1, 99], []],
])('%s', async (_description, wayIds, expectedRecordTypes) => {
  const ways = [
    { id: 1, nodeIds: [1, 2, 3] },
    { id: 2, nodeIds: [3, 4, 1] },
  ];

  const records = await readBytes(encodeOsmFile({ nodes, ways, relations: [{ id: 1, wayIds, tags: PARK_TAGS }] }));

  expect(records.map((record) => record.recordType)).toEqual(expectedRecordTypes);
});

it.each([
  ['empty', Buffer.alloc(0)],
  ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>')],
  ['truncated', encodeOsmFile({ nodes }).subarray(0, -5)],
  ['corrupt', Buffer.concat([encodeOsmFile({ nodes }).subarray(0, -5), Buffer.alloc(5)])],
])('refuses a file that is %s', async (_description, bytes) => {
  await expect(readBytes(bytes)).rejects.toThrow('pass a complete .osm.pbf extract');
});

it('names a missing file', async () => {
  const filePath = path.join(directory, 'missing.osm.pbf');

  await expect(Array.fromAsync(readOsmRecords(filePath))).rejects.toThrow(`Cannot read ${filePath} (ENOENT`);
});
