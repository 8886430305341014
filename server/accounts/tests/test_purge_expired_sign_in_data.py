from datetime import timedelta

import pytest

from accounts.models import RateLimitCounter, SignInCode
from accounts.tasks import purge_expired_sign_in_data


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=11), 0),
        (RateLimitCounter, timedelta(hours=2), 1),
        (RateLimitCounter, timedelta(hours=25), 0),
    ],
)
def test_purge_deletes_only_expired_rows(request_code, clock, model, age, expected_count):
    request_code("sam@example.com")
    clock.shift(age)

    purge_expired_sign_in_data()

    assert model.objects.count() == expected_count
