"""The input of detection: a household's live rows, reduced to the fields that a rule reads."""

from dataclasses import dataclass
from datetime import date, datetime, tzinfo

from conflicts.detection.local_time import Period


@dataclass(slots=True)
class Shift:
    """An assignment that is worked, with the times of its shift type or its override."""

    id: str
    member_id: str
    date: date
    periods: list[Period]
    travel_minutes: int = 0
    sleep_minutes: int = 0


@dataclass(slots=True)
class Event:
    id: str
    created_by: str
    requires: str
    start: datetime
    end: datetime
    zone: tzinfo
    all_day: bool = False
    provides_childcare: bool = False
    frequency: str = "none"
    until: date | None = None
    excluded_dates: frozenset[date] = frozenset()


@dataclass(slots=True)
class Window:
    """An active care need or caregiver window."""

    id: str
    weekdays: frozenset[int]
    period: Period
    start_date: date | None = None
    end_date: date | None = None
    excluded_dates: frozenset[date] = frozenset()


@dataclass(slots=True)
class Schedule:
    zone: tzinfo
    zone_by_member_id: dict[str, tzinfo]
    shifts: list[Shift]
    events: list[Event]
    care_needs: list[Window]
    caregiver_windows: list[Window]
