"""The application that daphne serves."""

import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

from config.handlers import ThreadPoolHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

from realtime.routing import websocket_urlpatterns  # noqa: E402 (needs the loaded apps)

application = ProtocolTypeRouter(
    {
        "http": ThreadPoolHandler(thread_count=settings.DATABASE_POOL_SIZE),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
