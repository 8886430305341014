"""Fixed-window rate limits. The database counts them, so parallel requests cannot exceed them."""

from django.conf import settings
from django.db.models import F, QuerySet
from django.utils import timezone
from rest_framework.exceptions import Throttled

from accounts.digests import compute_keyed_digest
from accounts.models import RateLimitCounter


def consume_rate_limit(*, limit_name: str, subject: str) -> None:
    """Count one request of `subject`, or raise Throttled when its limit is reached."""
    max_count, window = settings.RATE_LIMITS[limit_name]
    now = timezone.now()
    counters = _filter_counters(subject).filter(limit_name=limit_name)
    counters.filter(expires_at__lte=now).update(count=0, expires_at=now + window)
    counter, _ = counters.get_or_create(
        limit_name=limit_name,
        subject_digest=compute_keyed_digest(subject),
        defaults={"expires_at": now + window},
    )
    if not counters.filter(count__lt=max_count).update(count=F("count") + 1):
        raise Throttled(
            wait=(counter.expires_at - now).total_seconds(),
            detail=f"The limit {limit_name} of {max_count} requests is reached.",
        )


def refund_rate_limit(*, limit_name: str, subject: str) -> None:
    """Subtract one request of `subject` that the server failed to serve."""
    counters = _filter_counters(subject).filter(limit_name=limit_name, count__gt=0)
    counters.update(count=F("count") - 1)


def delete_counters(*, subject: str) -> None:
    _filter_counters(subject).delete()


def _filter_counters(subject: str) -> QuerySet[RateLimitCounter]:
    return RateLimitCounter.objects.filter(subject_digest=compute_keyed_digest(subject))
