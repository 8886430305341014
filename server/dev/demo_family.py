"""The care windows and events of the demo household, in their wire format."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from core.formats import format_instant
from dev.demo_members import DEMO_TIME_ZONE
from dev.demo_rotations import Row

SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5]
CAREGIVER_WEEKDAY = 2
SATURDAY = 6


def find_anchor_date(today: date) -> date:
    """Return the first school day after `today` without a caregiver: the first uncovered one."""
    dates = (today + timedelta(days=offset) for offset in range(1, 8))
    return next(
        day for day in dates if day.isoweekday() in {*SCHOOL_WEEKDAYS} - {CAREGIVER_WEEKDAY}
    )


def build_care_rows() -> list[Row]:
    afternoon = {"start": "15:00", "end": "20:00", "active": True}
    return [
        ("careNeed", afternoon | {"label": "After school", "weekdays": SCHOOL_WEEKDAYS}),
        (
            "caregiverWindow",
            afternoon | {"caregiverName": "Grandma Carmen", "weekdays": [CAREGIVER_WEEKDAY]},
        ),
    ]


def build_ana_event_rows(*, user_id: UUID, anchor_date: date) -> list[Row]:
    own = {"ownerId": str(user_id), "requires": "me"}
    first_saturday_offset = SATURDAY - anchor_date.isoweekday() - 28
    return [
        _build_event("Yoga", _build_times(anchor_date, -9, "10:00", "11:00"), **own),
        _build_event(
            "Paediatrician", _build_times(anchor_date, 4, "09:30", "10:15"), requires="either"
        ),
        # A self_overlap conflict: Ana sleeps after a night shift.
        _build_event(
            "Dentist", _build_times(anchor_date, 6, "11:00", "12:00"), reminderMinutes=1440, **own
        ),
        # A required_unavailable conflict: Luis works a late shift.
        _build_event(
            "School play",
            _build_times(anchor_date, 10, "17:30", "19:00"),
            requires="both",
            providesChildcare=True,
            note="Leo is the lighthouse. Doors open at 17:15.",
        ),
        _build_event(
            "Dinner out", _build_times(anchor_date, 15, "21:00", "23:00"), requires="both"
        ),
        _build_event("Leo's birthday", _build_all_day_times(anchor_date, 23)),
        _build_event(
            "Swimming lesson",
            _build_times(anchor_date, first_saturday_offset, "10:00", "10:45"),
            repeat={"freq": "weekly", "until": None},
        ),
    ]


def build_luis_event_rows(*, user_id: UUID, anchor_date: date) -> list[Row]:
    own = {"ownerId": str(user_id), "requires": "me"}
    return [
        _build_event(
            "Car service", _build_times(anchor_date, 0, "09:30", "11:30"), reminderMinutes=60, **own
        ),
        _build_event("Five-a-side", _build_times(anchor_date, 14, "20:30", "22:00"), **own),
    ]


def _build_event(title: str, times: dict[str, Any], **fields: Any) -> Row:
    defaults = {
        "ownerId": "shared",
        "requires": "none",
        "note": "",
        "timeZone": DEMO_TIME_ZONE,
        "reminderMinutes": None,
        "repeat": {"freq": "none", "until": None},
    }
    return "event", {**defaults, "title": title, **times, **fields}


def _build_times(anchor_date: date, day_offset: int, start: str, end: str) -> dict[str, Any]:
    day = anchor_date + timedelta(days=day_offset)
    start_instant, end_instant = (
        format_instant(datetime.combine(day, time.fromisoformat(value), ZoneInfo(DEMO_TIME_ZONE)))
        for value in (start, end)
    )
    return {"allDay": False, "start": start_instant, "end": end_instant}


def _build_all_day_times(anchor_date: date, day_offset: int) -> dict[str, Any]:
    start = datetime.combine(anchor_date + timedelta(days=day_offset), time.min, UTC)
    end = start + timedelta(days=1)
    return {"allDay": True, "start": format_instant(start), "end": format_instant(end)}
