from uuid import UUID

from core.channel_layer import send_after_commit


def get_household_group(household_id: UUID) -> str:
    """Return the name of the channel group that holds the sockets of a household's members."""
    return f"household.{household_id}"


def broadcast_change(*, household_id: UUID) -> None:
    """Notify the household's sockets of a write, once the current transaction commits."""
    send_after_commit(group=get_household_group(household_id), message_type="household.changed")
