"""The profile and household entities."""

import pytest

from sync.tests.payloads import format_minutes_ago, omit_keys

for_each_entity = pytest.mark.parametrize(
    ("entity", "key"), [("profile", "user"), ("household", "household")]
)


def test_profile_upsert_stores_every_field(owner_device):
    profile = owner_device.pull()["user"] | {
        "displayName": "Ana",
        "colour": "rose",
        "timeZone": "Europe/London",
        "country": "GB",
        "holidayRegion": "SCT",
        "language": "es",
        "pushToken": "installation-1",
        "defaultReminderMinutes": 60,
        "notificationPrefs": {
            "conflicts": False,
            "reminders": False,
            "partnerChanges": False,
            "conflictEmails": False,
            "quietStart": "22:00",
            "quietEnd": "07:00",
        },
    }

    owner_device.save("profile", profile)

    assert owner_device.pull()["user"] == profile


def test_omitted_profile_fields_take_defaults(owner_device):
    stored = owner_device.pull()["user"]
    payload = omit_keys(stored, "holidayRegion", "language", "defaultReminderMinutes")
    payload["notificationPrefs"] = omit_keys(stored["notificationPrefs"], "conflictEmails")

    owner_device.save("profile", payload)

    assert owner_device.pull()["user"] == stored


def test_quiet_hours_need_both_times(owner_device):
    profile = owner_device.pull()["user"]
    profile["notificationPrefs"]["quietStart"] = "22:00"

    assert "quietEnd" in owner_device.upsert("profile", profile)["message"]


def test_profile_upsert_reaches_partner(owner_device, partner_device):
    cursor = partner_device.pull_cursor()

    owner_device.save("profile", owner_device.pull()["user"] | {"displayName": "Ana"})

    assert partner_device.pull(cursor)["members"][0]["displayName"] == "Ana"


def test_profile_upsert_cannot_change_address(owner_device, owner):
    owner_device.save("profile", owner_device.pull()["user"] | {"authSubject": "new@example.com"})

    assert owner_device.pull()["user"]["authSubject"] == owner.email


def test_partners_profile_cannot_be_changed(owner_device, partner_device):
    assert owner_device.upsert("profile", partner_device.pull()["user"])["code"] == "forbidden"


def test_partner_can_change_household_zone(owner_device, partner_device):
    partner_device.save(
        "household", partner_device.pull()["household"] | {"timeZone": "Asia/Tokyo"}
    )

    assert owner_device.pull()["household"]["timeZone"] == "Asia/Tokyo"


@for_each_entity
def test_outsider_is_rejected(entity, key, owner_device, outsider_device):
    assert outsider_device.upsert(entity, owner_device.pull()[key])["code"] == "forbidden"


@for_each_entity
def test_older_upsert_is_superseded(entity, key, owner_device):
    stored = owner_device.pull()[key]
    payload = stored | {"timeZone": "Asia/Tokyo", "updatedAt": format_minutes_ago(1)}

    assert owner_device.upsert(entity, payload)["status"] == "superseded"
    assert owner_device.pull()[key] == stored
