import time
from datetime import date

import pytest

from conflicts.detection.busy import (
    group_shift_intervals,
    list_schedule_occurrences,
    merge_busy_intervals,
)
from conflicts.detection.detect import DetectedConflict, detect_conflicts
from conflicts.detection.intervals import clip_intervals
from conflicts.detection.local_time import resolve_date_range
from conflicts.tests.vectors import list_cases, parse_date_range, parse_intervals, parse_schedule


@pytest.fixture(autouse=True, params=["UTC", "Pacific/Auckland", "America/Los_Angeles"])
def process_zone(request):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.mark.parametrize("case", list_cases("busy"))
def test_busy_time_matches_vector(case):
    schedule = parse_schedule(case)
    bounds = resolve_date_range(parse_date_range(case), schedule.zone)

    busy = merge_busy_intervals(
        group_shift_intervals(schedule, bounds), list_schedule_occurrences(schedule, bounds)
    )

    for member_id, expected in case["expected"]["busy"].items():
        assert clip_intervals(busy[member_id], bounds) == parse_intervals(expected)


@pytest.mark.parametrize("case", list_cases("conflicts"))
def test_conflicts_match_vector(case):
    conflicts = detect_conflicts(parse_schedule(case), parse_date_range(case))

    assert conflicts == [
        DetectedConflict(
            date=date.fromisoformat(expected["date"]),
            type=expected["type"],
            ref_ids=tuple(expected["refIds"]),
            user_ids=tuple(expected["userIds"]),
            intervals=parse_intervals(expected["intervals"]),
        )
        for expected in case["expected"]["conflicts"]
    ]


@pytest.mark.parametrize("case", list_cases("coverage"))
def test_uncovered_dates_match_vector(case):
    conflicts = detect_conflicts(parse_schedule(case), parse_date_range(case))

    uncovered_dates = {str(conflict.date) for conflict in conflicts if conflict.type == "uncovered"}
    for day, coverage in case["expected"]["coverage"].items():
        assert (day in uncovered_dates) == (coverage == "uncovered")
