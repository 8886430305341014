"""The e-mail about the next day's conflicts, which also reaches a member whose app is closed."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone, translation

from accounts.models import User
from conflicts.models import Conflict, EveningEmail
from core.errors import EmailUnavailableError
from core.mail import send_templated_email
from households.models import Household

# Every run during this local hour sends what is still unsent, which retries a failed delivery.
SENDING_HOUR = 18


def list_due_households() -> list[tuple[UUID, date]]:
    """Return the households whose sending hour it is and whose next date has an open conflict."""
    due_households: list[tuple[UUID, date]] = []
    for zone_name in Household.objects.values_list("time_zone", flat=True).distinct():
        local_now = timezone.localtime(timezone=ZoneInfo(zone_name))
        if local_now.hour == SENDING_HOUR:
            conflicts = Conflict.objects.filter(
                household__time_zone=zone_name,
                date=local_now.date() + timedelta(days=1),
                state=Conflict.State.OPEN,
            )
            due_households += conflicts.values_list("household__id", "date").distinct()
    return due_households


def email_conflicts(*, household_id: UUID, day: date) -> None:
    """E-mail each member the open conflicts of `day` that involve them, once."""
    conflicts = Conflict.objects.filter(household=household_id, date=day, state=Conflict.State.OPEN)
    for user in User.objects.filter(
        membership__household=household_id, notify_conflict_emails=True
    ):
        own_conflicts = [conflict for conflict in conflicts if str(user.id) in conflict.user_ids]
        if not own_conflicts or not _claim_email(user, day):
            continue
        try:
            _send_email(user, day, own_conflicts)
        except EmailUnavailableError:
            EveningEmail.objects.filter(user=user).delete()


def _claim_email(user: User, day: date) -> bool:
    """Record the e-mail about `day`. Of any number of parallel calls, one returns True."""
    _, is_first_email = EveningEmail.objects.get_or_create(user=user, defaults={"date": day})
    earlier_email = EveningEmail.objects.filter(user=user, date__lt=day)
    return is_first_email or earlier_email.update(date=day) == 1


def _send_email(user: User, day: date, conflicts: list[Conflict]) -> None:
    zone = ZoneInfo(user.time_zone)
    context = {
        "name": user.display_name,
        "date": day,
        "time_zone": user.time_zone,
        "conflicts": [
            {"type": conflict.type, "intervals": _list_local_intervals(conflict, zone)}
            for conflict in sorted(conflicts, key=lambda conflict: (conflict.start, conflict.type))
        ],
    }
    with translation.override(user.language), timezone.override(zone):
        send_templated_email(
            template_prefix=f"conflicts/{user.language}/evening",
            context=context,
            recipient=user.email,
        )


def _list_local_intervals(conflict: Conflict, zone: ZoneInfo) -> list[dict[str, datetime]]:
    return [
        {key: datetime.fromisoformat(value).astimezone(zone) for key, value in interval.items()}
        for interval in conflict.intervals
    ]
