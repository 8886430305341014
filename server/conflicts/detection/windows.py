from datetime import date, tzinfo

from conflicts.detection.intervals import Interval
from conflicts.detection.local_time import DateRange, get_local_date_range, resolve_period
from conflicts.detection.schedule import Window


def list_window_intervals(window: Window, bounds: Interval, zone: tzinfo) -> list[Interval]:
    """Return the repetitions of `window` that overlap `bounds`, unclipped and unmerged."""
    dates = get_local_date_range(bounds, zone).extend(1, 0)
    dates = DateRange(
        max(dates.first, window.start_date or date.min),
        min(dates.last, window.end_date or date.max),
    )
    intervals = (
        resolve_period(day, window.period, zone)
        for day in dates.list_dates()
        if day.isoweekday() in window.weekdays and day not in window.excluded_dates
    )
    return [
        interval for interval in intervals if not interval.is_empty() and interval.overlaps(bounds)
    ]
