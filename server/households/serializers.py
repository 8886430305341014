from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.serializers import OnboardingProfileSerializer
from core.fields import CodeField, InstantField, TimeZoneField
from households.models import Household


class HouseholdColumnsSerializer(serializers.Serializer[Household]):
    id = serializers.UUIDField()
    timeZone = TimeZoneField(source="time_zone")
    inviteCode = serializers.CharField(source="invite_code")
    inviteExpiresAt = InstantField(source="invite_expires_at")
    createdAt = InstantField(source="created_at")
    updatedAt = InstantField(source="updated_at")


class HouseholdSerializer(HouseholdColumnsSerializer):
    memberIds = serializers.SerializerMethodField("get_member_ids")

    def get_member_ids(self, household: Household) -> list[UUID]:
        memberships = sorted(household.memberships.all(), key=lambda membership: membership.index)
        return [membership.user_id for membership in memberships]


class CreateHouseholdSerializer(serializers.Serializer[Any]):
    profile = OnboardingProfileSerializer()


class JoinHouseholdSerializer(serializers.Serializer[Any]):
    inviteCode = CodeField(source="invite_code")
    profile = OnboardingProfileSerializer()
