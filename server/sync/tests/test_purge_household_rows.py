from datetime import timedelta

import pytest

from households.tasks import purge_empty_households
from schedules.models import CareNeed, ShiftAssignment
from sync.tests.payloads import build_care_need


@pytest.fixture(autouse=True)
def expired_empty_household(owner_device, clock):
    owner_device.save_shift()
    owner_device.save("careNeed", build_care_need())
    owner_device.leave()
    clock.shift(timedelta(days=31))


def test_purge_deletes_the_shared_rows():
    purge_empty_households()

    assert not CareNeed.objects.exists()


def test_purge_keeps_the_rows_of_the_former_member(owner):
    purge_empty_households()

    assert ShiftAssignment.objects.get().user == owner
