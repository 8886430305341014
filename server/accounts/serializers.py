from typing import Any

from rest_framework import serializers

from accounts.models import User
from core.choices import Colour, Language, ReminderMinutes
from core.fields import (
    CodeField,
    CountryField,
    InstantField,
    LocalTimeField,
    TimeZoneField,
)
from core.limits import (
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PUSH_TOKEN_LENGTH,
    MAX_REGION_LENGTH,
)


class EmailAddressField(serializers.EmailField):
    """An e-mail address in any case, stored in lower case."""

    default_error_messages = {"not_ascii": "Must contain only ASCII characters."}

    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data).lower()
        # The mail library rewrites quoted, RFC 2047 and non-ASCII forms, so many such addresses
        # would reach one mailbox, each under its own rate limit.
        if not address.isascii():
            self.fail("not_ascii")
        if '"' in address or "=?" in address:
            self.fail("invalid")
        return address


class NotificationPrefsSerializer(serializers.Serializer[User]):
    conflicts = serializers.BooleanField(source="notify_conflicts")
    reminders = serializers.BooleanField(source="notify_reminders")
    partnerChanges = serializers.BooleanField(source="notify_partner_changes")
    conflictEmails = serializers.BooleanField(source="notify_conflict_emails", default=True)
    quietStart = LocalTimeField(source="quiet_start", allow_null=True)
    quietEnd = LocalTimeField(source="quiet_end", allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["quiet_start"] is None) != (attrs["quiet_end"] is None):
            raise serializers.ValidationError("quietStart and quietEnd must be set together.")
        return attrs


class PublicProfileSerializer(serializers.Serializer[User]):
    displayName = serializers.CharField(source="display_name", max_length=MAX_NAME_LENGTH)
    colour = serializers.ChoiceField(Colour.choices)
    timeZone = TimeZoneField(source="time_zone")


class MemberSerializer(PublicProfileSerializer):
    """What the members of a household see of each other."""

    id = serializers.UUIDField()


class OnboardingProfileSerializer(PublicProfileSerializer):
    """The profile that comes with creating or joining a household."""

    country = CountryField()


class ProfileSerializer(OnboardingProfileSerializer):
    """The fields of a user that they can edit."""

    id = serializers.UUIDField()
    holidayRegion = serializers.CharField(
        source="holiday_region", max_length=MAX_REGION_LENGTH, allow_null=True, default=None
    )
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)
    pushToken = serializers.CharField(
        source="push_token", max_length=MAX_PUSH_TOKEN_LENGTH, allow_null=True
    )
    defaultReminderMinutes = serializers.ChoiceField(
        ReminderMinutes.choices, source="default_reminder_minutes", allow_null=True, default=None
    )
    notificationPrefs = NotificationPrefsSerializer(source="*")
    updatedAt = InstantField(source="updated_at")


class UserSerializer(ProfileSerializer):
    """The signed-in user. `displayName` and `country` are empty until onboarding."""

    authSubject = serializers.CharField(source="email")
    householdId = serializers.UUIDField(source="membership.household_id", allow_null=True)
    createdAt = InstantField(source="created_at")


class SignInSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    language = serializers.ChoiceField(Language.choices, required=False)


class VerificationSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    code = CodeField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()
