from uuid import UUID

from schedules.models import Event
from schedules.serializers import EventSerializer
from sync.batch import Batch
from sync.change import ChangeRejectedError, RejectionCode
from sync.entities.base import RowEntity
from sync.row_transfer import get_requires_for_member


class EventEntity(RowEntity[Event]):
    name = "event"
    model = Event
    serializer_class = EventSerializer

    def get_editor_id(self, row: Event) -> UUID | None:
        return row.owner_id

    def complete_row(self, batch: Batch, row: Event, stored: Event | None) -> None:
        if stored and row.created_by_id not in {None, *batch.member_ids}:
            # The edit was made offline, before the event's creator left the household.
            row.requires = get_requires_for_member(row, stored.created_by_id)
        row.created_by_id = stored.created_by_id if stored else batch.user.id
        row.time_zone = row.time_zone or batch.user.time_zone
        if row.owner_id is None:
            return
        if row.owner_id != batch.user.id and row.owner_id not in batch.member_ids:
            message = f"payload.ownerId: The household has no member {row.owner_id}."
            raise ChangeRejectedError(RejectionCode.UNKNOWN_REFERENCE, message)
        if stored and stored.owner_id is None and stored.created_by_id != batch.user.id:
            message = "payload.ownerId: Only its creator may change the owner of a shared event."
            raise ChangeRejectedError(RejectionCode.FORBIDDEN, message)

    def complete_deletion(self, batch: Batch, tombstone: Event) -> None:
        tombstone.title = tombstone.note = ""
