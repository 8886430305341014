import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework.test import APIClient

from accounts.tokens import issue_token
from config.asgi import application
from conflicts.tasks import queue_nightly_detection
from schedules.tests.factories import CareNeedFactory
from sync import consumers
from sync.tests.payloads import build_care_need

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
CHANGED = {"type": "changed"}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/live")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def owner_socket(socket, token):
    await authenticate(socket, token)
    await socket.receive_json_from(TIMEOUT_SECONDS)
    return socket


async def authenticate(socket, token):
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"token": token})


async def assert_closed(socket, code):
    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": code}


async def test_authenticated_socket_gets_one_notification(socket, token):
    await authenticate(socket, token)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == CHANGED


async def test_partners_write_reaches_socket(partner_device, owner_socket):
    await sync_to_async(partner_device.save)("careNeed", build_care_need())

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == CHANGED


async def test_join_reaches_socket(household, newcomer_device, owner_socket):
    await sync_to_async(newcomer_device.join)(household.invite_code)

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == CHANGED


async def test_partners_departure_reaches_socket(partner_device, owner_socket):
    await sync_to_async(partner_device.leave)()

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == CHANGED


@pytest.fixture
def undetected_gap(household, owner_device):
    owner_device.save_shift()
    CareNeedFactory(household=household)


async def test_nightly_detection_reaches_socket(undetected_gap, owner_socket):
    await sync_to_async(queue_nightly_detection)()

    assert await owner_socket.receive_json_from(TIMEOUT_SECONDS) == CHANGED


async def test_other_households_write_does_not_reach_socket(outsider_device, owner_socket):
    await sync_to_async(outsider_device.save)("careNeed", build_care_need())

    assert await owner_socket.receive_nothing()


async def test_second_message_is_ignored(owner_socket):
    await owner_socket.send_json_to({"token": "unknown"})

    assert await owner_socket.receive_nothing()


@pytest.mark.parametrize(
    "message",
    [
        {"text_data": '{"token": "unknown"}'},
        {"text_data": '{"token": 5}'},
        {"text_data": '{"token": "\\ud800"}'},
        {"text_data": "[]"},
        {"text_data": "not JSON"},
        {"bytes_data": b"\x00"},
    ],
    ids=str,
)
async def test_socket_without_valid_token_is_closed(message, socket):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(**message)

    await assert_closed(socket, consumers.CLOSE_UNAUTHORIZED)


async def test_socket_on_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/unknown").connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_silent_socket_is_closed_after_timeout(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    await assert_closed(socket, consumers.CLOSE_TIMEOUT)


async def test_socket_of_user_without_household_is_closed(socket, newcomer):
    await authenticate(socket, await sync_to_async(issue_token)(user=newcomer))

    await assert_closed(socket, consumers.CLOSE_NOT_A_MEMBER)


async def test_socket_closes_when_member_leaves(owner_device, owner_socket):
    await sync_to_async(owner_device.leave)()

    await assert_closed(owner_socket, consumers.CLOSE_NOT_A_MEMBER)


async def test_socket_closes_when_sole_member_moves(owner_device, outsider, owner_socket):
    await sync_to_async(owner_device.join)(outsider.membership.household.invite_code)

    await assert_closed(owner_socket, consumers.CLOSE_NOT_A_MEMBER)


async def test_socket_closes_when_account_is_deleted(owner_client, owner_socket):
    await sync_to_async(owner_client.delete)("/me")

    await assert_closed(owner_socket, consumers.CLOSE_NOT_A_MEMBER)


async def test_socket_closes_when_its_device_signs_out(token, owner_socket):
    client = APIClient(HTTP_AUTHORIZATION=f"Bearer {token}")

    await sync_to_async(client.post)("/auth/logout")

    await assert_closed(owner_socket, consumers.CLOSE_UNAUTHORIZED)


async def test_socket_stays_open_when_another_device_signs_out(owner_client, owner_socket):
    await sync_to_async(owner_client.post)("/auth/logout")

    assert await owner_socket.receive_nothing()
