from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from sync.consumers import LiveConsumer

# django-stubs types `path` and `re_path` for HTTP views only.
websocket_routes: list[Any] = [
    path("live", LiveConsumer.as_asgi()),  # type: ignore[arg-type]
    # URLRouter raises on a path that matches no route.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
