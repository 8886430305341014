"""Builds changes in their wire format."""

from datetime import timedelta
from uuid import uuid4, uuid5

from core.formats import format_instant
from core.tests.clock import NOW

# Two days after NOW.
WEDNESDAY = "2027-03-03"


def format_minutes_ago(minute_count):
    return format_instant(NOW - timedelta(minutes=minute_count))


def omit_keys(payload, *keys):
    return {key: value for key, value in payload.items() if key not in keys}


def build_row(**fields):
    return {"id": str(uuid4()), "updatedAt": format_minutes_ago(10), "deleted": False} | fields


def build_shift_type(**fields):
    return (
        build_row(
            name="Late",
            code="L",
            colour="amber",
            isDayOff=False,
            start="14:00",
            end="22:00",
            secondPeriodStart=None,
            secondPeriodEnd=None,
            travelMinutes=0,
            sleepMinutes=0,
        )
        | fields
    )


def build_pattern(**fields):
    return (
        build_row(
            name="Rotation",
            steps=[None],
            appliedStartDate=None,
            appliedEndDate=None,
            createdAt=format_minutes_ago(10),
        )
        | fields
    )


def build_assignment(user, date=WEDNESDAY, **fields):
    return (
        build_row(
            id=str(uuid5(user.id, date)),
            date=date,
            shiftTypeId=None,
            source="manual",
            patternId=None,
            startOverride=None,
            endOverride=None,
        )
        | fields
    )


def build_event(user, **fields):
    """An event on WEDNESDAY, 16:00-17:00 in Madrid, that `user` owns and must attend."""
    return (
        build_row(
            ownerId=str(user.id),
            title="Dentist",
            note="",
            start=f"{WEDNESDAY}T15:00:00.000Z",
            end=f"{WEDNESDAY}T16:00:00.000Z",
            allDay=False,
            timeZone="Europe/Madrid",
            requires="me",
            providesChildcare=False,
            reminderMinutes=None,
            repeat={"freq": "none", "until": None},
            excludedDates=[],
        )
        | fields
    )


def build_care_need(**fields):
    return _build_window(label="After school") | fields


def build_caregiver_window(**fields):
    return _build_window(caregiverName="Grandma") | fields


def _build_window(**fields):
    return build_row(
        weekdays=[1, 2, 3, 4, 5],
        start="15:00",
        end="20:00",
        active=True,
        startDate=None,
        endDate=None,
        excludedDates=[],
        **fields,
    )


def build_upsert(entity, payload, **fields):
    return {"id": str(uuid4()), "entity": entity, "op": "upsert", "payload": payload} | fields


def build_delete(entity, row, minutes_ago=5):
    payload = {"id": row["id"], "updatedAt": format_minutes_ago(minutes_ago)}
    return {"id": str(uuid4()), "entity": entity, "op": "delete", "payload": payload}
