from calendar import monthrange
from datetime import UTC, date, timedelta, tzinfo

from conflicts.detection.intervals import Interval
from conflicts.detection.local_time import (
    DateRange,
    get_local_date_range,
    resolve_local_time,
    to_instant,
)
from conflicts.detection.schedule import Event


def list_occurrences(event: Event, bounds: Interval, household_zone: tzinfo) -> list[Interval]:
    """Return the occurrences of `event` that overlap `bounds`, unclipped."""
    stored_interval = Interval(to_instant(event.start), to_instant(event.end))
    if event.frequency == "none" and not event.all_day and not stored_interval.overlaps(bounds):
        return []

    # An all-day event stores its dates as UTC midnights and occurs in the household's zone.
    stored_zone, zone = (UTC, household_zone) if event.all_day else (event.zone, event.zone)
    local_start = event.start.astimezone(stored_zone).replace(fold=0)
    local_end = event.end.astimezone(stored_zone).replace(fold=0)
    day_count = (local_end.date() - local_start.date()).days

    def resolve_occurrence(day: date) -> Interval:
        if day == local_start.date() and not event.all_day:
            return stored_interval
        return Interval(
            resolve_local_time(day, local_start.time(), zone),
            resolve_local_time(day + timedelta(day_count), local_end.time(), zone),
        )

    start_dates = get_local_date_range(bounds, zone).extend(day_count + 1, 0)
    occurrences = map(resolve_occurrence, _list_start_dates(event, local_start.date(), start_dates))
    return [item for item in occurrences if not item.is_empty() and item.overlaps(bounds)]


def _list_start_dates(event: Event, first_date: date, dates: DateRange) -> list[date]:
    last_date = first_date if event.frequency == "none" else event.until or date.max
    candidates = DateRange(max(dates.first, first_date), min(dates.last, last_date))
    return [
        day
        for day in candidates.list_dates()
        if _is_repeat_date(day, first_date, event.frequency) and day not in event.excluded_dates
    ]


def _is_repeat_date(day: date, first_date: date, frequency: str) -> bool:
    if frequency == "weekly":
        return day.weekday() == first_date.weekday()
    if frequency == "monthly":
        _, month_length = monthrange(day.year, day.month)
        return day.day == min(first_date.day, month_length)
    return True
