from typing import Any

from django.core.management.base import BaseCommand

from core.formats import get_current_instant
from households.models import Household


class Command(BaseCommand):
    help = "Make each phone's next pull a snapshot. Run it after a restore, before serving."

    def handle(self, *args: Any, **options: Any) -> None:
        now = get_current_instant()
        household_count = Household.objects.update(synced_at=now, membership_changed_at=now)
        self.stdout.write(f"Reset the cursors of {household_count} household(s).")
