from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from conflicts.models import Conflict
from core.fields import BoundedDateField, InstantField
from schedules.fields import BoundedListField
from schedules.serializers import SyncedRowSerializer

# One-minute intervals, a minute apart, fill a 25-hour date with 750.
MAX_INTERVAL_COUNT = 1000


class IntervalSerializer(serializers.Serializer[Any]):
    start = InstantField()
    end = InstantField()


class ConflictSerializer(SyncedRowSerializer):
    """A change sets only `state`, which holds while detection finds the same `intervals`."""

    type = serializers.ChoiceField(Conflict.Type.choices)
    date = BoundedDateField()
    start = InstantField(read_only=True)
    end = InstantField(read_only=True)
    intervals = BoundedListField(
        child=IntervalSerializer(), min_length=1, max_length=MAX_INTERVAL_COUNT
    )
    userIds = serializers.ListField(
        child=serializers.UUIDField(), source="user_ids", read_only=True
    )
    refIds = BoundedListField(
        child=serializers.UUIDField(), source="ref_ids", min_length=1, max_length=2
    )
    state = serializers.ChoiceField(Conflict.State.choices)
    fingerprint = serializers.CharField(read_only=True)

    def validate_state(self, state: str) -> str:
        if state == Conflict.State.RESOLVED:
            raise ValidationError('Must be "open" or "acknowledged": only detection resolves.')
        return state
