from datetime import timedelta
from uuid import uuid4

import pytest

from conflicts.models import Conflict
from conflicts.tasks import detect_upcoming_conflicts, queue_nightly_detection
from conflicts.tests.factories import ConflictFactory
from core.tests.clock import NOW
from schedules.tests.factories import CareNeedFactory, ShiftAssignmentFactory


def create_gap(user, days_ahead=1):
    CareNeedFactory(household=user.membership.household)
    ShiftAssignmentFactory(user=user, date=NOW.date() + timedelta(days_ahead))


@pytest.mark.parametrize(("days_ahead", "conflict_count"), [(0, 1), (60, 1), (61, 0)])
def test_next_sixty_days_are_checked(days_ahead, conflict_count, owner):
    create_gap(owner, days_ahead)

    queue_nightly_detection()

    assert Conflict.objects.count() == conflict_count


def test_every_household_is_checked(owner, outsider):
    create_gap(owner)
    create_gap(outsider)

    queue_nightly_detection()

    assert {conflict.household for conflict in Conflict.objects.all()} == {
        owner.membership.household,
        outsider.membership.household,
    }


def test_conflict_that_is_no_longer_found_is_resolved(household, owner):
    ConflictFactory(household=household)

    queue_nightly_detection()

    assert Conflict.objects.get().state == "resolved"


def test_new_conflict_is_later_than_cursor(household, owner):
    create_gap(owner)

    queue_nightly_detection()

    assert Conflict.objects.get().synced_at > household.synced_at


def test_run_without_changes_keeps_cursor(household, owner):
    create_gap(owner)
    queue_nightly_detection()
    household.refresh_from_db()
    cursor = household.synced_at

    queue_nightly_detection()

    household.refresh_from_db()
    assert household.synced_at == cursor


def test_task_of_deleted_household_succeeds(db):
    assert detect_upcoming_conflicts.apply([str(uuid4())]).successful()
