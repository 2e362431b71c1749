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
        "http": ThreadPoolHandler(settings.REQUEST_THREAD_COUNTS),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
