from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.formats import format_instant
from dev.demo_family import (
    build_ana_event_rows,
    build_care_rows,
    build_luis_event_rows,
    find_anchor_date,
)
from dev.demo_members import ANA, DEMO_COUNTRY, DEMO_MEMBERS, DEMO_TIME_ZONE, LUIS, DemoMember
from dev.demo_rotations import ANA_ROTATION, LUIS_ROTATION, Row, build_rotation_rows
from sync.changes import apply_changes
from sync.membership import create_household, join_household


class Command(BaseCommand):
    help = "Create the demo household around today's date, unless a demo member already exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.filter(email__in=[member.email for member in DEMO_MEMBERS]).exists():
            return
        ana = User.objects.create(email=ANA.email)
        luis = User.objects.create(email=LUIS.email)
        household = create_household(user=ana, profile=_build_profile(ANA))
        join_household(user=luis, invite_code=household.invite_code, profile=_build_profile(LUIS))

        anchor_date = find_anchor_date(timezone.localdate(timezone=ZoneInfo(DEMO_TIME_ZONE)))
        luis_rows = [
            *build_rotation_rows(LUIS_ROTATION, user_id=luis.id, anchor_date=anchor_date),
            *build_luis_event_rows(user_id=luis.id, anchor_date=anchor_date),
        ]
        ana_rows = [
            *build_rotation_rows(ANA_ROTATION, user_id=ana.id, anchor_date=anchor_date),
            *build_ana_event_rows(user_id=ana.id, anchor_date=anchor_date),
            *build_care_rows(),
        ]
        _upsert_rows(luis, luis_rows)
        _upsert_rows(ana, ana_rows)
        self.stdout.write(f"Created the demo household of {ANA.email} and {LUIS.email}.")


def _build_profile(member: DemoMember) -> dict[str, str]:
    return {
        "display_name": member.display_name,
        "colour": member.colour,
        "time_zone": DEMO_TIME_ZONE,
        "country": DEMO_COUNTRY,
    }


def _upsert_rows(user: User, rows: list[Row]) -> None:
    updated_at = format_instant(timezone.now())
    changes = [
        {
            "id": str(uuid4()),
            "entity": entity,
            "op": "upsert",
            "payload": {"id": str(uuid4()), "updatedAt": updated_at} | payload,
        }
        for entity, payload in rows
    ]
    for result in apply_changes(user=user, changes=changes):
        if result["status"] != "applied":
            raise CommandError(f"A demo change was not applied: {result}")
