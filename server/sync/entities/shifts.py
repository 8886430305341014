from uuid import UUID, uuid5

from django.db.models import Q

from schedules.models import Pattern, ShiftAssignment, ShiftType
from schedules.serializers import AssignmentSerializer, PatternSerializer, ShiftTypeSerializer
from sync.batch import Batch
from sync.change import Change, ChangeRejectedError, RejectionCode
from sync.entities.base import RowEntity, copy_row


class ShiftTypeEntity(RowEntity[ShiftType]):
    name = "shiftType"
    model = ShiftType
    serializer_class = ShiftTypeSerializer

    def get_editor_id(self, row: ShiftType) -> UUID:
        return row.owner_id

    def load_rows(self, batch: Batch, changes: list[Change]) -> None:
        super().load_rows(batch, changes)
        if deleted_ids := {change.payload["id"] for change in changes if change.op == "delete"}:
            batch.load_rows(Pattern, Q(owner=batch.user, deleted=False))
            batch.load_rows(
                ShiftAssignment, Q(user=batch.user, shift_type__in=deleted_ids, deleted=False)
            )

    def complete_row(self, batch: Batch, row: ShiftType, stored: ShiftType | None) -> None:
        row.owner_id = batch.user.id

    def complete_deletion(self, batch: Batch, tombstone: ShiftType) -> None:
        # These rows keep their updated_at, so that no edit made offline meanwhile is superseded.
        for assignment in batch.list_live_rows(ShiftAssignment):
            if assignment.shift_type_id == tombstone.id:
                batch.put_row(copy_row(assignment, deleted=True))
        deleted_step = str(tombstone.id)
        for pattern in batch.list_live_rows(Pattern):
            if deleted_step in pattern.steps:
                steps = [None if step == deleted_step else step for step in pattern.steps]
                batch.put_row(copy_row(pattern, steps=steps))


class PatternEntity(RowEntity[Pattern]):
    name = "pattern"
    model = Pattern
    serializer_class = PatternSerializer

    def get_editor_id(self, row: Pattern) -> UUID:
        return row.owner_id

    def load_rows(self, batch: Batch, changes: list[Change]) -> None:
        super().load_rows(batch, changes)
        batch.load_rows(ShiftType, Q(owner=batch.user, deleted=False))

    def complete_row(self, batch: Batch, row: Pattern, stored: Pattern | None) -> None:
        row.owner_id = batch.user.id
        for step in row.steps:
            if step is not None:
                _check_shift_type(batch, UUID(step))


class AssignmentEntity(RowEntity[ShiftAssignment]):
    name = "assignment"
    model = ShiftAssignment
    serializer_class = AssignmentSerializer

    def get_editor_id(self, row: ShiftAssignment) -> UUID:
        return row.user_id

    def load_rows(self, batch: Batch, changes: list[Change]) -> None:
        super().load_rows(batch, changes)
        for model, field_name in ((ShiftType, "shift_type_id"), (Pattern, "pattern_id")):
            if ids := {change.payload.get(field_name) for change in changes} - {None}:
                batch.load_rows(model, Q(id__in=ids))

    def complete_row(
        self, batch: Batch, row: ShiftAssignment, stored: ShiftAssignment | None
    ) -> None:
        if row.id != uuid5(batch.user.id, row.date.isoformat()):
            message = "payload.id: Must be uuid5(namespace = the caller's id, name = date)."
            raise ChangeRejectedError(RejectionCode.INVALID, message)
        row.user_id = batch.user.id
        if row.shift_type_id is not None:
            _check_shift_type(batch, row.shift_type_id)
        if row.pattern_id is not None and not _has_live_row(batch, Pattern, row.pattern_id):
            row.pattern_id = None


def _has_live_row(batch: Batch, model: type[ShiftType | Pattern], row_id: UUID) -> bool:
    """Return whether the caller owns a live row of `model` with the id `row_id`."""
    row = batch.get_row(model, row_id)
    return row is not None and not row.deleted and row.owner_id == batch.user.id


def _check_shift_type(batch: Batch, shift_type_id: UUID) -> None:
    if not _has_live_row(batch, ShiftType, shift_type_id):
        message = f"The caller has no shift type {shift_type_id}."
        raise ChangeRejectedError(RejectionCode.UNKNOWN_REFERENCE, message)
