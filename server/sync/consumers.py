import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceTokenAuthentication
from accounts.tokens import get_session_group
from households.broadcast import get_household_group
from households.memberships import get_household
from sync.membership import get_member_group

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Application close codes are 4000 plus the HTTP status with the same meaning.
CLOSE_UNAUTHORIZED = 4401
CLOSE_NOT_A_MEMBER = 4403
CLOSE_TIMEOUT = 4408


class LiveConsumer(AsyncJsonWebsocketConsumer):
    """Sends `{"type": "changed"}` after each write to the caller's household.

    The first message must be `{"token": ...}`: a token in the URL would end up in access logs.
    """

    expects_token = True
    is_subscribed = False

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.expects_token:
            self.expects_token = False
            self.timeout_task.cancel()
            try:
                await self._subscribe(_parse_token(text_data))
            except AuthenticationFailed:
                await self._end_session(CLOSE_UNAUTHORIZED)

    async def household_changed(self, message: dict[str, str]) -> None:
        if self.is_subscribed:
            await self.send_json({"type": "changed"})

    async def member_left(self, message: dict[str, str]) -> None:
        if self.is_subscribed:
            await self._end_session(CLOSE_NOT_A_MEMBER)

    async def session_revoked(self, message: dict[str, str]) -> None:
        if self.is_subscribed:
            await self._end_session(CLOSE_UNAUTHORIZED)

    async def _subscribe(self, token: str) -> None:
        # The base class discards `groups` on disconnect.
        self.groups = groups = await _list_groups(token)
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        # Messages sent before the subscription are lost, so check the membership again and
        # trigger one pull.
        if groups and groups == await _list_groups(token):
            self.is_subscribed = True
            await self.household_changed({})
        else:
            await self._end_session(CLOSE_NOT_A_MEMBER)

    async def _end_session(self, code: int) -> None:
        self.expects_token = self.is_subscribed = False
        await self.close(code)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self._end_session(CLOSE_TIMEOUT)


def _parse_token(text: str | None) -> str:
    """Return the token of a first message, or "" when it has none."""
    try:
        message = orjson.loads(text or "")
    except orjson.JSONDecodeError:
        return ""
    match message:
        case {"token": str(token)}:
            return token
        case _:
            return ""


@database_sync_to_async
def _list_groups(token: str) -> list[str]:
    """Return the channel groups of the session of `token`, or none without a household."""
    user, device_token = DeviceTokenAuthentication().authenticate_credentials(token)
    household = get_household(user)
    if household is None:
        return []
    return [
        get_household_group(household.id),
        get_member_group(user),
        get_session_group(device_token.digest),
    ]
