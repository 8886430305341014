"""The shift types, patterns and assignments of the demo members, in their wire format."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid4, uuid5

from django.utils import timezone

from core.formats import format_instant

# An entity name and the payload of its upsert.
Row = tuple[str, dict[str, Any]]

PAST_DAY_COUNT = 60
FUTURE_DAY_COUNT = 183
TRAVEL_MINUTES = 30


class DemoShiftType(NamedTuple):
    name: str
    code: str
    colour: str
    start: str
    end: str
    sleep_minutes: int = 0


class Rotation(NamedTuple):
    name: str
    # None is an "off" step.
    steps: list[DemoShiftType | None]
    # The index of the step that falls on the anchor date.
    anchor_index: int


LONG_DAY = DemoShiftType("Long day", "LD", "teal", "08:00", "20:30")
LONG_NIGHT = DemoShiftType("Night", "N", "violet", "20:30", "08:00", sleep_minutes=360)
EARLY = DemoShiftType("Early", "E", "amber", "06:00", "14:00")
LATE = DemoShiftType("Late", "L", "orange", "14:00", "22:00")
NIGHT = DemoShiftType("Night", "N", "violet", "22:00", "06:00", sleep_minutes=420)

# Only a long day with a late shift leaves an afternoon uncovered. These phases produce that pair
# 0, 9, 40 and 49 days after the anchor date.
ANA_ROTATION = Rotation(
    "Ward rota",
    [LONG_DAY, LONG_DAY, None, None, LONG_NIGHT, LONG_NIGHT, None, None],
    anchor_index=0,
)
LUIS_ROTATION = Rotation(
    "Station rota",
    [EARLY, EARLY, LATE, LATE, NIGHT, NIGHT, None, None, None, None],
    anchor_index=3,
)


def build_rotation_rows(rotation: Rotation, *, user_id: UUID, anchor_date: date) -> Iterator[Row]:
    ids_by_shift_type = {step: str(uuid4()) for step in rotation.steps if step}
    for shift_type, shift_type_id in ids_by_shift_type.items():
        yield (
            "shiftType",
            {
                "id": shift_type_id,
                "name": shift_type.name,
                "code": shift_type.code,
                "colour": shift_type.colour,
                "isDayOff": False,
                "start": shift_type.start,
                "end": shift_type.end,
                "travelMinutes": TRAVEL_MINUTES,
                "sleepMinutes": shift_type.sleep_minutes,
            },
        )

    step_ids = [ids_by_shift_type[step] if step else None for step in rotation.steps]
    past_cycle_days = (PAST_DAY_COUNT // len(step_ids) + 1) * len(step_ids)
    offsets = range(-past_cycle_days - rotation.anchor_index, FUTURE_DAY_COUNT)
    dates = [(anchor_date + timedelta(days=offset)).isoformat() for offset in offsets]
    pattern_id = str(uuid4())
    yield (
        "pattern",
        {
            "id": pattern_id,
            "name": rotation.name,
            "steps": step_ids,
            "appliedStartDate": dates[0],
            "appliedEndDate": dates[-1],
            "createdAt": format_instant(timezone.now()),
        },
    )
    for index, day in enumerate(dates):
        yield (
            "assignment",
            {
                "id": str(uuid5(user_id, day)),
                "date": day,
                "shiftTypeId": step_ids[index % len(step_ids)],
                "source": "pattern",
                "patternId": pattern_id,
            },
        )
