from accounts.models import RateLimitCounter, SignInCode
from accounts.rate_limits import consume_rate_limit
from accounts.services import delete_user


def test_pending_sign_in_code_is_deleted(request_code, newcomer):
    request_code(newcomer.email)

    delete_user(user=newcomer)

    assert not SignInCode.objects.exists()


def test_counters_of_the_address_and_the_id_are_deleted(request_code, newcomer):
    request_code(newcomer.email)
    consume_rate_limit(limit_name="invite_attempts_hourly", subject=str(newcomer.id))

    delete_user(user=newcomer)

    assert RateLimitCounter.objects.get().limit_name == "sign_in_ip_hourly"
