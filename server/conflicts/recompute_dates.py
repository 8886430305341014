"""Which dates a recomputation covers."""

from collections.abc import Iterator
from datetime import date

from conflicts.affected_dates import AffectedDates
from conflicts.detection.local_time import DateRange, get_local_date_range, resolve_date_range
from conflicts.detection.recurrence import list_occurrences
from conflicts.detection.schedule import Schedule
from conflicts.models import Conflict
from households.models import Household

UPCOMING_DAYS = 60
MAX_DAYS_BACK = 366
MAX_DAYS_AHEAD = 731


def list_affected_dates(household: Household, affected: AffectedDates, today: date) -> set[date]:
    dates = {day for date_range in affected.ranges for day in date_range.list_dates()}
    if affected.includes_upcoming:
        upcoming = DateRange(today, today).extend(1, UPCOMING_DAYS)
        later_conflicts = Conflict.objects.filter(household=household, date__gt=upcoming.last)
        unresolved = later_conflicts.exclude(state=Conflict.State.RESOLVED)
        dates.update(upcoming.list_dates(), unresolved.values_list("date", flat=True))
    return _filter_allowed_dates(dates, today)


def add_occurrence_starts(schedule: Schedule, dates: set[date], today: date) -> set[date]:
    """Extend `dates` back to the start of each "both" or "either" occurrence that overlaps them.

    Such an occurrence's conflict is dated where its interval starts, however early that is.
    """
    bounds = resolve_date_range(DateRange(min(dates), max(dates)), schedule.zone)
    extended_dates = set(dates)
    for event in schedule.events:
        if event.requires in ("both", "either"):
            for occurrence in list_occurrences(event, bounds, schedule.zone):
                span = get_local_date_range(occurrence, schedule.zone)
                if overlap := dates.intersection(span.list_dates()):
                    extended_dates.update(DateRange(span.first, max(overlap)).list_dates())
    return _filter_allowed_dates(extended_dates, today)


def split_into_ranges(dates: set[date], max_day_count: int) -> Iterator[DateRange]:
    """Yield, in order, ranges of at most `max_day_count` days that together include `dates`."""
    first = last = min(dates)
    for day in sorted(dates):
        if (day - first).days >= max_day_count:
            yield DateRange(first, last)
            first = day
        last = day
    yield DateRange(first, last)


def _filter_allowed_dates(dates: set[date], today: date) -> set[date]:
    allowed = DateRange(today, today).extend(MAX_DAYS_BACK, MAX_DAYS_AHEAD)
    return set(filter(allowed.includes, dates))
