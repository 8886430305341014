import asyncio

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction


def send_after_commit(*, group: str, message_type: str) -> None:
    """Send a message to the sockets in `group` once the current transaction commits.

    A failure is logged and does not fail the request: phones also poll.
    """
    # Django's error log reads the callback's __qualname__, which functools.partial lacks.
    transaction.on_commit(lambda: async_to_sync(_send)(group, message_type), robust=True)


async def _send(group: str, message_type: str) -> None:
    # The first lookup imports the backend, which must not count toward the timeout.
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
        await channel_layer.group_send(group, {"type": message_type})
