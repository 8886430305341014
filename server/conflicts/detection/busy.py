from collections.abc import Iterable
from functools import reduce
from itertools import chain
from typing import NamedTuple

from conflicts.detection.intervals import Interval, intersect_intervals, merge_intervals
from conflicts.detection.local_time import get_local_date_range
from conflicts.detection.recurrence import list_occurrences
from conflicts.detection.schedule import Event, Schedule
from conflicts.detection.shifts import get_overlapping_shift_dates, list_shift_intervals


class Occurrence(NamedTuple):
    event: Event
    interval: Interval
    busy_member_ids: list[str]


class ShiftInterval(NamedTuple):
    interval: Interval
    shift_id: str


def list_schedule_occurrences(schedule: Schedule, bounds: Interval) -> list[Occurrence]:
    return [
        Occurrence(event, interval, _list_busy_member_ids(event, schedule))
        for event in schedule.events
        for interval in list_occurrences(event, bounds, schedule.zone)
    ]


def group_shift_intervals(schedule: Schedule, bounds: Interval) -> dict[str, list[ShiftInterval]]:
    """Return by member id, sorted, the busy time of every shift that can overlap `bounds`."""
    dates = get_overlapping_shift_dates(get_local_date_range(bounds, schedule.zone))
    return {
        member_id: sorted(
            ShiftInterval(interval, shift.id)
            for shift in schedule.shifts
            if shift.member_id == member_id and dates.includes(shift.date)
            for interval in list_shift_intervals(shift, zone)
        )
        for member_id, zone in schedule.zone_by_member_id.items()
    }


def merge_busy_intervals(
    shift_intervals: dict[str, list[ShiftInterval]], occurrences: list[Occurrence]
) -> dict[str, list[Interval]]:
    """Return by member id the merged time that their shifts and `occurrences` take."""
    return {
        member_id: merge_intervals(
            chain(
                (item.interval for item in member_shift_intervals),
                (item.interval for item in occurrences if member_id in item.busy_member_ids),
            )
        )
        for member_id, member_shift_intervals in shift_intervals.items()
    }


def find_all_busy(busy_lists: Iterable[list[Interval]]) -> list[Interval]:
    """Return the time that is in every member's merged list."""
    return reduce(intersect_intervals, busy_lists)


def _list_busy_member_ids(event: Event, schedule: Schedule) -> list[str]:
    member_ids = schedule.zone_by_member_id
    match event.requires:
        case "me":
            return [member_id for member_id in member_ids if member_id == event.created_by]
        case "partner":
            return [member_id for member_id in member_ids if member_id != event.created_by]
        case "both":
            return list(member_ids)
        case _:
            return []
