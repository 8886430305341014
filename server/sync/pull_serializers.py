from typing import Any

from rest_framework import serializers

from accounts.serializers import MemberSerializer, UserSerializer
from conflicts.serializers import ConflictSerializer
from core.fields import InstantField
from households.serializers import HouseholdSerializer
from schedules.serializers import (
    AssignmentSerializer,
    CaregiverWindowSerializer,
    CareNeedSerializer,
    EventSerializer,
    PatternSerializer,
    ShiftTypeSerializer,
)


class PullQuerySerializer(serializers.Serializer[Any]):
    since = InstantField(required=False, help_text="The `cursor` of the previous pull.")


class PullSerializer(serializers.Serializer[Any]):
    cursor = InstantField()
    isSnapshot = serializers.BooleanField(help_text="Whether the rows replace the whole replica.")
    user = UserSerializer()
    household = HouseholdSerializer(allow_null=True)
    members = MemberSerializer(many=True)
    shiftTypes = ShiftTypeSerializer(many=True)
    patterns = PatternSerializer(many=True)
    assignments = AssignmentSerializer(many=True)
    events = EventSerializer(many=True)
    careNeeds = CareNeedSerializer(many=True)
    caregiverWindows = CaregiverWindowSerializer(many=True)
    conflicts = ConflictSerializer(many=True)
