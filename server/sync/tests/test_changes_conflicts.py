"""How changes keep the stored conflicts up to date."""

from datetime import date, timedelta
from uuid import uuid5

import pytest

from conflicts.services import MAX_CONFLICT_COUNT
from sync.tests.payloads import (
    WEDNESDAY,
    build_assignment,
    build_care_need,
    build_caregiver_window,
    build_delete,
    build_event,
    build_shift_type,
    build_upsert,
)

LATER_WEDNESDAY = "2027-09-01"


def test_care_window_is_uncovered_while_both_members_work(
    household, owner_device, partner_device, care_need, shift
):
    partner_device.save_shift()

    pull = owner_device.pull()

    fingerprint = f"uncovered|{WEDNESDAY}|{care_need['id']}"
    interval = {"start": f"{WEDNESDAY}T14:00:00.000Z", "end": f"{WEDNESDAY}T19:00:00.000Z"}
    assert pull["conflicts"] == [
        {
            "id": str(uuid5(household.id, fingerprint)),
            "householdId": str(household.id),
            "updatedAt": pull["cursor"],
            "deleted": False,
            "type": "uncovered",
            "date": WEDNESDAY,
            **interval,
            "intervals": [interval],
            "userIds": sorted([owner_device.id, partner_device.id]),
            "refIds": [care_need["id"]],
            "state": "open",
            "fingerprint": fingerprint,
        }
    ]


def test_day_off_resolves_conflict(gap, owner_device):
    owner_device.save_shift(isDayOff=True, start=None, end=None)

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "resolved"}


def test_caregiver_window_resolves_conflict(gap, owner_device):
    owner_device.save("caregiverWindow", build_caregiver_window())

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "resolved"}


def test_deactivating_care_need_resolves_conflict(gap, care_need, owner_device):
    owner_device.save("careNeed", care_need | {"active": False})

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "resolved"}


def test_unchanged_conflict_is_not_pulled_again(gap, care_need, owner_device):
    cursor = owner_device.pull_cursor()

    owner_device.save("careNeed", care_need | {"label": "Renamed"})

    assert owner_device.pull(cursor)["conflicts"] == []


def test_moving_event_resolves_conflict_on_its_old_date(shift, owner_device):
    event = owner_device.save("event", build_event(owner_device.user))

    owner_device.save(
        "event", event | {"start": "2027-05-05T10:00:00Z", "end": "2027-05-05T11:00:00Z"}
    )

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "resolved"}


def test_repeating_event_conflicts_long_after_its_first_occurrence(shift, owner_device):
    first_occurrence = {"start": "2026-01-07T15:00:00Z", "end": "2026-01-07T16:00:00Z"}
    repeat = {"freq": "weekly", "until": None}

    owner_device.save("event", build_event(owner_device.user, **first_occurrence, repeat=repeat))

    assert owner_device.pull_conflict_states() == {WEDNESDAY: "open"}


def test_sleep_is_checked_two_dates_after_its_assignment(owner_device):
    friday_morning = {"start": "2027-03-05T05:00:00Z", "end": "2027-03-05T06:00:00Z"}
    owner_device.save("event", build_event(owner_device.user, **friday_morning))

    owner_device.save_shift(start="22:00", end="22:00", sleepMinutes=720)

    assert owner_device.pull_conflict_states() == {"2027-03-05": "open"}


def test_conflict_that_started_weeks_earlier_is_updated(owner_device):
    def build_trip(requires, start_date, end_date):
        start, end = f"{start_date}T12:00:00.000Z", f"{end_date}T12:00:00.000Z"
        return build_event(owner_device.user, requires=requires, start=start, end=end)

    owner_device.save("event", build_trip("both", "2027-06-01", "2027-07-31"))
    owner_device.save("event", build_trip("me", "2027-06-05", "2027-07-01"))

    owner_device.save_shift("2027-07-01", start="14:00", end="22:00")

    [conflict] = owner_device.pull()["conflicts"]
    assert (conflict["date"], conflict["end"]) == ("2027-06-05", "2027-07-01T20:00:00.000Z")


def test_assignment_beyond_sixty_days_is_checked(care_need, owner_device):
    owner_device.save_shift(LATER_WEDNESDAY)

    assert owner_device.pull_conflict_states() == {LATER_WEDNESDAY: "open"}


def test_care_need_change_skips_later_date_without_conflict(owner_device):
    owner_device.save_shift(LATER_WEDNESDAY)

    owner_device.save("careNeed", build_care_need())

    assert owner_device.pull_conflict_states() == {}


def test_care_need_change_reaches_later_date_with_conflict(care_need, owner_device):
    owner_device.save_shift(LATER_WEDNESDAY)

    owner_device.push(build_delete("careNeed", care_need))

    assert owner_device.pull_conflict_states() == {LATER_WEDNESDAY: "resolved"}


@pytest.mark.parametrize("distant_wednesday", ["2026-02-18", "2029-03-14"])
def test_date_outside_recompute_range_is_not_checked(distant_wednesday, care_need, owner_device):
    owner_device.save_shift(distant_wednesday)

    assert owner_device.pull_conflict_states() == {}


@pytest.mark.parametrize(("entity", "key"), [("profile", "user"), ("household", "household")])
def test_zone_change_recomputes_conflicts(entity, key, gap, owner_device):
    owner_device.save(entity, owner_device.pull()[key] | {"timeZone": "Pacific/Auckland"})

    assert owner_device.pull_conflict_states()[WEDNESDAY] == "resolved"


def test_only_earliest_conflicts_are_stored(owner_device):
    shift_type = owner_device.save("shiftType", build_shift_type())
    dates = [str(date(2027, 3, 1) + timedelta(index)) for index in range(105)]
    care_needs = [build_care_need(weekdays=[1, 2, 3, 4, 5, 6, 7]) for _ in range(20)]
    assignments = [
        build_assignment(owner_device.user, day, shiftTypeId=shift_type["id"]) for day in dates
    ]

    owner_device.push(
        *(build_upsert("careNeed", row) for row in care_needs),
        *(build_upsert("assignment", row) for row in assignments),
    )

    conflicts = owner_device.pull()["conflicts"]
    assert len(conflicts) == MAX_CONFLICT_COUNT
    assert max(row["date"] for row in conflicts) == dates[99]
