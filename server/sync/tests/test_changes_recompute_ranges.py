"""Recomputing only the affected dates leaves what a full detection would find."""

from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from conflicts.detection.detect import detect_conflicts
from conflicts.detection.local_time import DateRange, to_datetime
from conflicts.identity import build_fingerprint
from conflicts.schedule_loader import load_schedule
from core.formats import format_instant
from core.tests.clock import NOW
from sync.tests import payloads

EDIT_COUNT = 40
# Rows start on these dates, so that all of their conflicts lie within the next 60 days.
FIRST_MIDNIGHT = datetime(2027, 3, 20, tzinfo=UTC)
DAY_COUNT = 14
CHECKED_DATES = DateRange(NOW.date(), NOW.date()).extend(0, 60)


def draw_period(random):
    return {key: f"{random.randrange(24):02}:00" for key in ("start", "end")}


def draw_midnight(random):
    return FIRST_MIDNIGHT + timedelta(days=random.randrange(DAY_COUNT))


def draw_event(random, user):
    is_all_day = random.random() < 0.3
    frequency = random.choice(["none", "none", "none", "weekly"])
    start = draw_midnight(random) + timedelta(hours=0 if is_all_day else random.randrange(24))
    duration = timedelta(
        random.choice([0, 0, 5]), hours=24 if is_all_day else random.randint(1, 23)
    )
    return payloads.build_event(
        user,
        ownerId="shared",
        requires=random.choice(["me", "partner", "both", "both", "either"]),
        start=format_instant(start),
        end=format_instant(start + duration),
        allDay=is_all_day,
        repeat={"freq": frequency, "until": "2027-04-10"},
    )


def push_random_edit(random, device, event_ids):
    match random.choice(["shift", "shift", "day off", "event", "event", "deletion"]):
        case "shift":
            day = str(draw_midnight(random).date())
            shift_type = random.choice(
                [row for row in device.pull()["shiftTypes"] if row["ownerId"] == device.id]
            )
            assignment = payloads.build_assignment(device.user, day, shiftTypeId=shift_type["id"])
            device.save("assignment", assignment)
        case "day off":
            day = str(draw_midnight(random).date())
            device.save("assignment", payloads.build_assignment(device.user, day))
        case "event":
            device.save("event", draw_event(random, device.user) | {"id": random.choice(event_ids)})
        case "deletion":
            device.push(payloads.build_delete("event", {"id": random.choice(event_ids)}, 10))


def pull_unresolved_conflicts(device):
    return {
        row["fingerprint"]: [(item["start"], item["end"]) for item in row["intervals"]]
        for row in device.pull()["conflicts"]
        if row["state"] != "resolved"
    }


def detect_all_conflicts(household):
    schedule = load_schedule(household=household, dates=CHECKED_DATES)
    return {
        build_fingerprint(conflict.type, conflict.date, conflict.ref_ids): [
            tuple(format_instant(to_datetime(instant)) for instant in interval)
            for interval in conflict.intervals
        ]
        for conflict in detect_conflicts(schedule, CHECKED_DATES)
    }


@pytest.mark.parametrize(
    ("seed", "partner_zone"), [(1, "Pacific/Kiritimati"), (2, "Pacific/Pago_Pago")]
)
def test_stored_conflicts_equal_full_detection_after_each_edit(
    seed, partner_zone, household, owner_device, partner_device
):
    random = Random(seed)
    devices = [owner_device, partner_device]
    event_ids = [payloads.build_row()["id"] for _ in range(5)]
    partner_device.save("profile", partner_device.pull()["user"] | {"timeZone": partner_zone})
    for device in devices * 2:
        shift_type = payloads.build_shift_type(travelMinutes=180, sleepMinutes=720)
        device.save("shiftType", shift_type | draw_period(random))
        device.save("careNeed", payloads.build_care_need(**draw_period(random)))

    for _ in range(EDIT_COUNT):
        push_random_edit(random, random.choice(devices), event_ids)

        assert pull_unresolved_conflicts(owner_device) == detect_all_conflicts(household)
