from dataclasses import dataclass, field

from conflicts.detection.local_time import DateRange
from conflicts.detection.shifts import MAX_DAYS_AFTER_SHIFT, MAX_DAYS_BEFORE_SHIFT
from households.models import SyncedRow
from schedules.models import Event, RecurringWindow, ShiftAssignment, ShiftType


@dataclass
class AffectedDates:
    """The household dates whose conflicts a write can change."""

    ranges: set[DateRange] = field(default_factory=set)
    # The next 60 days, and each later date that has an unresolved conflict.
    includes_upcoming: bool = False

    def add_row(self, row: SyncedRow) -> None:
        """Add the dates on which the live `row` takes part in detection, and one on each side."""
        match row:
            case ShiftAssignment():
                busy_dates = DateRange(row.date, row.date).extend(
                    MAX_DAYS_BEFORE_SHIFT, MAX_DAYS_AFTER_SHIFT
                )
                self.ranges.add(busy_dates.extend(1, 1))
            case Event(repeat_frequency=Event.Frequency.NONE):
                # A household date is within one day of the UTC date.
                busy_dates = DateRange(row.start.date(), row.end.date()).extend(1, 1)
                self.ranges.add(busy_dates.extend(1, 1))
            case Event() | ShiftType() | RecurringWindow():
                self.includes_upcoming = True
