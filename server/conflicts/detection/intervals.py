"""Arithmetic on half-open intervals of epoch milliseconds.

A merged list is sorted, and no two of its intervals overlap or touch.
"""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from operator import attrgetter
from typing import NamedTuple


class Interval(NamedTuple):
    start: int
    end: int

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def is_empty(self) -> bool:
        return self.end <= self.start


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if not merged or interval.start > merged[-1].end:
            merged.append(interval)
        elif interval.end > merged[-1].end:
            merged[-1] = Interval(merged[-1].start, interval.end)
    return merged


def clip_intervals(merged: list[Interval], bounds: Interval) -> list[Interval]:
    """Return the parts of `merged` that lie inside `bounds`."""
    first_index = bisect_right(merged, bounds.start, key=attrgetter("end"))
    end_index = bisect_left(merged, bounds.end, key=attrgetter("start"))
    return [
        Interval(max(start, bounds.start), min(end, bounds.end))
        for start, end in merged[first_index:end_index]
    ]


def intersect_intervals(first: list[Interval], second: list[Interval]) -> list[Interval]:
    """Return the time that is in both merged lists."""
    return [part for interval in first for part in clip_intervals(second, interval)]


def subtract_intervals(merged: list[Interval], removed: list[Interval]) -> list[Interval]:
    """Return the time of `merged` that is not in the merged list `removed`."""
    remainder: list[Interval] = []
    for interval in merged:
        start = interval.start
        for removed_part in clip_intervals(removed, interval):
            remainder.append(Interval(start, removed_part.start))
            start = removed_part.end
        remainder.append(Interval(start, interval.end))
    return [interval for interval in remainder if not interval.is_empty()]


def find_overlaps(intervals: Iterable[Interval]) -> list[Interval]:
    """Return, merged, the time that two or more of `intervals` cover."""
    overlaps: list[Interval] = []
    latest_end: int | None = None
    for start, end in sorted(intervals):
        if latest_end is not None and start < latest_end:
            overlaps.append(Interval(start, min(end, latest_end)))
        if latest_end is None or end > latest_end:
            latest_end = end
    return merge_intervals(overlaps)
