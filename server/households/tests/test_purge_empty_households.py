from datetime import timedelta

import pytest

from households.memberships import remove_member
from households.models import Household
from households.tasks import purge_empty_households


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (30, False)])
def test_empty_household_is_kept_for_thirty_days(household, owner, clock, day_count, is_kept):
    remove_member(household=household, user=owner)
    clock.shift(timedelta(days=day_count))

    purge_empty_households()

    assert Household.objects.exists() == is_kept


def test_household_with_a_remaining_member_is_kept(household, partner, clock):
    remove_member(household=household, user=partner)
    clock.shift(timedelta(days=31))

    purge_empty_households()

    assert Household.objects.get() == household
