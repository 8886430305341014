from datetime import timedelta

from django.utils import timezone


def test_either_member_can_replace_the_code(household, partner_client):
    invite_code = partner_client.post("/households/invite").json()["inviteCode"]

    assert invite_code != household.invite_code


def test_new_code_lasts_seven_days(household, owner_client, clock):
    clock.move_to(household.invite_expires_at)

    owner_client.post("/households/invite")

    household.refresh_from_db()
    assert household.invite_expires_at == timezone.now() + timedelta(days=7)


def test_renewal_advances_the_sync_timestamp(household, owner_client):
    previous_timestamp = household.synced_at

    owner_client.post("/households/invite")

    household.refresh_from_db()
    assert household.synced_at > previous_timestamp


def test_user_without_a_household_is_refused(newcomer_client):
    response = newcomer_client.post("/households/invite")

    assert (response.status_code, response.json()["code"]) == (409, "no_household")
