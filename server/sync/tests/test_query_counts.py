"""The number of queries of a request does not depend on its number of rows."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from conflicts.tasks import detect_upcoming_conflicts
from sync.tests import payloads
from sync.tests.payloads import build_delete, build_upsert

# Django splits an SQLite insert at 999 parameters, which these counts stay below.
ROW_COUNTS = (2, 6)


def count_queries(function, *arguments):
    with CaptureQueriesContext(connection) as queries:
        function(*arguments)
    return len(queries)


def build_changes(user, row_count):
    """Return upserts of `row_count` rows of each entity, which also cause conflicts."""
    changes = []
    for index in range(row_count):
        shift_type = payloads.build_shift_type()
        pattern = payloads.build_pattern(steps=[shift_type["id"]])
        assignment = payloads.build_assignment(
            user, f"2027-03-{index + 3:02}", shiftTypeId=shift_type["id"], patternId=pattern["id"]
        )
        changes += [
            build_upsert("shiftType", shift_type),
            build_upsert("pattern", pattern),
            build_upsert("assignment", assignment),
            build_upsert("event", payloads.build_event(user)),
            build_upsert("careNeed", payloads.build_care_need(weekdays=[3])),
            build_upsert("caregiverWindow", payloads.build_caregiver_window(weekdays=[7])),
        ]
    return changes


def count_upsert_queries(device, changes):
    return count_queries(device.push, *changes)


def count_delete_queries(device, changes):
    device.push(*changes)
    return count_queries(
        device.push, *(build_delete(change["entity"], change["payload"]) for change in changes)
    )


def count_acknowledgement_queries(device, changes):
    device.push(*changes)
    acknowledgements = [
        build_upsert("conflict", conflict | {"state": "acknowledged"})
        for conflict in device.pull()["conflicts"]
    ]
    return count_queries(device.push, *acknowledgements)


def count_snapshot_queries(device, changes):
    device.push(*changes)
    return count_queries(device.pull)


def count_incremental_pull_queries(device, changes):
    cursor = device.pull_cursor()
    device.push(*changes)
    return count_queries(device.pull, cursor)


def count_nightly_detection_queries(device, changes):
    device.push(*changes)
    return count_queries(detect_upcoming_conflicts, str(device.user.membership.household_id))


def count_leave_queries(device, changes):
    device.push(*changes)
    return count_queries(device.leave)


@pytest.mark.parametrize(
    "count_operation_queries",
    [
        count_upsert_queries,
        count_delete_queries,
        count_acknowledgement_queries,
        count_snapshot_queries,
        count_incremental_pull_queries,
        count_nightly_detection_queries,
        count_leave_queries,
    ],
)
def test_query_count_does_not_grow_with_rows(
    count_operation_queries, owner_device, outsider_device
):
    small_count, large_count = (
        count_operation_queries(device, build_changes(device.user, row_count))
        for device, row_count in zip((owner_device, outsider_device), ROW_COUNTS, strict=True)
    )

    assert large_count == small_count


def test_unchanged_pull_takes_two_queries(owner_device, partner):
    owner_device.save_shift()
    cursor = owner_device.pull_cursor()

    assert count_queries(owner_device.pull, cursor) == 2
