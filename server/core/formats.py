from datetime import UTC, datetime, time

from django.utils import timezone


def get_current_instant() -> datetime:
    """Return the current time at millisecond precision, the precision of the API."""
    return truncate_to_milliseconds(timezone.now())


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `toISOString` does, so that the strings sort by time."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def format_time(local_time: time) -> str:
    return local_time.isoformat(timespec="minutes")


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
