import type { OsmTags } from '@streetglow/street-graph/map-records';

/** Returns the factor by which a demo athlete weights a street's length: the Rambla, then parks, then avenues. */
export function getStreetCostFactor({ highway = '', name = '' }: OsmTags): number {
  if (name.startsWith('Rambla') && highway === 'primary') return 1.4;
  if (/^(footway|path|pedestrian|cycleway)$/.test(highway)) return 2.6;
  if (/^(Bulevar|Avenida)/.test(name) || /^(primary|secondary)$/.test(highway)) return 2.9;
  return highway === 'tertiary' ? 3.3 : 3.7;
}
