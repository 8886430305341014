import re
from datetime import UTC, datetime
from functools import partial

import pytest

from core.tests.concurrency import run_in_parallel
from households.models import Household

PROFILE = {"displayName": "Sam", "colour": "teal", "timeZone": "America/Toronto", "country": "CA"}


def post_household(client, **profile_fields):
    return client.post("/households", {"profile": PROFILE | profile_fields})


def test_creator_is_the_only_member(newcomer, newcomer_client):
    response = post_household(newcomer_client)

    assert (response.status_code, response.json()["memberIds"]) == (201, [str(newcomer.id)])


def test_household_takes_the_time_zone_of_the_profile(newcomer_client):
    assert post_household(newcomer_client).json()["timeZone"] == "America/Toronto"


def test_profile_is_stored_normalized(newcomer, newcomer_client):
    post_household(newcomer_client, displayName="  Sam ", country="ca")

    newcomer.refresh_from_db()
    assert (newcomer.display_name, newcomer.colour, newcomer.country) == ("Sam", "teal", "CA")


@pytest.mark.parametrize(("country", "expected_region"), [("ES", "MD"), ("CA", None)])
def test_holiday_region_lasts_until_the_country_changes(
    newcomer, newcomer_client, country, expected_region
):
    newcomer.holiday_region = "MD"
    newcomer.save()

    post_household(newcomer_client, country=country)

    newcomer.refresh_from_db()
    assert newcomer.holiday_region == expected_region


def test_invite_code_has_six_unambiguous_characters(newcomer_client):
    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", post_household(newcomer_client).json()["inviteCode"])


def test_invite_code_lasts_seven_days(newcomer_client, clock):
    clock.move_to(datetime(2027, 3, 9, 12, tzinfo=UTC))

    assert post_household(newcomer_client).json()["inviteExpiresAt"] == "2027-03-16T12:00:00.000Z"


def test_repeated_request_returns_the_same_household(newcomer_client):
    assert post_household(newcomer_client).json() == post_household(newcomer_client).json()


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_create_one_household(newcomer, create_client):
    requests = [partial(post_household, create_client(newcomer)) for _ in range(8)]

    responses = run_in_parallel(requests)

    assert {response.json()["id"] for response in responses} == {str(Household.objects.get().id)}


def test_name_limit_counts_code_points(newcomer_client):
    assert post_household(newcomer_client, displayName="🚒" * 30).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("displayName", "a" * 31),
        ("displayName", "a\0b"),
        ("colour", "#ff0000"),
        ("timeZone", "Europe/Atlantis"),
        ("country", "ESP"),
    ],
)
def test_invalid_profile_names_the_field(newcomer_client, field, value):
    response = post_household(newcomer_client, **{field: value})

    assert response.json()["message"].startswith(f"profile.{field}: ")
