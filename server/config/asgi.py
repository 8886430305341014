import gc
import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter

from core.asgi_handler import ThreadPoolASGIHandler

# A full batch of changes keeps thousands of objects alive until its response. At the default
# threshold of 700, the garbage collector traverses them repeatedly and frees nothing.
gc.set_threshold(25_000)

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which must precede any import of a consumer.
django.setup(set_prefix=False)

from config.routing import websocket_routes  # noqa: E402

application = ProtocolTypeRouter(
    {"http": ThreadPoolASGIHandler(), "websocket": URLRouter(websocket_routes)}
)
