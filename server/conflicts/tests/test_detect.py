"""Edges of detection that the shared test vectors leave out."""

from dataclasses import replace
from datetime import UTC, date, datetime

from conflicts.detection.detect import detect_conflicts
from conflicts.detection.intervals import Interval
from conflicts.detection.local_time import DateRange, to_instant
from conflicts.detection.schedule import Event, Schedule

FIRST_OF_MARCH = DateRange(date(2027, 3, 1), date(2027, 3, 1))


def get_noon(day):
    return datetime(2027, 3, day, 12, tzinfo=UTC)


def build_schedule(member_ids, events):
    return Schedule(UTC, dict.fromkeys(member_ids, UTC), [], events, [], [])


def build_event(requires, start_day, end_day):
    start, end = get_noon(start_day), get_noon(end_day)
    return Event(f"{requires}-{start_day}", "a", requires, start, end, UTC)


def test_interval_includes_busy_time_that_starts_long_after_range():
    events = [build_event("both", 1, 30), build_event("me", 1, 15), build_event("partner", 15, 20)]

    [conflict] = detect_conflicts(build_schedule("ab", events), FIRST_OF_MARCH)

    assert conflict.intervals == [Interval(to_instant(get_noon(1)), to_instant(get_noon(20)))]


def test_single_event_on_its_excluded_date_has_no_occurrence():
    excluded = replace(build_event("me", 1, 2), excluded_dates=frozenset({date(2027, 3, 1)}))
    events = [build_event("both", 1, 2), excluded]

    assert detect_conflicts(build_schedule("ab", events), FIRST_OF_MARCH) == []


def test_household_without_members_has_no_conflicts():
    events = [build_event("either", 1, 2)]

    assert detect_conflicts(build_schedule([], events), FIRST_OF_MARCH) == []
