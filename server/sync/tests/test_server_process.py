"""Concurrent writes and a crash, against uvicorn in a process of its own."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from pathlib import Path
from queue import Queue
from tempfile import TemporaryDirectory

import httpx
import pytest

from accounts.tokens import issue_token
from core.tests.database import get_test_database_url
from dev.processes import PROXY_HEADERS, run_api_server
from sync.tests.payloads import build_event, build_upsert

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 32
WRITES_PER_WRITER = 5
TIMEOUT_SECONDS = 60


@pytest.fixture
def socket_path():
    # pytest's tmp_path can exceed the length limit of a socket path.
    with TemporaryDirectory() as directory:
        yield str(Path(directory) / "api.sock")


@pytest.fixture
def http(socket_path):
    with httpx.Client(
        transport=httpx.HTTPTransport(uds=socket_path),
        base_url="http://localhost",
        headers=PROXY_HEADERS,
        timeout=TIMEOUT_SECONDS,
    ) as client:
        yield client


@pytest.fixture
def run_server(socket_path, http):
    return lambda: run_api_server(["--uds", socket_path], get_test_database_url(), http)


class Session:
    def __init__(self, user, http):
        self.user = user
        self.http = http
        self.headers = {"Authorization": f"Bearer {issue_token(user=user)}"}

    def save_event(self):
        event = build_event(self.user)
        body = {"changes": [build_upsert("event", event)]}
        response = self.http.post("/changes", json=body, headers=self.headers).raise_for_status()
        assert response.json()["results"][0]["status"] == "applied"
        return event["id"]

    def pull_event_ids(self, since=None):
        query = {"since": since} if since else {}
        pull = self.http.get("/sync", params=query, headers=self.headers).raise_for_status().json()
        return {event["id"] for event in pull["events"]}, pull["cursor"]


def test_polling_reader_misses_no_row_of_concurrent_writers(owner, partner, http, run_server):
    sessions = [Session(owner, http), Session(partner, http)]
    reader = Session(partner, http)

    with run_server(), ThreadPoolExecutor(WRITER_COUNT) as executor:
        pulled_ids, cursor = reader.pull_event_ids()
        writes = [
            executor.submit(sessions[index % 2].save_event)
            for index in range(WRITER_COUNT * WRITES_PER_WRITER)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(write.done() for write in writes)
            new_ids, cursor = reader.pull_event_ids(cursor)
            pulled_ids |= new_ids

    assert pulled_ids == {write.result() for write in writes}


def test_applied_changes_survive_sigkill(owner, http, run_server):
    session = Session(owner, http)
    reported_ids = Queue()

    def write_until_disconnected():
        with suppress(httpx.TransportError):
            while True:
                reported_ids.put(session.save_event())

    with ThreadPoolExecutor() as executor, run_server() as process:
        writers = [executor.submit(write_until_disconnected) for _ in range(4)]
        applied_ids = {reported_ids.get(timeout=TIMEOUT_SECONDS) for _ in range(30)}
        process.kill()
    applied_ids.update(reported_ids.queue)

    with run_server():
        stored_ids, _ = session.pull_event_ids()
    assert [writer.exception() for writer in writers] == [None] * len(writers)
    assert applied_ids <= stored_ids
