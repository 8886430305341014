from abc import ABC, abstractmethod
from copy import copy
from typing import Any, Generic, cast
from uuid import UUID

from django.db.models import Q
from rest_framework.serializers import Serializer

from schedules.limits import MAX_EXCLUDED_DATE_COUNT
from schedules.models import Event, RecurringWindow
from sync.batch import Batch, Row
from sync.change import AcceptedStatus, Change, ChangeRejectedError, RejectionCode


class Entity(ABC):
    """One value of a change's `entity`."""

    name: str
    serializer_class: type[Serializer[Any]]

    def load_rows(self, batch: Batch, changes: list[Change]) -> None:
        """Read into `batch`, in bulk, the rows that this entity's `changes` need."""
        return

    @abstractmethod
    def apply_change(self, batch: Batch, change: Change) -> AcceptedStatus:
        """Apply `change` to `batch`, or raise ChangeRejectedError and leave it as it was."""


class RowEntity(Entity, Generic[Row]):
    """Rows that members create, replace and delete. The latest `updatedAt` wins."""

    model: type[Row]

    def get_editor_id(self, row: Row) -> UUID | None:
        """Return the only member who may change `row`, or None when both may."""
        return None

    def complete_row(self, batch: Batch, row: Row, stored: Row | None) -> None:
        """Set the fields of an upserted `row` that the server decides, and check its references."""

    def complete_deletion(self, batch: Batch, tombstone: Row) -> None:
        """Erase the text of a deleted row and the references to it, where the entity has any."""

    def load_rows(self, batch: Batch, changes: list[Change]) -> None:
        batch.load_rows(self.model, Q(id__in={change.payload["id"] for change in changes}))

    def apply_change(self, batch: Batch, change: Change) -> AcceptedStatus:
        stored = batch.get_row(self.model, change.payload["id"])
        if stored is not None:
            self._check_edit_rights(batch, stored)
            if change.payload["updated_at"] < stored.updated_at:
                self._apply_excluded_dates(batch, change, stored)
                return AcceptedStatus.SUPERSEDED
        if change.op == "upsert":
            self._upsert_row(batch, change, stored)
        elif stored is not None:
            self._delete_row(batch, change, stored)
        return AcceptedStatus.APPLIED

    def _check_edit_rights(self, batch: Batch, stored: Row) -> None:
        is_in_household = stored.household_id == batch.household.id
        if not is_in_household or self.get_editor_id(stored) not in (None, batch.user.id):
            message = f"The caller may not change {self.name} {stored.id}."
            raise ChangeRejectedError(RejectionCode.FORBIDDEN, message)

    def _upsert_row(self, batch: Batch, change: Change, stored: Row | None) -> None:
        payload = change.payload
        if stored is not None and change.base_excluded_dates is not None:
            payload = payload | {"excluded_dates": _merge_excluded_dates(change, stored)}
        row = self.model(household_id=batch.household.id, **payload)
        self.complete_row(batch, row, stored)
        batch.put_row(row)

    def _delete_row(self, batch: Batch, change: Change, stored: Row) -> None:
        tombstone = copy_row(stored, deleted=True, updated_at=change.payload["updated_at"])
        self.complete_deletion(batch, tombstone)
        batch.put_row(tombstone)

    def _apply_excluded_dates(self, batch: Batch, change: Change, stored: Row) -> None:
        """Apply the dates that a superseded upsert cancelled or restored, and nothing else."""
        if change.base_excluded_dates is not None and not stored.deleted:
            batch.put_row(copy_row(stored, excluded_dates=_merge_excluded_dates(change, stored)))


def copy_row(row: Row, **values: object) -> Row:
    duplicate = copy(row)
    for field_name, value in values.items():
        setattr(duplicate, field_name, value)
    return duplicate


def _merge_excluded_dates(change: Change, stored: object) -> list[str]:
    """Apply to the stored dates the difference between the base and the payload of `change`."""
    stored_dates = set(cast(Event | RecurringWindow, stored).excluded_dates)
    base_dates = set(change.base_excluded_dates or ())
    new_dates = set(change.payload["excluded_dates"])
    merged_dates = (stored_dates - (base_dates - new_dates)) | (new_dates - base_dates)
    if len(merged_dates) > MAX_EXCLUDED_DATE_COUNT:
        message = f"The limit is {MAX_EXCLUDED_DATE_COUNT} excludedDates per row."
        raise ChangeRejectedError(RejectionCode.LIMIT_EXCEEDED, message)
    return sorted(merged_dates)
