"""Reads the input of detection for a range of dates, in a fixed number of queries."""

from datetime import UTC, date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q

from conflicts.detection.local_time import DateRange, Period, resolve_date_range, to_datetime
from conflicts.detection.schedule import Event, Schedule, Shift, Window
from conflicts.detection.shifts import get_overlapping_shift_dates, select_periods
from households.models import Household, Membership
from schedules import models
from schedules.limits import MAX_EVENT_DURATION_BY_FREQUENCY

# Covers a care window or a short event that extends past the range, in any zone.
MARGIN_DAYS = 3
REPEATING_FREQUENCIES = [value for value in models.Event.Frequency.values if value != "none"]

# Resolving field names takes longer than running a small query, so the fixed parts are built once.
# These are never evaluated themselves: each load filters a copy.
MEMBER_ROWS = Membership.objects.values_list("user_id", "user__time_zone")
SHIFT_ROWS = models.ShiftAssignment.objects.filter(
    deleted=False, shift_type__is_day_off=False
).values_list(
    "id",
    "user_id",
    "date",
    "shift_type__travel_minutes",
    "shift_type__sleep_minutes",
    "shift_type__start",
    "shift_type__end",
    "shift_type__second_period_start",
    "shift_type__second_period_end",
    "start_override",
    "end_override",
    named=True,
)
EVENT_ROWS = (
    models.Event.objects.filter(deleted=False)
    .exclude(requires=models.Event.Requires.NONE)
    .values_list(
        "id",
        "created_by_id",
        "requires",
        "start",
        "end",
        "time_zone",
        "all_day",
        "provides_childcare",
        "repeat_frequency",
        "repeat_until",
        "excluded_dates",
        named=True,
    )
)
WINDOW_ROWS_BY_MODEL = {
    model: model.objects.filter(deleted=False, active=True).values_list(
        "id", "weekdays", "start", "end", "start_date", "end_date", "excluded_dates"
    )
    for model in (models.CareNeed, models.CaregiverWindow)
}


def load_schedule(*, household: Household, dates: DateRange) -> Schedule:
    """Load what detection needs for `dates`, and for the whole of each event that overlaps them."""
    loaded_dates = dates.extend(MARGIN_DAYS, MARGIN_DAYS)
    events = _load_events(household, loaded_dates)
    if longest_days := max(((event.end - event.start).days for event in events), default=0):
        loaded_dates = loaded_dates.extend(longest_days, longest_days)
        events = _load_events(household, loaded_dates)
    members = dict(MEMBER_ROWS.filter(household=household))
    return Schedule(
        zone=ZoneInfo(household.time_zone),
        zone_by_member_id={str(user_id): ZoneInfo(zone) for user_id, zone in members.items()},
        shifts=_load_shifts(list(members), get_overlapping_shift_dates(loaded_dates)),
        events=events,
        care_needs=_load_windows(models.CareNeed, household, loaded_dates),
        caregiver_windows=_load_windows(models.CaregiverWindow, household, loaded_dates),
    )


def _load_shifts(member_ids: list[UUID], dates: DateRange) -> list[Shift]:
    rows = SHIFT_ROWS.filter(user__in=member_ids, date__range=dates)
    return [
        Shift(
            id=str(row.id),
            member_id=str(row.user_id),
            date=row.date,
            periods=select_periods(
                first=(row.shift_type__start, row.shift_type__end),
                second=(row.shift_type__second_period_start, row.shift_type__second_period_end),
                override=(row.start_override, row.end_override),
            ),
            travel_minutes=row.shift_type__travel_minutes,
            sleep_minutes=row.shift_type__sleep_minutes,
        )
        for row in rows
    ]


def _load_events(household: Household, dates: DateRange) -> list[Event]:
    start, end = map(to_datetime, resolve_date_range(dates, UTC))
    earliest_until = dates.first - MAX_EVENT_DURATION_BY_FREQUENCY["monthly"] - timedelta(days=1)
    # Each branch names the household, so that the database can use the index for both.
    single = Q(household=household, repeat_frequency="none", end__gt=start)
    repeating = Q(household=household, repeat_frequency__in=REPEATING_FREQUENCIES) & ~Q(
        repeat_until__lt=earliest_until
    )
    rows = EVENT_ROWS.filter(single | repeating, start__lt=end)
    return [
        Event(
            id=str(row.id),
            created_by=str(row.created_by_id),
            requires=row.requires,
            start=row.start,
            end=row.end,
            zone=ZoneInfo(row.time_zone),
            all_day=row.all_day,
            provides_childcare=row.provides_childcare,
            frequency=row.repeat_frequency,
            until=row.repeat_until,
            excluded_dates=_parse_dates(row.excluded_dates),
        )
        for row in rows
    ]


def _load_windows(
    model: type[models.CareNeed | models.CaregiverWindow], household: Household, dates: DateRange
) -> list[Window]:
    rows = WINDOW_ROWS_BY_MODEL[model].filter(household=household).exclude(end_date__lt=dates.first)
    return [
        Window(
            id=str(window_id),
            weekdays=frozenset(weekdays),
            period=Period(start, end),
            start_date=start_date,
            end_date=end_date,
            excluded_dates=_parse_dates(excluded_dates),
        )
        for window_id, weekdays, start, end, start_date, end_date, excluded_dates in rows
    ]


def _parse_dates(values: list[str]) -> frozenset[date]:
    return frozenset(map(date.fromisoformat, values))
