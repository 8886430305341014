/** Set operations on half-open intervals. A "merged" list is sorted, and no two items touch. */

export interface Interval {
  start: number;
  end: number;
}

export function getDuration({ start, end }: Interval): number {
  return end - start;
}

export function isEmpty({ start, end }: Interval): boolean {
  return end <= start;
}

export function overlaps(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function compareByStart(first: Interval, second: Interval): number {
  return first.start - second.start || first.end - second.end;
}

/** Returns the merged union of `intervals`. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (const { start, end } of intervals.slice().sort(compareByStart)) {
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      last = { start, end };
      merged.push(last);
    }
  }
  return merged;
}

/** Returns the merged parts of `intervals` that lie within `bounds`. */
export function clipIntervals(intervals: readonly Interval[], bounds: Interval): Interval[] {
  return mergeIntervals(
    intervals
      .filter((interval) => overlaps(interval, bounds))
      .map(({ start, end }) => ({
        start: Math.max(start, bounds.start),
        end: Math.min(end, bounds.end),
      })),
  );
}

/** Returns the merged parts of `bounds` that none of `intervals` covers. */
export function subtractIntervals(bounds: Interval, intervals: readonly Interval[]): Interval[] {
  const remainder: Interval[] = [];
  let start = bounds.start;
  for (const interval of clipIntervals(intervals, bounds)) {
    if (start < interval.start) remainder.push({ start, end: interval.start });
    start = interval.end;
  }
  if (start < bounds.end) remainder.push({ start, end: bounds.end });
  return remainder;
}

/** Returns the merged parts of `bounds` that every one of `lists` covers. */
export function intersectIntervals(
  bounds: Interval,
  lists: readonly (readonly Interval[])[],
): Interval[] {
  return lists.reduce<Interval[]>(
    (common, list) => common.flatMap((interval) => clipIntervals(list, interval)),
    [bounds],
  );
}
