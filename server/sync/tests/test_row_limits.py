from uuid import uuid4

import pytest

from sync.entities.base import copy_row
from sync.entities.table import ENTITY_BY_NAME
from sync.tests import entity_cases
from sync.tests.entity_cases import build_edit, save_row
from sync.tests.payloads import build_delete, build_event, build_upsert

REPEATING_EVENT = entity_cases.EVENT._replace(
    build_payload=lambda user: build_event(user, repeat={"freq": "monthly", "until": None})
)
PER_MEMBER_LIMITS = [
    pytest.param(entity_cases.SHIFT_TYPE, 100, id="shift types"),
    pytest.param(entity_cases.PATTERN, 100, id="patterns"),
]
PER_HOUSEHOLD_LIMITS = [
    pytest.param(entity_cases.CARE_NEED, 100, id="care needs"),
    pytest.param(entity_cases.CAREGIVER_WINDOW, 1000, id="caregiver windows"),
    pytest.param(entity_cases.EVENT, 5000, id="events"),
    pytest.param(REPEATING_EVENT, 200, id="repeating events"),
]
for_each_limit = pytest.mark.parametrize(
    ("case", "limit"), PER_MEMBER_LIMITS + PER_HOUSEHOLD_LIMITS
)


def create_rows(device, case, row_count):
    """Store `row_count` copies of one row, and return its payload."""
    payload = save_row(device, case)
    rows = ENTITY_BY_NAME[case.name].model.objects
    stored = rows.get(id=payload["id"])
    rows.bulk_create(copy_row(stored, id=uuid4()) for _ in range(row_count - 1))
    return payload


def build_creation(device, case):
    return build_upsert(case.name, case.build_payload(device.user))


@for_each_limit
def test_row_past_limit_is_rejected_with_the_limit(case, limit, owner_device):
    create_rows(owner_device, case, limit - 1)

    last, excess = owner_device.push(*(build_creation(owner_device, case) for _ in range(2)))

    assert last["status"] == "applied"
    assert excess["code"] == "limit_exceeded"
    assert f"The limit is {limit} " in excess["message"]


def test_row_can_be_edited_at_limit(owner_device):
    row = create_rows(owner_device, entity_cases.CARE_NEED, 100)

    assert owner_device.push_one(build_edit(entity_cases.CARE_NEED, row))["status"] == "applied"


def test_stored_tombstone_does_not_count(owner_device):
    owner_device.push(
        build_delete("careNeed", create_rows(owner_device, entity_cases.CARE_NEED, 100))
    )

    result = owner_device.push_one(build_creation(owner_device, entity_cases.CARE_NEED))

    assert result["status"] == "applied"


def test_row_deleted_earlier_in_batch_does_not_count(owner_device):
    row = create_rows(owner_device, entity_cases.CARE_NEED, 100)

    _, result = owner_device.push(
        build_delete("careNeed", row), build_creation(owner_device, entity_cases.CARE_NEED)
    )

    assert result["status"] == "applied"


@pytest.mark.parametrize(("case", "limit"), PER_MEMBER_LIMITS)
def test_member_limit_ignores_partners_rows(case, limit, owner_device, partner_device):
    create_rows(owner_device, case, limit)

    assert partner_device.push_one(build_creation(partner_device, case))["status"] == "applied"


@pytest.mark.parametrize(("case", "limit"), PER_HOUSEHOLD_LIMITS)
def test_household_limit_counts_partners_rows(case, limit, owner_device, partner_device):
    create_rows(owner_device, case, limit)

    assert partner_device.push_one(build_creation(partner_device, case))["code"] == "limit_exceeded"


def test_single_event_cannot_start_repeating_past_limit(owner_device):
    create_rows(owner_device, REPEATING_EVENT, 200)
    event = save_row(owner_device, entity_cases.EVENT)

    result = owner_device.upsert("event", event | {"repeat": {"freq": "daily", "until": None}})

    assert result["code"] == "limit_exceeded"


@pytest.mark.parametrize(("case", "limit"), PER_HOUSEHOLD_LIMITS)
def test_join_past_limit_is_refused_with_the_limit(
    case, limit, household, owner_device, outsider_device
):
    create_rows(owner_device, case, limit)
    save_row(outsider_device, case)

    response = outsider_device.join(household.invite_code)

    assert (response.status_code, response.json()["code"]) == (400, "limit_exceeded")
    assert f"The limit is {limit} " in response.json()["message"]


def test_join_past_limit_keeps_callers_rows(household, owner_device, outsider_device):
    create_rows(owner_device, entity_cases.CARE_NEED, 100)
    save_row(outsider_device, entity_cases.CARE_NEED)
    before = outsider_device.pull()

    outsider_device.join(household.invite_code)

    assert outsider_device.pull() == before


def test_join_up_to_limit_succeeds(household, owner_device, outsider_device):
    create_rows(owner_device, entity_cases.CARE_NEED, 99)
    save_row(outsider_device, entity_cases.CARE_NEED)

    assert outsider_device.join(household.invite_code).status_code == 200
