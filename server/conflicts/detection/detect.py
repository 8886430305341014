from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from itertools import chain
from typing import NamedTuple

from conflicts.detection.busy import (
    Occurrence,
    ShiftInterval,
    find_all_busy,
    group_shift_intervals,
    list_schedule_occurrences,
    merge_busy_intervals,
)
from conflicts.detection.intervals import (
    Interval,
    clip_intervals,
    find_overlaps,
    merge_intervals,
    subtract_intervals,
)
from conflicts.detection.local_time import (
    MILLISECONDS_PER_MINUTE,
    DateRange,
    get_local_date,
    resolve_date_range,
)
from conflicts.detection.schedule import Schedule
from conflicts.detection.windows import list_window_intervals

# No care window and no merged interval of one shift lasts longer.
MAX_PERIOD_DURATION = 3 * 24 * 60 * MILLISECONDS_PER_MINUTE


class DetectedConflict(NamedTuple):
    date: date
    type: str
    ref_ids: tuple[str, ...]
    user_ids: tuple[str, ...]
    intervals: list[Interval]


class Violation(NamedTuple):
    """What one window or occurrence contributes, before its intervals are grouped by date."""

    type: str
    ref_ids: tuple[str, ...]
    user_ids: tuple[str, ...]
    intervals: list[Interval]


def detect_conflicts(schedule: Schedule, dates: DateRange) -> list[DetectedConflict]:
    """Return the conflicts on the household dates `dates`, sorted by date, type and `ref_ids`."""
    if not schedule.zone_by_member_id:
        return []
    bounds = resolve_date_range(dates, schedule.zone)
    busy_bounds = _add_margins(bounds)
    occurrences = list_schedule_occurrences(schedule, busy_bounds)
    checked_occurrences = [item for item in occurrences if item.interval.overlaps(bounds)]
    # An interval that starts inside `bounds` can last until its occurrence ends.
    latest_end = max((item.interval.end for item in checked_occurrences), default=bounds.end)
    if latest_end > busy_bounds.end:
        busy_bounds = Interval(busy_bounds.start, latest_end)
        occurrences = list_schedule_occurrences(schedule, busy_bounds)
    shift_intervals = group_shift_intervals(schedule, busy_bounds)

    violations = chain(
        _find_uncovered(schedule, shift_intervals, occurrences, bounds),
        _find_self_overlaps(shift_intervals, checked_occurrences),
        _find_both_unavailable(shift_intervals, occurrences),
        _find_either_unavailable(shift_intervals, occurrences),
    )
    intervals_by_key = defaultdict(list)
    for conflict_type, ref_ids, user_ids, intervals in violations:
        for interval in intervals:
            day = get_local_date(interval.start, schedule.zone)
            if dates.includes(day):
                intervals_by_key[day, conflict_type, ref_ids, user_ids].append(interval)
    return sorted(
        DetectedConflict(*key, sorted(intervals)) for key, intervals in intervals_by_key.items()
    )


def _add_margins(bounds: Interval) -> Interval:
    """Extend `bounds` to the end of every period that starts inside it.

    The added instant before `bounds` shows whether an interval started on an earlier date.
    """
    return Interval(bounds.start - 1, bounds.end + MAX_PERIOD_DURATION)


def _find_uncovered(
    schedule: Schedule,
    shift_intervals: dict[str, list[ShiftInterval]],
    occurrences: list[Occurrence],
    bounds: Interval,
) -> Iterator[Violation]:
    member_ids = tuple(sorted(shift_intervals))
    without_childcare = [item for item in occurrences if not item.event.provides_childcare]
    all_busy = find_all_busy(merge_busy_intervals(shift_intervals, without_childcare).values())
    caregiver_time = merge_intervals(
        interval
        for window in schedule.caregiver_windows
        for interval in list_window_intervals(window, _add_margins(bounds), schedule.zone)
    )
    gaps = subtract_intervals(all_busy, caregiver_time)
    for care_need in schedule.care_needs:
        for window in list_window_intervals(care_need, bounds, schedule.zone):
            yield Violation("uncovered", (care_need.id,), member_ids, clip_intervals(gaps, window))


def _find_self_overlaps(
    shift_intervals: dict[str, list[ShiftInterval]], occurrences: list[Occurrence]
) -> Iterator[Violation]:
    for event, interval, busy_member_ids in occurrences:
        if event.requires == "both":
            continue
        for member_id in busy_member_ids:
            items = shift_intervals[member_id]
            first_index = bisect_left(items, interval.start - MAX_PERIOD_DURATION, key=_get_start)
            end_index = bisect_left(items, interval.end, key=_get_start)
            for shift_interval, shift_id in items[first_index:end_index]:
                if overlap := clip_intervals([shift_interval], interval):
                    ref_ids = tuple(sorted((event.id, shift_id)))
                    yield Violation("self_overlap", ref_ids, (member_id,), overlap)


def _get_start(item: ShiftInterval) -> int:
    return item.interval.start


def _find_both_unavailable(
    shift_intervals: dict[str, list[ShiftInterval]], occurrences: list[Occurrence]
) -> Iterator[Violation]:
    checked = [item for item in occurrences if item.event.requires == "both"]
    if not checked:
        return
    member_ids = tuple(sorted(shift_intervals))
    others = [item for item in occurrences if item.event.requires != "both"]
    any_busy = merge_intervals(chain(*merge_busy_intervals(shift_intervals, others).values()))
    # `checked` includes each occurrence once, so an overlap with it is other busy time.
    overlaps = find_overlaps(chain(any_busy, (item.interval for item in checked)))
    for event, interval, _ in checked:
        intervals = clip_intervals(overlaps, interval)
        yield Violation("required_unavailable", (event.id,), member_ids, intervals)


def _find_either_unavailable(
    shift_intervals: dict[str, list[ShiftInterval]], occurrences: list[Occurrence]
) -> Iterator[Violation]:
    checked = [item for item in occurrences if item.event.requires == "either"]
    if not checked:
        return
    member_ids = tuple(sorted(shift_intervals))
    busy_lists = merge_busy_intervals(shift_intervals, occurrences).values()
    all_busy = find_all_busy(busy_lists)
    for event, interval, _ in checked:
        if event.all_day:
            intervals = clip_intervals(all_busy, interval)
            yield Violation("required_unavailable", (event.id,), member_ids, intervals)
        elif all(clip_intervals(busy, interval) for busy in busy_lists):
            yield Violation("required_unavailable", (event.id,), member_ids, [interval])
