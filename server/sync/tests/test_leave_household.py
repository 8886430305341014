import pytest

from households.models import Household
from sync.tests.entity_cases import (
    ALL_CASES,
    OWN_CASES,
    SHARED_CASES,
    build_edit,
    parametrize_cases,
    save_row,
)
from sync.tests.payloads import build_care_need, build_event


def test_former_member_has_no_household(owner, partner_device):
    partner_device.leave()

    assert partner_device.pull()["household"] is None


def test_remaining_member_gets_snapshot_without_former_member(owner_device, partner_device):
    cursor = owner_device.pull_cursor()

    partner_device.leave()

    pull = owner_device.pull(cursor)
    assert (pull["isSnapshot"], pull["household"]["memberIds"]) == (True, [owner_device.id])


def test_leaving_without_household_succeeds(newcomer_client):
    assert newcomer_client.post("/households/leave").status_code == 204


def test_former_member_cannot_rejoin_with_old_code(household, partner_device):
    partner_device.leave()

    assert partner_device.join(household.invite_code).status_code == 404


def test_last_member_leaves_household_for_purge(household, owner_device):
    save_row(owner_device, SHARED_CASES[0])

    owner_device.leave()

    assert Household.objects.get(id=household.id).emptied_at is not None


@parametrize_cases(OWN_CASES)
def test_own_row_leaves_with_member(case, owner_device, partner_device):
    save_row(partner_device, case)

    partner_device.leave()

    assert owner_device.pull()[case.list_name] == []


@parametrize_cases(OWN_CASES)
def test_own_row_moves_to_created_household(case, partner_device):
    row = save_row(partner_device, case)
    partner_device.leave()

    partner_device.create_household()

    assert partner_device.pull()[case.list_name][0].items() >= row.items()


@parametrize_cases(OWN_CASES)
def test_own_row_moves_to_joined_household(case, partner_device, outsider, outsider_device):
    row = save_row(partner_device, case)
    partner_device.leave()

    partner_device.join(outsider.membership.household.invite_code)

    assert outsider_device.pull()[case.list_name][0].items() >= row.items()


@parametrize_cases(SHARED_CASES)
def test_shared_row_stays(case, owner_device, partner_device):
    row = save_row(partner_device, case)

    partner_device.leave()

    assert [kept["id"] for kept in owner_device.pull()[case.list_name]] == [row["id"]]


@parametrize_cases(ALL_CASES)
def test_former_member_sees_nothing_new(case, owner_device, partner_device):
    cursor = partner_device.pull_cursor()
    partner_device.leave()

    save_row(owner_device, case)

    assert partner_device.pull(cursor)[case.list_name] == []


@parametrize_cases(SHARED_CASES)
def test_former_member_cannot_edit_row_they_created(case, partner_device):
    row = save_row(partner_device, case)
    partner_device.leave()
    partner_device.create_household()

    assert partner_device.push_one(build_edit(case, row))["code"] == "forbidden"


@pytest.mark.parametrize(
    ("creator", "requires", "expected_requires"),
    [
        ("remaining member", "me", "me"),
        ("remaining member", "partner", "none"),
        ("former member", "me", "none"),
        ("former member", "partner", "me"),
        ("former member", "both", "me"),
        ("former member", "either", "either"),
        ("former member", "none", "none"),
    ],
)
def test_shared_event_refers_only_to_remaining_member(
    creator, requires, expected_requires, owner_device, partner_device
):
    device = owner_device if creator == "remaining member" else partner_device
    device.save("event", build_event(device.user, ownerId="shared", requires=requires))

    partner_device.leave()

    [event] = owner_device.pull()["events"]
    assert (event["createdBy"], event["requires"]) == (owner_device.id, expected_requires)


@pytest.mark.parametrize(("requires", "expected_requires"), [("me", "none"), ("partner", "me")])
def test_offline_edit_from_before_creator_left_requires_same_member(
    requires, expected_requires, owner_device, partner_device, partner
):
    partner_device.save("event", build_event(partner, ownerId="shared", requires=requires))
    [cached_event] = owner_device.pull()["events"]
    partner_device.leave()

    owner_device.save("event", cached_event | {"title": "Edited"})

    assert owner_device.pull()["events"][0]["requires"] == expected_requires


def test_former_members_event_refers_only_to_former_member(owner_device, partner_device, partner):
    owner_device.save("event", build_event(partner, requires="partner"))

    partner_device.leave()

    partner_device.create_household()
    [event] = partner_device.pull()["events"]
    assert (event["createdBy"], event["requires"]) == (partner_device.id, "me")


def test_conflicts_are_erased_and_recomputed(owner_device, partner_device):
    owner_device.save("careNeed", build_care_need())
    owner_device.save_shift()
    partner_device.save_shift()
    owner_device.save("conflict", owner_device.pull()["conflicts"][0] | {"state": "acknowledged"})

    partner_device.leave()

    [conflict] = owner_device.pull()["conflicts"]
    assert (conflict["userIds"], conflict["state"]) == ([owner_device.id], "open")


def test_conflicts_are_detected_in_created_household(partner_device, partner):
    partner_device.save_shift()
    partner_device.save("event", build_event(partner))
    partner_device.leave()

    partner_device.create_household()

    assert [row["type"] for row in partner_device.pull()["conflicts"]] == ["self_overlap"]
