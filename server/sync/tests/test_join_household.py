from datetime import timedelta
from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from core.tests.concurrency import run_in_parallel
from households.models import Household
from sync.tests.device import PROFILE, Device
from sync.tests.entity_cases import OWN_CASES, SHARED_CASES, parametrize_cases, save_row
from sync.tests.payloads import build_care_need


def get_error(response):
    return response.status_code, response.json()["code"]


def test_join_returns_household_with_both_members(household, owner, newcomer_device):
    response = newcomer_device.join(household.invite_code)

    assert response.status_code == 200
    assert response.json()["id"] == str(household.id)
    assert response.json()["memberIds"] == [str(owner.id), newcomer_device.id]


def test_join_stores_profile(household, owner, newcomer_device):
    newcomer_device.join(household.invite_code)

    assert newcomer_device.pull()["user"].items() >= PROFILE.items()


def test_code_ignores_case_spaces_and_hyphens(household, owner, newcomer_device):
    code = household.invite_code.lower()

    assert newcomer_device.join(f" {code[:3]} - {code[3:]} ").status_code == 200


def test_repeated_join_returns_same_household(household, owner, newcomer_device):
    first = newcomer_device.join(household.invite_code)

    assert newcomer_device.join(household.invite_code).json() == first.json()


def test_unknown_code_is_not_found(newcomer_device):
    assert get_error(newcomer_device.join("000000")) == (404, "not_found")


def test_third_user_finds_household_full(household, partner, newcomer_device):
    assert get_error(newcomer_device.join(household.invite_code)) == (409, "full")


def test_code_expires_after_seven_days(household, owner, newcomer_device, clock):
    clock.shift(timedelta(days=7))

    assert get_error(newcomer_device.join(household.invite_code)) == (410, "expired")


def test_full_is_reported_before_expired(household, partner, newcomer_device, clock):
    clock.shift(timedelta(days=7))

    assert get_error(newcomer_device.join(household.invite_code)) == (409, "full")


def test_member_with_partner_cannot_join_another(partner_device, outsider):
    response = partner_device.join(outsider.membership.household.invite_code)

    assert get_error(response) == (409, "already_member")


def test_eleventh_attempt_in_an_hour_is_throttled(household, owner, newcomer_device):
    for _ in range(10):
        newcomer_device.join("000000")

    assert get_error(newcomer_device.join(household.invite_code)) == (429, "throttled")


def test_both_members_get_snapshot_after_join(household, owner_device, newcomer_device):
    cursors = {device: device.pull_cursor() for device in (owner_device, newcomer_device)}

    newcomer_device.join(household.invite_code)

    assert [device.pull(cursor)["isSnapshot"] for device, cursor in cursors.items()] == [True, True]


def test_join_recomputes_conflicts(household, owner_device, newcomer_device):
    owner_device.save("careNeed", build_care_need())
    owner_device.save_shift()

    newcomer_device.join(household.invite_code)

    assert owner_device.pull()["conflicts"] == []


@parametrize_cases(OWN_CASES + SHARED_CASES)
def test_sole_member_brings_every_row(case, household, owner_device, outsider_device):
    row = save_row(outsider_device, case)

    outsider_device.join(household.invite_code)

    [moved] = owner_device.pull()[case.list_name]
    assert moved.items() >= row.items()


def test_sole_members_household_is_deleted(household, owner, outsider_device):
    outsider_device.join(household.invite_code)

    assert list(Household.objects.all()) == [household]


def test_merged_rows_are_checked_together(household, owner_device, outsider_device):
    owner_device.save_shift()
    outsider_device.save_shift()
    outsider_device.save("careNeed", build_care_need())

    outsider_device.join(household.invite_code)

    [conflict] = owner_device.pull()["conflicts"]
    assert conflict["userIds"] == sorted([owner_device.id, outsider_device.id])


def test_refused_sole_member_keeps_household(household, partner, outsider_device):
    outsider_device.save_shift()
    before = outsider_device.pull()

    outsider_device.join(household.invite_code)

    assert outsider_device.pull() == before


@pytest.mark.django_db(transaction=True)
def test_parallel_joins_admit_one_user(household, owner, create_client):
    devices = [Device(user, create_client(user)) for user in UserFactory.create_batch(6)]

    responses = run_in_parallel([partial(device.join, household.invite_code) for device in devices])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.django_db(transaction=True)
def test_members_who_join_each_other_end_in_one_household(
    household, outsider, owner_device, outsider_device
):
    responses = run_in_parallel(
        [
            partial(owner_device.join, outsider.membership.household.invite_code),
            partial(outsider_device.join, household.invite_code),
        ]
    )

    assert {response.status_code for response in responses} <= {200, 404}
    assert Household.objects.get().memberships.count() == 2
