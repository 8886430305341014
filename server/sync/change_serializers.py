"""The request and response of `/changes`. The same serializers validate it and describe it."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field, inline_serializer
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from core.errors import describe_error
from core.fields import InstantField
from schedules.fields import BoundedListField, DateSetField
from sync.change import AcceptedStatus, Change, ChangeRejectedError, RejectionCode
from sync.entities.base import Entity, RowEntity
from sync.entities.table import ENTITY_BY_NAME

MAX_CHANGE_COUNT = 500


class LiteralField(serializers.ChoiceField):
    """One fixed string: the tag of a member of a union."""

    def __init__(self, literal: str) -> None:
        super().__init__([literal])
        self.literal = literal


class LiteralFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = LiteralField

    def map_serializer_field(self, auto_schema: Any, direction: str) -> dict[str, str]:
        return {"type": "string", "const": self.target.literal}


class DeletionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    updatedAt = InstantField(source="updated_at")


def _build_change_serializer(entity: Entity, op: str) -> serializers.Serializer[Any]:
    payload = entity.serializer_class() if op == "upsert" else DeletionSerializer()
    fields: dict[str, Any] = {
        "id": serializers.UUIDField(),
        "entity": LiteralField(entity.name),
        "op": LiteralField(op),
        "payload": payload,
        "createdAt": InstantField(required=False, help_text="When the change was queued. Unused."),
    }
    if "excludedDates" in payload.fields:
        fields["baseExcludedDates"] = DateSetField(
            required=False,
            help_text="`excludedDates` before the edit. Only the difference is then applied.",
        )
    return inline_serializer(f"{entity.name[0].upper()}{entity.name[1:]}{op.title()}", fields)


# run_validation keeps no state, so all requests share these and skip building their fields.
SERIALIZER_BY_ENTITY_AND_OP = {
    (entity.name, op): _build_change_serializer(entity, op)
    for entity in ENTITY_BY_NAME.values()
    for op in (("upsert", "delete") if isinstance(entity, RowEntity) else ("upsert",))
}


def parse_change(data: Any) -> Change:
    """Validate one item of a request, or raise ChangeRejectedError."""
    if not isinstance(data, dict):
        raise ChangeRejectedError(RejectionCode.INVALID, "A change must be an object.")
    serializer = SERIALIZER_BY_ENTITY_AND_OP.get((str(data.get("entity")), str(data.get("op"))))
    if serializer is None:
        message = "entity and op name no supported operation."
        raise ChangeRejectedError(RejectionCode.INVALID, message)
    try:
        values = serializer.run_validation(data)
    except ValidationError as error:
        raise ChangeRejectedError(RejectionCode.INVALID, describe_error(error.detail)) from None
    return Change(
        id=values["id"],
        entity=values["entity"],
        op=values["op"],
        payload=values["payload"],
        base_excluded_dates=values.get("baseExcludedDates"),
    )


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Change",
        serializers=list(SERIALIZER_BY_ENTITY_AND_OP.values()),
        resource_type_field_name=None,
    )
)
class ChangeField(serializers.Field):  # type: ignore[type-arg]
    """Passes any item through, since an invalid change must not fail the rest of its batch."""

    def run_validation(self, data: Any = None) -> Any:
        return data


class ChangesSerializer(serializers.Serializer[Any]):
    changes = BoundedListField(child=ChangeField(), max_length=MAX_CHANGE_COUNT)


class AcceptedResultSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    status = serializers.ChoiceField(AcceptedStatus.choices)


class RejectedResultSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="Empty when the change had no string id.")
    status = LiteralField("rejected")
    code = serializers.ChoiceField(RejectionCode.choices)
    message = serializers.CharField()


class ChangeResultsSerializer(serializers.Serializer[Any]):
    results = PolymorphicProxySerializer(
        component_name="ChangeResult",
        serializers=[AcceptedResultSerializer, RejectedResultSerializer],
        resource_type_field_name=None,
        many=True,
    )
