"""Serializer fields for the value types that several rows share."""

import re
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.formats import format_instant, truncate_to_milliseconds
from core.limits import MAX_DATE, MAX_TIME_ZONE_LENGTH, MIN_DATE

MAX_CODE_INPUT_LENGTH = 32
# Whitespace, the ASCII hyphen and the Unicode dashes that keyboards substitute for it.
CODE_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")
OUT_OF_RANGE_MESSAGE = f"Must be between {MIN_DATE} and {MAX_DATE}."
MIN_INSTANT = datetime.combine(MIN_DATE, time.min, UTC)
# Inclusive: an all-day event on MAX_DATE ends at this instant.
MAX_INSTANT = datetime.combine(MAX_DATE + timedelta(days=1), time.min, UTC)


@cache
def get_time_zone_names() -> set[str]:
    # "localtime" and "Factory" are files of the tz database that no phone accepts as a zone.
    return available_timezones() - {"localtime", "Factory"}


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown": "Must be an IANA time zone, such as Europe/Madrid."}

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_TIME_ZONE_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("unknown")
        return name


class CountryField(serializers.CharField):
    """An ISO 3166-1 alpha-2 code in any case, stored in upper case."""

    default_error_messages = {"invalid": "Must be a two-letter ISO 3166 country code."}

    def to_internal_value(self, data: Any) -> str:
        country = super().to_internal_value(data)
        if not re.fullmatch("[A-Za-z]{2}", country):
            self.fail("invalid")
        return country.upper()


class CodeField(serializers.CharField):
    """A code as people type or paste it: case, spaces and hyphens are ignored."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_CODE_INPUT_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        return CODE_SEPARATORS.sub("", super().to_internal_value(data)).upper()


class BoundedDateField(serializers.DateField):
    default_error_messages = {"out_of_range": OUT_OF_RANGE_MESSAGE}

    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_DATE <= parsed_date <= MAX_DATE:
            self.fail("out_of_range")
        return parsed_date


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant, kept in UTC at millisecond precision like a JavaScript date."""

    default_error_messages = {
        "invalid": "Must be an ISO 8601 instant with an offset, such as 2027-01-31T09:00:00Z.",
        "out_of_range": OUT_OF_RANGE_MESSAGE,
    }

    def to_internal_value(self, value: Any) -> datetime:
        try:
            instant = datetime.fromisoformat(value)
        except (TypeError, ValueError):
            self.fail("invalid")
        if instant.tzinfo is None:
            self.fail("invalid")
        if not MIN_INSTANT <= instant <= MAX_INSTANT:
            self.fail("out_of_range")
        return truncate_to_milliseconds(instant.astimezone(UTC))

    def to_representation(self, value: datetime) -> str:
        return format_instant(value)


# OpenAPI's "time" format requires seconds and an offset.
@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class LocalTimeField(serializers.TimeField):
    """A wall-clock time, HH:mm."""

    format = "%H:%M"
    input_formats = ["%H:%M"]
