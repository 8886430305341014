"""The batch as a whole: its envelope, its order and its retries."""

from datetime import timedelta

import pytest

from sync.change_serializers import MAX_CHANGE_COUNT
from sync.models import AppliedChange
from sync.tasks import purge_applied_changes
from sync.tests.payloads import build_care_need, build_delete, build_upsert, format_minutes_ago


def build_change(**fields):
    return build_upsert("careNeed", build_care_need(**fields))


def test_request_without_token_is_unauthorized(client):
    assert client.post("/changes", {"changes": []}).status_code == 401


def test_empty_batch_has_no_results(owner_device):
    assert owner_device.push() == []


@pytest.mark.parametrize("body", [{}, [], {"changes": None}, {"changes": {}}, {"changes": "all"}])
def test_body_without_list_of_changes_is_invalid(body, owner_client):
    response = owner_client.post("/changes", body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_largest_batch_is_applied(owner_device):
    results = owner_device.push(
        *(build_delete("careNeed", build_care_need()) for _ in range(MAX_CHANGE_COUNT))
    )

    assert [result["status"] for result in results] == ["applied"] * MAX_CHANGE_COUNT


def test_oversized_batch_names_the_limit(owner_client):
    response = owner_client.post("/changes", {"changes": [build_change()] * (MAX_CHANGE_COUNT + 1)})

    assert response.status_code == 400
    assert "500" in response.json()["message"]


def test_invalid_change_does_not_block_the_others(owner_device):
    changes = [build_change(), build_change(label=""), build_change()]

    results = owner_device.push(*changes)

    assert results == [
        {"id": changes[0]["id"], "status": "applied"},
        {
            "id": changes[1]["id"],
            "status": "rejected",
            "code": "invalid",
            "message": "payload.label: This field may not be blank.",
        },
        {"id": changes[2]["id"], "status": "applied"},
    ]
    assert len(owner_device.pull()["careNeeds"]) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "not-a-uuid"},
        {"id": None},
        {"entity": "user"},
        {"entity": ["careNeed"]},
        {"op": "patch"},
        {"entity": "profile", "op": "delete"},
        {"entity": "household", "op": "delete"},
        {"entity": "conflict", "op": "delete"},
        {"entity": "event"},
        {"payload": None},
        {"payload": []},
        {"baseExcludedDates": ["yesterday"]},
    ],
    ids=str,
)
def test_malformed_change_is_rejected(fields, owner_device):
    assert owner_device.push_one(build_change() | fields)["code"] == "invalid"


@pytest.mark.parametrize("change", [None, 5, "change", [], {}], ids=repr)
def test_item_without_id_is_rejected_with_empty_id(change, owner_device):
    result = owner_device.push_one(change)

    assert (result["id"], result["status"]) == ("", "rejected")


def test_repeated_change_id_is_applied_and_writes_nothing(owner_device):
    change = build_change()
    owner_device.push(change)
    owner_device.save("careNeed", change["payload"] | {"label": "Edited"})
    before = owner_device.pull()

    result = owner_device.push_one(change)

    assert result["status"] == "applied"
    assert owner_device.pull() == before


def test_change_id_repeated_within_batch_writes_once(owner_device):
    change = build_change()

    owner_device.push(change, build_change() | {"id": change["id"]})

    assert len(owner_device.pull()["careNeeds"]) == 1


def test_change_id_of_another_user_is_not_a_retry(owner_device, outsider_device):
    change = build_change()
    outsider_device.push(change)

    owner_device.push(build_change() | {"id": change["id"]})

    assert len(owner_device.pull()["careNeeds"]) == 1


def test_retry_of_superseded_change_is_superseded_again(owner_device):
    row = owner_device.save("careNeed", build_care_need())
    change = build_upsert("careNeed", row | {"updatedAt": format_minutes_ago(60)})
    owner_device.push(change, build_change())

    assert owner_device.push_one(change)["status"] == "superseded"


@pytest.mark.parametrize(("age_in_days", "kept_count"), [(29, 1), (31, 0)])
def test_change_ids_are_kept_for_thirty_days(age_in_days, kept_count, owner_device, clock):
    owner_device.push(build_change())
    clock.shift(timedelta(days=age_in_days))

    purge_applied_changes()

    assert AppliedChange.objects.count() == kept_count
