from functools import partial

import pytest
from rest_framework.exceptions import APIException

from core.tests.concurrency import run_in_parallel
from households.invites import find_invited_household


def get_error_code(user):
    with pytest.raises(APIException) as error:
        find_invited_household(user=user, invite_code="000000")
    return error.value.get_codes()


def test_limit_applies_to_each_user_separately(newcomer, outsider):
    for _ in range(10):
        get_error_code(newcomer)

    assert [get_error_code(newcomer), get_error_code(outsider)] == ["throttled", "not_found"]


@pytest.mark.django_db(transaction=True)
def test_parallel_attempts_cannot_exceed_the_limit(newcomer):
    error_codes = run_in_parallel([partial(get_error_code, newcomer)] * 16)

    assert sorted(error_codes) == ["not_found"] * 10 + ["throttled"] * 6
