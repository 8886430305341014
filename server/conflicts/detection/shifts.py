from datetime import time, tzinfo

from conflicts.detection.intervals import Interval, merge_intervals
from conflicts.detection.local_time import (
    MILLISECONDS_PER_MINUTE,
    DateRange,
    Period,
    resolve_period,
)
from conflicts.detection.schedule import Shift

# How far a shift's busy time can lie from its date, in the dates of any zone. Travel starts up
# to 3 hours before the date, sleep ends up to 39 hours after it, and zones differ by up to 26.
MAX_DAYS_BEFORE_SHIFT = 2
MAX_DAYS_AFTER_SHIFT = 3

# The start and end of a period that a row may leave unset.
Times = tuple[time | None, time | None]


def get_overlapping_shift_dates(dates: DateRange) -> DateRange:
    """Return the dates whose shifts can have busy time on `dates`."""
    return dates.extend(MAX_DAYS_AFTER_SHIFT, MAX_DAYS_BEFORE_SHIFT)


def select_periods(first: Times, second: Times, override: Times) -> list[Period]:
    """Return an assignment's override if it has one, and otherwise its shift type's periods."""
    pairs = [first, second] if None in override else [override]
    return [Period(start, end) for start, end in pairs if start is not None and end is not None]


def list_shift_intervals(shift: Shift, zone: tzinfo) -> list[Interval]:
    """Return the merged busy time of `shift`: its periods, travel and sleep."""
    travel = shift.travel_minutes * MILLISECONDS_PER_MINUTE
    sleep = shift.sleep_minutes * MILLISECONDS_PER_MINUTE
    periods = (resolve_period(shift.date, period, zone) for period in shift.periods)
    intervals = [
        Interval(period.start - travel, period.end + travel)
        for period in periods
        if not period.is_empty()
    ]
    if intervals:
        intervals[-1] = Interval(intervals[-1].start, intervals[-1].end + sleep)
    return merge_intervals(intervals)
