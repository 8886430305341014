import { DAY_MS } from './dates';
import { compareByStart, type Interval } from './intervals';
import { memoize } from './memoize';

const DAYS_PER_BLOCK = 16;

/** Returns the items that overlap `interval`, sorted by start. */
export type IntervalIndex<Item> = (interval: Interval) => Item[];

function toUtcDay(instant: number): number {
  return Math.floor(instant / DAY_MS);
}

/**
 * Indexes an unbounded series by UTC day. `loadItems` is called once for each block of days that a
 * query touches, so a query's cost does not grow with the length of the history. It must return
 * at least the items that overlap `block`.
 */
export function createIntervalIndex<Item extends Interval>(
  loadItems: (block: Interval) => Item[],
): IntervalIndex<Item> {
  const getBuckets = memoize((blockIndex: number) => {
    const firstDay = blockIndex * DAYS_PER_BLOCK;
    const block = { start: firstDay * DAY_MS, end: (firstDay + DAYS_PER_BLOCK) * DAY_MS };
    const buckets = Array.from({ length: DAYS_PER_BLOCK }, (): Item[] => []);
    for (const item of loadItems(block).sort(compareByStart)) {
      const lastDay = toUtcDay(Math.min(item.end, block.end) - 1);
      for (let day = Math.max(toUtcDay(item.start), firstDay); day <= lastDay; day++) {
        buckets[day - firstDay]?.push(item);
      }
    }
    return buckets;
  });

  return ({ start, end }) => {
    const items: Item[] = [];
    const firstDay = toUtcDay(start);
    const lastDay = toUtcDay(end - 1);
    for (let day = firstDay; day <= lastDay; day++) {
      const bucket = getBuckets(Math.floor(day / DAYS_PER_BLOCK))[day % DAYS_PER_BLOCK];
      // An item that starts before a later day was already found in an earlier bucket.
      const minStart = day === firstDay ? -Infinity : day * DAY_MS;
      bucket?.forEach((item) => {
        if (item.start >= minStart && item.start < end && item.end > start) items.push(item);
      });
    }
    return items;
  };
}
