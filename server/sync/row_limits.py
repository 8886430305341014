"""The maximum numbers of live rows. Tombstones count toward none."""

from dataclasses import dataclass

from django.db.models import Q

from accounts.models import User
from households.models import Household, SyncedRow
from schedules.models import CaregiverWindow, CareNeed, Event, Pattern, ShiftType


@dataclass(frozen=True, eq=False)
class RowLimit:
    """The most live rows of `model` that a household, or each of its members, may have."""

    model: type[SyncedRow]
    max_count: int
    plural_name: str
    is_per_member: bool = False
    # A (field name, value) pair: rows with that value are not counted.
    exemption: tuple[str, str] | None = None

    @property
    def message(self) -> str:
        scope = "member" if self.is_per_member else "household"
        return f"The limit is {self.max_count} {self.plural_name} per {scope}."

    def counts_row(self, row: SyncedRow | None) -> bool:
        if row is None or row.deleted:
            return False
        return self.exemption is None or getattr(row, self.exemption[0]) != self.exemption[1]

    def count_stored_rows(self, *, user: User, household: Household) -> int:
        scope = Q(owner=user) if self.is_per_member else Q(household=household)
        rows = self.model._default_manager.filter(scope, deleted=False)
        return (rows.exclude(Q(self.exemption)) if self.exemption else rows).count()


ROW_LIMITS = [
    RowLimit(ShiftType, 100, "shift types", is_per_member=True),
    RowLimit(Pattern, 100, "patterns", is_per_member=True),
    RowLimit(CareNeed, 100, "care needs"),
    RowLimit(CaregiverWindow, 1000, "caregiver windows"),
    RowLimit(Event, 5000, "events"),
    RowLimit(Event, 200, "repeating events", exemption=("repeat_frequency", Event.Frequency.NONE)),
]
