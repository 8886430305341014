from abc import abstractmethod
from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.serializers import ProfileSerializer
from core.fields import InstantField, TimeZoneField
from households.models import Household
from sync.batch import Batch
from sync.change import AcceptedStatus, Change, ChangeRejectedError, RejectionCode
from sync.entities.base import Entity


class HouseholdSettingsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    updatedAt = InstantField(source="updated_at")
    timeZone = TimeZoneField(source="time_zone")


class SettingsEntity(Entity):
    """A row that the caller has exactly one of, and can neither create nor delete."""

    @abstractmethod
    def get_row(self, batch: Batch) -> User | Household: ...

    def apply_change(self, batch: Batch, change: Change) -> AcceptedStatus:
        row = self.get_row(batch)
        if change.payload["id"] != row.id:
            message = f"payload.id: Must be the id of the caller's {self.name}."
            raise ChangeRejectedError(RejectionCode.FORBIDDEN, message)
        if change.payload["updated_at"] < row.updated_at:
            return AcceptedStatus.SUPERSEDED
        if change.payload["time_zone"] != row.time_zone:
            batch.affected_dates.includes_upcoming = True
        for field_name, value in change.payload.items():
            setattr(row, field_name, value)
        batch.changed_settings.add(row)
        return AcceptedStatus.APPLIED


class ProfileEntity(SettingsEntity):
    name = "profile"
    serializer_class = ProfileSerializer

    def get_row(self, batch: Batch) -> User:
        return batch.user


class HouseholdEntity(SettingsEntity):
    name = "household"
    serializer_class = HouseholdSettingsSerializer

    def get_row(self, batch: Batch) -> Household:
        return batch.household
