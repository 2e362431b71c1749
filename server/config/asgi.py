"""The application that daphne serves."""

import gc
import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

from config.handlers import ThreadPoolHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# At the default of 700 allocations, the objects of queued requests reach the oldest generation
# and trigger full collections. That doubles the collector's share of CPU time, to 8%.
gc.set_threshold(10_000)

from realtime.routing import websocket_urlpatterns  # noqa: E402 (needs the loaded apps)

application = ProtocolTypeRouter(
    {
        "http": ThreadPoolHandler(settings.REQUEST_THREAD_COUNTS),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
