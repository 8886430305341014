import { type Interval, overlaps } from '../intervals';

export interface Lane {
  /** The index of the item's lane, from 0. */
  lane: number;
  /** The number of lanes that the item and those connected to it by overlaps divide into. */
  laneCount: number;
}

/** Places overlapping `items` side by side. Earlier items take the lower lanes. */
export function assignLanes<Item>(
  items: readonly Item[],
  getExtent: (item: Item) => Interval,
): (Item & Lane)[] {
  const placements: { item: Item; extent: Interval; lane: number; cluster: number }[] = [];
  items.forEach((item, cluster) => {
    const extent = getExtent(item);
    const neighbours = placements.filter((other) => overlaps(other.extent, extent));
    const usedLanes = new Set(neighbours.map((other) => other.lane));
    const joinedClusters = new Set(neighbours.map((other) => other.cluster));
    let lane = 0;
    while (usedLanes.has(lane)) lane++;
    for (const other of placements) {
      if (joinedClusters.has(other.cluster)) other.cluster = cluster;
    }
    placements.push({ item, extent, lane, cluster });
  });

  return placements.map(({ item, lane, cluster }) => {
    const lanes = placements
      .filter((other) => other.cluster === cluster)
      .map((other) => other.lane);
    return { ...item, lane, laneCount: Math.max(...lanes) + 1 };
  });
}
