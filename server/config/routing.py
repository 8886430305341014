from typing import Any

from django.urls import path

from sync.consumers import LiveConsumer

# django-stubs types `path` for HTTP views only.
websocket_routes: list[Any] = [path("live", LiveConsumer.as_asgi())]  # type: ignore[arg-type]
