from contextlib import suppress
from datetime import date
from uuid import UUID

from celery import shared_task

from conflicts.evening_email import email_conflicts, list_due_households
from conflicts.services import refresh_upcoming_conflicts
from households.models import Household


@shared_task
def queue_nightly_detection() -> None:
    for household_id in Household.objects.filter(emptied_at=None).values_list("id", flat=True):
        detect_upcoming_conflicts.delay(str(household_id))


@shared_task
def detect_upcoming_conflicts(household_id: str) -> None:
    # The household can be deleted while its task waits in the queue.
    with suppress(Household.DoesNotExist):
        refresh_upcoming_conflicts(household_id=UUID(household_id))


@shared_task
def queue_evening_emails() -> None:
    for household_id, day in list_due_households():
        send_evening_emails.delay(str(household_id), day.isoformat())


@shared_task
def send_evening_emails(household_id: str, day: str) -> None:
    email_conflicts(household_id=UUID(household_id), day=date.fromisoformat(day))
