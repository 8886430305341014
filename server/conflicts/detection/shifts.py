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


def get_reaching_shift_dates(dates: DateRange) -> DateRange:
    """Return the dates whose shifts can have busy time on `dates`."""
    return dates.extend(MAX_DAYS_AFTER_SHIFT, MAX_DAYS_BEFORE_SHIFT)


def select_periods(
    start: time,
    end: time,
    second_period_start: time | None,
    second_period_end: time | None,
    start_override: time | None,
    end_override: time | None,
) -> list[Period]:
    """Return an assignment's override if it has one, and otherwise its shift type's periods."""
    if start_override is not None and end_override is not None:
        return [Period(start_override, end_override)]
    if second_period_start is not None and second_period_end is not None:
        return [Period(start, end), Period(second_period_start, second_period_end)]
    return [Period(start, end)]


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
