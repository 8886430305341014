from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from households.models import Household

EMPTY_HOUSEHOLD_RETENTION = timedelta(days=30)


@shared_task
def purge_empty_households() -> None:
    """Delete each household that has had no member for 30 days, with its rows."""
    Household.objects.filter(emptied_at__lte=timezone.now() - EMPTY_HOUSEHOLD_RETENTION).delete()
