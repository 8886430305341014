from datetime import date

import pytest
from django.apps import apps

from conflicts.models import EveningEmail
from households.models import Household
from sync.tests.entity_cases import ALL_CASES, SHARED_CASES, parametrize_cases, save_row
from sync.tests.payloads import build_care_need, build_delete, build_event


@pytest.fixture
def related_rows(owner_device, partner_device, owner, partner, client):
    """A row that refers to the owner in every table that can."""
    for case in ALL_CASES + SHARED_CASES:
        save_row(owner_device, case)
    owner_device.push(build_delete("event", save_row(owner_device, SHARED_CASES[0])))
    owner_device.save("event", build_event(partner))
    partner_device.save("event", build_event(owner))
    owner_device.save("careNeed", build_care_need(start="20:00", end="21:00"))
    owner_device.save_shift()
    partner_device.save_shift()
    owner_device.join("000000")
    client.post("/auth/request", {"email": owner.email})
    EveningEmail.objects.create(user=owner, date=date(2027, 3, 1))


def list_tables_that_contain(user):
    identifiers = (str(user.id), user.id.hex, user.email)
    return [
        model._meta.db_table
        for model in apps.get_models()
        if any(value in str(list(model._base_manager.values_list())) for value in identifiers)
    ]


def test_no_table_holds_deleted_users_id_or_address(related_rows, owner, owner_client):
    assert list_tables_that_contain(owner)

    response = owner_client.delete("/me")

    assert response.status_code == 204
    assert list_tables_that_contain(owner) == []


def test_no_table_holds_user_who_left_before_deletion(related_rows, owner, owner_device):
    owner_device.leave()

    owner_device.client.delete("/me")

    assert list_tables_that_contain(owner) == []


def test_every_device_is_signed_out(owner, owner_client, create_client):
    other_client = create_client(owner)

    owner_client.delete("/me")

    assert other_client.get("/sync").status_code == 401


def test_next_sign_in_creates_new_user(owner, owner_client, client, request_code):
    owner_client.delete("/me")

    body = {"email": owner.email, "code": request_code(owner.email)}
    user = client.post("/auth/verify", body).json()["user"]

    assert user["id"] != str(owner.id)


def test_sole_members_household_is_deleted(owner_device):
    owner_device.save("careNeed", build_care_need())

    owner_device.client.delete("/me")

    assert not Household.objects.exists()


@parametrize_cases(SHARED_CASES)
def test_partner_keeps_shared_row(case, owner_device, partner_device):
    row = save_row(owner_device, case)

    owner_device.client.delete("/me")

    assert [kept["id"] for kept in partner_device.pull()[case.list_name]] == [row["id"]]


def test_partner_keeps_event_made_for_them(owner_device, partner_device, partner):
    owner_device.save("event", build_event(partner, requires="partner"))

    owner_device.client.delete("/me")

    [event] = partner_device.pull()["events"]
    assert (event["createdBy"], event["requires"]) == (partner_device.id, "me")


def test_partner_gets_snapshot_with_new_invite_code(household, owner_client, partner_device):
    cursor = partner_device.pull_cursor()

    owner_client.delete("/me")

    pull = partner_device.pull(cursor)
    assert pull["isSnapshot"] is True
    assert pull["household"]["inviteCode"] != household.invite_code


def test_request_without_token_is_unauthorized(client):
    assert client.delete("/me").status_code == 401
