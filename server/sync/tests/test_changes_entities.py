"""What holds for every entity that members create and delete."""

from datetime import timedelta

from core.formats import format_instant
from core.tests.clock import NOW
from sync.tests.entity_cases import (
    ALL_CASES,
    OWN_CASES,
    SHARED_CASES,
    build_edit,
    parametrize_cases,
    save_row,
)
from sync.tests.payloads import build_delete, build_upsert


def pull_row(device, case, since=None):
    [row] = device.pull(since)[case.list_name]
    return row


@parametrize_cases(ALL_CASES)
def test_upsert_reaches_partner_with_every_field(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    assert pull_row(partner_device, case).items() >= row.items()


@parametrize_cases(ALL_CASES)
def test_server_sets_household_id(case, household, owner_device, outsider):
    payload = case.build_payload(owner_device.user)

    owner_device.save(case.name, payload | {"householdId": str(outsider.membership.household_id)})

    assert pull_row(owner_device, case)["householdId"] == str(household.id)


@parametrize_cases(ALL_CASES)
def test_newer_upsert_replaces_row(case, owner_device):
    row = save_row(owner_device, case)

    result = owner_device.push_one(build_edit(case, row))

    assert result["status"] == "applied"
    assert pull_row(owner_device, case).items() >= case.edit.items()


@parametrize_cases(ALL_CASES)
def test_upsert_with_equal_updated_at_is_applied(case, owner_device):
    row = save_row(owner_device, case)

    assert owner_device.upsert(case.name, row | case.edit)["status"] == "applied"


@parametrize_cases(ALL_CASES)
def test_older_upsert_is_superseded(case, owner_device):
    row = save_row(owner_device, case)

    result = owner_device.push_one(build_edit(case, row, minutes_ago=60))

    assert result["status"] == "superseded"
    assert pull_row(owner_device, case).items() >= row.items()


@parametrize_cases(ALL_CASES)
def test_delete_reaches_partner_as_tombstone(case, owner_device, partner_device):
    row = save_row(owner_device, case)
    cursor = partner_device.pull_cursor()

    owner_device.push(build_delete(case.name, row))

    assert pull_row(partner_device, case, cursor)["deleted"] is True


@parametrize_cases(ALL_CASES)
def test_snapshot_omits_tombstone(case, owner_device):
    owner_device.push(build_delete(case.name, save_row(owner_device, case)))

    assert owner_device.pull()[case.list_name] == []


@parametrize_cases(ALL_CASES)
def test_older_delete_is_superseded(case, owner_device):
    row = save_row(owner_device, case)

    result = owner_device.push_one(build_delete(case.name, row, minutes_ago=60))

    assert result["status"] == "superseded"
    assert pull_row(owner_device, case)["deleted"] is False


@parametrize_cases(ALL_CASES)
def test_delete_of_unknown_id_is_applied(case, owner_device):
    change = build_delete(case.name, case.build_payload(owner_device.user))

    assert owner_device.push_one(change)["status"] == "applied"


@parametrize_cases(ALL_CASES)
def test_upsert_older_than_tombstone_is_superseded(case, owner_device):
    row = save_row(owner_device, case)
    owner_device.push(build_delete(case.name, row))

    assert owner_device.upsert(case.name, row)["status"] == "superseded"
    assert owner_device.pull()[case.list_name] == []


@parametrize_cases(ALL_CASES)
def test_upsert_newer_than_tombstone_restores_row(case, owner_device):
    row = save_row(owner_device, case)
    owner_device.push(build_delete(case.name, row))

    owner_device.push(build_edit(case, row, minutes_ago=1))

    assert pull_row(owner_device, case).items() >= case.edit.items()


@parametrize_cases(ALL_CASES)
def test_later_change_to_same_row_wins_within_batch(case, owner_device):
    row = case.build_payload(owner_device.user)

    owner_device.push(build_upsert(case.name, row), build_edit(case, row))

    assert pull_row(owner_device, case).items() >= case.edit.items()


@parametrize_cases(ALL_CASES)
def test_future_updated_at_is_clamped_to_server_time(case, owner_device, clock):
    clock.shift(timedelta(minutes=1))
    payload = case.build_payload(owner_device.user)

    owner_device.save(case.name, payload | {"updatedAt": format_instant(NOW + timedelta(hours=1))})

    assert pull_row(owner_device, case)["updatedAt"] == format_instant(NOW + timedelta(minutes=1))


@parametrize_cases(ALL_CASES)
def test_upsert_of_tombstone_is_rejected(case, owner_device):
    payload = case.build_payload(owner_device.user) | {"deleted": True}

    assert owner_device.upsert(case.name, payload)["code"] == "invalid"


@parametrize_cases(ALL_CASES)
def test_outsider_cannot_read_row(case, owner_device, outsider_device):
    cursor = outsider_device.pull_cursor()

    save_row(owner_device, case)

    assert outsider_device.pull()[case.list_name] == []
    assert outsider_device.pull(cursor)[case.list_name] == []


@parametrize_cases(OWN_CASES + SHARED_CASES)
def test_outsider_cannot_overwrite_row(case, owner_device, outsider_device):
    row = save_row(owner_device, case)

    result = outsider_device.push_one(build_edit(case, row))

    assert result["code"] == "forbidden"
    assert pull_row(owner_device, case).items() >= row.items()


@parametrize_cases(OWN_CASES + SHARED_CASES)
def test_outsider_cannot_delete_row(case, owner_device, outsider_device):
    row = save_row(owner_device, case)

    result = outsider_device.push_one(build_delete(case.name, row))

    assert result["code"] == "forbidden"
    assert pull_row(owner_device, case)["deleted"] is False


@parametrize_cases(OWN_CASES)
def test_partner_cannot_overwrite_own_row(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    result = partner_device.push_one(build_edit(case, row))

    assert result["code"] == "forbidden"
    assert pull_row(owner_device, case).items() >= row.items()


@parametrize_cases(OWN_CASES)
def test_partner_cannot_delete_own_row(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    result = partner_device.push_one(build_delete(case.name, row))

    assert result["code"] == "forbidden"
    assert pull_row(owner_device, case)["deleted"] is False


@parametrize_cases(SHARED_CASES)
def test_partner_can_overwrite_shared_row(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    partner_device.push(build_edit(case, row))

    assert pull_row(owner_device, case).items() >= case.edit.items()


@parametrize_cases(SHARED_CASES)
def test_partner_can_delete_shared_row(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    partner_device.push(build_delete(case.name, row))

    assert owner_device.pull()[case.list_name] == []


@parametrize_cases(ALL_CASES)
def test_user_without_household_is_rejected(case, newcomer_device):
    result = newcomer_device.upsert(case.name, case.build_payload(newcomer_device.user))

    assert result["code"] == "no_household"
