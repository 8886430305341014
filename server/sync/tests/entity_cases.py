"""The entities that members create and delete, for the tests that hold for each of them."""

from collections.abc import Callable
from typing import NamedTuple

import pytest

from sync.tests import payloads


class EntityCase(NamedTuple):
    name: str
    list_name: str
    # Takes the user who saves the row.
    build_payload: Callable
    # New values for some of the row's fields.
    edit: dict


SHIFT_TYPE = EntityCase(
    "shiftType", "shiftTypes", lambda user: payloads.build_shift_type(), {"name": "Edited"}
)
PATTERN = EntityCase(
    "pattern", "patterns", lambda user: payloads.build_pattern(), {"name": "Edited"}
)
ASSIGNMENT = EntityCase(
    "assignment", "assignments", payloads.build_assignment, {"source": "pattern"}
)
EVENT = EntityCase("event", "events", payloads.build_event, {"title": "Edited"})
CARE_NEED = EntityCase(
    "careNeed", "careNeeds", lambda user: payloads.build_care_need(), {"label": "Edited"}
)
CAREGIVER_WINDOW = EntityCase(
    "caregiverWindow",
    "caregiverWindows",
    lambda user: payloads.build_caregiver_window(),
    {"caregiverName": "Edited"},
)
SHARED_EVENT = EVENT._replace(
    build_payload=lambda user: payloads.build_event(user, ownerId="shared")
)

OWN_CASES = [SHIFT_TYPE, PATTERN, ASSIGNMENT, EVENT]
SHARED_CASES = [SHARED_EVENT, CARE_NEED, CAREGIVER_WINDOW]
ALL_CASES = [*OWN_CASES, CARE_NEED, CAREGIVER_WINDOW]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.name)


def save_row(device, case):
    return device.save(case.name, case.build_payload(device.user))


def build_edit(case, row, minutes_ago=5):
    payload = row | case.edit | {"updatedAt": payloads.format_minutes_ago(minutes_ago)}
    return payloads.build_upsert(case.name, payload)
