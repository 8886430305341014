from collections.abc import Callable
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, TextField
from django.db.models.functions import Cast
from rest_framework.serializers import Field, Serializer, UUIDField

from core.fields import InstantField, LocalTimeField
from core.formats import format_instant, format_time
from schedules.fields import SHARED_OWNER, EventOwnerField

SerializerField = Field[Any, Any, Any, Any]


class RowReader:
    """Reads rows in the format of their serializer, without building a model instance for each.

    The JSON renderer writes ids, dates and lists as they are, so few columns need formatting.
    """

    def __init__(self, queryset: QuerySet[Any], serializer: Serializer[Any]) -> None:
        self._fields: dict[str, SerializerField] = {}
        # The keys that a nested serializer, such as an event's `repeat`, groups under its own.
        self._nested_keys: dict[str, list[str]] = {}
        for key, field in serializer.fields.items():
            if isinstance(field, Serializer):
                self._nested_keys[key] = list(field.fields)
                self._fields.update(field.fields)
            else:
                self._fields[key] = field
        self._queryset = queryset.values_list(*map(_select_column, self._fields.values()))

    def read_rows(self, condition: Q) -> list[dict[str, Any]]:
        tuples = self._queryset.filter(condition)
        rows = [dict(zip(self._fields, values, strict=True)) for values in tuples]
        for key, field in self._fields.items():
            if rows and (formatter := _get_formatter(field)):
                # Rows share most values: their household, owner, shift type and updatedAt.
                format_value = cache(formatter)
                for row in rows:
                    row[key] = format_value(row[key])
        for key, nested_keys in self._nested_keys.items():
            for row in rows:
                row[key] = {nested_key: row.pop(nested_key) for nested_key in nested_keys}
        return rows


def _select_column(field: SerializerField) -> str | Cast:
    """Select ids and instants as text, so that each distinct one is parsed once."""
    column = str(field.source)
    return Cast(column, TextField()) if isinstance(field, UUIDField | InstantField) else column


def _get_formatter(field: SerializerField) -> Callable[[Any], Any] | None:
    match field:
        case EventOwnerField():
            return lambda text: UUID(text) if text else SHARED_OWNER
        case UUIDField():
            return lambda text: text and UUID(text)
        case InstantField():
            # Both databases give UTC, and only PostgreSQL writes the offset.
            return lambda text: format_instant(datetime.fromisoformat(text).replace(tzinfo=UTC))
        case LocalTimeField():
            return lambda value: value and format_time(value)
        case _:
            return None
