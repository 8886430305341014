from collections.abc import Callable
from functools import cache
from typing import Any

from django.db.models import Model, Q
from rest_framework.serializers import Field, Serializer

from core.fields import InstantField, LocalTimeField
from core.formats import format_instant, format_time
from schedules.fields import SHARED_OWNER, EventOwnerField

Formatter = Callable[[Any], Any]


class RowReader:
    """Reads rows in the format of their serializer, without building a model instance for each.

    The JSON renderer writes ids, dates and lists as they are, so few columns need formatting.
    """

    def __init__(self, model: type[Model], serializer: Serializer[Any]) -> None:
        self._model = model
        self._fields: dict[str, Field[Any, Any, Any, Any]] = {}
        # The keys that a nested serializer, such as an event's `repeat`, groups under its own.
        self._nested_keys: dict[str, list[str]] = {}
        for key, field in serializer.fields.items():
            if isinstance(field, Serializer):
                self._nested_keys[key] = list(field.fields)
                self._fields.update(field.fields)
            else:
                self._fields[key] = field

    def read_rows(self, condition: Q) -> list[dict[str, Any]]:
        columns = [str(field.source) for field in self._fields.values()]
        tuples = self._model._default_manager.filter(condition).values_list(*columns)
        rows = [dict(zip(self._fields, values, strict=True)) for values in tuples]
        for key, field in self._fields.items():
            if formatter := _create_formatter(field):
                for row in rows:
                    row[key] = formatter(row[key])
        for key, nested_keys in self._nested_keys.items():
            for row in rows:
                row[key] = {nested_key: row.pop(nested_key) for nested_key in nested_keys}
        return rows


def _create_formatter(field: object) -> Formatter | None:
    match field:
        case InstantField():
            # The rows of one applied pattern share their updatedAt.
            return cache(format_instant)
        case LocalTimeField():
            return lambda value: None if value is None else format_time(value)
        case EventOwnerField():
            return lambda owner_id: owner_id or SHARED_OWNER
        case _:
            return None
