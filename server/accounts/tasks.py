from celery import shared_task
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode


@shared_task
def purge_expired_sign_in_data() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
