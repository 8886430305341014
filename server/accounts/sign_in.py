"""Sign-in by a one-time code sent to an e-mail address."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.digests import compute_keyed_digest
from accounts.errors import InvalidCodeError
from accounts.models import SignInCode, User
from accounts.rate_limits import consume_rate_limit, refund_rate_limit
from core.errors import EmailUnavailableError
from core.mail import send_templated_email

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def request_sign_in_code(*, email: str, language: str, client_ip: str) -> None:
    """E-mail a new code that replaces the last one, which stays valid if the delivery fails."""
    # One transaction, so that a request refused by one limit counts toward none.
    with transaction.atomic():
        consume_rate_limit(limit_name="sign_in_ip_hourly", subject=client_ip)
        consume_rate_limit(limit_name="sign_in_address_daily", subject=email)
        consume_rate_limit(limit_name="sign_in_address_hourly", subject=email)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    try:
        send_templated_email(
            template_prefix=f"accounts/{language}/sign_in",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
            recipient=email,
        )
    except EmailUnavailableError:
        refund_rate_limit(limit_name="sign_in_address_daily", subject=email)
        refund_rate_limit(limit_name="sign_in_address_hourly", subject=email)
        raise

    SignInCode.objects.update_or_create(
        email_digest=compute_keyed_digest(email),
        defaults={
            "code_digest": _hash_code(email=email, code=code),
            "language": language,
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def verify_sign_in_code(*, email: str, code: str) -> User:
    """Consume `code` and return the user of `email`, who is created on the first sign-in."""
    codes = SignInCode.objects.filter(
        email_digest=compute_keyed_digest(email), expires_at__gt=timezone.now()
    )
    # Each conditional statement succeeds for a bounded number of parallel requests.
    codes_with_attempts = codes.filter(attempt_count__lt=MAX_ATTEMPT_COUNT)
    if not codes_with_attempts.update(attempt_count=F("attempt_count") + 1):
        raise InvalidCodeError
    matching_codes = codes.filter(code_digest=_hash_code(email=email, code=code))
    sign_in_code = matching_codes.first()
    deleted_count, _ = matching_codes.delete()
    if sign_in_code is None or deleted_count == 0:
        raise InvalidCodeError
    user, _ = User.objects.get_or_create(email=email, defaults={"language": sign_in_code.language})
    return user


def _hash_code(*, email: str, code: str) -> str:
    return compute_keyed_digest(f"{code}:{email}")
