from uuid import uuid5

from sync.tests.payloads import WEDNESDAY, build_care_need, build_upsert


def test_acknowledgement_is_stored(gap, owner_device):
    owner_device.save("conflict", gap | {"state": "acknowledged"})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "acknowledged"}


def test_acknowledgement_can_be_undone(gap, owner_device):
    owner_device.save("conflict", gap | {"state": "acknowledged"})

    owner_device.save("conflict", gap | {"state": "open"})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_old_acknowledgement_is_never_superseded(gap, owner_device):
    payload = gap | {"state": "acknowledged", "updatedAt": "2020-01-01T00:00:00Z"}

    owner_device.save("conflict", payload)

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "acknowledged"}


def test_acknowledgement_survives_recomputing(gap, care_need, owner_device):
    owner_device.save("conflict", gap | {"state": "acknowledged"})

    owner_device.save("careNeed", care_need | {"label": "Renamed"})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "acknowledged"}


def test_acknowledged_conflict_reopens_when_intervals_change(gap, care_need, owner_device):
    owner_device.save("conflict", gap | {"state": "acknowledged"})

    owner_device.save("careNeed", care_need | {"end": "21:00"})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_acknowledged_conflict_reopens_after_being_resolved(gap, care_need, owner_device):
    owner_device.save("conflict", gap | {"state": "acknowledged"})
    owner_device.save("careNeed", care_need | {"active": False})

    owner_device.save("careNeed", care_need)

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_acknowledgement_of_outdated_intervals_does_not_hold(gap, care_need, owner_device):
    owner_device.save("careNeed", care_need | {"end": "21:00"})

    owner_device.save("conflict", gap | {"state": "acknowledged"})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_conflict_can_be_acknowledged_in_the_batch_that_causes_it(household, shift, owner_device):
    care_need = build_care_need()
    acknowledgement = {
        "id": str(uuid5(household.id, f"uncovered|{WEDNESDAY}|{care_need['id']}")),
        "updatedAt": care_need["updatedAt"],
        "type": "uncovered",
        "date": WEDNESDAY,
        "refIds": [care_need["id"]],
        "intervals": [{"start": f"{WEDNESDAY}T14:00:00Z", "end": f"{WEDNESDAY}T19:00:00Z"}],
        "state": "acknowledged",
    }

    owner_device.push(
        build_upsert("careNeed", care_need), build_upsert("conflict", acknowledgement)
    )

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "acknowledged"}


def test_member_cannot_resolve_conflict(gap, owner_device):
    assert owner_device.upsert("conflict", gap | {"state": "resolved"})["code"] == "invalid"


def test_outsider_cannot_acknowledge_conflict(gap, owner_device, outsider_device):
    result = outsider_device.upsert("conflict", gap | {"state": "acknowledged"})

    assert result["status"] == "rejected"
    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_outsider_cannot_read_conflict(gap, outsider_device):
    assert outsider_device.pull()["conflicts"] == []
