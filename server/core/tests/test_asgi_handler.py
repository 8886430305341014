import pytest
from asgiref.testing import ApplicationCommunicator
from channels.testing import HttpCommunicator

from core.asgi_handler import ThreadPoolASGIHandler

TIMEOUT_SECONDS = 10
HEADERS = [(b"host", b"testserver"), (b"content-type", b"application/json")]


@pytest.fixture(scope="module")
def handler():
    return ThreadPoolASGIHandler()


async def test_request_body_reaches_view(handler):
    body = b'{"email": "x"}'
    headers = [*HEADERS, (b"content-length", b"%d" % len(body))]
    communicator = HttpCommunicator(handler, "POST", "/auth/request", body, headers)

    response = await communicator.get_response(TIMEOUT_SECONDS)

    assert b"email: Enter a valid email address." in response["body"]


async def test_body_without_content_length_reaches_view(handler):
    communicator = HttpCommunicator(handler, "POST", "/auth/request", b'{"email": "x"}', HEADERS)

    response = await communicator.get_response(TIMEOUT_SECONDS)

    assert b"email: Enter a valid email address." in response["body"]


async def test_oversized_body_without_content_length_is_too_large(handler, settings):
    body = b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)
    communicator = HttpCommunicator(handler, "POST", "/auth/request", body, HEADERS)

    response = await communicator.get_response(TIMEOUT_SECONDS)

    assert response["status"] == 413


async def test_undecodable_query_is_bad_request(handler):
    communicator = HttpCommunicator(handler, "GET", "/health", headers=HEADERS)
    communicator.scope["query_string"] = b"\xff"

    response = await communicator.get_response(TIMEOUT_SECONDS)

    assert response["status"] == 400


async def test_disconnect_during_body_gets_no_response(handler):
    communicator = ApplicationCommunicator(handler, {"type": "http"})

    await communicator.send_input({"type": "http.disconnect"})
    await communicator.wait(TIMEOUT_SECONDS)

    assert await communicator.receive_nothing()
