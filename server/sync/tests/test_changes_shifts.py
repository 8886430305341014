"""References between shift types, patterns and assignments."""

from uuid import uuid4

import pytest

from sync.tests.payloads import (
    build_assignment,
    build_delete,
    build_pattern,
    build_shift_type,
    build_upsert,
    format_minutes_ago,
)


@pytest.fixture
def shift_type(owner_device):
    return owner_device.save("shiftType", build_shift_type())


@pytest.fixture(params=["unknown", "deleted", "partner's", "outsider's"])
def create_unusable_id(request, owner_device, partner_device, outsider_device):
    """A function that returns an id that the owner may not refer to."""

    def create_id(entity, row):
        if request.param == "deleted":
            owner_device.push(build_upsert(entity, row), build_delete(entity, row))
        elif request.param != "unknown":
            (partner_device if request.param == "partner's" else outsider_device).save(entity, row)
        return row["id"]

    return create_id


def test_server_sets_owner_of_shift_type(owner_device, partner):
    owner_device.save("shiftType", build_shift_type(ownerId=str(partner.id)))

    assert owner_device.pull()["shiftTypes"][0]["ownerId"] == owner_device.id


def test_assignment_may_refer_to_rows_created_earlier_in_batch(owner_device, owner):
    shift_type = build_shift_type()
    pattern = build_pattern(steps=[shift_type["id"], None])
    assignment = build_assignment(owner, shiftTypeId=shift_type["id"], patternId=pattern["id"])

    owner_device.push(
        build_upsert("shiftType", shift_type),
        build_upsert("pattern", pattern),
        build_upsert("assignment", assignment),
    )

    assert owner_device.pull()["assignments"][0].items() >= assignment.items()


def test_assignment_id_must_derive_from_date(owner_device, owner):
    result = owner_device.upsert("assignment", build_assignment(owner, id=str(uuid4())))

    assert result["code"] == "invalid"


def test_assignment_cannot_be_created_for_partner(owner_device, partner):
    result = owner_device.upsert("assignment", build_assignment(partner, userId=str(partner.id)))

    assert result["status"] == "rejected"


def test_assignment_of_unusable_shift_type_is_rejected(create_unusable_id, owner_device, owner):
    shift_type_id = create_unusable_id("shiftType", build_shift_type())

    result = owner_device.upsert("assignment", build_assignment(owner, shiftTypeId=shift_type_id))

    assert result["code"] == "unknown_reference"


def test_step_of_unusable_shift_type_is_rejected(create_unusable_id, owner_device):
    shift_type_id = create_unusable_id("shiftType", build_shift_type())

    result = owner_device.upsert("pattern", build_pattern(steps=[shift_type_id]))

    assert result["code"] == "unknown_reference"


def test_unusable_pattern_id_is_stored_as_null(create_unusable_id, owner_device, owner):
    pattern_id = create_unusable_id("pattern", build_pattern())

    owner_device.save("assignment", build_assignment(owner, patternId=pattern_id))

    assert owner_device.pull()["assignments"][0]["patternId"] is None


def test_deleting_shift_type_deletes_only_its_assignments(shift_type, owner_device, owner):
    cleared = owner_device.save("assignment", build_assignment(owner, shiftTypeId=shift_type["id"]))
    owner_device.save_shift("2027-03-04")
    cursor = owner_device.pull_cursor()

    owner_device.push(build_delete("shiftType", shift_type))

    assignments = owner_device.pull(cursor)["assignments"]
    assert [(row["id"], row["deleted"]) for row in assignments] == [(cleared["id"], True)]


def test_deleting_shift_type_turns_its_steps_off(shift_type, owner_device):
    kept_id = owner_device.save("shiftType", build_shift_type())["id"]
    owner_device.save("pattern", build_pattern(steps=[shift_type["id"], kept_id]))
    cursor = owner_device.pull_cursor()

    owner_device.push(build_delete("shiftType", shift_type))

    assert owner_device.pull(cursor)["patterns"][0]["steps"] == [None, kept_id]


def test_deleting_shift_type_clears_assignment_earlier_in_batch(shift_type, owner_device, owner):
    owner_device.push(
        build_upsert("assignment", build_assignment(owner, shiftTypeId=shift_type["id"])),
        build_delete("shiftType", shift_type),
    )

    assert owner_device.pull()["assignments"] == []


def test_reference_after_delete_in_batch_is_rejected(shift_type, owner_device, owner):
    _, result = owner_device.push(
        build_delete("shiftType", shift_type),
        build_upsert("assignment", build_assignment(owner, shiftTypeId=shift_type["id"])),
    )

    assert result["code"] == "unknown_reference"


def test_offline_edit_of_cleared_date_is_not_superseded(shift_type, owner_device, owner):
    owner_device.save("assignment", build_assignment(owner, shiftTypeId=shift_type["id"]))
    owner_device.push(build_delete("shiftType", shift_type, minutes_ago=5))

    result = owner_device.upsert(
        "assignment", build_assignment(owner, updatedAt=format_minutes_ago(4))
    )

    assert result["status"] == "applied"
