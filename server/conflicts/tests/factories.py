from datetime import date, datetime

import factory

from conflicts.models import Conflict
from schedules.tests.factories import SyncedRowFactory


class ConflictFactory(SyncedRowFactory):
    """A care gap on Wednesday 3 March 2027, 15:00-20:00 in Madrid."""

    class Meta:
        model = Conflict

    type = "uncovered"
    date = date(2027, 3, 3)
    intervals = [{"start": "2027-03-03T14:00:00.000Z", "end": "2027-03-03T19:00:00.000Z"}]
    start = factory.LazyAttribute(lambda row: datetime.fromisoformat(row.intervals[0]["start"]))
    end = factory.LazyAttribute(lambda row: datetime.fromisoformat(row.intervals[-1]["end"]))
    user_ids = factory.LazyAttribute(
        lambda row: [str(membership.user_id) for membership in row.household.memberships.all()]
    )
    ref_ids = []
