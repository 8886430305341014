"""Local TCP ports that behave like a stopped or a paused service."""

import socket
from contextlib import contextmanager


@contextmanager
def open_refusing_port():
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        yield server.getsockname()[1]


@contextmanager
def open_unresponsive_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]
