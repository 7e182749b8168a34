import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { parseWayAttributes } from '@streetglow/street-graph/edges/way-attributes';
import type { OsmTags, WayNode, WayRecord } from '@streetglow/street-graph/map-records';

export type NetworkNode = {
  position: Coordinate;
  links: { target: NetworkNode; lengthMeters: number; tags: OsmTags }[];
};

function findLargestComponent(nodes: Iterable<NetworkNode>): NetworkNode[] {
  const remainingNodes = new Set(nodes);
  let largestComponent: NetworkNode[] = [];
  for (const firstNode of remainingNodes) {
    remainingNodes.delete(firstNode);
    const component = [firstNode];
    for (const node of component) {
      for (const { target } of node.links) if (remainingNodes.delete(target)) component.push(target);
    }
    if (component.length > largestComponent.length) largestComponent = component;
  }
  return largestComponent;
}

/** Returns the nodes of the largest connected network of ways that people may walk or ride. */
export function buildWayNetwork(ways: readonly WayRecord[]): NetworkNode[] {
  const nodeById = new Map<number, NetworkNode>();

  function getNode({ id, lat, lon }: WayNode): NetworkNode {
    const node = nodeById.get(id) ?? { position: { lat, lon }, links: [] };
    nodeById.set(id, node);
    return node;
  }

  for (const { nodes, tags } of ways.filter((way) => parseWayAttributes(way.tags))) {
    for (let index = 1; index < nodes.length; index++) {
      const start = getNode(nodes[index - 1]!);
      const end = getNode(nodes[index]!);
      const lengthMeters = computeDistanceMeters(start.position, end.position);
      start.links.push({ target: end, lengthMeters, tags });
      end.links.push({ target: start, lengthMeters, tags });
    }
  }
  return findLargestComponent(nodeById.values());
}
