import pytest

from sync.tests.payloads import build_delete, build_event, omit_keys


@pytest.fixture
def shared_event(owner_device, owner):
    return owner_device.save("event", build_event(owner, ownerId="shared"))


def pull_event(device, since=None):
    [event] = device.pull(since)["events"]
    return event


def test_server_sets_creator(owner_device, owner, partner):
    owner_device.save("event", build_event(owner, createdBy=str(partner.id)))

    assert pull_event(owner_device)["createdBy"] == owner_device.id


def test_creator_stays_when_partner_edits(shared_event, owner_device, partner_device):
    partner_device.save("event", shared_event | {"createdBy": partner_device.id})

    assert pull_event(owner_device)["createdBy"] == owner_device.id


def test_creator_cannot_edit_event_made_for_partner(owner_device, partner):
    event = owner_device.save("event", build_event(partner))

    assert owner_device.upsert("event", event)["code"] == "forbidden"


def test_partner_can_edit_event_made_for_them(owner_device, partner_device, partner):
    event = owner_device.save("event", build_event(partner))

    assert partner_device.upsert("event", event)["status"] == "applied"


def test_owner_must_be_member(owner_device, outsider):
    assert owner_device.upsert("event", build_event(outsider))["code"] == "unknown_reference"


def test_creator_can_change_owner_of_shared_event(shared_event, owner_device):
    owner_device.save("event", shared_event | {"ownerId": owner_device.id})

    assert pull_event(owner_device)["ownerId"] == owner_device.id


def test_partner_cannot_change_owner_of_shared_event(shared_event, partner_device):
    result = partner_device.upsert("event", shared_event | {"ownerId": partner_device.id})

    assert result["code"] == "forbidden"


def test_omitted_zone_is_callers_zone(owner_device, owner):
    event = omit_keys(build_event(owner), "timeZone")

    owner_device.save("event", event)

    assert pull_event(owner_device)["timeZone"] == owner.time_zone


def test_tombstone_loses_title_and_note(owner_device, owner):
    event = owner_device.save("event", build_event(owner, note="Bring the X-ray"))
    cursor = owner_device.pull_cursor()

    owner_device.push(build_delete("event", event))

    assert pull_event(owner_device, cursor).items() >= {"title": "", "note": ""}.items()


def test_text_is_stored_unchanged(owner_device, owner):
    text = "<b>'; DROP TABLE x; -- \\ 👩‍👧 ñ %s"

    owner_device.save("event", build_event(owner, title=text, note=f"{text}\n{text}"))

    assert pull_event(owner_device).items() >= {"title": text, "note": f"{text}\n{text}"}.items()
