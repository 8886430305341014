from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import BoundedDateField
from schedules.limits import MAX_EXCLUDED_DATE_COUNT

SHARED_OWNER = "shared"


class BoundedListField(serializers.ListField):
    """Checks `max_length` before it validates the items, so an oversized list fails quickly."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class DateSetField(BoundedListField):
    """Dates, stored as sorted and distinct ISO strings."""

    child = BoundedDateField()

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EXCLUDED_DATE_COUNT, **options)

    def to_internal_value(self, data: Any) -> list[str]:
        return sorted({day.isoformat() for day in super().to_internal_value(data)})


@extend_schema_field({"type": "string", "description": f"A member's id, or `{SHARED_OWNER}`."})
class EventOwnerField(serializers.UUIDField):
    """A member's id, or "shared" for an event whose `owner_id` is null."""

    default_error_messages = {"invalid": f'Must be the id of a member, or "{SHARED_OWNER}".'}

    def get_attribute(self, instance: Any) -> Any:
        return super().get_attribute(instance) or SHARED_OWNER

    def run_validation(self, data: Any = serializers.empty) -> UUID | None:
        return None if data == SHARED_OWNER else super().run_validation(data)
