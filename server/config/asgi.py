import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter

from core.asgi_handler import ThreadPoolASGIHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which must precede any import of a consumer.
django.setup(set_prefix=False)

from config.routing import websocket_routes  # noqa: E402

application = ProtocolTypeRouter(
    {"http": ThreadPoolASGIHandler(), "websocket": URLRouter(websocket_routes)}
)
