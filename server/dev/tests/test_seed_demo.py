from datetime import UTC, datetime, timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from conflicts.models import Conflict
from households.models import Household

# One of each weekday, with the clock change of 28 March inside the 60 days.
START_INSTANTS = [datetime(2027, 3, day, 12, tzinfo=UTC) for day in range(15, 22)]

pytestmark = pytest.mark.django_db


@pytest.fixture(params=START_INSTANTS, ids=lambda instant: f"{instant:%A}")
def upcoming_conflicts(request, clock):
    clock.move_to(request.param)
    call_command("seed_demo")
    today = timezone.localdate()
    return Conflict.objects.filter(state="open", date__range=(today, today + timedelta(days=60)))


def test_demo_has_three_to_six_upcoming_conflicts(upcoming_conflicts):
    assert 3 <= upcoming_conflicts.count() <= 6


def test_demo_has_every_type_of_conflict(upcoming_conflicts):
    assert {conflict.type for conflict in upcoming_conflicts} == set(Conflict.Type.values)


def test_second_run_creates_nothing():
    call_command("seed_demo")
    call_command("seed_demo")

    assert Household.objects.count() == 1
