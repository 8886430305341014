"""Conversions between epoch milliseconds and the dates and times of a zone."""

from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import NamedTuple

from conflicts.detection.intervals import Interval

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
ONE_MILLISECOND = timedelta(milliseconds=1)
ONE_DAY = timedelta(days=1)
MILLISECONDS_PER_MINUTE = 60_000


class DateRange(NamedTuple):
    """The dates from `first` to `last`, inclusive."""

    first: date
    last: date

    def includes(self, day: date) -> bool:
        return self.first <= day <= self.last

    def extend(self, days_before: int, days_after: int) -> "DateRange":
        return DateRange(self.first - timedelta(days_before), self.last + timedelta(days_after))

    def list_dates(self) -> list[date]:
        ordinals = range(self.first.toordinal(), self.last.toordinal() + 1)
        return [date.fromordinal(ordinal) for ordinal in ordinals]


class Period(NamedTuple):
    """Wall-clock times. A period whose `end` is at or before `start` ends on the next date."""

    start: time
    end: time


def to_instant(value: datetime) -> int:
    return (value - EPOCH) // ONE_MILLISECOND


def to_datetime(instant: int) -> datetime:
    return EPOCH + instant * ONE_MILLISECOND


def resolve_local_time(day: date, local_time: time, zone: tzinfo) -> int:
    """Move a nonexistent time forward by the gap, and take an ambiguous time's first instant.

    That is how `zoneinfo` reads a time whose `fold` is 0.
    """
    return to_instant(datetime.combine(day, local_time, zone))


# Shifts and windows repeat a few periods over the same dates.
@lru_cache(maxsize=2**14)
def resolve_period(day: date, period: Period, zone: tzinfo) -> Interval:
    """Return `period` starting on `day`. A clock change can leave the result empty."""
    end_day = day if period.end > period.start else day + ONE_DAY
    return Interval(
        resolve_local_time(day, period.start, zone), resolve_local_time(end_day, period.end, zone)
    )


def resolve_date_range(dates: DateRange, zone: tzinfo) -> Interval:
    return Interval(
        resolve_local_time(dates.first, time.min, zone),
        resolve_local_time(dates.last + ONE_DAY, time.min, zone),
    )


def get_local_date(instant: int, zone: tzinfo) -> date:
    return datetime.fromtimestamp(instant // 1000, zone).date()


def get_local_date_range(interval: Interval, zone: tzinfo) -> DateRange:
    return DateRange(get_local_date(interval.start, zone), get_local_date(interval.end - 1, zone))
