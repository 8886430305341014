from datetime import timedelta

import orjson
import pytest

from accounts.models import User
from sync.entities.table import ENTITY_BY_NAME
from sync.pull import READER_BY_LIST_NAME, pull_changes
from sync.pull_serializers import PullSerializer
from sync.tests.entity_cases import ALL_CASES, SHARED_EVENT, parametrize_cases, save_row
from sync.tests.payloads import build_care_need, format_minutes_ago


def test_request_without_token_is_unauthorized(client):
    assert client.get("/sync").status_code == 401


def test_response_has_documented_keys(owner_device):
    assert list(owner_device.pull()) == list(PullSerializer().fields)


@parametrize_cases([*ALL_CASES, SHARED_EVENT])
def test_row_equals_output_of_its_serializer(case, owner_device):
    save_row(owner_device, case)
    entity = ENTITY_BY_NAME[case.name]

    expected = entity.serializer_class(entity.model.objects.all(), many=True).data

    assert owner_device.pull()[case.list_name] == orjson.loads(orjson.dumps(expected))


def test_members_hold_only_public_fields(owner_device, owner, partner):
    assert owner_device.pull()["members"] == [
        {
            "id": str(user.id),
            "displayName": user.display_name,
            "colour": user.colour,
            "timeZone": user.time_zone,
        }
        for user in (owner, partner)
    ]


def test_pull_without_since_is_snapshot(owner_device):
    assert owner_device.pull()["isSnapshot"] is True


def test_pull_with_cursor_returns_only_later_rows(owner_device):
    owner_device.save("careNeed", build_care_need())
    cursor = owner_device.pull_cursor()
    later = owner_device.save("careNeed", build_care_need())

    pull = owner_device.pull(cursor)

    assert pull["isSnapshot"] is False
    assert [row["id"] for row in pull["careNeeds"]] == [later["id"]]


def test_unchanged_pull_keeps_cursor(owner_device):
    owner_device.save("careNeed", build_care_need())
    cursor = owner_device.pull_cursor()

    pull = owner_device.pull(cursor)

    assert (pull["cursor"], pull["isSnapshot"], pull["careNeeds"]) == (cursor, False, [])


def test_offline_edit_older_than_cursor_is_pulled(owner_device, partner_device):
    cursor = partner_device.pull_cursor()

    owner_device.save("careNeed", build_care_need(updatedAt=format_minutes_ago(600)))

    assert len(partner_device.pull(cursor)["careNeeds"]) == 1


def test_write_after_server_clock_regresses_is_pulled(owner_device, partner_device, clock):
    cursor = partner_device.pull_cursor()
    clock.shift(timedelta(hours=-1))

    owner_device.save("careNeed", build_care_need())

    assert len(partner_device.pull(cursor)["careNeeds"]) == 1


def test_cursor_ahead_of_household_gets_snapshot(owner_device):
    assert owner_device.pull(format_minutes_ago(-60))["isSnapshot"] is True


@pytest.mark.parametrize("since", ["yesterday", "2027-03-01", "9999-01-01T00:00:00Z"])
def test_invalid_cursor_is_bad_request(since, owner_client):
    response = owner_client.get("/sync", {"since": since})

    assert response.status_code == 400
    assert response.json()["message"].startswith("since: ")


def test_user_without_household_gets_empty_snapshot(newcomer_device):
    pull = newcomer_device.pull()

    assert (pull["isSnapshot"], pull["household"]) == (True, None)
    assert pull["user"]["householdId"] is None
    assert not any(pull[name] for name in ["members", *READER_BY_LIST_NAME])


def test_member_who_leaves_during_pull_gets_no_rows(owner, owner_device, partner_device):
    authenticated_user = User.objects.select_related("membership__household").get(id=owner.id)
    owner_device.leave()
    partner_device.save("careNeed", build_care_need())

    pull = pull_changes(user=authenticated_user, since=None)

    assert (pull["household"], pull["careNeeds"]) == (None, [])


def test_response_is_compressed(owner_client):
    response = owner_client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
