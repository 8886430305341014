from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from sync.models import AppliedChange

APPLIED_CHANGE_RETENTION = timedelta(days=30)


@shared_task
def purge_applied_changes() -> None:
    AppliedChange.objects.filter(applied_at__lt=timezone.now() - APPLIED_CHANGE_RETENTION).delete()
